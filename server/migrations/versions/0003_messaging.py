"""Create the queue of codes and account notices."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "outgoing_messages",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("channel", sa.Enum("email", "sms", "whatsapp", name="channel"), nullable=False),
        sa.Column(
            "state",
            sa.Enum("pending", "sent", "failed", "skipped", "deferred", name="delivery_state"),
            nullable=False,
        ),
        sa.Column("attempt_count", sa.Integer, nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("recipient", sa.Text, nullable=False),
        sa.Column("content_json", sa.Text, nullable=False),
        sa.Column("is_code", sa.Boolean, nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False, index=True),
        sa.CheckConstraint(
            "state = 'pending' OR (recipient = '' AND content_json = '')", name="erased_when_done"
        ),
        sa.Index(None, "channel", "next_attempt_at", postgresql_where="state = 'pending'"),
    )


def downgrade() -> None:
    op.drop_table("outgoing_messages")
    op.execute("DROP TYPE channel, delivery_state")
