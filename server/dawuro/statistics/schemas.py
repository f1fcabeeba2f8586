from datetime import datetime

from pydantic import Field

from dawuro.geometry import Point
from dawuro.reports.filters import MAX_DAYS
from dawuro.reports.models import ReportCategory
from dawuro.reports.schemas import ReportSummary
from dawuro.schemas import Schema
from dawuro.statistics.area import RadiusKm


class StatisticsQuery(Point):
    radius_km: RadiusKm = 5
    days: int = Field(default=30, ge=1, le=MAX_DAYS)


class TimeBucket(Schema):
    starts_at: datetime
    report_count: int = Field(description="Reports created in the bucket.")
    resolved_count: int = Field(description="Reports resolved in the bucket.")


class CategoryCount(Schema):
    category: ReportCategory
    report_count: int


class StatisticsResponse(Schema):
    """Describes the public reports, duplicates excepted, created in the area and period."""

    report_count: int
    resolved_count: int
    median_resolution_s: float | None = Field(description="Null if no report is resolved.")
    bucket_days: int
    buckets: list[TimeBucket] = Field(description="Oldest first. The first may be shorter.")
    ends_at: datetime
    categories: list[CategoryCount] = Field(description="Largest first, without empty ones.")
    most_confirmed: list[ReportSummary] = Field(description="Unresolved reports only.")
    export_row_limit: int = Field(description="The most reports that an open data file holds.")
