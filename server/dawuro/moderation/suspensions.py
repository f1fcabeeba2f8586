"""No result here depends on the author's other suspensions, which would identify them."""

from uuid import UUID

from sqlalchemy import Select, exists, select, update
from sqlalchemy.orm import Session

from dawuro.errors import ApiError, ErrorCode
from dawuro.moderation.action_log import log_action
from dawuro.moderation.models import ModerationAction, ModerationActionKind, Suspension
from dawuro.moderation.references import load_with_references
from dawuro.moderation.schemas import SuspensionPage, SuspensionResponse, TargetRequest
from dawuro.moderation.targets import (
    build_target_columns,
    get_moderation_target,
    get_other_author_id,
)
from dawuro.paging import PageQuery, select_page
from dawuro.reports.locks import lock_reports
from dawuro.users.models import User


def suspend_author(session: Session, request: TargetRequest, moderator: User) -> SuspensionResponse:
    target = get_moderation_target(session, request.target_type, request.target_id, moderator)
    author_id = get_other_author_id(target, moderator)
    lock_suspensions(session, author_id)
    # Keeps the target from being deleted. Users are always locked before reports.
    get_moderation_target(session, target.type, target.id, moderator, for_update=True)

    target_columns = build_target_columns(target)
    statement = select(Suspension).filter_by(**target_columns)
    if session.scalar(statement) is None:
        session.add(Suspension(user_id=author_id, **target_columns))
        refresh_is_suspended(session, author_id)
        log_action(session, ModerationActionKind.SUSPEND, target, moderator)
    return load_suspensions(session, statement)[0]


def get_suspension(session: Session, suspension_id: UUID) -> Suspension:
    suspension = session.get(Suspension, suspension_id, populate_existing=True)
    if suspension is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"suspension {suspension_id} not found")
    return suspension


def lift_suspension(session: Session, suspension_id: UUID, moderator: User) -> None:
    suspension = get_suspension(session, suspension_id)
    if suspension.user_id == moderator.id:
        raise ApiError(ErrorCode.OWN_CONTENT, "a moderator cannot lift their own suspension")

    lock_suspensions(session, suspension.user_id)
    if suspension.report_id is not None:
        lock_reports(session, [suspension.report_id])
    # Read again after the locks: it may have been lifted, or its target deleted, meanwhile.
    suspension = get_suspension(session, suspension_id)
    session.delete(suspension)
    refresh_is_suspended(session, suspension.user_id)
    # The target may be deleted, so the entry copies its columns.
    session.add(
        ModerationAction(
            kind=ModerationActionKind.LIFT_SUSPENSION,
            moderator_id=moderator.id,
            target_type=suspension.target_type,
            report_number=suspension.report_number,
            report_id=suspension.report_id,
            update_id=suspension.update_id,
        )
    )


def list_suspensions(session: Session, paging: PageQuery) -> SuspensionPage:
    statement = select(Suspension).order_by(Suspension.created_at.desc(), Suspension.id.desc())
    suspensions = load_suspensions(session, select_page(statement, Suspension.created_at, paging))
    return SuspensionPage.from_items(suspensions, paging)


def load_suspensions(
    session: Session, statement: Select[tuple[Suspension]]
) -> list[SuspensionResponse]:
    return [
        SuspensionResponse(id=suspension.id, created_at=suspension.created_at, **dict(reference))
        for suspension, reference in load_with_references(session, Suspension, statement)
    ]


def lock_suspensions(session: Session, user_id: UUID) -> None:
    """Serialize changes to the suspensions of a user, whose account may be deleted."""
    session.execute(select(User.id).where(User.id == user_id).with_for_update(key_share=True))


def refresh_is_suspended(session: Session, user_id: UUID) -> None:
    session.flush()
    has_suspension = exists().where(Suspension.user_id == user_id)
    session.execute(update(User).where(User.id == user_id).values(is_suspended=has_suspension))
