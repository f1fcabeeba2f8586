"""These tasks are routed to the codes queue, so that alerts never delay a sign-in code."""

from datetime import timedelta

from celery.schedules import crontab
from sqlalchemy import delete, exists, select
from sqlalchemy.orm import Session

from dawuro.background import celery_app, enqueue_after_commit, schedule_task
from dawuro.clock import get_current_time
from dawuro.database import open_transaction
from dawuro.messaging.channels import Channel
from dawuro.messaging.content import CODE_LIFETIME, MessageContent
from dawuro.messaging.delivery import POLL_INTERVAL, attempt_delivery, drain_channel
from dawuro.messaging.models import DeliveryState, OutgoingMessage

# Long enough for the last retry and for the count of today's codes.
MESSAGE_RETENTION = timedelta(days=2)


@celery_app.task
def send_queued_messages(channel: str) -> None:
    drain_channel(send_queued_messages, Channel(channel), send_next_message)


@celery_app.task
def enqueue_due_messages() -> None:
    with open_transaction() as session:
        channels = select(OutgoingMessage.channel).where(OutgoingMessage.is_due()).distinct()
        for channel in session.scalars(channels):
            enqueue_after_commit(session, send_queued_messages, channel)


@celery_app.task
def delete_old_messages() -> None:
    cutoff = get_current_time() - MESSAGE_RETENTION
    with open_transaction() as session:
        session.execute(delete(OutgoingMessage).where(OutgoingMessage.created_at < cutoff))


def send_next_message(session: Session, channel: Channel) -> bool:
    message = session.scalar(
        select(OutgoingMessage)
        .where(OutgoingMessage.channel == channel, OutgoingMessage.is_due())
        .order_by(OutgoingMessage.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if message is None:
        return False

    code_expires_at = message.created_at + CODE_LIFETIME
    if message.is_code and code_expires_at <= get_current_time():
        message.state = DeliveryState.SKIPPED
    else:
        content = MessageContent.model_validate_json(message.content_json)
        attempt_delivery(message, message.recipient, content)

    if message.state == DeliveryState.PENDING and is_replaced_code(session, message):
        message.state = DeliveryState.SKIPPED

    if message.state != DeliveryState.PENDING:
        message.erase_personal_data()
    elif message.is_code:
        # A later retry would keep the recipient and the code past the expiry.
        message.next_attempt_at = min(message.next_attempt_at, code_expires_at)
    return True


def is_replaced_code(session: Session, message: OutgoingMessage) -> bool:
    """Detect a replacement that was queued while the attempt held the lock on `message`."""
    has_replacement = exists().where(
        OutgoingMessage.is_pending_code_for(message.recipient),
        OutgoingMessage.created_at >= message.created_at,
        OutgoingMessage.id != message.id,
    )
    return message.is_code and session.execute(select(has_replacement)).scalar_one()


schedule_task(enqueue_due_messages, POLL_INTERVAL)
schedule_task(delete_old_messages, crontab(minute=30))
