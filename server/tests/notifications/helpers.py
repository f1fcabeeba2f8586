from tests.factories import create_auth_headers

PUSH_TOKEN_BODY = {"token": "device-token", "platform": "android"}


def get_notifications(client, user):
    return client.get("/me/notifications", headers=create_auth_headers(user)).json()["items"]


def get_headlines(client, user):
    return [notification["headline"] for notification in get_notifications(client, user)]


def patch_preferences(client, user, **changes):
    return client.patch("/me/alerts", json=changes, headers=create_auth_headers(user))


def register_device(client, user):
    """Store a push token under a new session of `user`, and return that session's headers."""
    headers = create_auth_headers(user)
    client.post("/me/push-token", json=PUSH_TOKEN_BODY, headers=headers).raise_for_status()
    return headers
