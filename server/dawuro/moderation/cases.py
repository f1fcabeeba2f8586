"""Moves a target between the Waiting and Handled lists. Callers hold its report's row lock."""

from sqlalchemy import exists, select, update
from sqlalchemy.orm import Session

from dawuro.clock import get_current_time
from dawuro.moderation.models import (
    Flag,
    FlagState,
    ModerationAction,
    ModerationActionKind,
    ModerationCase,
)
from dawuro.moderation.targets import Target

DISMISSING_ACTION_KINDS = (ModerationActionKind.DISMISS, ModerationActionKind.RESTORE)


def find_case(session: Session, target: Target) -> ModerationCase | None:
    return session.scalar(
        select(ModerationCase).filter_by(report_id=target.report.id, update_id=target.update_id)
    )


def open_case(session: Session, target: Target) -> ModerationCase:
    """Queue `target`. If it is already pending, it keeps its position."""
    case = find_case(session, target) or ModerationCase(report=target.report, update=target.update)
    if case.state is not FlagState.PENDING:
        case.state = FlagState.PENDING
        case.state_changed_at = get_current_time()
    session.add(case)
    return case


def close_case(
    session: Session, target: Target, state: FlagState, action: ModerationAction
) -> None:
    """List `target` as handled by `action`, flagged or not, and give its pending flags `state`."""
    case = find_case(session, target) or ModerationCase(report=target.report, update=target.update)
    case.state = state
    case.state_changed_at = action.created_at
    case.last_action = action
    session.add(case)
    session.flush()
    session.execute(
        update(Flag)
        .where(Flag.case_id == case.id, Flag.state == FlagState.PENDING)
        .values(state=state)
    )


def revert_case_if_unflagged(session: Session, case: ModerationCase) -> None:
    """Undo `open_case` if no flag is pending: return `case` to Handled, or delete a new one."""
    has_pending_flag = exists().where(Flag.case_id == case.id, Flag.state == FlagState.PENDING)
    if session.scalar(select(has_pending_flag)):
        return
    if case.last_action is None:
        session.delete(case)
        return
    was_dismissed = case.last_action.kind in DISMISSING_ACTION_KINDS
    case.state = FlagState.DISMISSED if was_dismissed else FlagState.ACTIONED
    case.state_changed_at = case.last_action.created_at
