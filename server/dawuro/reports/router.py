from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, status

from dawuro.auth.dependencies import Credentials, CurrentUser, PostingUser, run_as_viewer
from dawuro.database import DatabaseSession
from dawuro.paging import Paging
from dawuro.reports import creation, duplicate_hint, listing, markers
from dawuro.reports.responses import build_report_detail, load_report_detail
from dawuro.reports.schemas import (
    CreateReportRequest,
    DuplicateCandidatesQuery,
    DuplicateCandidatesResponse,
    ReportDetail,
    ReportMapResponse,
    ReportPage,
)

router = APIRouter(tags=["reports"])


@router.post("/reports", status_code=status.HTTP_201_CREATED)
def create_report(
    session: DatabaseSession, user: PostingUser, body: CreateReportRequest
) -> ReportDetail:
    """Publish a report with its uploaded media. A repeat returns the existing report."""
    return build_report_detail(session, creation.create_report(session, user, body), user)


@router.get("/reports")
async def list_reports(
    credentials: Credentials, query: Annotated[listing.ReportListQuery, Query()]
) -> ReportPage:
    return await run_as_viewer(credentials, listing.list_reports, query)


@router.get("/reports/map")
async def get_report_map(
    credentials: Credentials, query: Annotated[markers.ReportMapQuery, Query()]
) -> ReportMapResponse:
    """Return pins and clusters that together count every matching report in `bbox`."""
    return await run_as_viewer(credentials, markers.get_report_map, query)


@router.get("/reports/duplicate-candidates")
async def list_duplicate_candidates(
    credentials: Credentials, query: Annotated[DuplicateCandidatesQuery, Query()]
) -> DuplicateCandidatesResponse:
    """Return the nearest unresolved reports of the category within 100 m and 14 days."""
    items = await run_as_viewer(credentials, duplicate_hint.list_candidates, query)
    return DuplicateCandidatesResponse(items=items)


@router.get("/reports/{id}")
async def get_report(credentials: Credentials, id: UUID) -> ReportDetail:
    return await run_as_viewer(credentials, load_report_detail, id)


@router.get("/me/reports")
def list_my_reports(session: DatabaseSession, user: CurrentUser, paging: Paging) -> ReportPage:
    """List the caller's reports, hidden and duplicate ones included."""
    return listing.list_authored_reports(session, user, paging)
