"""Reads a report's timeline."""

from sqlalchemy import Select, or_, select
from sqlalchemy.orm import Session, joinedload

from dawuro.activity.models import ReportUpdate, UpdateKind
from dawuro.activity.schemas import TimelineEntry, TimelinePage, TimelineQuery
from dawuro.media.urls import build_media_response
from dawuro.paging import select_page
from dawuro.reports.models import Report, ReportStatus
from dawuro.reports.visibility import get_author_name, is_update_visible
from dawuro.users.models import User

SORT_KEYS = {
    "oldest": (ReportUpdate.created_at.asc(), ReportUpdate.sequence_number.asc()),
    "newest": (ReportUpdate.created_at.desc(), ReportUpdate.sequence_number.desc()),
}


def list_entries(
    session: Session, report: Report, viewer: User | None, query: TimelineQuery
) -> TimelinePage:
    statement = select_updates(report, viewer).order_by(*SORT_KEYS[query.sort])
    page_statement = select_page(statement, ReportUpdate.created_at, query)
    return TimelinePage.from_items(load_entries(session, page_statement, viewer), query)


def list_latest_entries(session: Session, report: Report, max_count: int) -> list[TimelineEntry]:
    """Return the last `max_count` entries that a guest sees, oldest first."""
    statement = select_updates(report, viewer=None).order_by(*SORT_KEYS["newest"]).limit(max_count)
    return load_entries(session, statement, viewer=None)[::-1]


def load_entries(
    session: Session, statement: Select[tuple[ReportUpdate, bool]], viewer: User | None
) -> list[TimelineEntry]:
    return [
        build_entry(update, viewer) if is_visible else build_bare_entry(update, viewer)
        for update, is_visible in session.execute(statement)
    ]


def select_updates(report: Report, viewer: User | None) -> Select[tuple[ReportUpdate, bool]]:
    """Select the visible updates and every status change of a report that `viewer` can open."""
    is_visible = is_update_visible(viewer)
    return (
        select(ReportUpdate, is_visible)
        .join(ReportUpdate.report)
        .where(
            ReportUpdate.report_id == report.id,
            or_(is_visible, ReportUpdate.kind == UpdateKind.STATUS_CHANGE),
        )
        .options(
            joinedload(ReportUpdate.author).load_only(User.display_name),
            joinedload(ReportUpdate.media),
        )
    )


def build_entry(update: ReportUpdate, viewer: User | None) -> TimelineEntry:
    report = update.report
    signed_for = viewer if update.hidden or report.status is ReportStatus.HIDDEN else None
    return TimelineEntry(
        id=update.id,
        kind=update.kind,
        text=update.text,
        media=build_media_response(update.media, signed_for) if update.media else None,
        previous_status=update.previous_status,
        new_status=update.new_status,
        author_name=get_author_name(report, update.author) if update.author else None,
        is_by_reporter=update.author_id == report.author_id,
        is_author=viewer is not None and update.author_id == viewer.id,
        hidden=update.hidden,
        created_at=update.created_at,
    )


def build_bare_entry(update: ReportUpdate, viewer: User | None) -> TimelineEntry:
    """Build a status change without its note and photo, which `viewer` must not see."""
    omitted_fields = {"text": None, "media": None, "hidden": False}
    return build_entry(update, viewer).model_copy(update=omitted_fields)
