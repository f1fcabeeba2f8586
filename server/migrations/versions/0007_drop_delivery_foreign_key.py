"""Drop the foreign key from alert deliveries to notifications."""

from alembic import op

revision = "0007"
down_revision = "0006"

CONSTRAINT_NAME = "fk_alert_deliveries_notification_id"


def upgrade() -> None:
    op.drop_constraint(CONSTRAINT_NAME, "alert_deliveries")


def downgrade() -> None:
    op.execute("""
        UPDATE alert_deliveries SET notification_id = NULL
        WHERE NOT EXISTS (SELECT FROM notifications WHERE id = notification_id)
    """)
    op.create_foreign_key(
        CONSTRAINT_NAME,
        "alert_deliveries",
        "notifications",
        ["notification_id"],
        ["id"],
        ondelete="SET NULL",
    )
