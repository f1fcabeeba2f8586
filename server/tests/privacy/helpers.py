from tests.factories import create_auth_headers


def delete_account(client, user):
    return client.delete("/me", headers=create_auth_headers(user))
