from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, status

from dawuro.auth.dependencies import Moderator, PostingUser
from dawuro.database import DatabaseSession
from dawuro.moderation import action_log, decisions, duplicates, flags, queue, suspensions
from dawuro.moderation.models import TargetType
from dawuro.moderation.schemas import (
    ActionLogPage,
    FlagRequest,
    MarkDuplicateRequest,
    PendingCountResponse,
    QueuePage,
    QueueQuery,
    SuspensionPage,
    SuspensionResponse,
    TargetRequest,
)
from dawuro.paging import Paging

router = APIRouter(tags=["moderation"])


@router.post("/reports/{id}/flag", status_code=status.HTTP_204_NO_CONTENT)
def flag_report(session: DatabaseSession, user: PostingUser, id: UUID, body: FlagRequest) -> None:
    """Flag another user's report. A repeat keeps the first flag."""
    flags.flag_target(session, TargetType.REPORT, id, user, body.reason)


@router.post("/updates/{id}/flag", status_code=status.HTTP_204_NO_CONTENT)
def flag_update(session: DatabaseSession, user: PostingUser, id: UUID, body: FlagRequest) -> None:
    """Flag another user's update. A repeat keeps the first flag."""
    flags.flag_target(session, TargetType.UPDATE, id, user, body.reason)


@router.get("/moderation/flags")
def list_queue_items(
    session: DatabaseSession, moderator: Moderator, query: Annotated[QueueQuery, Query()]
) -> QueuePage:
    """List one item a target: oldest first for `pending` alone, otherwise newest first."""
    return queue.list_items(session, query, moderator)


@router.get("/moderation/flags/count")
def count_pending_items(session: DatabaseSession, _: Moderator) -> PendingCountResponse:
    return PendingCountResponse(pending_count=queue.count_pending_items(session))


@router.post("/moderation/reports/{id}/hide", status_code=status.HTTP_204_NO_CONTENT)
def hide_report(session: DatabaseSession, moderator: Moderator, id: UUID) -> None:
    decisions.hide_target(session, TargetType.REPORT, id, moderator)


@router.post("/moderation/reports/{id}/restore", status_code=status.HTTP_204_NO_CONTENT)
def restore_report(session: DatabaseSession, moderator: Moderator, id: UUID) -> None:
    """Return a hidden or duplicate report to its previous status."""
    decisions.restore_target(session, TargetType.REPORT, id, moderator)


@router.post("/moderation/reports/{id}/dismiss", status_code=status.HTTP_204_NO_CONTENT)
def dismiss_report_flags(session: DatabaseSession, moderator: Moderator, id: UUID) -> None:
    decisions.dismiss_flags(session, TargetType.REPORT, id, moderator)


@router.post("/moderation/reports/{id}/duplicate", status_code=status.HTTP_204_NO_CONTENT)
def mark_duplicate(
    session: DatabaseSession, moderator: Moderator, id: UUID, body: MarkDuplicateRequest
) -> None:
    """Link the report to its original, which its author and followers then follow."""
    duplicates.mark_duplicate(session, id, body.duplicate_of_id, moderator)


@router.post("/moderation/updates/{id}/hide", status_code=status.HTTP_204_NO_CONTENT)
def hide_update(session: DatabaseSession, moderator: Moderator, id: UUID) -> None:
    decisions.hide_target(session, TargetType.UPDATE, id, moderator)


@router.post("/moderation/updates/{id}/restore", status_code=status.HTTP_204_NO_CONTENT)
def restore_update(session: DatabaseSession, moderator: Moderator, id: UUID) -> None:
    decisions.restore_target(session, TargetType.UPDATE, id, moderator)


@router.post("/moderation/updates/{id}/dismiss", status_code=status.HTTP_204_NO_CONTENT)
def dismiss_update_flags(session: DatabaseSession, moderator: Moderator, id: UUID) -> None:
    decisions.dismiss_flags(session, TargetType.UPDATE, id, moderator)


@router.get("/moderation/actions")
def list_moderation_actions(
    session: DatabaseSession, _: Moderator, paging: Paging
) -> ActionLogPage:
    """List every moderator's actions, newest first."""
    return action_log.list_actions(session, paging)


@router.get("/moderation/suspensions")
def list_suspensions(session: DatabaseSession, _: Moderator, paging: Paging) -> SuspensionPage:
    """List suspensions by target, without names, newest first."""
    return suspensions.list_suspensions(session, paging)


@router.post("/moderation/suspensions", status_code=status.HTTP_201_CREATED)
def suspend_author(
    session: DatabaseSession, moderator: Moderator, body: TargetRequest
) -> SuspensionResponse:
    """Stop the target's author from posting. A repeat returns the target's suspension."""
    return suspensions.suspend_author(session, body, moderator)


@router.delete("/moderation/suspensions/{id}", status_code=status.HTTP_204_NO_CONTENT)
def lift_suspension(session: DatabaseSession, moderator: Moderator, id: UUID) -> None:
    """The author can post again once they have no suspension left."""
    suspensions.lift_suspension(session, id, moderator)
