"""The queue of codes and account notices."""

from datetime import timedelta

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from dawuro.background import enqueue_after_commit
from dawuro.clock import get_current_time
from dawuro.errors import ApiError, ErrorCode
from dawuro.messaging.channels import PAID_CHANNELS, Channel, require_available_channel
from dawuro.messaging.content import MessageContent
from dawuro.messaging.models import DeliveryState, OutgoingMessage
from dawuro.messaging.tasks import send_queued_messages
from dawuro.settings import Settings


def queue_message(
    session: Session, settings: Settings, channel: Channel, recipient: str, content: MessageContent
) -> None:
    """Send `content` to `recipient` once the transaction commits.

    Raises `channel_unavailable`, or `code_limit_reached` for a paid code over the operator's cap.
    """
    require_available_channel(settings, channel)
    is_code = content.code is not None
    if is_code:
        enforce_daily_code_limit(session, settings, channel)
        skip_pending_codes(session, recipient)
    session.add(
        OutgoingMessage(
            channel=channel,
            recipient=recipient,
            content_json=content.model_dump_json(),
            is_code=is_code,
        )
    )
    enqueue_after_commit(session, send_queued_messages, channel)


def skip_pending_codes(session: Session, recipient: str) -> None:
    """Cancel the retries of codes that a new one replaces, without waiting for a running send."""
    messages = session.scalars(
        select(OutgoingMessage)
        .where(OutgoingMessage.is_pending_code_for(recipient))
        .with_for_update(skip_locked=True)
    )
    for message in messages:
        message.state = DeliveryState.SKIPPED
        message.erase_personal_data()


def enforce_daily_code_limit(session: Session, settings: Settings, channel: Channel) -> None:
    if channel not in PAID_CHANNELS:
        return
    # Held until the commit, so that concurrent requests cannot both take the last code.
    session.execute(select(func.pg_advisory_xact_lock(func.hashtext("daily_code_limit"))))
    now = get_current_time()
    start_of_day = now.replace(hour=0, minute=0, second=0, microsecond=0)
    code_count = session.execute(
        select(func.count()).where(
            OutgoingMessage.created_at >= start_of_day,
            OutgoingMessage.is_code,
            OutgoingMessage.channel.in_(PAID_CHANNELS),
        )
    ).scalar_one()
    if code_count >= settings.daily_code_limit:
        raise ApiError(
            ErrorCode.CODE_LIMIT_REACHED,
            "the server's DAILY_CODE_LIMIT is reached",
            retry_after=start_of_day + timedelta(days=1) - now,
        )
