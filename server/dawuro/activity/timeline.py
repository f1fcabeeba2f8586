"""Reads a report's timeline."""

from sqlalchemy import Select, select
from sqlalchemy.orm import Session, joinedload

from dawuro.activity.models import ReportUpdate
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
    updates = session.scalars(select_page(statement, ReportUpdate.created_at, query))
    return TimelinePage.from_items([build_entry(update, viewer) for update in updates], query)


def list_latest_entries(session: Session, report: Report, max_count: int) -> list[TimelineEntry]:
    """Return the last `max_count` entries that a guest sees, oldest first."""
    updates = session.scalars(
        select_updates(report, viewer=None).order_by(*SORT_KEYS["newest"]).limit(max_count)
    ).all()
    return [build_entry(update, viewer=None) for update in reversed(updates)]


def select_updates(report: Report, viewer: User | None) -> Select[tuple[ReportUpdate]]:
    return (
        select(ReportUpdate)
        .join(ReportUpdate.report)
        .where(ReportUpdate.report_id == report.id, is_update_visible(viewer))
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
