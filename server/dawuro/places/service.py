"""Place search and area names, from the gazetteer in the `places` table."""

from collections.abc import Sequence

from sqlalchemy import Text, case, func, select
from sqlalchemy.orm import Session

from dawuro.geometry import (
    GHANA_BOUNDS,
    Point,
    is_within_radius,
    measure_distance_degrees,
    measure_distance_m,
    require_inside_ghana,
)
from dawuro.places.coordinates import parse_coordinates
from dawuro.places.models import Place, PlaceKind
from dawuro.places.schemas import PlaceResult
from dawuro.reports.search import LABELLED_NUMBER

NEIGHBOURHOOD_RADIUS_M = 3000
SETTLEMENT_RADIUS_M = 5000
# The index orders by degrees, which differs slightly from the order by metres.
SETTLEMENT_CANDIDATE_COUNT = 4
MAX_SEARCH_RESULTS = 8
MIN_WORD_SIMILARITY = 0.4
# Among thousands of villages, one is often spelled closer to a typo than the town that was meant.
VILLAGE_SIMILARITY_PENALTY = 0.2


def find_area(session: Session, lat: float, lng: float) -> PlaceResult:
    """Return the name and centre of the area around the point, or raise `outside_ghana`."""
    require_inside_ghana(lat, lng)
    distance = measure_distance_m(Place.point, lat, lng)
    neighbourhood = session.scalar(
        select(Place)
        .where(
            Place.kind == PlaceKind.NEIGHBOURHOOD,
            is_within_radius(Place.point, lat, lng, NEIGHBOURHOOD_RADIUS_M),
        )
        .order_by(distance)
        .limit(1)
    )
    if neighbourhood is not None:
        return PlaceResult.model_validate(neighbourhood)

    candidates = session.execute(
        select(Place, distance.label("distance_m"))
        .where(Place.kind != PlaceKind.NEIGHBOURHOOD)
        .order_by(measure_distance_degrees(Place.point, lat, lng))
        .limit(SETTLEMENT_CANDIDATE_COUNT)
    )
    settlement, distance_m = min(candidates, key=lambda candidate: candidate.distance_m)
    prefix = "" if distance_m <= SETTLEMENT_RADIUS_M else "Near "
    return PlaceResult(
        area_name=prefix + settlement.name,
        region=settlement.region,
        lat=settlement.lat,
        lng=settlement.lng,
    )


def search_places(session: Session, text: str) -> list[PlaceResult]:
    if point := parse_coordinates(text):
        return [describe_point(session, point)]
    # "Report 62" is similar enough to "Airport" to match it.
    if LABELLED_NUMBER.fullmatch(text) or not any(character.isalnum() for character in text):
        return []
    places = find_places_by_prefix(session, text) or find_places_by_similarity(session, text)
    return [PlaceResult.model_validate(place) for place in places]


def describe_point(session: Session, point: Point) -> PlaceResult:
    if GHANA_BOUNDS.contains_point(point.lat, point.lng):
        area = find_area(session, point.lat, point.lng)
        area_name, region = area.area_name, area.region
    else:
        area_name, region = f"{point.lat:g}, {point.lng:g}", "Outside Ghana"
    return PlaceResult(area_name=area_name, region=region, lat=point.lat, lng=point.lng)


def find_places_by_prefix(session: Session, text: str) -> Sequence[Place]:
    """Find the places in which each word of `text`, in order, starts a word."""
    # Folded text holds only letters, digits and spaces, so it is safe in a pattern.
    folded_text = func.fold_text(text)
    pattern = r"\m" + func.replace(folded_text, " ", r".*\m", type_=Text)
    return session.scalars(
        select(Place)
        .where(folded_text != "", Place.search_text.regexp_match(pattern))
        .order_by(
            Place.kind == PlaceKind.VILLAGE,
            (func.fold_text(Place.name) == folded_text).desc(),
            func.starts_with(Place.search_text, folded_text).desc(),
            Place.kind,
            func.length(Place.name),
            Place.id,
        )
        .limit(MAX_SEARCH_RESULTS)
    ).all()


def find_places_by_similarity(session: Session, text: str) -> Sequence[Place]:
    is_local = True
    session.execute(
        select(
            func.set_config("pg_trgm.word_similarity_threshold", str(MIN_WORD_SIMILARITY), is_local)
        )
    )
    folded_text = func.fold_text(text)
    penalty = case((Place.kind == PlaceKind.VILLAGE, VILLAGE_SIMILARITY_PENALTY), else_=0)
    score = func.word_similarity(folded_text, Place.search_text) - penalty
    return session.scalars(
        select(Place)
        .where(Place.search_text.bool_op("%>")(folded_text), score >= MIN_WORD_SIMILARITY)
        # search_text includes the city; the name's similarity ranks it above its neighbourhoods.
        .order_by((score + func.similarity(folded_text, Place.name)).desc(), Place.kind, Place.id)
        .limit(MAX_SEARCH_RESULTS)
    ).all()
