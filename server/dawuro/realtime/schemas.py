"""The JSON messages on `WS /realtime`."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, RootModel

from dawuro.schemas import Schema

MAX_SUBSCRIBED_REPORTS = 20


class AuthenticateMessage(Schema):
    """Subscribes to the user's notifications, until the token's session ends."""

    type: Literal["authenticate"]
    access_token: str


class SubscribeMessage(Schema):
    """Replaces the connection's report subscriptions."""

    type: Literal["subscribe"]
    report_ids: Annotated[list[UUID], Field(max_length=MAX_SUBSCRIBED_REPORTS)]
    new_reports: bool


class PingMessage(Schema):
    """Its `pong` also confirms that every earlier message has taken effect."""

    type: Literal["ping"]


class RealtimeMessage(RootModel[AuthenticateMessage | SubscribeMessage | PingMessage]):
    """From the client to the server."""


class ReportChangedEvent(Schema):
    type: Literal["report_changed"]
    report_id: UUID


class NotificationEvent(Schema):
    type: Literal["notification"]
    notification_id: UUID


class SignalEvent(Schema):
    """`resync` means that events may have been lost; `unauthenticated` refuses a token."""

    type: Literal["reports_created", "resync", "unauthenticated", "pong"]


class RealtimeEvent(RootModel[ReportChangedEvent | NotificationEvent | SignalEvent]):
    """From the server to the client."""
