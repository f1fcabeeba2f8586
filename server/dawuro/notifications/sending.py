"""Sends one alert or digest, after checking visibility and preferences again."""

from sqlalchemy import ColumnElement, Select, exists, select
from sqlalchemy.orm import Session

from dawuro.clock import get_current_time
from dawuro.messaging.channels import PAID_CHANNELS, Channel, get_alert_channels
from dawuro.messaging.delivery import attempt_delivery
from dawuro.messaging.models import DeliveryState
from dawuro.notifications import audience
from dawuro.notifications.inbox import select_notifications
from dawuro.notifications.models import AlertDelivery, AlertPreferences, Notification
from dawuro.notifications.wording import compose_alert, compose_digest
from dawuro.settings import get_settings
from dawuro.users.models import User


def send_next_alert(session: Session, channel: Channel) -> bool:
    """Handle the next due delivery on `channel`. Return False if there is none."""
    delivery = claim_next_delivery(session, channel)
    if delivery is None:
        return False

    user = session.get_one(User, delivery.user_id)
    if delivery.digest_date is None:
        send_alert(session, delivery, user)
    else:
        send_digest(session, delivery, user)

    if delivery.state in (DeliveryState.SKIPPED, DeliveryState.FAILED):
        delivery.counted_date = None
    return True


def claim_next_delivery(session: Session, channel: Channel) -> AlertDelivery | None:
    statement = (
        select(AlertDelivery)
        .where(AlertDelivery.channel == channel, AlertDelivery.is_due())
        .order_by(AlertDelivery.is_bulk, AlertDelivery.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if channel in PAID_CHANNELS:
        statement = statement.where(AlertDelivery.counted_date == get_current_time().date())
    return session.scalar(statement)


def send_alert(session: Session, delivery: AlertDelivery, user: User) -> None:
    recipient = find_recipient(session, user, delivery.channel)
    notification = session.scalar(
        select_subscribed_notifications(user).where(Notification.id == delivery.notification_id)
    )
    if recipient and notification:
        attempt_delivery(delivery, recipient, compose_alert(notification))
    else:
        delivery.state = DeliveryState.SKIPPED


def send_digest(session: Session, digest: AlertDelivery, user: User) -> None:
    uses_whatsapp = find_recipient(session, user, Channel.WHATSAPP) is not None
    channel = Channel.WHATSAPP if uses_whatsapp else Channel.SMS
    if digest.channel != channel:
        # The sender of `channel` claims the digest at the next poll.
        digest.channel = channel
        return

    deferred_deliveries = session.scalars(
        select(AlertDelivery)
        .where(
            AlertDelivery.user_id == user.id,
            AlertDelivery.state == DeliveryState.DEFERRED,
            AlertDelivery.next_attempt_at <= get_current_time(),
        )
        .with_for_update()
    ).all()
    notification_ids = [delivery.notification_id for delivery in deferred_deliveries]
    notifications = session.scalars(
        select_subscribed_notifications(user).where(
            Notification.id.in_(notification_ids), ~has_counted_delivery()
        )
    ).all()
    recipient = find_recipient(session, user, digest.channel)
    if recipient and notifications:
        attempt_delivery(digest, recipient, compose_digest(notifications))
    else:
        digest.state = DeliveryState.SKIPPED

    if digest.state != DeliveryState.PENDING:
        for delivery in deferred_deliveries:
            delivery.state = digest.state


def has_counted_delivery() -> ColumnElement[bool]:
    """Match a notification that was deferred on one paid channel but not on the other."""
    return exists().where(
        AlertDelivery.notification_id == Notification.id, AlertDelivery.counted_date.is_not(None)
    )


def select_subscribed_notifications(user: User) -> Select[tuple[Notification]]:
    return (
        select_notifications(user)
        .join(User, User.id == Notification.user_id)
        .outerjoin(AlertPreferences, AlertPreferences.user_id == User.id)
        .where(audience.is_subscribed())
    )


def find_recipient(session: Session, user: User, channel: Channel) -> str | None:
    """Return the address of `user` on `channel`, or None if alerts on it are off."""
    if channel not in get_alert_channels(get_settings()):
        return None
    return session.scalar(
        select(User.email if channel == Channel.EMAIL else User.phone_e164)
        .join(AlertPreferences)
        .where(User.id == user.id, audience.is_channel_enabled(channel))
    )
