from tests.factories import PASSWORD

SIGN_UP_BODY = {"email": "ama@example.com", "password": PASSWORD, "displayName": "Ama"}


def sign_in(client, email, password=PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


def lock_account(client, user):
    for _ in range(10):
        sign_in(client, user.email, "wrong password")


def sign_up(client, **overrides):
    return client.post("/auth/signup", json=SIGN_UP_BODY | overrides)


def refresh_session(client, refresh_token):
    return client.post("/auth/refresh", json={"refreshToken": refresh_token})


def sign_out(client, refresh_token):
    return client.post("/auth/logout", json={"refreshToken": refresh_token})
