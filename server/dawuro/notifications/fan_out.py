"""Turns an event into notifications and deliveries with a few set-based statements."""

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    cast,
    exists,
    func,
    literal,
    null,
    or_,
    select,
    union_all,
)
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from dawuro.activity.models import Follow
from dawuro.geometry import is_within_radius
from dawuro.messaging.channels import Channel
from dawuro.notifications import audience
from dawuro.notifications.models import (
    AlertDelivery,
    AlertPreferences,
    EventKind,
    Notification,
    PushToken,
    ReportEvent,
)
from dawuro.realtime.publishing import publish_notifications
from dawuro.users.models import User

MAX_NEARBY_RADIUS_M = 10_000


def claim_next_event(session: Session) -> ReportEvent | None:
    return session.scalar(
        select(ReportEvent)
        .where(~ReportEvent.is_fanned_out)
        .order_by(ReportEvent.id)
        .limit(1)
        .with_for_update(skip_locked=True)
    )


def create_notifications(session: Session, event: ReportEvent) -> None:
    is_new_report = event.kind == EventKind.NEW_REPORT
    distance_m = audience.measure_home_distance_m() if is_new_report else null()
    columns = select(
        func.gen_random_uuid(), ReportEvent.id, User.id, distance_m, ReportEvent.created_at
    ).select_from(ReportEvent)
    recipients = (
        audience.join_event_content(columns)
        .join(User, is_candidate(event))
        .outerjoin(AlertPreferences, AlertPreferences.user_id == User.id)
        .where(
            ReportEvent.id == event.id,
            User.id.is_distinct_from(event.actor_id),
            audience.is_subscribed(),
            audience.is_event_visible(User),
        )
    )
    session.execute(
        insert(Notification)
        .from_select(["id", "event_id", "user_id", "distance_m", "created_at"], recipients)
        .on_conflict_do_nothing()
    )


def create_deliveries(session: Session, event: ReportEvent, channels: set[Channel]) -> set[Channel]:
    """Queue each notification on those of `channels` that its user has on. Return the ones used."""
    channel_type = AlertDelivery.channel.type
    channel = func.unnest(
        cast(list(channels), ARRAY(channel_type)), type_=channel_type
    ).column_valued(joins_implicitly=True)
    is_enabled = or_(
        *((channel == value) & audience.is_channel_enabled(value) for value in Channel)
    )
    is_bulk = literal(event.kind == EventKind.NEW_REPORT)
    recipients = (
        select(
            func.gen_random_uuid(),
            Notification.id,
            User.id,
            channel,
            is_bulk,
            Notification.created_at,
        )
        .join_from(Notification, User)
        .join(AlertPreferences)
        .where(Notification.event_id == event.id, is_enabled)
    )
    column_names = ["id", "notification_id", "user_id", "channel", "is_bulk", "next_attempt_at"]
    statement = insert(AlertDelivery).from_select(column_names, recipients).on_conflict_do_nothing()
    return set(session.scalars(statement.returning(AlertDelivery.channel)))


def publish_push_messages(session: Session, event: ReportEvent) -> None:
    recipients = session.execute(
        select(Notification.user_id, Notification.id)
        .outerjoin(AlertPreferences, AlertPreferences.user_id == Notification.user_id)
        .where(
            Notification.event_id == event.id,
            AlertPreferences.push.is_not(False),
            exists().where(PushToken.user_id == Notification.user_id),
        )
    )
    publish_notifications(session, recipients.tuples().all())


def is_candidate(event: ReportEvent) -> ColumnElement[bool]:
    """Narrow the users through an index, which each user's own preferences cannot do."""
    report = event.report
    if event.kind == EventKind.NEW_REPORT:
        return is_within_radius(User.home_point, report.lat, report.lng, MAX_NEARBY_RADIUS_M)
    follower_ids = select(Follow.user_id).where(Follow.report_id == report.id)
    return User.id.in_(union_all(follower_ids, select(literal(report.author_id))))
