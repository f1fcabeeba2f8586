"""Hide, Restore and Dismiss."""

from uuid import UUID

from sqlalchemy.orm import Session

from dawuro.activity.status import change_report_status, restore_report_status
from dawuro.errors import ApiError, ErrorCode
from dawuro.moderation.action_log import log_action
from dawuro.moderation.cases import close_case, find_case
from dawuro.moderation.models import FlagState, ModerationActionKind, TargetType
from dawuro.moderation.targets import get_moderation_target, require_user_content
from dawuro.realtime.publishing import publish_report_changed
from dawuro.reports.models import ReportStatus
from dawuro.users.models import User


def hide_target(
    session: Session, target_type: TargetType, target_id: UUID, moderator: User
) -> None:
    target = get_moderation_target(session, target_type, target_id, moderator, for_update=True)
    require_user_content(target)
    if target.is_hidden:
        return

    if target.update is None:
        change_report_status(session, target.report, ReportStatus.HIDDEN, actor=moderator)
    else:
        target.update.hidden = True
        publish_report_changed(session, target.report.id)
    action = log_action(session, ModerationActionKind.HIDE, target, moderator)
    close_case(session, target, FlagState.ACTIONED, action)


def restore_target(
    session: Session, target_type: TargetType, target_id: UUID, moderator: User
) -> None:
    target = get_moderation_target(session, target_type, target_id, moderator, for_update=True)
    if target.update is None:
        restore_report_status(session, target.report, actor=moderator)
    elif target.update.hidden:
        target.update.hidden = False
        publish_report_changed(session, target.report.id)
    else:
        raise ApiError(ErrorCode.INVALID_STATUS, f"update {target_id} is not hidden")
    action = log_action(session, ModerationActionKind.RESTORE, target, moderator)
    close_case(session, target, FlagState.DISMISSED, action)


def dismiss_flags(
    session: Session, target_type: TargetType, target_id: UUID, moderator: User
) -> None:
    target = get_moderation_target(session, target_type, target_id, moderator, for_update=True)
    case = find_case(session, target)
    if case is None or case.state is FlagState.ACTIONED:
        raise ApiError(ErrorCode.INVALID_STATUS, f"{target_type} {target_id} has no pending flags")
    if case.state is FlagState.PENDING:
        action = log_action(session, ModerationActionKind.DISMISS, target, moderator)
        close_case(session, target, FlagState.DISMISSED, action)
