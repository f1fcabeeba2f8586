"""Create accounts, places, reports and the tables that depend on a report."""

import csv
from importlib.resources import files

import sqlalchemy as sa
from alembic import op
from geoalchemy2 import Geometry
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None

TIMESTAMP = sa.DateTime(timezone=True)
POINT = Geometry("POINT", srid=4326, spatial_index=False)
PLACE_KIND = sa.Enum("city", "town", "neighbourhood", "village", name="place_kind")
REPORT_CATEGORY = sa.Enum(
    "road",
    "sanitation",
    "streetlight",
    "flooding",
    "waste_dumping",
    "water",
    "drainage",
    "other",
    name="report_category",
)
REPORT_STATUS = sa.Enum(
    "open", "acknowledged_by_community", "resolved", "hidden", "duplicate", name="report_status"
)
CONTACT_KIND = sa.Enum("email", "phone", name="contact_kind")
LOCATION_SOURCE = sa.Enum("gps", "manual", name="location_source")
MEDIA_KIND = sa.Enum("photo", "video", "audio", name="media_kind")
UPDATE_KIND = sa.Enum("comment", "progress", "status_change", name="update_kind")

# fold_text removes case, accents and punctuation. It maps the letters of Ghanaian languages, and
# the look-alikes that people type for them, to ASCII.
FOLD_TEXT_FUNCTION = r"""
CREATE FUNCTION fold_text(source text) RETURNS text
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN btrim(regexp_replace(
    lower(translate(
        regexp_replace(normalize(source, NFKD), '[\u0300-\u036f]', '', 'g'),
        'ɛƐεɔƆↄŋŊɖƉƒƑɣƔʋƲ',
        'eeeooonnddffggvv'
    )),
    '[^[:alnum:]]+', ' ', 'g'
));
"""

# A search vector holds each word as written and as its English stem, plus "=category" and
# "=status". A search query requires each word as written or by its stem, takes the last word as a
# prefix if it starts with two letters, and drops stop words (which have no stem) unless it has no
# others. Both join the common compounds that people also write apart, such as "street light".
SEARCH_FUNCTIONS = r"""
CREATE FUNCTION join_compound_words(words text) RETURNS text
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN regexp_replace(words, '\m(street|pot|man|bore|tro) (lights?|holes?|tros?)\M', '\1\2', 'g');

CREATE FUNCTION build_search_vector(
    title text, description text, area_name text, category report_category, status report_status
) RETURNS tsvector
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN (
    SELECT strip(to_tsvector('simple', words) || to_tsvector('english', join_compound_words(words)))
        || array_to_tsvector(ARRAY['=' || category, '=' || status])
    FROM fold_text(title || ' ' || description || ' ' || area_name) AS words
);

CREATE FUNCTION build_search_query(source text) RETURNS tsquery
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN (
    SELECT coalesce(
        string_agg(term, ' & ') FILTER (WHERE stem IS NOT NULL), string_agg(term, ' & ')
    )::tsquery
    FROM string_to_array(join_compound_words(fold_text(source)), ' ') AS words,
        unnest(words) AS word,
        LATERAL (SELECT (ts_lexize('english_stem', word))[1] AS stem) AS stems,
        concat(
            '(', word, CASE WHEN word = words[cardinality(words)] AND word ~ '^\D\D' THEN ':*' END,
            ' | ' || nullif(stem, word), ')'
        ) AS term
);
"""

