from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from dawuro.errors import ErrorCode
from dawuro.limits.service import RateLimit, consume_limit, lock_user
from dawuro.moderation.cases import open_case, revert_case_if_unflagged
from dawuro.moderation.models import Flag, FlagReason, FlagState, ModerationCase, TargetType
from dawuro.moderation.targets import (
    Target,
    lock_public_target,
    require_other_author,
    require_user_content,
)
from dawuro.reports.locks import lock_reports
from dawuro.users.models import User

FLAG_LIMIT = RateLimit(
    action="flag",
    max_count=50,
    window=timedelta(hours=24),
    error_code=ErrorCode.FLAG_LIMIT_REACHED,
)


def flag_target(
    session: Session, target_type: TargetType, target_id: UUID, reporter: User, reason: FlagReason
) -> None:
    lock_user(session, reporter)
    target = lock_public_target(session, target_type, target_id)
    require_other_author(target, reporter)
    require_user_content(target)
    if find_flag(session, target, reporter) is None:
        consume_limit(session, reporter, FLAG_LIMIT)
        session.add(Flag(case=open_case(session, target), reporter_id=reporter.id, reason=reason))


def find_flag(session: Session, target: Target, reporter: User) -> Flag | None:
    is_on_target = Flag.case.has(report_id=target.report.id, update_id=target.update_id)
    return session.scalar(select(Flag).where(Flag.reporter_id == reporter.id, is_on_target))


def delete_user_flags(session: Session, reporter_id: UUID) -> None:
    """Delete the flags of `reporter_id`, and dequeue each case that has no other pending flag."""
    pending_case_ids = select(Flag.case_id).filter_by(
        reporter_id=reporter_id, state=FlagState.PENDING
    )
    pending_cases = select(ModerationCase).where(ModerationCase.id.in_(pending_case_ids))
    lock_reports(
        session, session.scalars(pending_cases.with_only_columns(ModerationCase.report_id)).all()
    )
    # Read after the lock, because a moderator may have closed a case meanwhile.
    cases = session.scalars(pending_cases).all()
    session.execute(delete(Flag).where(Flag.reporter_id == reporter_id))
    for case in cases:
        revert_case_if_unflagged(session, case)
