"""Create the action log, moderation cases, flags and suspensions."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ENUM
from sqlalchemy.schema import SchemaItem

revision = "0006"
down_revision = "0005"

ENUM_VALUES = {
    "target_type": ("report", "update"),
    "flag_reason": ("false_info", "offensive", "personal_data", "spam", "other"),
    "flag_state": ("pending", "actioned", "dismissed"),
    "moderation_action_kind": (
        "hide",
        "restore",
        "dismiss",
        "mark_duplicate",
        "resolve",
        "suspend",
        "lift_suspension",
    ),
}


def build_target_columns() -> list[SchemaItem]:
    return [
        sa.Column("target_type", ENUM(name="target_type", create_type=False), nullable=False),
        sa.Column("report_number", sa.Integer, nullable=False),
        sa.Column("report_id", sa.Uuid, sa.ForeignKey("reports.id", ondelete="SET NULL")),
        sa.Column("update_id", sa.Uuid, sa.ForeignKey("report_updates.id", ondelete="SET NULL")),
        sa.Index(None, "report_id"),
        sa.Index(None, "update_id"),
    ]


def upgrade() -> None:
    for name, values in ENUM_VALUES.items():
        sa.Enum(*values, name=name).create(op.get_bind())
    op.create_table(
        "moderation_actions",
        sa.Column("id", sa.BigInteger, sa.Identity(), primary_key=True),
        sa.Column("kind", ENUM(name="moderation_action_kind", create_type=False), nullable=False),
        sa.Column("moderator_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="SET NULL")),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        *build_target_columns(),
        sa.Index(None, "moderator_id"),
        sa.Index(None, "created_at", "id"),
    )
    op.create_table(
        "moderation_cases",
        sa.Column("id", sa.BigInteger, sa.Identity(), primary_key=True),
        sa.Column(
            "report_id", sa.Uuid, sa.ForeignKey("reports.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column("update_id", sa.Uuid, sa.ForeignKey("report_updates.id", ondelete="CASCADE")),
        sa.Column("state", ENUM(name="flag_state", create_type=False), nullable=False),
        sa.Column("state_changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_action_id", sa.BigInteger, sa.ForeignKey("moderation_actions.id")),
        sa.UniqueConstraint("report_id", "update_id", postgresql_nulls_not_distinct=True),
        sa.Index(None, "update_id"),
        sa.Index(None, "last_action_id"),
        sa.Index(None, "state_changed_at", "id"),
        sa.Index(
            "ix_moderation_cases_pending",
            "state_changed_at",
            "id",
            postgresql_where="state = 'pending'",
        ),
    )
    op.create_table(
        "flags",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column(
            "case_id",
            sa.BigInteger,
            sa.ForeignKey("moderation_cases.id", ondelete="CASCADE"),
            nullable=False,
        ),
        sa.Column(
            "reporter_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column("reason", ENUM(name="flag_reason", create_type=False), nullable=False),
        sa.Column("state", ENUM(name="flag_state", create_type=False), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.UniqueConstraint("case_id", "reporter_id"),
        sa.Index(None, "reporter_id"),
    )
    op.create_table(
        "suspensions",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column(
            "user_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        *build_target_columns(),
        sa.Index(None, "user_id"),
        sa.Index(None, "created_at", "id"),
    )


def downgrade() -> None:
    for table_name in ("suspensions", "flags", "moderation_cases", "moderation_actions"):
        op.drop_table(table_name)
    for name in ENUM_VALUES:
        sa.Enum(name=name).drop(op.get_bind())
