from fastapi import APIRouter, status
from fastapi.responses import HTMLResponse

from dawuro.database import DatabaseSession
from dawuro.pages import shared_report
from dawuro.pages.rendering import render_page

router = APIRouter(include_in_schema=False)


@router.get("/")
async def show_home_page() -> HTMLResponse:
    return render_page("home.html", {})


# report_number is a string, so that a malformed link gets the 404 page, not a JSON error.
@router.get("/r/{report_number}")
def show_report_page(session: DatabaseSession, report_number: str) -> HTMLResponse:
    report = shared_report.find_public_report(session, report_number)
    if report is None:
        return render_page("report_not_found.html", {}, status.HTTP_404_NOT_FOUND)
    return render_page("report.html", shared_report.build_context(session, report))
