"""The only code that changes a report's status. Callers hold the report's row lock."""

from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from dawuro.activity.models import ReportUpdate, UpdateKind
from dawuro.clock import get_current_time
from dawuro.errors import ApiError, ErrorCode
from dawuro.notifications.events import record_report_event
from dawuro.realtime.publishing import publish_report_changed
from dawuro.reports.models import MODERATED_STATUSES, UNRESOLVED_STATUSES, Report, ReportStatus
from dawuro.users.models import User


def require_status(report: Report, *allowed_statuses: ReportStatus) -> None:
    if report.status not in allowed_statuses:
        expected = " or ".join(allowed_statuses)
        raise ApiError(
            ErrorCode.INVALID_STATUS, f"report status is {report.status}, expected {expected}"
        )


def require_report_not_hidden(report: Report) -> None:
    if report.status is ReportStatus.HIDDEN:
        raise ApiError(ErrorCode.INVALID_STATUS, "report status is hidden")


def change_report_status(
    session: Session,
    report: Report,
    new_status: ReportStatus,
    *,
    actor: User | None,
    is_by_reporter: bool = False,
    text: str | None = None,
) -> ReportUpdate:
    """Set the status, add its timeline entry, alert subscribers and announce the change.

    `actor` caused the change and is not alerted to it. The entry has an author only if
    `is_by_reporter`, so it names neither a confirmer nor a moderator.
    """
    update = apply_status(report, new_status, get_current_time())
    update.author_id = report.author_id if is_by_reporter else None
    update.text = text
    session.add(update)
    session.flush()
    record_report_event(session, report, actor, update)
    publish_report_changed(session, report.id)
    if ReportStatus.HIDDEN in (update.previous_status, new_status):
        publish_duplicates_changed(session, report)
    return update


def publish_duplicates_changed(session: Session, original: Report) -> None:
    """Announce the duplicates of `original`, which show its title while it is visible."""
    for report_id in session.scalars(
        select(Report.id).where(Report.duplicate_of_id == original.id)
    ):
        publish_report_changed(session, report_id)


def restore_report_status(session: Session, report: Report, *, actor: User | None) -> None:
    """Undo the last moderation: a duplicate that was then hidden becomes a duplicate again."""
    require_status(report, *MODERATED_STATUSES)
    if report.status is ReportStatus.HIDDEN and report.duplicate_of_id is not None:
        new_status = ReportStatus.DUPLICATE
    else:
        new_status = report.previous_status or ReportStatus.OPEN
    change_report_status(session, report, new_status, actor=actor)


def apply_status(report: Report, new_status: ReportStatus, changed_at: datetime) -> ReportUpdate:
    """Set the report's status columns, and return the unsaved timeline entry for the change."""
    update = ReportUpdate(
        report_id=report.id,
        kind=UpdateKind.STATUS_CHANGE,
        previous_status=report.status,
        new_status=new_status,
        created_at=changed_at,
    )

    if new_status not in MODERATED_STATUSES:
        report.previous_status = None
        report.duplicate_of_id = None
    elif report.status not in MODERATED_STATUSES:
        report.previous_status = report.status

    # Hiding and restoring a resolved report keeps its resolution time.
    if new_status in UNRESOLVED_STATUSES:
        report.resolved_at = None
    elif new_status is ReportStatus.RESOLVED and report.resolved_at is None:
        report.resolved_at = changed_at

    report.status = new_status
    report.updated_at = changed_at
    return update
