from typing import Annotated

from fastapi import APIRouter, Query

from dawuro.database import DatabaseSession
from dawuro.geometry import Point
from dawuro.places import service
from dawuro.places.schemas import PlaceResult, PlaceSearchQuery, PlaceSearchResponse

router = APIRouter(prefix="/places", tags=["places"])


@router.get("/search")
def search_places(
    session: DatabaseSession, query: Annotated[PlaceSearchQuery, Query()]
) -> PlaceSearchResponse:
    """Find places by name. Typed coordinates give that one point, even outside Ghana."""
    return PlaceSearchResponse(items=service.search_places(session, query.q))


@router.get("/reverse")
def reverse_geocode(session: DatabaseSession, point: Annotated[Point, Query()]) -> PlaceResult:
    """Name the area around a point. The response's `lat` and `lng` are the area's centre."""
    return service.find_area(session, point.lat, point.lng)
