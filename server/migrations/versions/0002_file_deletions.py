"""Record the files of every deleted media row for the worker to remove."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "file_deletions",
        sa.Column("storage_key", sa.Uuid(), nullable=False),
        sa.Column("keep_until", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("storage_key"),
    )
    op.create_index("ix_file_deletions_keep_until", "file_deletions", ["keep_until"])
    op.execute("""
        CREATE FUNCTION record_file_deletion() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            INSERT INTO file_deletions (storage_key) VALUES (OLD.storage_key)
            ON CONFLICT DO NOTHING;
            RETURN NULL;
        END
        $$
    """)
    op.execute("""
        CREATE TRIGGER record_file_deletion AFTER DELETE ON media
        FOR EACH ROW EXECUTE FUNCTION record_file_deletion()
    """)


def downgrade() -> None:
    op.execute("DROP TRIGGER record_file_deletion ON media")
    op.execute("DROP FUNCTION record_file_deletion")
    op.drop_table("file_deletions")
