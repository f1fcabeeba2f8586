from typing import Annotated

from pydantic import Field

from dawuro.schemas import Schema, Trimmed


class PlaceSearchQuery(Schema):
    q: Annotated[str, Field(max_length=100, description="A name or coordinates."), Trimmed]


class PlaceResult(Schema):
    area_name: str
    region: str
    lat: float
    lng: float


class PlaceSearchResponse(Schema):
    items: list[PlaceResult]
