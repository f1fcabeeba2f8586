from datetime import datetime, timedelta
from typing import Any

from sqlalchemy import ARRAY, CTE, ColumnElement, DateTime, ScalarSelect, func, literal, select
from sqlalchemy.orm import Session

from dawuro.clock import get_current_time
from dawuro.open_data.service import MAX_EXPORT_ROWS
from dawuro.reports.models import UNRESOLVED_STATUSES, Report, ReportCategory, ReportStatus
from dawuro.reports.responses import load_summaries, select_summaries
from dawuro.reports.schemas import ReportSummary
from dawuro.reports.visibility import is_report_listed
from dawuro.statistics.area import is_in_area
from dawuro.statistics.schemas import CategoryCount, StatisticsQuery, StatisticsResponse, TimeBucket
from dawuro.users.models import User

MAX_DAILY_BUCKETS = 30
DAYS_PER_WEEK = 7
MOST_CONFIRMED_COUNT = 3


def compute_statistics(
    session: Session, query: StatisticsQuery, viewer: User | None
) -> StatisticsResponse:
    now = get_current_time()
    bucket_days = 1 if query.days <= MAX_DAILY_BUCKETS else DAYS_PER_WEEK
    bucket_starts = list_bucket_starts(now, query.days, bucket_days)
    thresholds = literal(bucket_starts, ARRAY(DateTime(timezone=True)))
    reports = select_area_reports(query, created_after=bucket_starts[0])

    # One statement scans the index once, and its figures agree with each other.
    by_category, by_creation, by_resolution, median_resolution_s, report_numbers = session.execute(
        select(
            count_by_key(reports.c.category),
            count_by_key(func.width_bucket(reports.c.created_at, thresholds)),
            count_by_key(
                func.width_bucket(reports.c.resolved_at, thresholds), is_resolved(reports)
            ),
            select_median_resolution_s(reports),
            select_most_confirmed_numbers(reports),
        )
    ).one()

    return StatisticsResponse(
        report_count=sum(by_creation.values()),
        resolved_count=sum(by_resolution.values()),
        median_resolution_s=median_resolution_s,
        bucket_days=bucket_days,
        buckets=[
            TimeBucket(
                starts_at=starts_at,
                report_count=by_creation.get(str(bucket_number), 0),
                resolved_count=by_resolution.get(str(bucket_number), 0),
            )
            for bucket_number, starts_at in enumerate(bucket_starts, start=1)
        ],
        ends_at=now,
        categories=rank_categories(by_category),
        most_confirmed=load_most_confirmed(session, report_numbers, viewer),
        export_row_limit=MAX_EXPORT_ROWS,
    )


def list_bucket_starts(now: datetime, days: int, bucket_days: int) -> list[datetime]:
    """Divide the last `days` into buckets that end now, so that the newest one is complete."""
    ages_in_days = [days, *reversed(range(bucket_days, days, bucket_days))]
    return [now - timedelta(days=age) for age in ages_in_days]


def select_area_reports(query: StatisticsQuery, created_after: datetime) -> CTE:
    """Every column here must be in ix_reports_newest, which makes the scan index-only."""
    return (
        select(
            Report.report_number,
            Report.category,
            Report.status,
            Report.confirm_count,
            Report.created_at,
            Report.resolved_at,
        )
        .where(
            # Figures ignore blocks, so that everyone quotes the same ones.
            is_report_listed(None),
            Report.status != ReportStatus.DUPLICATE,
            Report.created_at >= created_after,
            is_in_area(query.lat, query.lng, query.radius_km),
        )
        .cte("area_reports")
    )


def is_resolved(reports: CTE) -> ColumnElement[bool]:
    return reports.c.status == ReportStatus.RESOLVED


def count_by_key(
    key: ColumnElement[Any], *conditions: ColumnElement[bool]
) -> ScalarSelect[dict[str, int]]:
    """Build a JSON object that maps each value of `key` to its row count."""
    counts = (
        select(key.label("key"), func.count().label("row_count"))
        .where(*conditions)
        .group_by("key")
        .subquery()
    )
    counts_object = func.json_object_agg(counts.c.key, counts.c.row_count)
    return select(func.coalesce(counts_object, func.json_build_object())).scalar_subquery()


def select_median_resolution_s(reports: CTE) -> ScalarSelect[float | None]:
    resolution_s = func.date_part("epoch", reports.c.resolved_at - reports.c.created_at)
    median = func.percentile_cont(0.5).within_group(resolution_s)
    return select(median).where(is_resolved(reports)).scalar_subquery()


def select_most_confirmed_numbers(reports: CTE) -> ColumnElement[list[int]]:
    return func.array(
        select(reports.c.report_number)
        .where(reports.c.status.in_(UNRESOLVED_STATUSES), reports.c.confirm_count > 0)
        .order_by(reports.c.confirm_count.desc(), reports.c.report_number.desc())
        .limit(MOST_CONFIRMED_COUNT)
        .scalar_subquery()
    )


def rank_categories(counts: dict[str, int]) -> list[CategoryCount]:
    categories = [
        CategoryCount(category=category, report_count=counts[category])
        for category in ReportCategory
        if category in counts
    ]
    return sorted(categories, key=lambda item: item.report_count, reverse=True)


def load_most_confirmed(
    session: Session, report_numbers: list[int], viewer: User | None
) -> list[ReportSummary]:
    statement = (
        select_summaries()
        .where(Report.report_number.in_(report_numbers), is_report_listed(viewer))
        .order_by(Report.confirm_count.desc(), Report.report_number.desc())
    )
    return load_summaries(session, statement)
