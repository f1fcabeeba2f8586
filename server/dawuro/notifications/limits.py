"""The daily limits on SMS and WhatsApp alerts.

A delivery is counted before it is sent, in a short transaction of its own, so that the limits are
exact without a lock being held while a gateway answers.
"""

import logging
from collections import Counter
from collections.abc import Sequence
from datetime import UTC, date, datetime, time, timedelta

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from dawuro.clock import get_current_time
from dawuro.messaging.channels import PAID_CHANNELS, Channel
from dawuro.messaging.models import DeliveryState
from dawuro.notifications.models import AlertDelivery

logger = logging.getLogger(__name__)

MAX_DAILY_PAID_ALERTS_PER_USER = 3
DIGEST_TIME = time(8, tzinfo=UTC)


def apply_daily_limits(session: Session, operator_limit: int) -> None:
    """Count each paid delivery that is due today against today, or defer it to a digest."""
    session.execute(select(func.pg_advisory_xact_lock(func.hashtext("daily_alert_limits"))))
    today = get_current_time().date()
    deliveries = claim_uncounted_deliveries(session, today)
    if not deliveries:
        return

    count_by_user_id = Counter(
        session.scalars(select(AlertDelivery.user_id).where(AlertDelivery.counted_date == today))
    )
    remaining_count = operator_limit - count_by_user_id.total()
    over_limit = []
    for delivery in deliveries:
        is_under_user_limit = count_by_user_id[delivery.user_id] < MAX_DAILY_PAID_ALERTS_PER_USER
        if is_under_user_limit and remaining_count > 0:
            delivery.counted_date = today
            count_by_user_id[delivery.user_id] += 1
            remaining_count -= 1
        else:
            over_limit.append(delivery)

    if over_limit:
        defer_to_digests(session, over_limit, today + timedelta(days=1))
    if remaining_count <= 0:
        logger.warning("DAILY_PAID_ALERT_LIMIT of %d is reached", operator_limit)


def claim_uncounted_deliveries(session: Session, today: date) -> Sequence[AlertDelivery]:
    return session.scalars(
        select(AlertDelivery)
        .where(
            AlertDelivery.state == DeliveryState.PENDING,
            AlertDelivery.channel.in_(PAID_CHANNELS),
            AlertDelivery.next_attempt_at <= datetime.combine(today, time.max, UTC),
            AlertDelivery.counted_date.is_distinct_from(today),
        )
        # Today's digest is counted first, so that alerts before DIGEST_TIME cannot use its quota.
        .order_by(
            AlertDelivery.digest_date.nulls_last(),
            AlertDelivery.is_bulk,
            AlertDelivery.next_attempt_at,
            AlertDelivery.channel != Channel.WHATSAPP,
        )
        .with_for_update(skip_locked=True)
    ).all()


def defer_to_digests(session: Session, deliveries: list[AlertDelivery], digest_date: date) -> None:
    digest_at = datetime.combine(digest_date, DIGEST_TIME)
    for delivery in deliveries:
        delivery.state = DeliveryState.DEFERRED
        delivery.counted_date = None
        delivery.next_attempt_at = digest_at

    channel_by_user_id = {delivery.user_id: delivery.channel for delivery in deliveries}
    session.execute(
        insert(AlertDelivery)
        .values(digest_date=digest_date, next_attempt_at=digest_at, is_bulk=True)
        .on_conflict_do_nothing(),
        [
            {"user_id": user_id, "channel": channel}
            for user_id, channel in channel_by_user_id.items()
        ],
    )
