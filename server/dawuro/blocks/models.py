from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from dawuro.models import Base, CreatedAt, UuidPrimaryKey
from dawuro.reports.models import Report
from dawuro.users.models import User


class Block(Base):
    """Hides one person's named content, or one anonymous report, from the blocker.

    A block made from anonymous content names the report, because hiding the author's other
    content would reveal who the author is.
    """

    __tablename__ = "blocks"
    __table_args__ = (
        CheckConstraint("num_nonnulls(blocked_user_id, blocked_report_id) = 1", name="one_target"),
        CheckConstraint("blocked_user_id <> blocker_id", name="not_self"),
        UniqueConstraint("blocked_user_id", "blocker_id"),
        UniqueConstraint("blocked_report_id", "blocker_id"),
    )

    id: Mapped[UuidPrimaryKey]
    blocker_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    blocked_user_id: Mapped[UUID | None] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"))
    blocked_report_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Report.id, ondelete="CASCADE")
    )
    created_at: Mapped[CreatedAt]