# Statement-level triggers that upsert in key order: two statements that each change several
# reports then lock tile_counts rows in the same order and cannot deadlock.
TILE_COUNT_TRIGGERS = """
CREATE FUNCTION update_tile_counts() RETURNS trigger LANGUAGE plpgsql AS $function$
BEGIN
    EXECUTE format($query$
        WITH changes AS (
            SELECT report_number, lat, lng, tile_x, tile_y, category, status, sum(delta) AS delta
            FROM (%s) AS versions
            WHERE is_public
            GROUP BY report_number, lat, lng, tile_x, tile_y, category, status
            HAVING sum(delta) <> 0
        )
        INSERT INTO tile_counts (
            level, tile_x, tile_y, category, status,
            report_count, lat_sum, lng_sum, report_number_sum
        )
        SELECT level, tile_x >> (24 - level), tile_y >> (24 - level), category, status,
            sum(delta), sum(delta * lat), sum(delta * lng), sum(delta * report_number)
        FROM changes CROSS JOIN generate_series(8, 17) AS level
        GROUP BY 1, 2, 3, 4, 5
        ORDER BY 1, 2, 3, 4, 5
        ON CONFLICT (level, tile_x, tile_y, category, status) DO UPDATE SET
            report_count = tile_counts.report_count + excluded.report_count,
            lat_sum = tile_counts.lat_sum + excluded.lat_sum,
            lng_sum = tile_counts.lng_sum + excluded.lng_sum,
            report_number_sum = tile_counts.report_number_sum + excluded.report_number_sum
    $query$, TG_ARGV[0]);
    RETURN NULL;
END
$function$;

CREATE TRIGGER count_inserted_reports AFTER INSERT ON reports
REFERENCING NEW TABLE AS new_reports
EXECUTE FUNCTION update_tile_counts('SELECT 1 AS delta, * FROM new_reports');

CREATE TRIGGER count_updated_reports AFTER UPDATE ON reports
REFERENCING OLD TABLE AS old_reports NEW TABLE AS new_reports
EXECUTE FUNCTION update_tile_counts(
    'SELECT 1 AS delta, * FROM new_reports UNION ALL SELECT -1, * FROM old_reports'
);

CREATE TRIGGER count_deleted_reports AFTER DELETE ON reports
REFERENCING OLD TABLE AS old_reports
EXECUTE FUNCTION update_tile_counts('SELECT -1 AS delta, * FROM old_reports');
"""

INSERT_PLACE = """
INSERT INTO places (name, aliases, kind, city, region, lat, lng)
VALUES (:name, :aliases, :kind, nullif(:city, ''), :region, :lat, :lng)
"""


def upgrade() -> None:
    for extension in ("postgis", "pg_trgm", "btree_gist"):
        op.execute(f"CREATE EXTENSION IF NOT EXISTS {extension}")
    op.execute(FOLD_TEXT_FUNCTION)
    create_users()
    create_auth_sessions()
    create_limit_usages()
    create_places()
    create_tile_counts()
    op.execute(SEARCH_FUNCTIONS)
    create_reports()
    op.execute(TILE_COUNT_TRIGGERS)
    create_report_updates()
    create_media()
    create_confirmations()
    create_follows()
    create_blocks()


def downgrade() -> None:
    op.drop_table("blocks")
    op.drop_table("follows")
    op.drop_table("confirmations")
    op.drop_table("media")
    op.drop_table("report_updates")
    op.drop_table("tile_counts")
    op.drop_table("reports")
    op.drop_table("places")
    op.drop_table("limit_usages")
    op.drop_table("auth_sessions")
    op.drop_table("users")
    op.execute("DROP FUNCTION update_tile_counts, build_search_query, build_search_vector")
    op.execute("DROP FUNCTION join_compound_words, fold_text")
    for enum_type in (
        PLACE_KIND,
        REPORT_CATEGORY,
        REPORT_STATUS,
        CONTACT_KIND,
        LOCATION_SOURCE,
        MEDIA_KIND,
        UPDATE_KIND,
    ):
        enum_type.drop(op.get_bind())


