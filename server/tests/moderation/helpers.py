from dawuro.reports.models import Report
from tests.factories import create_auth_headers, create_user


def get_target_type(target):
    return "report" if isinstance(target, Report) else "update"


def build_target_body(target):
    return {"targetType": get_target_type(target), "targetId": str(target.id)}


def flag_target(client, target, user=None, reason="spam"):
    return client.post(
        f"/{get_target_type(target)}s/{target.id}/flag",
        headers=create_auth_headers(user or create_user()),
        json={"reason": reason},
    )


def moderate_target(client, target, moderator, action):
    """`action` is hide, restore or dismiss."""
    return client.post(
        f"/moderation/{get_target_type(target)}s/{target.id}/{action}",
        headers=create_auth_headers(moderator),
    )


def mark_duplicate(client, report, original, moderator):
    return client.post(
        f"/moderation/reports/{report.id}/duplicate",
        headers=create_auth_headers(moderator),
        json={"duplicateOfId": str(original.id)},
    )


def suspend_author(client, target, moderator):
    return client.post(
        "/moderation/suspensions",
        headers=create_auth_headers(moderator),
        json=build_target_body(target),
    )


def list_items(client, path, viewer, **query):
    headers = create_auth_headers(viewer)
    return client.get(path, headers=headers, params=query).raise_for_status().json()["items"]


def list_waiting_items(client, moderator):
    return list_items(client, "/moderation/flags", moderator)


def list_handled_items(client, moderator, **query):
    states = ["actioned", "dismissed"]
    return list_items(client, "/moderation/flags", moderator, state=states, **query)


def lift_suspension(client, suspension, moderator):
    path = f"/moderation/suspensions/{suspension['id']}"
    return client.delete(path, headers=create_auth_headers(moderator))
