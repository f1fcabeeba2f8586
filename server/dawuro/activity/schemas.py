from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from dawuro.activity.models import UpdateKind
from dawuro.geometry import Latitude, Longitude
from dawuro.media.schemas import MediaResponse
from dawuro.paging import Page, PageQuery
from dawuro.reports.models import LocationSource, ReportCategory, ReportStatus
from dawuro.reports.schemas import AccuracyM, Description, Title
from dawuro.schemas import Schema, Trimmed

UpdateText = Annotated[str, Field(min_length=1, max_length=500), Trimmed]
NoteText = Annotated[str, Field(max_length=500), Trimmed]


class CreateUpdateRequest(Schema):
    id: UUID
    kind: Literal[UpdateKind.COMMENT, UpdateKind.PROGRESS]
    text: UpdateText
    media_id: UUID | None = None


class StatusChangeRequest(Schema):
    text: NoteText | None = None
    media_id: UUID | None = None


class EditReportRequest(Schema):
    """An omitted or null field keeps its value."""

    title: Title | None = None
    description: Description | None = None
    category: ReportCategory | None = None
    anonymous: bool | None = None
    lat: Latitude | None = None
    lng: Longitude | None = None
    accuracy_m: AccuracyM | None = Field(default=None, description="Replaced with the point.")
    location_source: LocationSource | None = Field(
        default=None, description="Replaced with the point; manual by default."
    )

    @model_validator(mode="after")
    def require_complete_point(self) -> Self:
        location_values = (self.lat, self.lng, self.accuracy_m, self.location_source)
        if any(value is not None for value in location_values) and None in (self.lat, self.lng):
            raise ValueError("a location change requires both lat and lng")
        return self


class TimelineQuery(PageQuery):
    sort: Literal["oldest", "newest"] = "oldest"


class TimelineEntry(Schema):
    id: UUID
    kind: UpdateKind
    text: str | None
    media: MediaResponse | None
    previous_status: ReportStatus | None
    new_status: ReportStatus | None
    author_name: str | None = Field(
        description="Null for a status change by the community or a moderator."
    )
    is_by_reporter: bool = Field(description="Whether the report's author wrote the entry.")
    is_author: bool = Field(description="Whether the caller wrote the entry.")
    hidden: bool = Field(description="Only its author and moderators receive a hidden entry.")
    created_at: datetime


class TimelinePage(Page[TimelineEntry]):
    pass
