from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, status

from dawuro.auth.dependencies import CurrentUser, OptionalUser, PostingUser
from dawuro.database import DatabaseSession
from dawuro.paging import Paging
from dawuro.reports import creation, listing, markers
from dawuro.reports.responses import build_report_detail
from dawuro.reports.schemas import (
    CreateReportRequest,
    DuplicateCandidatesQuery,
    DuplicateCandidatesResponse,
    ReportDetail,
    ReportMapResponse,
    ReportPage,
)
from dawuro.reports.visibility import get_visible_report

router = APIRouter(tags=["reports"])


@router.post("/reports", status_code=status.HTTP_201_CREATED)
def create_report(
    session: DatabaseSession, user: PostingUser, body: CreateReportRequest
) -> ReportDetail:
    """Publish a report with its uploaded media. A repeat returns the existing report."""
    return build_report_detail(session, creation.create_report(session, user, body), user)


@router.get("/reports")
def list_reports(
    session: DatabaseSession,
    viewer: OptionalUser,
    query: Annotated[listing.ReportListQuery, Query()],
) -> ReportPage:
    return listing.list_reports(session, query, viewer)


@router.get("/reports/map")
def get_report_map(
    session: DatabaseSession,
    viewer: OptionalUser,
    query: Annotated[markers.ReportMapQuery, Query()],
) -> ReportMapResponse:
    """Return pins and clusters that together count every matching report in `bbox`."""
    return markers.get_report_map(session, query, viewer)


@router.get("/reports/duplicate-candidates")
def list_duplicate_candidates(
    session: DatabaseSession,
    viewer: OptionalUser,
    query: Annotated[DuplicateCandidatesQuery, Query()],
) -> DuplicateCandidatesResponse:
    """Return the nearest unresolved reports of the category within 100 m and 14 days."""
    items = listing.list_duplicate_candidates(session, query, viewer)
    return DuplicateCandidatesResponse(items=items)


@router.get("/reports/{id}")
def get_report(session: DatabaseSession, viewer: OptionalUser, id: UUID) -> ReportDetail:
    return build_report_detail(session, get_visible_report(session, id, viewer), viewer)


@router.get("/me/reports")
def list_my_reports(session: DatabaseSession, user: CurrentUser, paging: Paging) -> ReportPage:
    """List the caller's reports, hidden and duplicate ones included."""
    return listing.list_authored_reports(session, user, paging)
