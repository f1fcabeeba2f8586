"""Add the words of a report's category to its search vector."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0008"
down_revision = "0007"

SEARCH_VECTOR_FUNCTION = """
CREATE OR REPLACE FUNCTION build_search_vector(
    title text, description text, area_name text, category report_category, status report_status
) RETURNS tsvector
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN (
    SELECT strip(to_tsvector('simple', words) || to_tsvector('english', join_compound_words(words)))
        || array_to_tsvector(ARRAY['=' || category, '=' || status])
    FROM fold_text(concat_ws(' ', {searchable_columns})) AS words
)
"""


def upgrade() -> None:
    # fold_text turns each category into its label in the app: waste_dumping into "waste dumping".
    rebuild_search_vectors("title, description, area_name, category")


def downgrade() -> None:
    rebuild_search_vectors("title, description, area_name")


def rebuild_search_vectors(searchable_columns: str) -> None:
    op.execute(SEARCH_VECTOR_FUNCTION.format(searchable_columns=searchable_columns))
    # Replacing the column rewrites the table. An UPDATE would leave a dead copy of every row.
    op.drop_column("reports", "search_vector")
    op.add_column(
        "reports",
        sa.Column(
            "search_vector",
            postgresql.TSVECTOR(),
            sa.Computed("build_search_vector(title, description, area_name, category, status)"),
            nullable=False,
        ),
    )
    op.create_index(
        "ix_reports_search_vector",
        "reports",
        ["search_vector"],
        postgresql_using="gin",
        postgresql_where="is_public",
    )
    # Large statistics let the planner distinguish a rare search word from a common one.
    op.execute("ALTER TABLE reports ALTER search_vector SET STATISTICS 1000")
    # The rewrite clears the visibility map, which index-only scans need.
    with op.get_context().autocommit_block():
        op.execute("VACUUM ANALYZE reports")
