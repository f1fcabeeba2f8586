"""Editing and deleting a report."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from dawuro.activity.schemas import EditReportRequest
from dawuro.activity.status import (
    publish_duplicates_changed,
    require_report_not_hidden,
    restore_report_status,
)
from dawuro.clock import get_current_time
from dawuro.errors import ApiError, ErrorCode
from dawuro.geometry import require_inside_ghana
from dawuro.media.tasks import enqueue_file_removal
from dawuro.places.service import find_area
from dawuro.realtime.publishing import publish_report_changed
from dawuro.reports.models import LocationSource, Report, ReportStatus
from dawuro.reports.visibility import get_visible_report
from dawuro.users.models import User


def lock_own_report(session: Session, report_id: UUID, user: User) -> Report:
    report = get_visible_report(session, report_id, user, for_update=True)
    if report.author_id != user.id:
        raise ApiError(ErrorCode.FORBIDDEN, f"user is not the author of report {report_id}")
    return report


def edit_report(
    session: Session, report_id: UUID, user: User, request: EditReportRequest
) -> Report:
    report = lock_own_report(session, report_id, user)
    # An author's safety can depend on hiding their name, so no rule prevents it.
    only_hides_name = request.model_dump(exclude_none=True) == {"anonymous": True}
    if not only_hides_name:
        require_editable_report(report, user)

    if request.title is not None:
        report.title = request.title
        publish_duplicates_changed(session, report)
    if request.description is not None:
        report.description = request.description
    if request.category is not None:
        report.category = request.category
    if request.anonymous is not None:
        report.anonymous = request.anonymous
    if request.lat is not None and request.lng is not None:
        require_inside_ghana(request.lat, request.lng)
        report.area_name = find_area(session, request.lat, request.lng).area_name
        report.lat = request.lat
        report.lng = request.lng
        report.accuracy_m = request.accuracy_m
        report.location_source = request.location_source or LocationSource.MANUAL
    report.updated_at = get_current_time()
    publish_report_changed(session, report.id)
    return report


def require_editable_report(report: Report, author: User) -> None:
    if author.is_suspended:
        raise ApiError(ErrorCode.ACCOUNT_SUSPENDED, "a suspended account cannot edit a report")
    require_report_not_hidden(report)
    if get_current_time() > report.editable_until:
        message = f"edit window closed at {report.editable_until.isoformat()}"
        raise ApiError(ErrorCode.EDIT_WINDOW_CLOSED, message)


def delete_report(session: Session, report: Report, *, actor: User | None = None) -> None:
    """Delete `report` and restore its duplicates. The caller holds the report's row lock.

    Foreign keys cascade to its media, updates, follows and confirmations.
    """
    restore_duplicates(session, report.id, actor=actor)
    session.execute(delete(Report).where(Report.id == report.id))
    enqueue_file_removal(session)
    publish_report_changed(session, report.id)


def restore_duplicates(session: Session, original_id: UUID, *, actor: User | None = None) -> None:
    duplicates = session.scalars(
        select(Report)
        .where(Report.duplicate_of_id == original_id)
        .order_by(Report.id)
        .with_for_update(key_share=True)
    ).all()
    for duplicate in duplicates:
        # A hidden duplicate stays hidden, and only loses its link.
        duplicate.duplicate_of_id = None
        if duplicate.status is ReportStatus.DUPLICATE:
            restore_report_status(session, duplicate, actor=actor)
