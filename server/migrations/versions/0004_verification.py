"""Create the table of one-time codes."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "verification_codes",
        sa.Column("id", sa.BigInteger, sa.Identity(), primary_key=True),
        sa.Column("address_hash", sa.LargeBinary, nullable=False),
        sa.Column("ip_hash", sa.LargeBinary, nullable=False),
        sa.Column("code_hash", sa.LargeBinary),
        sa.Column("failure_count", sa.Integer, nullable=False),
        sa.Column("locked_until", sa.DateTime(timezone=True)),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False, index=True),
        sa.Index(None, "address_hash", "id"),
        sa.Index(None, "ip_hash", "created_at"),
    )


def downgrade() -> None:
    op.drop_table("verification_codes")
