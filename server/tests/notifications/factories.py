from itertools import count

from dawuro.activity.status import change_report_status
from dawuro.database import open_transaction
from dawuro.notifications.events import record_report_event
from dawuro.notifications.models import AlertPreferences
from dawuro.notifications.preferences import DEFAULT_PREFERENCES
from dawuro.reports.models import Report, ReportStatus
from tests.factories import (
    KANESHIE,
    create_follow,
    create_report,
    create_update,
    create_user,
)
from tests.helpers import insert_row
from tests.reports.helpers import get_lat_north_of_kaneshie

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


def create_report_with_event(author=None, **overrides):
    author = author or create_user()
    report = create_report(author, **overrides)
    record_event(report, author)
    return report


def create_comment_with_event(report, author=None, **overrides):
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
