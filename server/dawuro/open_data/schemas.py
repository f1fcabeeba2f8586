from datetime import datetime

from pydantic import Field

from dawuro.geometry import Latitude, Longitude
from dawuro.reports.filters import ReportSearchFilters
from dawuro.reports.models import ReportCategory, ReportStatus
from dawuro.schemas import Schema
from dawuro.statistics.area import RadiusKm


class ExportQuery(ReportSearchFilters):
    lat: Latitude | None = None
    lng: Longitude | None = None
    radius_km: RadiusKm | None = Field(
        default=None, description="With `lat` and `lng`, the area that `/statistics` counts."
    )


class OpenDataReport(Schema):
    """One row of an export. It must hold nothing about the author."""

    report_number: int
    category: ReportCategory
    status: ReportStatus
    title: str
    description: str
    area_name: str
    lat: float
    lng: float
    confirm_count: int
    created_at: datetime
    resolved_at: datetime | None
    url: str
