"""Create alert preferences, push tokens, events, notifications and their deliveries."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ENUM

revision = "0005"
down_revision = "0004"

EVENT_KINDS = (
    "new_report",
    "comment",
    "progress",
    "acknowledged",
    "resolved",
    "reopened",
    "hidden",
    "duplicate",
    "restored",
)


def upgrade() -> None:
    op.create_table(
        "alert_preferences",
        sa.Column(
            "user_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("push", sa.Boolean, nullable=False),
        sa.Column("email", sa.Boolean, nullable=False),
        sa.Column("sms", sa.Boolean, nullable=False),
        sa.Column("whatsapp", sa.Boolean, nullable=False),
        sa.Column("on_mine", sa.Boolean, nullable=False),
        sa.Column("on_followed", sa.Boolean, nullable=False),
        sa.Column("nearby_radius_km", sa.Integer, nullable=False),
        sa.CheckConstraint("nearby_radius_km IN (0, 1, 5, 10)", name="known_radius"),
    )
    op.create_table(
        "push_tokens",
        sa.Column(
            "auth_session_id",
            sa.Uuid,
            sa.ForeignKey("auth_sessions.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column(
            "user_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column("token", sa.Text, nullable=False),
        sa.Column("platform", sa.Text, nullable=False),
        sa.Index(None, "user_id"),
    )
    op.create_table(
        "report_events",
        sa.Column("id", sa.BigInteger, sa.Identity(), primary_key=True),
        sa.Column("kind", sa.Enum(*EVENT_KINDS, name="event_kind"), nullable=False),
        sa.Column(
            "report_id", sa.Uuid, sa.ForeignKey("reports.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column("update_id", sa.Uuid, sa.ForeignKey("report_updates.id", ondelete="CASCADE")),
        sa.Column("actor_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="SET NULL")),
        sa.Column("is_fanned_out", sa.Boolean, nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.UniqueConstraint("update_id"),
        sa.Index(None, "report_id"),
        sa.Index(None, "created_at"),
        sa.Index(None, "actor_id", postgresql_where="actor_id IS NOT NULL"),
        sa.Index("ix_report_events_pending", "id", postgresql_where="NOT is_fanned_out"),
        sa.Index(
            "ix_report_events_creation",
            "report_id",
            unique=True,
            postgresql_where="update_id IS NULL",
        ),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column(
            "event_id",
            sa.BigInteger,
            sa.ForeignKey("report_events.id", ondelete="CASCADE"),
            nullable=False,
        ),
        sa.Column(
            "user_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column("distance_m", sa.Float),
        sa.Column("is_read", sa.Boolean, nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.UniqueConstraint("event_id", "user_id"),
        sa.Index(None, "user_id", "created_at", "event_id"),
        sa.Index(
            "ix_notifications_unread",
            "user_id",
            "created_at",
            "event_id",
            postgresql_where="NOT is_read",
        ),
    )
    op.create_table(
        "alert_deliveries",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("channel", ENUM(name="channel", create_type=False), nullable=False),
        sa.Column("state", ENUM(name="delivery_state", create_type=False), nullable=False),
        sa.Column("attempt_count", sa.Integer, nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "user_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column(
            "notification_id", sa.Uuid, sa.ForeignKey("notifications.id", ondelete="SET NULL")
        ),
        sa.Column("digest_date", sa.Date),
        sa.Column("is_bulk", sa.Boolean, nullable=False),
        sa.Column("counted_date", sa.Date),
        sa.UniqueConstraint("notification_id", "channel"),
        sa.UniqueConstraint("user_id", "digest_date"),
        sa.Index(
            "ix_alert_deliveries_pending",
            "channel",
            "is_bulk",
            "next_attempt_at",
            postgresql_where="state = 'pending'",
        ),
        sa.Index(None, "counted_date", "user_id", postgresql_where="counted_date IS NOT NULL"),
        sa.Index(None, "next_attempt_at"),
    )


def downgrade() -> None:
    op.drop_table("alert_deliveries")
    op.drop_table("notifications")
    op.drop_table("report_events")
    op.drop_table("push_tokens")
    op.drop_table("alert_preferences")
    op.execute("DROP TYPE event_kind")
