from enum import StrEnum, auto

from geoalchemy2 import WKBElement
from sqlalchemy import CheckConstraint, Computed, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from dawuro.models import Base, build_enum_type, build_point_column


class PlaceKind(StrEnum):
    """In descending order of prominence, by which search results sort."""

    CITY = auto()
    TOWN = auto()
    NEIGHBOURHOOD = auto()
    VILLAGE = auto()


class Place(Base):
    __tablename__ = "places"
    __table_args__ = (
        CheckConstraint("(kind = 'neighbourhood') = (city IS NOT NULL)", name="city_matches_kind"),
        Index(None, "point", postgresql_using="gist"),
        Index(
            None,
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
        ),
    )

    id: Mapped[int] = mapped_column(Identity(), primary_key=True)
    # NULL for a bundled place.
    geonames_id: Mapped[int | None] = mapped_column(unique=True)
    name: Mapped[str]
    # Other spellings, separated by "|".
    aliases: Mapped[str]
    kind: Mapped[PlaceKind] = mapped_column(build_enum_type(PlaceKind))
    city: Mapped[str | None]
    region: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    point: Mapped[WKBElement] = build_point_column("lat", "lng")
    search_text: Mapped[str] = mapped_column(
        Computed("fold_text(name || ' ' || aliases || ' ' || coalesce(city, ''))"), deferred=True
    )

    @property
    def area_name(self) -> str:
        return f"{self.name}, {self.city}" if self.city else self.name
