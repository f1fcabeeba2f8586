from uuid import uuid4

from tests.factories import (
    KANESHIE,
    PHONE,
    create_auth_headers,
    create_block,
    create_report,
    create_user,
)
from tests.media.helpers import add_report_media, post_media
from tests.notifications.factories import create_comment_with_event


def create_active_user(client, run_tasks, moderator):
    """Create a user with a row in every table that refers to users, and with stored files.

    Each text that the user wrote contains "Yaa".
    """
    user = create_user(
        display_name="Yaa Asante",
        email="yaa@example.com",
        email_verified=True,
        phone_e164=PHONE,
        home_area="Yaa's area",
        home_lat=KANESHIE["lat"],
        home_lng=KANESHIE["lng"],
        is_moderator=True,
    )

    def call_api(caller, method, path, body=None):
        headers = create_auth_headers(caller)
        client.request(method, path, json=body, headers=headers).raise_for_status()

    call_api(user, "PATCH", "/me/alerts", {"email": True, "sms": True})
    call_api(user, "POST", "/me/push-token", {"token": "Yaa's phone", "platform": "android"})
    call_api(user, "POST", "/me/phone/request", {"phone": PHONE})

    own_report = create_report(user, title="Yaa's report", description="Yaa's description")
    add_report_media(client, own_report, user)
    post_media(client, user)
    create_comment_with_event(own_report, moderator)

    other_report = create_report(moderator)
    comment = create_comment_with_event(other_report, user, text="Yaa's comment")
    add_report_media(client, other_report, user, update=comment)
    call_api(user, "POST", f"/reports/{other_report.id}/confirm")
    call_api(user, "POST", f"/reports/{other_report.id}/follow")
    call_api(user, "POST", f"/reports/{other_report.id}/flag", {"reason": "spam"})
    call_api(user, "POST", f"/moderation/reports/{other_report.id}/dismiss")
    run_tasks()

    # This event keeps its actor, because its fan-out has not run.
    progress = {"id": str(uuid4()), "kind": "progress", "text": "Yaa's progress update"}
    call_api(user, "POST", f"/reports/{other_report.id}/updates", progress)
    target = {"targetType": "report", "targetId": str(own_report.id)}
    call_api(moderator, "POST", "/moderation/suspensions", target)
    create_block(user, blocked_user_id=moderator.id)
    create_block(moderator, blocked_user_id=user.id)
    return user
