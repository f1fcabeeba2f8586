"""The three orders of Explore's list, in query shapes that their indexes can serve."""

from enum import StrEnum, auto

from sqlalchemy import Subquery, UnaryExpression, asc, desc, select

from dawuro.errors import ApiError, ErrorCode
from dawuro.geometry import Latitude, Longitude, measure_distance_degrees
from dawuro.paging import PAGE_FETCH_SIZE, PageQuery
from dawuro.reports.models import Report
from dawuro.reports.responses import SummarySelect


class ReportSort(StrEnum):
    NEWEST = auto()
    NEAREST = auto()
    MOST_CONFIRMED = auto()


class SortQuery(PageQuery):
    sort: ReportSort = ReportSort.NEWEST
    lat: Latitude | None = None
    lng: Longitude | None = None


SortKeys = tuple[UnaryExpression[object], ...]

# Keys refer to columns by name, so that they apply to a subquery too.
RECENCY_KEYS: SortKeys = (desc("created_at"), desc("report_number"))
SORT_KEYS: dict[ReportSort, SortKeys] = {
    ReportSort.NEWEST: RECENCY_KEYS,
    ReportSort.NEAREST: (asc("distance"), *RECENCY_KEYS),
    ReportSort.MOST_CONFIRMED: (desc("confirm_count"), *RECENCY_KEYS),
}


def select_sorted_page(statement: SummarySelect, query: SortQuery) -> SummarySelect:
    if query.sort == ReportSort.NEAREST:
        statement = select(select_leading_rows(statement, query, query.offset + PAGE_FETCH_SIZE))
    return apply_order_and_page(statement, query)


def select_leading_rows(statement: SummarySelect, query: SortQuery, row_count: int) -> Subquery:
    """Read the first `row_count` rows of the sort order from its index."""
    # The spatial index cannot serve a second key, so ties are kept for the outer query to break.
    keys = SORT_KEYS[query.sort][:1] if query.sort == ReportSort.NEAREST else SORT_KEYS[query.sort]
    return (
        add_distance(statement, query).order_by(*keys).fetch(row_count, with_ties=True).subquery()
    )


def select_unordered_rows(statement: SummarySelect, query: SortQuery) -> Subquery:
    # OFFSET 0 makes PostgreSQL plan the subquery without regard to the outer order and limit.
    return add_distance(statement, query).offset(0).subquery()


def apply_order_and_page(statement: SummarySelect, query: SortQuery) -> SummarySelect:
    return statement.order_by(*SORT_KEYS[query.sort]).offset(query.offset).limit(PAGE_FETCH_SIZE)


def add_distance(statement: SummarySelect, query: SortQuery) -> SummarySelect:
    """Add the `distance` column if the order needs it."""
    if query.sort != ReportSort.NEAREST:
        return statement
    if query.lat is None or query.lng is None:
        message = "sort=nearest requires lat and lng"
        raise ApiError(ErrorCode.VALIDATION_FAILED, message, field_errors={"sort": message})
    distance = measure_distance_degrees(Report.point, query.lat, query.lng)
    return statement.add_columns(distance.label("distance"))