def create_users() -> None:
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("sign_up_contact", CONTACT_KIND, nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("email_verified", sa.Boolean(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("phone_e164", sa.Text(), nullable=True),
        sa.Column("home_area", sa.Text(), nullable=True),
        sa.Column("home_lat", sa.Float(), nullable=True),
        sa.Column("home_lng", sa.Float(), nullable=True),
        sa.Column(
            "home_point", POINT, sa.Computed("ST_Point(home_lng, home_lat, 4326)"), nullable=True
        ),
        sa.Column("is_moderator", sa.Boolean(), nullable=False),
        sa.Column("is_suspended", sa.Boolean(), nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.Column("deletion_requested_at", TIMESTAMP, nullable=True),
        sa.CheckConstraint("phone_e164 ~ '^[+]233[0-9]{9}$'", name="phone_format"),
        sa.CheckConstraint(
            "char_length(display_name) BETWEEN 2 AND 40", name="display_name_length"
        ),
        sa.CheckConstraint("email IS NOT NULL OR NOT email_verified", name="verified_email_exists"),
        sa.CheckConstraint("num_nonnulls(email, phone_e164) > 0", name="has_contact"),
        sa.CheckConstraint(
            "num_nulls(home_area, home_lat, home_lng) IN (0, 3)", name="home_complete"
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("email"),
        sa.UniqueConstraint("phone_e164"),
    )
    op.create_index(
        "ix_users_deletion_requested_at",
        "users",
        ["deletion_requested_at"],
        postgresql_where="deletion_requested_at IS NOT NULL",
    )
    op.create_index("ix_users_home_point", "users", ["home_point"], postgresql_using="gist")


def create_auth_sessions() -> None:
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("generation", sa.Integer(), nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.Column("expires_at", TIMESTAMP, nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index("ix_auth_sessions_expires_at", "auth_sessions", ["expires_at"])
    op.create_index("ix_auth_sessions_user_id", "auth_sessions", ["user_id"])


def create_limit_usages() -> None:
    op.create_table(
        "limit_usages",
        sa.Column("id", sa.BigInteger(), sa.Identity(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("action", sa.Text(), nullable=False),
        sa.Column("expires_at", TIMESTAMP, nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index("ix_limit_usages_expires_at", "limit_usages", ["expires_at"])
    op.create_index(
        "ix_limit_usages_user_id_action_expires_at",
        "limit_usages",
        ["user_id", "action", "expires_at"],
    )


def create_places() -> None:
    op.create_table(
        "places",
        sa.Column("id", sa.Integer(), sa.Identity(), nullable=False),
        sa.Column("geonames_id", sa.Integer(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("aliases", sa.Text(), nullable=False),
        sa.Column("kind", PLACE_KIND, nullable=False),
        sa.Column("city", sa.Text(), nullable=True),
        sa.Column("region", sa.Text(), nullable=False),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lng", sa.Float(), nullable=False),
        sa.Column("point", POINT, sa.Computed("ST_Point(lng, lat, 4326)"), nullable=True),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed("fold_text(name || ' ' || aliases || ' ' || coalesce(city, ''))"),
            nullable=False,
        ),
        sa.CheckConstraint(
            "(kind = 'neighbourhood') = (city IS NOT NULL)", name="city_matches_kind"
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("geonames_id"),
    )
    op.create_index("ix_places_point", "places", ["point"], postgresql_using="gist")
    op.create_index(
        "ix_places_search_text",
        "places",
        ["search_text"],
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    with (files("dawuro.places") / "places.csv").open(encoding="utf-8") as places_file:
        op.get_bind().execute(sa.text(INSERT_PLACE), list(csv.DictReader(places_file)))


def create_reports() -> None:
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("report_number", sa.Integer(), sa.Identity(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("anonymous", sa.Boolean(), nullable=False),
        sa.Column("category", REPORT_CATEGORY, nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lng", sa.Float(), nullable=False),
        sa.Column("accuracy_m", sa.Float(), nullable=True),
        sa.Column("location_source", LOCATION_SOURCE, nullable=False),
        sa.Column("area_name", sa.Text(), nullable=False),
        sa.Column("cover_media_id", sa.Uuid(), nullable=False),
        sa.Column("cover_kind", MEDIA_KIND, nullable=False),
        sa.Column("cover_duration_s", sa.Float(), nullable=True),
        sa.Column("status", REPORT_STATUS, nullable=False),
        sa.Column("previous_status", REPORT_STATUS, nullable=True),
        sa.Column("duplicate_of_id", sa.Uuid(), nullable=True),
        sa.Column("is_author_deleted", sa.Boolean(), nullable=False),
        sa.Column("confirm_count", sa.Integer(), nullable=False),
        sa.Column("follower_count", sa.Integer(), nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.Column("updated_at", TIMESTAMP, nullable=False),
        sa.Column("resolved_at", TIMESTAMP, nullable=True),
        sa.Column(
            "is_public",
            sa.Boolean(),
            sa.Computed("status <> 'hidden' AND NOT is_author_deleted"),
            nullable=False,
        ),
        sa.Column("point", POINT, sa.Computed("ST_Point(lng, lat, 4326)"), nullable=True),
        sa.Column(
            "tile_x", sa.Integer(), sa.Computed("floor((lng + 180) / 360 * 2 ^ 24)"), nullable=False
        ),
        sa.Column(
            "tile_y", sa.Integer(), sa.Computed("floor((lat + 180) / 360 * 2 ^ 24)"), nullable=False
        ),
        sa.Column(
            "search_vector",
            postgresql.TSVECTOR(),
            sa.Computed("build_search_vector(title, description, area_name, category, status)"),
            nullable=False,
        ),
        sa.CheckConstraint("accuracy_m >= 0", name="accuracy_not_negative"),
        sa.CheckConstraint("char_length(description) <= 1000", name="description_length"),
        sa.CheckConstraint("char_length(title) BETWEEN 5 AND 80", name="title_length"),
        sa.CheckConstraint(
            "confirm_count >= 0 AND follower_count >= 0", name="counts_not_negative"
        ),
        sa.CheckConstraint("duplicate_of_id <> id", name="not_own_duplicate"),
        sa.CheckConstraint(
            "lat BETWEEN 4.5 AND 11.2 AND lng BETWEEN -3.3 AND 1.3", name="in_ghana"
        ),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["duplicate_of_id"], ["reports.id"], ondelete="SET NULL"),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("report_number"),
    )
    op.create_index("ix_reports_author_id_created_at", "reports", ["author_id", "created_at"])
    op.create_index(
        "ix_reports_duplicate_of_id",
        "reports",
        ["duplicate_of_id"],
        postgresql_where="duplicate_of_id IS NOT NULL",
    )
    op.create_index(
        "ix_reports_most_confirmed",
        "reports",
        ["confirm_count", "created_at", "report_number", "status"],
        postgresql_where="is_public",
    )
    op.create_index(
        "ix_reports_newest",
        "reports",
        ["created_at", "report_number"],
        postgresql_include=[
            "category",
            "status",
            "tile_x",
            "tile_y",
            "lat",
            "lng",
            "resolved_at",
            "confirm_count",
        ],
        postgresql_where="is_public",
    )
    op.create_index(
        "ix_reports_point_created_at",
        "reports",
        ["point", "created_at"],
        postgresql_using="gist",
        postgresql_where="is_public",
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


def create_tile_counts() -> None:
    op.create_table(
        "tile_counts",
        sa.Column("level", sa.SmallInteger(), nullable=False),
        sa.Column("tile_x", sa.Integer(), nullable=False),
        sa.Column("tile_y", sa.Integer(), nullable=False),
        sa.Column("category", REPORT_CATEGORY, nullable=False),
        sa.Column("status", REPORT_STATUS, nullable=False),
        sa.Column("report_count", sa.Integer(), nullable=False),
        sa.Column("lat_sum", sa.Float(), nullable=False),
        sa.Column("lng_sum", sa.Float(), nullable=False),
        sa.Column("report_number_sum", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("level", "tile_x", "tile_y", "category", "status"),
    )


def create_report_updates() -> None:
    op.create_table(
        "report_updates",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(), nullable=False),
        sa.Column("report_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("kind", UPDATE_KIND, nullable=False),
        sa.Column("text", sa.Text(), nullable=True),
        sa.Column("previous_status", REPORT_STATUS, nullable=True),
        sa.Column("new_status", REPORT_STATUS, nullable=True),
        sa.Column("hidden", sa.Boolean(), nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.CheckConstraint(
            "(kind = 'status_change') = (new_status IS NOT NULL)", name="status_matches_kind"
        ),
        sa.CheckConstraint(
            "kind = 'status_change' OR num_nulls(author_id, text) = 0", name="has_author_and_text"
        ),
        sa.CheckConstraint("char_length(text) BETWEEN 1 AND 500", name="text_length"),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["report_id"], ["reports.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index("ix_report_updates_author_id", "report_updates", ["author_id"])
    op.create_index(
        "ix_report_updates_report_id_created_at_sequence_number",
        "report_updates",
        ["report_id", "created_at", "sequence_number"],
    )


def create_media() -> None:
    op.create_table(
        "media",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("uploader_id", sa.Uuid(), nullable=False),
        sa.Column("target_report_id", sa.Uuid(), nullable=False),
        sa.Column("report_id", sa.Uuid(), nullable=True),
        sa.Column("update_id", sa.Uuid(), nullable=True),
        sa.Column("storage_key", sa.Uuid(), nullable=False),
        sa.Column("kind", MEDIA_KIND, nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("byte_count", sa.Integer(), nullable=False),
        sa.Column("duration_s", sa.Float(), nullable=True),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.CheckConstraint("(kind = 'photo') = (duration_s IS NULL)", name="duration_matches_kind"),
        sa.CheckConstraint("byte_count > 0", name="not_empty"),
        sa.CheckConstraint("report_id = target_report_id", name="attached_to_target"),
        sa.CheckConstraint("update_id IS NULL OR report_id IS NOT NULL", name="update_has_report"),
        sa.ForeignKeyConstraint(["report_id"], ["reports.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["update_id"], ["report_updates.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["uploader_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index("ix_media_report_id", "media", ["report_id"])
    op.create_index(
        "ix_media_unattached", "media", ["created_at"], postgresql_where="report_id IS NULL"
    )
    op.create_index(
        "ix_media_update_id",
        "media",
        ["update_id"],
        unique=True,
        postgresql_where="update_id IS NOT NULL",
    )
    op.create_index("ix_media_uploader_id", "media", ["uploader_id"])


def create_confirmations() -> None:
    op.create_table(
        "confirmations",
        sa.Column("report_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.ForeignKeyConstraint(["report_id"], ["reports.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("report_id", "user_id"),
    )
    op.create_index("ix_confirmations_user_id", "confirmations", ["user_id"])


def create_follows() -> None:
    op.create_table(
        "follows",
        sa.Column("report_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.ForeignKeyConstraint(["report_id"], ["reports.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("report_id", "user_id"),
    )
    op.create_index("ix_follows_user_id_created_at", "follows", ["user_id", "created_at"])


def create_blocks() -> None:
    op.create_table(
        "blocks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_user_id", sa.Uuid(), nullable=True),
        sa.Column("blocked_report_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.CheckConstraint("blocked_user_id <> blocker_id", name="not_self"),
        sa.CheckConstraint(
            "num_nonnulls(blocked_user_id, blocked_report_id) = 1", name="one_target"
        ),
        sa.ForeignKeyConstraint(["blocked_report_id"], ["reports.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["blocked_user_id"], ["users.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["blocker_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("blocked_report_id", "blocker_id"),
        sa.UniqueConstraint("blocked_user_id", "blocker_id"),
    )
    op.create_index("ix_blocks_blocker_id", "blocks", ["blocker_id"])
