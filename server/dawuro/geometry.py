"""Coordinates, bounding boxes and the spatial conditions built from them."""

import math
from typing import Annotated, NamedTuple

from geoalchemy2 import WKBElement
from pydantic import Field
from sqlalchemy import ColumnElement, Float, and_, func
from sqlalchemy.orm import InstrumentedAttribute

from dawuro.errors import ApiError, ErrorCode
from dawuro.schemas import Schema

WGS84_SRID = 4326
# Less than any degree in or near Ghana, so that a box sized with it always contains its circle.
MIN_METRES_PER_DEGREE = 108_000

Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
Degrees = float | ColumnElement[float]
PointColumn = InstrumentedAttribute[WKBElement]


class Point(Schema):
    lat: Latitude
    lng: Longitude


class BoundingBox(NamedTuple):
    west: float
    south: float
    east: float
    north: float

    def contains_point(self, lat: float, lng: float) -> bool:
        return self.south <= lat <= self.north and self.west <= lng <= self.east

    def clamp_to(self, limits: "BoundingBox") -> "BoundingBox":
        return BoundingBox(
            west=min(max(self.west, limits.west), limits.east),
            south=min(max(self.south, limits.south), limits.north),
            east=min(max(self.east, limits.west), limits.east),
            north=min(max(self.north, limits.south), limits.north),
        )

    def round_outward(self, decimals: int) -> "BoundingBox":
        scale = 10**decimals
        return BoundingBox(
            west=math.floor(self.west * scale) / scale,
            south=math.floor(self.south * scale) / scale,
            east=math.ceil(self.east * scale) / scale,
            north=math.ceil(self.north * scale) / scale,
        )


WORLD_BOUNDS = BoundingBox(west=-180, south=-90, east=180, north=90)
GHANA_BOUNDS = BoundingBox(west=-3.3, south=4.5, east=1.3, north=11.2)


def require_inside_ghana(lat: float, lng: float) -> None:
    if not GHANA_BOUNDS.contains_point(lat, lng):
        message = f"point lat={lat}, lng={lng} is outside {GHANA_BOUNDS}"
        raise ApiError(
            ErrorCode.OUTSIDE_GHANA, message, field_errors={"lat": message, "lng": message}
        )


def build_point(lat: Degrees, lng: Degrees) -> ColumnElement[WKBElement]:
    return func.ST_Point(lng, lat, WGS84_SRID)


def measure_distance_m(column: PointColumn, lat: Degrees, lng: Degrees) -> ColumnElement[float]:
    """Build the great-circle distance from `column` to the point. It uses no index."""
    use_spheroid = False
    return func.ST_Distance(
        func.geography(column), func.geography(build_point(lat, lng)), use_spheroid, type_=Float
    )


def measure_distance_degrees(column: PointColumn, lat: float, lng: float) -> ColumnElement[float]:
    """Build the planar distance, by which the GiST index on `column` can order."""
    return column.op("<->", return_type=Float)(build_point(lat, lng))


def is_within_box(column: PointColumn, box: BoundingBox) -> ColumnElement[bool]:
    # A polygon without area intersects nothing; ST_Envelope turns it into a point or a line.
    return func.ST_Intersects(column, func.ST_Envelope(func.ST_MakeEnvelope(*box, WGS84_SRID)))


def is_within_radius(
    column: PointColumn, lat: Degrees, lng: Degrees, radius_m: float
) -> ColumnElement[bool]:
    """Build an exact radius condition that can use the GiST index on `column`."""
    radius_degrees = radius_m / MIN_METRES_PER_DEGREE
    return and_(
        column.bool_op("&&")(func.ST_Expand(build_point(lat, lng), radius_degrees)),
        measure_distance_m(column, lat, lng) <= radius_m,
    )
