"""The send loop and the retry policy that codes, account notices and alerts share."""

import logging
import time
from collections.abc import Callable
from datetime import timedelta

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from dawuro.background import NamedTask, enqueue_after_commit
from dawuro.clock import get_current_time
from dawuro.database import open_transaction
from dawuro.messaging.channels import Channel
from dawuro.messaging.content import MessageContent
from dawuro.messaging.models import Delivery, DeliveryState
from dawuro.messaging.rendering import render_message
from dawuro.messaging.senders.base import SendError
from dawuro.messaging.senders.factory import create_sender
from dawuro.settings import get_settings

logger = logging.getLogger(__name__)

# How often beat looks for due retries and for rows whose broker message was lost.
POLL_INTERVAL = timedelta(seconds=10)
# A longer backlog continues in a new task, so that a worker can shut down promptly.
MAX_TASK_DURATION_S = 5
RETRY_DELAYS = (
    timedelta(seconds=10),
    timedelta(minutes=1),
    timedelta(minutes=5),
    timedelta(minutes=30),
    timedelta(hours=2),
    timedelta(hours=8),
)


def drain_channel(
    task: NamedTask, channel: Channel, send_next: Callable[[Session, Channel], bool]
) -> None:
    """Call `send_next`, one transaction a message, until it returns False for an empty queue.

    One instance of `task` at a time sends on `channel`, so a gateway that hangs occupies one
    worker slot instead of all of them.
    """
    lock_key = func.hashtext(f"{task.name}:{channel}")
    deadline = time.monotonic() + MAX_TASK_DURATION_S
    while True:
        with open_transaction() as session:
            has_lock = session.scalar(select(func.pg_try_advisory_xact_lock(lock_key)))
            if not has_lock or not send_next(session, channel):
                return
            if time.monotonic() > deadline:
                enqueue_after_commit(session, task, channel)
                return


def attempt_delivery(delivery: Delivery, recipient: str, content: MessageContent) -> None:
    """Send `content` once and record the outcome on `delivery`, which the caller has locked."""
    delivery.attempt_count += 1
    try:
        message = render_message(delivery.id, delivery.channel, recipient, content)
        create_sender(get_settings(), delivery.channel).send_message(message)
    except SendError as error:
        record_failure(delivery, str(error), is_permanent=error.is_permanent)
    except Exception as error:
        # Propagating would leave this row at the head of the queue, blocking the channel. Only
        # the type is logged, because the exception's text may quote the recipient.
        record_failure(delivery, type(error).__name__, is_permanent=False)
    else:
        delivery.state = DeliveryState.SENT


def record_failure(delivery: Delivery, reason: str, *, is_permanent: bool) -> None:
    summary = (
        f"{delivery.channel} message {delivery.id} failed on attempt {delivery.attempt_count}: "
        f"{reason}"
    )
    if is_permanent or delivery.attempt_count > len(RETRY_DELAYS):
        delivery.state = DeliveryState.FAILED
        logger.error("%s; not retrying", summary)
    else:
        delay = RETRY_DELAYS[delivery.attempt_count - 1]
        delivery.next_attempt_at = get_current_time() + delay
        logger.warning("%s; retrying in %d s", summary, delay.total_seconds())
