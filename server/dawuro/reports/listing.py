"""Lists of reports: Explore, My Reports and the duplicate hint."""

from datetime import timedelta
from enum import StrEnum, auto

from sqlalchemy import select
from sqlalchemy.orm import Session

from dawuro.clock import get_current_time
from dawuro.errors import ApiError, ErrorCode
from dawuro.geometry import (
    Latitude,
    Longitude,
    is_within_radius,
    measure_distance_degrees,
    measure_distance_m,
)
from dawuro.paging import PAGE_FETCH_SIZE, PageQuery, select_page
from dawuro.reports.filters import ReportSearchFilters, build_search_conditions
from dawuro.reports.models import UNRESOLVED_STATUSES, Report
from dawuro.reports.responses import SummarySelect, load_summaries, select_summaries
from dawuro.reports.schemas import DuplicateCandidatesQuery, ReportPage, ReportSummary
from dawuro.reports.visibility import is_report_listed
from dawuro.users.models import User

DUPLICATE_RADIUS_M = 100
DUPLICATE_WINDOW = timedelta(days=14)
MAX_DUPLICATE_CANDIDATES = 3

NEWEST_FIRST = (Report.created_at.desc(), Report.report_number.desc())


class ReportSort(StrEnum):
    NEWEST = auto()
    NEAREST = auto()
    MOST_CONFIRMED = auto()


class ReportListQuery(ReportSearchFilters, PageQuery):
    sort: ReportSort = ReportSort.NEWEST
    lat: Latitude | None = None
    lng: Longitude | None = None


def list_reports(session: Session, query: ReportListQuery, viewer: User | None) -> ReportPage:
    statement = select_summaries().where(is_report_listed(viewer), *build_search_conditions(query))
    if query.sort == ReportSort.NEAREST:
        statement = select_nearest_page(statement, query)
    else:
        if query.sort == ReportSort.MOST_CONFIRMED:
            statement = statement.order_by(Report.confirm_count.desc())
        statement = select_page(statement.order_by(*NEWEST_FIRST), Report.created_at, query)
    return ReportPage.from_items(load_summaries(session, statement), query)


def select_nearest_page(statement: SummarySelect, query: ReportListQuery) -> SummarySelect:
    if query.lat is None or query.lng is None:
        message = "sort=nearest requires lat and lng"
        raise ApiError(ErrorCode.VALIDATION_FAILED, message, field_errors={"sort": message})

    # The spatial index cannot serve a second sort key, so an outer query breaks the ties.
    distance = measure_distance_degrees(Report.point, query.lat, query.lng).label("distance")
    nearest = (
        statement.add_columns(distance)
        .where(Report.created_at <= query.created_before)
        .order_by(distance)
        .fetch(query.offset + PAGE_FETCH_SIZE, with_ties=True)
        .subquery()
    )
    return (
        select(nearest)
        .order_by(nearest.c.distance, nearest.c.report_number.desc())
        .offset(query.offset)
        .limit(PAGE_FETCH_SIZE)
    )


def list_authored_reports(session: Session, author: User, paging: PageQuery) -> ReportPage:
    statement = select_summaries().where(Report.author_id == author.id).order_by(*NEWEST_FIRST)
    summaries = load_summaries(session, select_page(statement, Report.created_at, paging), author)
    return ReportPage.from_items(summaries, paging)


def list_duplicate_candidates(
    session: Session, query: DuplicateCandidatesQuery, viewer: User | None
) -> list[ReportSummary]:
    statement = (
        select_summaries()
        .where(
            is_report_listed(viewer),
            is_within_radius(Report.point, query.lat, query.lng, DUPLICATE_RADIUS_M),
            Report.category == query.category,
            Report.status.in_(UNRESOLVED_STATUSES),
            Report.created_at >= get_current_time() - DUPLICATE_WINDOW,
        )
        .order_by(measure_distance_m(Report.point, query.lat, query.lng), *NEWEST_FIRST)
        .limit(MAX_DUPLICATE_CANDIDATES)
    )
    return load_summaries(session, statement)
