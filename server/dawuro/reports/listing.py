"""Lists of reports: Explore and My Reports."""

import math

from sqlalchemy import ColumnElement, and_, select
from sqlalchemy.orm import Session

from dawuro.paging import PAGE_FETCH_SIZE, PageQuery, select_page
from dawuro.reports.filters import ReportSearchFilters, build_search_conditions
from dawuro.reports.models import Report
from dawuro.reports.responses import SummarySelect, load_summaries, select_summaries
from dawuro.reports.schemas import ReportPage, ReportSummary
from dawuro.reports.sorting import (
    ReportSort,
    SortQuery,
    apply_order_and_page,
    select_leading_rows,
    select_sorted_page,
    select_unordered_rows,
)
from dawuro.reports.visibility import is_report_listed
from dawuro.users.models import User

# At 1,000,000 reports, this makes the two steps of a search cost about the same.
SEARCH_PROBE_ROW_COUNT = 2000

NEWEST_FIRST = (Report.created_at.desc(), Report.report_number.desc())


class ReportListQuery(ReportSearchFilters, SortQuery):
    pass


def list_reports(session: Session, query: ReportListQuery, viewer: User | None) -> ReportPage:
    statement = select_summaries().where(
        is_report_listed(viewer), Report.created_at <= query.created_before
    )
    conditions = build_search_conditions(query)
    if query.q:
        summaries = load_search_results(session, statement, and_(*conditions), query)
    else:
        summaries = load_summaries(session, select_sorted_page(statement.where(*conditions), query))
    return ReportPage.from_items(summaries, query)


def load_search_results(
    session: Session,
    statement: SummarySelect,
    is_match: ColumnElement[bool],
    query: ReportListQuery,
) -> list[ReportSummary]:
    """Fill the page from the leading rows of the sort order, or else sort every match.

    The planner assumes that words, filters and the order are independent. For "pothole" in the
    flooding category, it would scan the whole table in sort order and find nothing.
    """
    if query.sort == ReportSort.MOST_CONFIRMED and query.status:
        # Open reports are rarely among the most confirmed; this order's index can skip by status.
        statement = statement.where(Report.status.in_(query.status))
    leading_rows = select_leading_rows(
        statement.add_columns(is_match.label("is_match")),
        query,
        SEARCH_PROBE_ROW_COUNT * math.isqrt(query.page),
    )
    leading_matches = select(leading_rows).where(leading_rows.c.is_match)
    summaries = load_summaries(session, apply_order_and_page(leading_matches, query))
    if len(summaries) == PAGE_FETCH_SIZE:
        return summaries
    all_matches = select_unordered_rows(statement.where(is_match), query)
    return load_summaries(session, apply_order_and_page(select(all_matches), query))


def list_authored_reports(session: Session, author: User, paging: PageQuery) -> ReportPage:
    statement = select_summaries().where(Report.author_id == author.id).order_by(*NEWEST_FIRST)
    summaries = load_summaries(session, select_page(statement, Report.created_at, paging), author)
    return ReportPage.from_items(summaries, paging)
