from collections.abc import AsyncIterator, Sequence

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from dawuro.database import run_in_transaction
from dawuro.errors import ApiError, ErrorCode
from dawuro.open_data.schemas import ExportQuery, OpenDataReport
from dawuro.reports.filters import Conditions, build_search_conditions
from dawuro.reports.listing import NEWEST_FIRST
from dawuro.reports.models import Report
from dawuro.reports.responses import build_share_url
from dawuro.reports.visibility import is_report_listed
from dawuro.statistics.area import is_in_area

MAX_EXPORT_ROWS = 50_000
BATCH_SIZE = 500

ReportBatches = AsyncIterator[list[OpenDataReport]]


def find_report_numbers(session: Session, query: ExportQuery) -> Sequence[int]:
    """Fix the rows of an export before it starts, while it can still be refused."""
    matches = (
        select(Report.report_number)
        .where(
            is_report_listed(None), *build_search_conditions(query), *build_area_conditions(query)
        )
        .order_by(*NEWEST_FIRST)
        .limit(MAX_EXPORT_ROWS + 1)
    )
    # One array takes far less memory than a result row for each number.
    report_numbers: list[int] = session.scalars(select(func.array(matches.scalar_subquery()))).one()
    if len(report_numbers) > MAX_EXPORT_ROWS:
        raise ApiError(
            ErrorCode.EXPORT_TOO_LARGE,
            f"export exceeds limit {MAX_EXPORT_ROWS} rows; "
            "narrow it with bbox, category, status or days",
        )
    return report_numbers


def build_area_conditions(query: ExportQuery) -> Conditions:
    if query.lat is None and query.lng is None and query.radius_km is None:
        return []
    if query.lat is None or query.lng is None or query.radius_km is None:
        message = "lat, lng and radiusKm must be given together"
        raise ApiError(ErrorCode.VALIDATION_FAILED, message, field_errors={"radiusKm": message})
    return [is_in_area(query.lat, query.lng, query.radius_km)]


async def iterate_batches(report_numbers: Sequence[int]) -> ReportBatches:
    """Read each batch in its own transaction, so that a slow download holds no connection."""
    for start in range(0, len(report_numbers), BATCH_SIZE):
        yield await run_in_transaction(load_batch, report_numbers[start : start + BATCH_SIZE])


def load_batch(session: Session, report_numbers: Sequence[int]) -> list[OpenDataReport]:
    rows = session.execute(
        select(
            Report.report_number,
            Report.category,
            Report.status,
            Report.title,
            Report.description,
            Report.area_name,
            Report.lat,
            Report.lng,
            Report.confirm_count,
            Report.created_at,
            Report.resolved_at,
        )
        # A report may have been hidden since the download began.
        .where(Report.report_number.in_(report_numbers), is_report_listed(None))
        .order_by(*NEWEST_FIRST)
    ).mappings()
    return [OpenDataReport(**row, url=build_share_url(row["report_number"])) for row in rows]
