from itertools import count

from dawuro.activity.status import change_report_status
from dawuro.database import open_transaction
from dawuro.notifications.events import record_report_event
from dawuro.notifications.models import AlertPreferences
from dawuro.notifications.preferences import DEFAULT_PREFERENCES
from dawuro.reports.models import Report, ReportStatus
from tests.factories import (
    KANESHIE,
    create_auth_headers,
    create_follow,
    create_report,
    create_update,
    create_user,
)
from tests.helpers import insert_row
from tests.reports.helpers import get_lat_north_of_kaneshie

PUSH_TOKEN_BODY = {"token": "device-token", "platform": "android"}

phone_numbers = count(233_241_000_000)


def create_subscriber(distance_m=0, **preferences):
    """Create a user with both contacts verified, whose home is `distance_m` from KANESHIE."""
    user = create_user(
        email_verified=True,
        phone_e164=f"+{next(phone_numbers)}",
        home_area="Kaneshie, Accra",
        home_lat=get_lat_north_of_kaneshie(distance_m),
        home_lng=KANESHIE["lng"],
    )
    defaults = DEFAULT_PREFERENCES.model_dump(by_alias=False)
    insert_row(AlertPreferences(user_id=user.id, **defaults | preferences))
    return user


def create_follower(report, **preferences):
    user = create_subscriber(**preferences)
    create_follow(report, user)
    return user


def post_report(author=None, **overrides):
    author = author or create_user()
    report = create_report(author, **overrides)
    record_event(report, author)
    return report


def post_comment(report, author=None, **overrides):
    author = author or create_user(display_name="Kofi A.")
    update = create_update(report, author, **overrides)
    record_event(report, author, update)
    return update


def change_status(report, new_status, actor=None):
    with open_transaction() as session:
        report = session.get(Report, report.id)
        return change_report_status(session, report, ReportStatus(new_status), actor=actor)


def record_event(report, actor, update=None):
    with open_transaction() as session:
        record_report_event(session, report, actor, update)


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
