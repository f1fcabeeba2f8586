"""The recipients of an event. The fan-out applies these conditions, and sending repeats them."""

from typing import TypeVar

from sqlalchemy import ColumnElement, Select, and_, case, exists, func, or_

from dawuro.activity.models import Follow, ReportUpdate, UpdateKind
from dawuro.messaging.channels import Channel
from dawuro.notifications.models import AlertPreferences, EventKind, ReportEvent
from dawuro.reports.models import Report
from dawuro.reports.visibility import is_report_listed, is_update_available
from dawuro.users.models import User

METRES_PER_KM = 1000

Columns = TypeVar("Columns", bound=tuple[object, ...])


def join_event_content(statement: Select[Columns]) -> Select[Columns]:
    """Join `ReportEvent` to the tables that the conditions below read, apart from the user's."""
    return statement.join(ReportEvent.report).outerjoin(ReportEvent.update)


def is_event_visible(recipient: User | type[User]) -> ColumnElement[bool]:
    # A moderator can open hidden content but gets no alerts about it.
    is_listed_or_own = or_(is_report_listed(recipient), Report.author_id == recipient.id)
    # Hiding a status change hides only its note and photo.
    is_update_shown = and_(
        is_update_available(recipient),
        or_(~ReportUpdate.hidden, ReportUpdate.kind == UpdateKind.STATUS_CHANGE),
    )
    return and_(is_listed_or_own, or_(ReportEvent.update_id.is_(None), is_update_shown))


def is_subscribed() -> ColumnElement[bool]:
    """Match the users, outer-joined to `AlertPreferences`, whose preferences cover the event."""
    is_follower = exists().where(
        Follow.report_id == Report.id,
        Follow.user_id == User.id,
        Follow.created_at <= ReportEvent.created_at,
    )
    # Both preferences are on for a user without a row.
    is_subscribed_to_updates = or_(
        and_(Report.author_id == User.id, AlertPreferences.on_mine.is_not(False)),
        and_(
            is_follower,
            AlertPreferences.on_followed.is_not(False),
            # Visibility does not exclude this event once the report is restored.
            ReportEvent.kind != EventKind.HIDDEN,
        ),
    )
    is_nearby = and_(
        AlertPreferences.nearby_radius_km > 0,
        measure_home_distance_m() <= AlertPreferences.nearby_radius_km * METRES_PER_KM,
    )
    return and_(
        User.deletion_requested_at.is_(None),
        case((ReportEvent.update_id.is_(None), is_nearby), else_=is_subscribed_to_updates),
    )


def is_channel_enabled(channel: Channel) -> ColumnElement[bool]:
    """Match the users who turned `channel` on and still have its verified contact."""
    match channel:
        case Channel.EMAIL:
            return and_(AlertPreferences.email, User.email_verified)
        case Channel.SMS:
            return and_(AlertPreferences.sms, User.phone_e164.is_not(None))
        case Channel.WHATSAPP:
            return and_(AlertPreferences.whatsapp, User.phone_e164.is_not(None))


def measure_home_distance_m() -> ColumnElement[float]:
    return func.ST_DistanceSphere(User.home_point, Report.point)
