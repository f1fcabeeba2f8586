from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from dawuro.media.models import MediaKind
from dawuro.notifications.models import EventKind
from dawuro.paging import Page
from dawuro.schemas import Schema, Trimmed

NearbyRadiusKm = Literal[0, 1, 5, 10]


class AlertPreferencesResponse(Schema):
    push: bool
    email: bool
    sms: bool
    whatsapp: bool
    on_mine: bool
    on_followed: bool
    nearby_radius_km: NearbyRadiusKm = Field(description="0 turns nearby alerts off.")


class UpdateAlertPreferencesRequest(Schema):
    """A field that is absent or null keeps its value."""

    push: bool | None = None
    email: bool | None = None
    sms: bool | None = None
    whatsapp: bool | None = None
    on_mine: bool | None = None
    on_followed: bool | None = None
    nearby_radius_km: NearbyRadiusKm | None = None


class DeletePushTokenRequest(Schema):
    token: Annotated[str, Field(min_length=1, max_length=4096), Trimmed]


class PushTokenRequest(DeletePushTokenRequest):
    platform: Annotated[str, Field(min_length=1, max_length=20), Trimmed]


class NotificationResponse(Schema):
    id: UUID
    kind: EventKind
    headline: str
    report_id: UUID
    report_title: str
    media_kind: MediaKind
    thumb_url: str | None
    is_read: bool
    created_at: datetime


class NotificationPage(Page[NotificationResponse]):
    pass


class UnreadCountResponse(Schema):
    unread_count: int = Field(description="Counting stops at 100.")


class MarkNotificationsReadRequest(Schema):
    report_id: UUID | None = Field(default=None, description="Without it, all are marked.")
