"""The moderation section of a user's data export."""

from datetime import datetime
from uuid import UUID

from pydantic import Field
from sqlalchemy import CompoundSelect, select, union_all
from sqlalchemy.orm import Session

from dawuro.activity.models import ReportUpdate
from dawuro.moderation.models import (
    Flag,
    FlagReason,
    FlagState,
    ModerationAction,
    ModerationActionKind,
    ModerationCase,
    Suspension,
    TargetType,
)
from dawuro.privacy.authorship import is_update_written_by
from dawuro.reports.models import Report
from dawuro.schemas import Schema
from dawuro.users.models import User


class ExportedFlag(Schema):
    report_id: UUID
    update_id: UUID | None
    reason: FlagReason
    state: FlagState
    created_at: datetime


class ExportedSuspension(Schema):
    target_type: TargetType
    report_number: int
    created_at: datetime


class ExportedAction(Schema):
    kind: ModerationActionKind
    target_type: TargetType
    report_number: int
    created_at: datetime


class ModerationDataExport(Schema):
    flags: list[ExportedFlag]
    suspensions: list[ExportedSuspension]
    actions: list[ExportedAction] = Field(description="The user's own actions as a moderator.")
    actions_on_posts: list[ExportedAction] = Field(
        description="Moderators' actions on the user's reports and updates."
    )


def select_action_ids_on_posts(author: User) -> CompoundSelect[tuple[int]]:
    action_ids = select(ModerationAction.id)
    return union_all(
        action_ids.join(Report).where(
            Report.author_id == author.id, ModerationAction.target_type == TargetType.REPORT
        ),
        action_ids.join(ReportUpdate).where(
            is_update_written_by(author), ModerationAction.target_type == TargetType.UPDATE
        ),
    )


def export_moderation_data(session: Session, user: User) -> ModerationDataExport:
    """Return the flags that `user` raised, their suspensions, and actions by or about them."""
    flags = session.execute(
        select(Flag.__table__, ModerationCase.report_id, ModerationCase.update_id)
        .join_from(Flag, ModerationCase)
        .where(Flag.reporter_id == user.id)
        .order_by(Flag.created_at)
    )
    suspensions = session.scalars(
        select(Suspension).where(Suspension.user_id == user.id).order_by(Suspension.created_at)
    )
    actions = session.scalars(
        select(ModerationAction)
        .where(ModerationAction.moderator_id == user.id)
        .order_by(ModerationAction.id)
    )
    actions_on_posts = session.scalars(
        select(ModerationAction)
        .where(ModerationAction.id.in_(select_action_ids_on_posts(user)))
        .order_by(ModerationAction.id)
    )
    return ModerationDataExport(
        flags=[ExportedFlag.model_validate(row) for row in flags],
        suspensions=[ExportedSuspension.model_validate(row) for row in suspensions],
        actions=[ExportedAction.model_validate(row) for row in actions],
        actions_on_posts=[ExportedAction.model_validate(row) for row in actions_on_posts],
    )
