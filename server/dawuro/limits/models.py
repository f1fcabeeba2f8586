from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from dawuro.models import Base
from dawuro.users.models import User


class LimitUsage(Base):
    """One action counted against a rate limit. It outlives the content that the action created."""

    __tablename__ = "limit_usages"
    __table_args__ = (Index(None, "user_id", "action", "expires_at"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"))
    action: Mapped[str]
    expires_at: Mapped[datetime] = mapped_column(index=True)
