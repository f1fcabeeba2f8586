from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, status

from dawuro.activity import confirmations, editing, follows, resolution, timeline, updates
from dawuro.activity.schemas import (
    CreateUpdateRequest,
    EditReportRequest,
    StatusChangeRequest,
    TimelineEntry,
    TimelinePage,
    TimelineQuery,
)
from dawuro.auth.dependencies import CurrentUser, OptionalUser, PostingUser
from dawuro.database import DatabaseSession
from dawuro.paging import Paging
from dawuro.reports.responses import build_report_detail
from dawuro.reports.schemas import ReportDetail, ReportPage
from dawuro.reports.visibility import get_visible_report

router = APIRouter(tags=["activity"])


@router.patch("/reports/{id}")
def edit_report(
    session: DatabaseSession, user: CurrentUser, id: UUID, body: EditReportRequest
) -> ReportDetail:
    """Edit one's own report within 24 h. `{anonymous: true}` alone is accepted at any time."""
    return build_report_detail(session, editing.edit_report(session, id, user, body), user)


@router.delete("/reports/{id}", status_code=status.HTTP_204_NO_CONTENT)
def delete_report(session: DatabaseSession, user: CurrentUser, id: UUID) -> None:
    """Delete one's own report with its media, updates, follows and confirmations."""
    editing.delete_report(session, editing.lock_own_report(session, id, user), actor=user)


@router.post("/reports/{id}/resolve")
def resolve_report(
    session: DatabaseSession, user: PostingUser, id: UUID, body: StatusChangeRequest | None = None
) -> ReportDetail:
    """Mark an open or acknowledged report resolved, as its author or a moderator."""
    report = resolution.resolve_report(session, id, user, body or StatusChangeRequest())
    return build_report_detail(session, report, user)


@router.post("/reports/{id}/reopen")
def reopen_report(
    session: DatabaseSession, user: PostingUser, id: UUID, body: StatusChangeRequest | None = None
) -> ReportDetail:
    """Reopen one's own resolved report. It keeps its confirmations."""
    report = resolution.reopen_report(session, id, user, body or StatusChangeRequest())
    return build_report_detail(session, report, user)


@router.post("/reports/{id}/confirm")
def confirm_report(session: DatabaseSession, user: PostingUser, id: UUID) -> ReportDetail:
    """Confirm another user's unresolved report, once. The fifth confirmation acknowledges it."""
    return build_report_detail(session, confirmations.confirm_report(session, id, user), user)


@router.post("/reports/{id}/follow")
def follow_report(session: DatabaseSession, user: CurrentUser, id: UUID) -> ReportDetail:
    return build_report_detail(session, follows.follow_report(session, id, user), user)


@router.delete("/reports/{id}/follow")
def unfollow_report(session: DatabaseSession, user: CurrentUser, id: UUID) -> ReportDetail:
    return build_report_detail(session, follows.unfollow_report(session, id, user), user)


@router.get("/me/following")
def list_followed_reports(
    session: DatabaseSession, user: CurrentUser, paging: Paging
) -> ReportPage:
    """List the reports that the caller follows, most recently followed first."""
    return follows.list_followed_reports(session, user, paging)


@router.get("/reports/{id}/updates")
def list_updates(
    session: DatabaseSession,
    viewer: OptionalUser,
    id: UUID,
    query: Annotated[TimelineQuery, Query()],
) -> TimelinePage:
    """List the report's comments, progress updates and status changes."""
    return timeline.list_entries(session, get_visible_report(session, id, viewer), viewer, query)


@router.post("/reports/{id}/updates", status_code=status.HTTP_201_CREATED)
def create_update(
    session: DatabaseSession, user: PostingUser, id: UUID, body: CreateUpdateRequest
) -> TimelineEntry:
    """Post a comment or a progress update. A repeat returns the existing update."""
    return timeline.build_entry(updates.create_update(session, id, user, body), user)


@router.get("/updates/{id}")
def get_update(session: DatabaseSession, user: CurrentUser, id: UUID) -> TimelineEntry:
    """Return one's own update, so that a client that lost a response can tell that it posted."""
    return timeline.build_entry(updates.get_own_update(session, id, user), user)


@router.delete("/updates/{id}", status_code=status.HTTP_204_NO_CONTENT)
def delete_update(session: DatabaseSession, user: CurrentUser, id: UUID) -> None:
    """Delete one's own update with its photo. A status change loses only its note and photo."""
    updates.delete_update(session, id, user)
