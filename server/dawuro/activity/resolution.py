"""Marking a report resolved, and reopening it."""

from uuid import UUID

from sqlalchemy.orm import Session

from dawuro.activity.editing import lock_own_report
from dawuro.activity.models import ReportUpdate
from dawuro.activity.schemas import StatusChangeRequest
from dawuro.activity.status import change_report_status, require_status
from dawuro.activity.updates import UPDATE_LIMIT
from dawuro.limits.service import consume_limit, lock_user
from dawuro.media.attachment import attach_update_photo
from dawuro.moderation.action_log import log_action
from dawuro.moderation.models import ModerationActionKind
from dawuro.moderation.targets import Target
from dawuro.reports.models import UNRESOLVED_STATUSES, Report, ReportStatus
from dawuro.reports.visibility import get_visible_report
from dawuro.users.models import User


def resolve_report(
    session: Session, report_id: UUID, user: User, request: StatusChangeRequest
) -> Report:
    lock_user(session, user)
    if user.is_moderator:
        report = get_visible_report(session, report_id, user, for_update=True)
    else:
        report = lock_own_report(session, report_id, user)
    require_status(report, *UNRESOLVED_STATUSES)
    update = post_status_change(session, report, ReportStatus.RESOLVED, user, request)
    if user.id != report.author_id:
        action = log_action(session, ModerationActionKind.RESOLVE, Target(report), user)
        # The entry has no author, so account deletion finds its note through the log.
        action.update_id = update.id
    return report


def reopen_report(
    session: Session, report_id: UUID, user: User, request: StatusChangeRequest
) -> Report:
    lock_user(session, user)
    report = lock_own_report(session, report_id, user)
    require_status(report, ReportStatus.RESOLVED)
    post_status_change(session, report, ReportStatus.OPEN, user, request)
    return report


def post_status_change(
    session: Session,
    report: Report,
    new_status: ReportStatus,
    user: User,
    request: StatusChangeRequest,
) -> ReportUpdate:
    is_by_reporter = user.id == report.author_id
    if is_by_reporter:
        # Each change alerts every follower, so it counts as an update.
        consume_limit(session, user, UPDATE_LIMIT)
    update = change_report_status(
        session,
        report,
        new_status,
        actor=user,
        is_by_reporter=is_by_reporter,
        text=request.text or None,
    )
    if request.media_id is not None:
        attach_update_photo(session, update, request.media_id, user)
    return update
