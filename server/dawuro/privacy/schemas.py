from datetime import datetime
from uuid import UUID

from pydantic import Field

from dawuro.activity.models import UpdateKind
from dawuro.auth.schemas import UserResponse
from dawuro.media.models import MediaKind
from dawuro.moderation.export import ModerationDataExport
from dawuro.notifications.export import AlertDataExport
from dawuro.reports.models import LocationSource, ReportCategory, ReportStatus
from dawuro.schemas import Schema


class ExportedSession(Schema):
    created_at: datetime
    expires_at: datetime


class ExportedCodeRequest(Schema):
    failure_count: int
    locked_until: datetime | None
    created_at: datetime


class ExportedLimitUsage(Schema):
    action: str
    expires_at: datetime


class ExportedReport(Schema):
    id: UUID
    report_number: int
    category: ReportCategory
    title: str
    description: str
    lat: float
    lng: float
    accuracy_m: float | None
    location_source: LocationSource
    area_name: str
    status: ReportStatus
    duplicate_of_id: UUID | None
    anonymous: bool
    confirm_count: int
    follower_count: int
    created_at: datetime
    updated_at: datetime
    resolved_at: datetime | None


class ExportedUpdate(Schema):
    id: UUID
    report_id: UUID
    kind: UpdateKind
    text: str | None
    new_status: ReportStatus | None
    hidden: bool
    created_at: datetime


class ExportedMedia(Schema):
    id: UUID
    report_id: UUID | None
    update_id: UUID | None
    kind: MediaKind
    byte_count: int
    duration_s: float | None
    created_at: datetime
    url: str | None = Field(
        description="Null if it is unattached, or on a deleted account's report."
    )


class ExportedReaction(Schema):
    report_id: UUID
    created_at: datetime


class ExportedBlock(Schema):
    """Like the block list, it has no target, which could identify an anonymous author."""

    id: UUID
    created_at: datetime


class AccountExport(Schema):
    exported_at: datetime
    account: UserResponse
    sessions: list[ExportedSession]
    code_requests: list[ExportedCodeRequest]
    limit_usages: list[ExportedLimitUsage]
    reports: list[ExportedReport]
    updates: list[ExportedUpdate]
    media: list[ExportedMedia]
    confirmations: list[ExportedReaction]
    follows: list[ExportedReaction]
    blocks: list[ExportedBlock]
    alerts: AlertDataExport
    moderation: ModerationDataExport
