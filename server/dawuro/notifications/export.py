"""The alerts section of a user's data export."""

from datetime import date, datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from dawuro.messaging.channels import Channel
from dawuro.messaging.models import DeliveryState
from dawuro.notifications.models import (
    AlertDelivery,
    EventKind,
    Notification,
    PushToken,
    ReportEvent,
)
from dawuro.notifications.preferences import get_preferences
from dawuro.notifications.schemas import AlertPreferencesResponse
from dawuro.schemas import Schema
from dawuro.users.models import User


class ExportedPushToken(Schema):
    token: str
    platform: str


class ExportedNotification(Schema):
    id: UUID
    kind: EventKind
    report_id: UUID
    distance_m: float | None
    is_read: bool
    created_at: datetime


class ExportedDelivery(Schema):
    notification_id: UUID | None
    digest_date: date | None
    channel: Channel
    state: DeliveryState


class AlertDataExport(Schema):
    preferences: AlertPreferencesResponse
    push_tokens: list[ExportedPushToken]
    notifications: list[ExportedNotification]
    deliveries: list[ExportedDelivery]


def export_alert_data(session: Session, user: User) -> AlertDataExport:
    push_tokens = session.scalars(select(PushToken).where(PushToken.user_id == user.id))
    notifications = session.execute(
        select(Notification.__table__, ReportEvent.kind, ReportEvent.report_id)
        .join_from(Notification, ReportEvent)
        .where(Notification.user_id == user.id)
        .order_by(Notification.created_at)
    )
    deliveries = session.scalars(select(AlertDelivery).where(AlertDelivery.user_id == user.id))
    return AlertDataExport(
        preferences=get_preferences(session, user.id),
        push_tokens=[ExportedPushToken.model_validate(row) for row in push_tokens],
        notifications=[ExportedNotification.model_validate(row) for row in notifications],
        deliveries=[ExportedDelivery.model_validate(row) for row in deliveries],
    )
