from uuid import uuid4

from tests.factories import create_auth_headers


def post_action(client, report, user, action, **body):
    """Call POST /reports/{id}/{action} as `user`."""
    return client.post(
        f"/reports/{report.id}/{action}", headers=create_auth_headers(user), json=body or None
    )


def post_update(client, report, user, **overrides):
    defaults = {"id": str(uuid4()), "kind": "comment", "text": "Still flooded."}
    return post_action(client, report, user, "updates", **defaults | overrides)


def patch_report(client, report, user, **body):
    return client.patch(f"/reports/{report.id}", headers=create_auth_headers(user), json=body)


def delete_report(client, report, user):
    return client.delete(f"/reports/{report.id}", headers=create_auth_headers(user))


def get_timeline(client, report, viewer=None):
    headers = create_auth_headers(viewer)
    response = client.get(f"/reports/{report.id}/updates", headers=headers)
    return response.raise_for_status().json()["items"]


def delete_update(client, update_id, user):
    return client.delete(f"/updates/{update_id}", headers=create_auth_headers(user))
