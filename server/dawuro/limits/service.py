"""Per-user rate limits over a sliding window."""

from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from dawuro.clock import get_current_time
from dawuro.errors import ApiError, ErrorCode
from dawuro.limits.models import LimitUsage
from dawuro.users.models import User


@dataclass(frozen=True)
class RateLimit:
    action: str
    max_count: int
    window: timedelta
    error_code: ErrorCode


def lock_user(session: Session, user: User) -> None:
    """Serialize the writes of `user` until the transaction ends.

    Call it before an idempotency check or `consume_limit`. It also orders the write against an
    account deletion, which would otherwise miss the new content.
    """
    active_user_id = session.scalar(
        select(User.id)
        .where(User.id == user.id, User.deletion_requested_at.is_(None))
        .with_for_update(key_share=True)
    )
    if active_user_id is None:
        raise ApiError(ErrorCode.ACCOUNT_DELETED, "account is deleted")


def consume_limit(session: Session, user: User, limit: RateLimit) -> LimitUsage:
    """Count one action against `limit`, or raise its error. The caller holds the user's lock."""
    now = get_current_time()
    usage_count, earliest_expiry = session.execute(
        select(func.count(), func.min(LimitUsage.expires_at)).where(
            LimitUsage.user_id == user.id,
            LimitUsage.action == limit.action,
            LimitUsage.expires_at > now,
        )
    ).one()
    if usage_count >= limit.max_count:
        window_s = int(limit.window.total_seconds())
        raise ApiError(
            limit.error_code,
            f"{limit.action} limit of {limit.max_count} per {window_s} s reached",
            retry_after=earliest_expiry - now,
        )
    usage = LimitUsage(user_id=user.id, action=limit.action, expires_at=now + limit.window)
    session.add(usage)
    return usage
