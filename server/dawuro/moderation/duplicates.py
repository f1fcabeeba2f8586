from uuid import UUID

from sqlalchemy import literal, select, union, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from dawuro.activity.models import Follow
from dawuro.activity.status import change_report_status, require_status
from dawuro.errors import ApiError, ErrorCode
from dawuro.moderation.action_log import log_action
from dawuro.moderation.cases import close_case
from dawuro.moderation.models import FlagState, ModerationActionKind
from dawuro.moderation.targets import Target
from dawuro.realtime.publishing import publish_report_changed
from dawuro.reports.locks import lock_reports
from dawuro.reports.models import UNRESOLVED_STATUSES, Report, ReportStatus
from dawuro.reports.visibility import get_visible_report, is_report_listed
from dawuro.users.models import User


def mark_duplicate(session: Session, report_id: UUID, original_id: UUID, moderator: User) -> None:
    lock_reports(session, [report_id, original_id])
    report = get_visible_report(session, report_id, moderator)
    if report.status is ReportStatus.DUPLICATE and report.duplicate_of_id == original_id:
        return
    require_status(report, *UNRESOLVED_STATUSES, ReportStatus.RESOLVED)
    original = get_original(session, report, original_id)

    move_duplicates(session, report, original)
    copy_followers(session, report, original)
    report.duplicate_of_id = original.id
    change_report_status(session, report, ReportStatus.DUPLICATE, actor=moderator)

    target = Target(report)
    action = log_action(session, ModerationActionKind.MARK_DUPLICATE, target, moderator)
    close_case(session, target, FlagState.ACTIONED, action)


def get_original(session: Session, report: Report, original_id: UUID) -> Report:
    original = session.scalar(
        select(Report).where(
            Report.id == original_id,
            Report.id != report.id,
            Report.status != ReportStatus.DUPLICATE,
            is_report_listed(None),
        )
    )
    if original is None:
        raise ApiError(
            ErrorCode.INVALID_DUPLICATE_TARGET,
            f"duplicateOfId {original_id} is the report itself, missing, hidden or a duplicate",
        )
    return original


def move_duplicates(session: Session, report: Report, original: Report) -> None:
    """Link the duplicates of `report` to `original`, so that no link leads to a duplicate."""
    moved_ids = session.scalars(
        update(Report)
        .where(Report.duplicate_of_id == report.id)
        .values(duplicate_of_id=original.id)
        .returning(Report.id)
    ).all()
    for moved_id in moved_ids:
        publish_report_changed(session, moved_id)


def copy_followers(session: Session, report: Report, original: Report) -> None:
    """Have the followers and the author of `report` follow `original`.

    An author of both reports is added too: an unchanged follower count would identify them.
    """
    user_ids = union(
        select(Follow.user_id).where(Follow.report_id == report.id),
        select(literal(report.author_id)),
    )
    new_follows = select(literal(original.id), User.id).where(
        User.id.in_(user_ids), User.deletion_requested_at.is_(None)
    )
    added_user_ids = session.scalars(
        insert(Follow)
        .from_select(["report_id", "user_id"], new_follows)
        .on_conflict_do_nothing()
        .returning(Follow.user_id)
    ).all()
    original.follower_count += len(added_user_ids)
    publish_report_changed(session, original.id)
