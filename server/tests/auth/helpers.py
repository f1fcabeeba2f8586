from tests.factories import PASSWORD


def sign_in(client, email, password=PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


def lock_account(client, user):
    for _ in range(10):
        sign_in(client, user.email, "wrong password")
