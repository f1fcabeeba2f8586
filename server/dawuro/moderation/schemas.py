from datetime import datetime
from uuid import UUID

from pydantic import Field

from dawuro.media.schemas import MediaResponse
from dawuro.moderation.models import FlagReason, FlagState, ModerationActionKind, TargetType
from dawuro.paging import Page, PageQuery
from dawuro.reports.schemas import ReportSummary
from dawuro.schemas import Schema

MAX_REPORT_NUMBER = 2**31 - 1


class FlagRequest(Schema):
    reason: FlagReason


class TargetRequest(Schema):
    target_type: TargetType
    target_id: UUID


class MarkDuplicateRequest(Schema):
    duplicate_of_id: UUID


class QueueQuery(PageQuery):
    state: set[FlagState] = Field(default={FlagState.PENDING})
    report_number: int | None = Field(
        default=None, ge=0, le=MAX_REPORT_NUMBER, description="Only this report and its updates."
    )


class ReasonCount(Schema):
    reason: FlagReason
    flag_count: int


class ContentPreview(Schema):
    """The flagged content: a report's description and media, or an update's text and photo."""

    author_name: str | None = Field(description="Null for a moderator's resolution note.")
    is_author: bool
    text: str
    media: list[MediaResponse]
    hidden: bool
    created_at: datetime


class ActionSummary(Schema):
    kind: ModerationActionKind
    moderator_name: str | None = Field(description="Null if the moderator's account is deleted.")
    created_at: datetime


class QueueItem(Schema):
    target_type: TargetType
    target_id: UUID
    state: FlagState
    flag_count: int = Field(description="A pending item counts only its pending flags.")
    reasons: list[ReasonCount] = Field(description="Most frequent first.")
    report: ReportSummary = Field(description="The target, or the report that it is an update of.")
    preview: ContentPreview
    last_action: ActionSummary | None


class QueuePage(Page[QueueItem]):
    pass


class PendingCountResponse(Schema):
    pending_count: int


class TargetReference(Schema):
    target_type: TargetType
    report_number: int
    target_id: UUID | None = Field(description="Null if the target or its author is deleted.")
    report_id: UUID | None = Field(description="Null if `targetId` is null.")
    text: str | None = Field(description="The report's title or the update's text.")


class ActionLogEntry(ActionSummary, TargetReference):
    id: int


class ActionLogPage(Page[ActionLogEntry]):
    pass


class SuspensionResponse(TargetReference):
    id: UUID
    created_at: datetime


class SuspensionPage(Page[SuspensionResponse]):
    pass
