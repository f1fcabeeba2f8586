from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import CheckConstraint, ColumnElement, Index, and_
from sqlalchemy.orm import Mapped, mapped_column

from dawuro.clock import get_current_time
from dawuro.messaging.channels import Channel
from dawuro.models import Base, CreatedAt, UuidPrimaryKey, build_enum_type


class DeliveryState(StrEnum):
    PENDING = auto()
    SENT = auto()
    FAILED = auto()
    # Expired, replaced, or rejected by the checks at send time.
    SKIPPED = auto()
    # Over a daily limit, and waiting for a digest.
    DEFERRED = auto()


class Delivery(Base):
    """The columns that track the attempts to send one message."""

    __abstract__ = True

    id: Mapped[UuidPrimaryKey]
    channel: Mapped[Channel] = mapped_column(build_enum_type(Channel))
    state: Mapped[DeliveryState] = mapped_column(
        build_enum_type(DeliveryState), default=DeliveryState.PENDING
    )
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_current_time)

    @classmethod
    def is_due(cls) -> ColumnElement[bool]:
        return and_(cls.state == DeliveryState.PENDING, cls.next_attempt_at <= get_current_time())


class OutgoingMessage(Delivery):
    """A code or an account notice. It holds personal data only while it is pending."""

    __tablename__ = "outgoing_messages"
    __table_args__ = (
        CheckConstraint(
            "state = 'pending' OR (recipient = '' AND content_json = '')", name="erased_when_done"
        ),
        Index(None, "channel", "next_attempt_at", postgresql_where="state = 'pending'"),
        Index(None, "created_at"),
    )

    recipient: Mapped[str]
    # A serialized MessageContent.
    content_json: Mapped[str]
    is_code: Mapped[bool]
    created_at: Mapped[CreatedAt]

    @classmethod
    def is_pending_code_for(cls, recipient: str) -> ColumnElement[bool]:
        return and_(cls.state == DeliveryState.PENDING, cls.recipient == recipient, cls.is_code)

    def erase_personal_data(self) -> None:
        self.recipient = self.content_json = ""
