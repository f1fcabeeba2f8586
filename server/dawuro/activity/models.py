from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dawuro.media.models import Media
from dawuro.models import Base, CreatedAt, UuidPrimaryKey, build_enum_type
from dawuro.reports.models import Report, ReportStatus
from dawuro.users.models import User


class UpdateKind(StrEnum):
    COMMENT = auto()
    PROGRESS = auto()
    STATUS_CHANGE = auto()


class ReportUpdate(Base):
    """One entry of a report's timeline."""

    __tablename__ = "report_updates"
    __table_args__ = (
        CheckConstraint("char_length(text) BETWEEN 1 AND 500", name="text_length"),
        CheckConstraint(
            "(kind = 'status_change') = (new_status IS NOT NULL)", name="status_matches_kind"
        ),
        CheckConstraint(
            "kind = 'status_change' OR num_nulls(author_id, text) = 0", name="has_author_and_text"
        ),
        Index(None, "report_id", "created_at", "sequence_number"),
    )

    id: Mapped[UuidPrimaryKey]
    # Orders entries that have the same created_at.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    report_id: Mapped[UUID] = mapped_column(ForeignKey(Report.id, ondelete="CASCADE"))
    # NULL for a status change by the community or a moderator.
    author_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), index=True
    )
    kind: Mapped[UpdateKind] = mapped_column(build_enum_type(UpdateKind))
    text: Mapped[str | None]
    previous_status: Mapped[ReportStatus | None] = mapped_column(build_enum_type(ReportStatus))
    new_status: Mapped[ReportStatus | None] = mapped_column(build_enum_type(ReportStatus))
    hidden: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreatedAt]

    report: Mapped[Report] = relationship()
    author: Mapped[User | None] = relationship()
    media: Mapped[Media | None] = relationship(viewonly=True)


class Confirmation(Base):
    __tablename__ = "confirmations"

    report_id: Mapped[UUID] = mapped_column(
        ForeignKey(Report.id, ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), primary_key=True, index=True
    )
    created_at: Mapped[CreatedAt]


class Follow(Base):
    __tablename__ = "follows"
    __table_args__ = (Index(None, "user_id", "created_at"),)

    report_id: Mapped[UUID] = mapped_column(
        ForeignKey(Report.id, ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    created_at: Mapped[CreatedAt]
