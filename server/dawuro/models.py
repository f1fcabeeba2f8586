"""The declarative base and the column types that every package's models share."""

from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID, uuid4

from geoalchemy2 import Geometry, WKBElement
from pydantic.alias_generators import to_snake
from sqlalchemy import Computed, DateTime, Enum, MetaData, Text
from sqlalchemy.orm import DeclarativeBase, MappedColumn, mapped_column, registry

from dawuro.clock import get_current_time
from dawuro.geometry import WGS84_SRID

NAMING_CONVENTION = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
}

UuidPrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
CreatedAt = Annotated[datetime, mapped_column(default=get_current_time)]


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(naming_convention=NAMING_CONVENTION),
        type_annotation_map={datetime: DateTime(timezone=True), str: Text},
    )


def build_enum_type(enum_class: type[StrEnum]) -> Enum:
    """Map `enum_class` to a PostgreSQL enum of its values, named in snake case."""
    return Enum(
        enum_class,
        name=to_snake(enum_class.__name__),
        values_callable=lambda members: [member.value for member in members],
    )


def build_point_column(lat_column: str, lng_column: str) -> MappedColumn[WKBElement]:
    """Declare a geometry column that PostgreSQL derives from two coordinate columns."""
    return mapped_column(
        Geometry("POINT", srid=WGS84_SRID, spatial_index=False),
        Computed(f"ST_Point({lng_column}, {lat_column}, {WGS84_SRID})"),
        nullable=True,
        deferred=True,
    )
