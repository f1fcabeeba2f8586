from datetime import datetime, timedelta
from enum import StrEnum, auto
from uuid import UUID

from geoalchemy2 import WKBElement
from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    Computed,
    ForeignKey,
    Identity,
    Index,
    SmallInteger,
    and_,
)
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dawuro.clock import get_current_time
from dawuro.media.models import Media, MediaKind
from dawuro.models import Base, CreatedAt, UuidPrimaryKey, build_enum_type, build_point_column
from dawuro.users.models import User

EDIT_WINDOW = timedelta(hours=24)
# Level n divides 360 degrees into 2^n tiles; a tile at level 24 is about 2.4 m wide.
MAX_TILE_LEVEL = 24


class ReportCategory(StrEnum):
    ROAD = auto()
    SANITATION = auto()
    STREETLIGHT = auto()
    FLOODING = auto()
    WASTE_DUMPING = auto()
    WATER = auto()
    DRAINAGE = auto()
    OTHER = auto()


class ReportStatus(StrEnum):
    OPEN = auto()
    ACKNOWLEDGED_BY_COMMUNITY = auto()
    RESOLVED = auto()
    HIDDEN = auto()
    DUPLICATE = auto()


UNRESOLVED_STATUSES = (ReportStatus.OPEN, ReportStatus.ACKNOWLEDGED_BY_COMMUNITY)
MODERATED_STATUSES = (ReportStatus.HIDDEN, ReportStatus.DUPLICATE)


class LocationSource(StrEnum):
    GPS = auto()
    MANUAL = auto()


class Report(Base):
    __tablename__ = "reports"
    __table_args__ = (
        CheckConstraint("char_length(title) BETWEEN 5 AND 80", name="title_length"),
        CheckConstraint("char_length(description) <= 1000", name="description_length"),
        CheckConstraint("lat BETWEEN 4.5 AND 11.2 AND lng BETWEEN -3.3 AND 1.3", name="in_ghana"),
        CheckConstraint("accuracy_m >= 0", name="accuracy_not_negative"),
        CheckConstraint("confirm_count >= 0 AND follower_count >= 0", name="counts_not_negative"),
        CheckConstraint("duplicate_of_id <> id", name="not_own_duplicate"),
        Index(None, "author_id", "created_at"),
        Index(None, "duplicate_of_id", postgresql_where="duplicate_of_id IS NOT NULL"),
        # The included columns let the map and the statistics scan recent reports index-only.
        Index(
            "ix_reports_newest",
            "created_at",
            "report_number",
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
        ),
        Index(
            "ix_reports_most_confirmed",
            "confirm_count",
            "created_at",
            "report_number",
            "status",
            postgresql_where="is_public",
        ),
        Index(None, "point", "created_at", postgresql_using="gist", postgresql_where="is_public"),
        Index(None, "search_vector", postgresql_using="gin", postgresql_where="is_public"),
    )

    id: Mapped[UuidPrimaryKey]
    report_number: Mapped[int] = mapped_column(Identity(), unique=True)
    author_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"))
    anonymous: Mapped[bool] = mapped_column(default=False)
    category: Mapped[ReportCategory] = mapped_column(build_enum_type(ReportCategory))
    title: Mapped[str]
    description: Mapped[str] = mapped_column(default="")

    lat: Mapped[float]
    lng: Mapped[float]
    accuracy_m: Mapped[float | None]
    location_source: Mapped[LocationSource] = mapped_column(build_enum_type(LocationSource))
    area_name: Mapped[str]

    # A copy of the first media item, which never changes, so that a list reads one table.
    cover_media_id: Mapped[UUID]
    cover_kind: Mapped[MediaKind] = mapped_column(build_enum_type(MediaKind))
    cover_duration_s: Mapped[float | None]

    status: Mapped[ReportStatus] = mapped_column(
        build_enum_type(ReportStatus), default=ReportStatus.OPEN
    )
    # The status to which Restore returns a hidden or duplicate report.
    previous_status: Mapped[ReportStatus | None] = mapped_column(build_enum_type(ReportStatus))
    duplicate_of_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("reports.id", ondelete="SET NULL")
    )
    # Set when the author requests deletion, so that visibility needs no join.
    is_author_deleted: Mapped[bool] = mapped_column(default=False)
    confirm_count: Mapped[int] = mapped_column(default=0)
    follower_count: Mapped[int] = mapped_column(default=0)

    created_at: Mapped[CreatedAt]
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)
    resolved_at: Mapped[datetime | None]

    is_public: Mapped[bool] = mapped_column(
        Computed("status <> 'hidden' AND NOT is_author_deleted")
    )
    point: Mapped[WKBElement] = build_point_column("lat", "lng")
    tile_x: Mapped[int] = mapped_column(
        Computed(f"floor((lng + 180) / 360 * 2 ^ {MAX_TILE_LEVEL})"), deferred=True
    )
    tile_y: Mapped[int] = mapped_column(
        Computed(f"floor((lat + 180) / 360 * 2 ^ {MAX_TILE_LEVEL})"), deferred=True
    )
    search_vector: Mapped[str] = mapped_column(
        TSVECTOR,
        Computed("build_search_vector(title, description, area_name, category, status)"),
        deferred=True,
    )

    author: Mapped[User] = relationship()
    media: Mapped[list[Media]] = relationship(
        primaryjoin=lambda: and_(Media.report_id == Report.id, Media.update_id.is_(None)),
        order_by=Media.order,
        viewonly=True,
    )

    @property
    def editable_until(self) -> datetime:
        return self.created_at + EDIT_WINDOW


class TileCount(Base):
    """Totals of the public reports in one map tile. Only the triggers on `reports` write it."""

    __tablename__ = "tile_counts"

    level: Mapped[int] = mapped_column(SmallInteger, primary_key=True)
    tile_x: Mapped[int] = mapped_column(primary_key=True)
    tile_y: Mapped[int] = mapped_column(primary_key=True)
    category: Mapped[ReportCategory] = mapped_column(
        build_enum_type(ReportCategory), primary_key=True
    )
    status: Mapped[ReportStatus] = mapped_column(build_enum_type(ReportStatus), primary_key=True)
    report_count: Mapped[int]
    lat_sum: Mapped[float]
    lng_sum: Mapped[float]
    # Identifies the report when report_count is 1.
    report_number_sum: Mapped[int] = mapped_column(BigInteger)
