"""A user's notifications. Content that is hidden, blocked or deleted is omitted when read."""

from uuid import UUID

from sqlalchemy import Select, func, select, update
from sqlalchemy.orm import Session, contains_eager

from dawuro.activity.models import ReportUpdate
from dawuro.errors import ApiError, ErrorCode
from dawuro.notifications import audience
from dawuro.notifications.models import Notification, ReportEvent
from dawuro.notifications.schemas import NotificationPage, NotificationResponse
from dawuro.notifications.wording import compose_headline
from dawuro.paging import PageQuery, select_page
from dawuro.reports.responses import build_report_summary
from dawuro.users.models import User

MAX_UNREAD_COUNT = 100


def select_notifications(user: User) -> Select[tuple[Notification]]:
    """Select the notifications of `user`, newest first, with all that their text needs."""
    load_event = contains_eager(Notification.event)
    return select_visible_notifications(user).options(
        load_event.contains_eager(ReportEvent.report),
        load_event.contains_eager(ReportEvent.update).joinedload(ReportUpdate.author),
    )


def load_page(session: Session, user: User, paging: PageQuery) -> NotificationPage:
    statement = select_page(select_notifications(user), Notification.created_at, paging)
    items = [build_response(notification, user) for notification in session.scalars(statement)]
    return NotificationPage.from_items(items, paging)


def get_notification(session: Session, user: User, notification_id: UUID) -> NotificationResponse:
    notification = session.scalar(
        select_notifications(user).where(Notification.id == notification_id)
    )
    if notification is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"notification {notification_id} not found")
    return build_response(notification, user)


def count_unread_notifications(session: Session, user: User) -> int:
    unread = select_visible_notifications(user).where(~Notification.is_read).limit(MAX_UNREAD_COUNT)
    return session.execute(select(func.count()).select_from(unread.subquery())).scalar_one()


def mark_notifications_read(session: Session, user: User, report_id: UUID | None) -> None:
    statement = update(Notification).where(Notification.user_id == user.id, ~Notification.is_read)
    if report_id is not None:
        statement = statement.where(Notification.event.has(report_id=report_id))
    session.execute(statement.values(is_read=True))


def select_visible_notifications(user: User) -> Select[tuple[Notification]]:
    return (
        audience.join_event_content(select(Notification).join(Notification.event))
        .where(Notification.user_id == user.id, audience.is_event_visible(user))
        .order_by(Notification.created_at.desc(), Notification.event_id.desc())
    )


def build_response(notification: Notification, user: User) -> NotificationResponse:
    report = build_report_summary(notification.event.report, user)
    return NotificationResponse(
        id=notification.id,
        kind=notification.event.kind,
        headline=compose_headline(notification),
        report_id=report.id,
        report_title=report.title,
        media_kind=report.media_kind,
        thumb_url=report.thumb_url,
        is_read=notification.is_read,
        created_at=notification.created_at,
    )
