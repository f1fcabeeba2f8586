from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from dawuro.geometry import Latitude, Longitude, Point
from dawuro.media.models import MediaKind
from dawuro.media.schemas import MediaResponse
from dawuro.paging import Page
from dawuro.reports.models import LocationSource, ReportCategory, ReportStatus
from dawuro.schemas import Schema, Trimmed

Title = Annotated[str, Field(min_length=5, max_length=80), Trimmed]
Description = Annotated[str, Field(max_length=1000), Trimmed]
AccuracyM = Annotated[float, Field(ge=0)]


class CreateReportRequest(Schema):
    id: UUID
    media_ids: list[UUID]
    category: ReportCategory
    title: Title
    description: Description = ""
    lat: Latitude
    lng: Longitude
    accuracy_m: AccuracyM | None = None
    location_source: LocationSource
    anonymous: bool = False


class ReportReference(Schema):
    id: UUID
    report_number: int
    title: str


class ReportSummary(ReportReference):
    """What a report's card shows."""

    category: ReportCategory
    status: ReportStatus
    area_name: str
    lat: float
    lng: float
    confirm_count: int
    created_at: datetime
    media_kind: MediaKind
    thumb_url: str | None
    duration_s: float | None


class ReportDetail(ReportSummary):
    description: str
    author_name: str
    anonymous: bool
    media: list[MediaResponse]
    resolution_photo: MediaResponse | None
    duplicate_of_id: UUID | None
    duplicate_of: ReportReference | None = Field(description="Null if the caller cannot open it.")
    follower_count: int
    share_url: str
    updated_at: datetime
    resolved_at: datetime | None
    editable_until: datetime
    location_source: LocationSource | None = Field(description="Null except for the author.")
    accuracy_m: float | None = Field(description="Null except for the author.")
    is_author: bool
    is_following: bool
    has_confirmed: bool


class ReportPage(Page[ReportSummary]):
    pass


class DuplicateCandidatesQuery(Point):
    category: ReportCategory


class DuplicateCandidate(ReportSummary):
    is_author: bool


class DuplicateCandidatesResponse(Schema):
    items: list[DuplicateCandidate]


class ReportPin(Schema):
    id: UUID
    lat: float
    lng: float
    category: ReportCategory
    status: ReportStatus


class ReportCluster(Schema):
    lat: float
    lng: float
    report_count: int
    bbox: tuple[float, float, float, float] = Field(
        description="West, south, east, north. `GET /reports?bbox=` lists the cluster's reports."
    )


class ReportMapResponse(Schema):
    pins: list[ReportPin]
    clusters: list[ReportCluster]
