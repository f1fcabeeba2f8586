from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dawuro.activity.models import ReportUpdate
from dawuro.models import Base, CreatedAt, UuidPrimaryKey, build_enum_type
from dawuro.reports.models import Report
from dawuro.users.models import User


class TargetType(StrEnum):
    REPORT = auto()
    UPDATE = auto()


class FlagReason(StrEnum):
    FALSE_INFO = auto()
    OFFENSIVE = auto()
    PERSONAL_DATA = auto()
    SPAM = auto()
    OTHER = auto()


class FlagState(StrEnum):
    PENDING = auto()
    ACTIONED = auto()
    DISMISSED = auto()


class ModerationActionKind(StrEnum):
    HIDE = auto()
    RESTORE = auto()
    DISMISS = auto()
    MARK_DUPLICATE = auto()
    RESOLVE = auto()
    SUSPEND = auto()
    LIFT_SUSPENSION = auto()


class TargetColumns:
    """Identifies the target of a row that outlives it. Its deletion sets the ids to NULL."""

    target_type: Mapped[TargetType] = mapped_column(build_enum_type(TargetType))
    report_number: Mapped[int]
    report_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Report.id, ondelete="SET NULL"), index=True
    )
    update_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(ReportUpdate.id, ondelete="SET NULL"), index=True
    )


class ModerationAction(TargetColumns, Base):
    """One entry of the action log."""

    __tablename__ = "moderation_actions"
    __table_args__ = (Index(None, "created_at", "id"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    kind: Mapped[ModerationActionKind] = mapped_column(build_enum_type(ModerationActionKind))
    # NULL once the moderator's account is purged.
    moderator_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(User.id, ondelete="SET NULL"), index=True
    )
    created_at: Mapped[CreatedAt]

    moderator: Mapped[User | None] = relationship()


class ModerationCase(Base):
    """The queue's one row for a report or an update that was flagged or moderated."""

    __tablename__ = "moderation_cases"
    __table_args__ = (
        UniqueConstraint("report_id", "update_id", postgresql_nulls_not_distinct=True),
        Index(None, "state_changed_at", "id"),
        Index(
            "ix_moderation_cases_pending",
            "state_changed_at",
            "id",
            postgresql_where="state = 'pending'",
        ),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    report_id: Mapped[UUID] = mapped_column(ForeignKey(Report.id, ondelete="CASCADE"))
    # NULL if the target is the report itself.
    update_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(ReportUpdate.id, ondelete="CASCADE"), index=True
    )
    state: Mapped[FlagState] = mapped_column(build_enum_type(FlagState))
    state_changed_at: Mapped[datetime]
    last_action_id: Mapped[int | None] = mapped_column(ForeignKey(ModerationAction.id), index=True)

    report: Mapped[Report] = relationship()
    update: Mapped[ReportUpdate | None] = relationship()
    last_action: Mapped[ModerationAction | None] = relationship()


class Flag(Base):
    __tablename__ = "flags"
    __table_args__ = (UniqueConstraint("case_id", "reporter_id"),)

    id: Mapped[UuidPrimaryKey]
    case_id: Mapped[int] = mapped_column(ForeignKey(ModerationCase.id, ondelete="CASCADE"))
    reporter_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    reason: Mapped[FlagReason] = mapped_column(build_enum_type(FlagReason))
    state: Mapped[FlagState] = mapped_column(build_enum_type(FlagState), default=FlagState.PENDING)
    created_at: Mapped[CreatedAt]

    case: Mapped[ModerationCase] = relationship()


class Suspension(TargetColumns, Base):
    """Stops the author of a target from posting, until each of their suspensions is lifted.

    There is one for each target, because one for each user would show a moderator that an
    anonymous report and a named one have the same author.
    """

    __tablename__ = "suspensions"
    __table_args__ = (Index(None, "created_at", "id"),)

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    created_at: Mapped[CreatedAt]
