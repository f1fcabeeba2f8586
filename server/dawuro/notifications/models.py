from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Identity, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dawuro.activity.models import ReportUpdate
from dawuro.auth.models import AuthSession
from dawuro.messaging.models import Delivery
from dawuro.models import Base, CreatedAt, UuidPrimaryKey, build_enum_type
from dawuro.reports.models import Report
from dawuro.users.models import User


class EventKind(StrEnum):
    NEW_REPORT = auto()
    COMMENT = auto()
    PROGRESS = auto()
    ACKNOWLEDGED = auto()
    RESOLVED = auto()
    REOPENED = auto()
    HIDDEN = auto()
    DUPLICATE = auto()
    RESTORED = auto()


class AlertPreferences(Base):
    """A user has a row only after changing a default."""

    __tablename__ = "alert_preferences"
    __table_args__ = (CheckConstraint("nearby_radius_km IN (0, 1, 5, 10)", name="known_radius"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    push: Mapped[bool]
    email: Mapped[bool]
    sms: Mapped[bool]
    whatsapp: Mapped[bool]
    on_mine: Mapped[bool]
    on_followed: Mapped[bool]
    nearby_radius_km: Mapped[int]


class PushToken(Base):
    """A device that receives push messages. Ending its session deletes the row."""

    __tablename__ = "push_tokens"

    auth_session_id: Mapped[UUID] = mapped_column(
        ForeignKey(AuthSession.id, ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    token: Mapped[str]
    platform: Mapped[str]


class ReportEvent(Base):
    """Something that happened to a report. It stores no text, so names are resolved on read."""

    __tablename__ = "report_events"
    __table_args__ = (
        Index(None, "actor_id", postgresql_where="actor_id IS NOT NULL"),
        Index("ix_report_events_pending", "id", postgresql_where="NOT is_fanned_out"),
        Index(
            "ix_report_events_creation",
            "report_id",
            unique=True,
            postgresql_where="update_id IS NULL",
        ),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    kind: Mapped[EventKind] = mapped_column(build_enum_type(EventKind))
    report_id: Mapped[UUID] = mapped_column(ForeignKey(Report.id, ondelete="CASCADE"), index=True)
    update_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(ReportUpdate.id, ondelete="CASCADE"), unique=True
    )
    # Only the fan-out needs it, to exclude the actor, and then clears it.
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey(User.id, ondelete="SET NULL"))
    is_fanned_out: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreatedAt] = mapped_column(index=True)

    report: Mapped[Report] = relationship()
    update: Mapped[ReportUpdate | None] = relationship()


class Notification(Base):
    """One event in one user's Notifications screen."""

    __tablename__ = "notifications"
    __table_args__ = (
        UniqueConstraint("event_id", "user_id"),
        Index(None, "user_id", "created_at", "event_id"),
        Index(
            "ix_notifications_unread",
            "user_id",
            "created_at",
            "event_id",
            postgresql_where="NOT is_read",
        ),
    )

    id: Mapped[UuidPrimaryKey]
    event_id: Mapped[int] = mapped_column(ForeignKey(ReportEvent.id, ondelete="CASCADE"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"))
    # From the user's home point to a new report.
    distance_m: Mapped[float | None]
    is_read: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]

    event: Mapped[ReportEvent] = relationship()


class AlertDelivery(Delivery):
    """One notification on one channel, or one digest. Its text is composed when it is sent."""

    __tablename__ = "alert_deliveries"
    __table_args__ = (
        UniqueConstraint("notification_id", "channel"),
        UniqueConstraint("user_id", "digest_date"),
        Index(
            "ix_alert_deliveries_pending",
            "channel",
            "is_bulk",
            "next_attempt_at",
            postgresql_where="state = 'pending'",
        ),
        Index(None, "counted_date", "user_id", postgresql_where="counted_date IS NOT NULL"),
        Index(None, "next_attempt_at"),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"))
    # The row outlives a deleted report, because it still counts against the daily limits.
    # A foreign key would make that deletion wait for the lock of a sender whose gateway hangs.
    notification_id: Mapped[UUID | None]
    digest_date: Mapped[date | None]
    # Nearby alerts and digests are sent in thousands, so they have a lower priority.
    is_bulk: Mapped[bool]
    # The day whose limits an SMS or WhatsApp message counts against. It is sent only on that day.
    counted_date: Mapped[date | None]
