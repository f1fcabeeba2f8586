"""The report or update that a flag, a block or a moderator's action refers to."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from dawuro.activity.models import ReportUpdate
from dawuro.errors import ApiError, ErrorCode
from dawuro.moderation.models import TargetType
from dawuro.reports.models import Report, ReportStatus
from dawuro.reports.visibility import get_visible_report, get_visible_update, is_content_available
from dawuro.users.models import User


@dataclass(frozen=True)
class Target:
    report: Report
    # None if the target is the report itself.
    update: ReportUpdate | None = None

    @property
    def type(self) -> TargetType:
        return TargetType.UPDATE if self.update else TargetType.REPORT

    @property
    def id(self) -> UUID:
        return (self.update or self.report).id

    @property
    def update_id(self) -> UUID | None:
        return self.update.id if self.update else None

    @property
    def author_id(self) -> UUID | None:
        return (self.update or self.report).author_id

    @property
    def is_anonymous(self) -> bool:
        return self.report.anonymous and self.author_id == self.report.author_id

    @property
    def is_hidden(self) -> bool:
        return self.update.hidden if self.update else self.report.status is ReportStatus.HIDDEN


def lock_public_target(session: Session, target_type: TargetType, target_id: UUID) -> Target:
    """Return a target that a guest sees, holding its report's row lock.

    The caller's blocks do not apply, so a queued flag or a repeated block still finds its target.
    """
    if target_type is TargetType.REPORT:
        return Target(get_visible_report(session, target_id, None, for_update=True))
    report_id = get_visible_update(session, target_id, None).report_id
    report = get_visible_report(session, report_id, None, for_update=True)
    # Read again after the lock: the update may have been hidden or its note deleted meanwhile.
    return Target(report, get_visible_update(session, target_id, None))


def get_moderation_target(
    session: Session,
    target_type: TargetType,
    target_id: UUID,
    moderator: User,
    *,
    for_update: bool = False,
) -> Target:
    """Return a target even if `moderator` has blocked its author. `for_update` locks its report."""
    if target_type is TargetType.REPORT:
        return Target(get_visible_report(session, target_id, moderator, for_update=for_update))

    report_id = session.scalar(
        select(ReportUpdate.report_id)
        .join(ReportUpdate.report)
        .where(ReportUpdate.id == target_id, is_content_available())
    )
    if report_id is not None:
        report = get_visible_report(session, report_id, moderator, for_update=for_update)
        # Read after the lock, so that `hidden` includes another moderator's change.
        if update := session.get(ReportUpdate, target_id, populate_existing=True):
            return Target(report, update)
    raise ApiError(ErrorCode.NOT_FOUND, f"update {target_id} not found")


def require_other_author(target: Target, user: User) -> None:
    if target.author_id == user.id:
        raise ApiError(ErrorCode.OWN_CONTENT, f"user is the author of {target.type} {target.id}")


def require_user_content(target: Target) -> None:
    """Refuse a bare status change: hiding it would only falsify the report's history."""
    if target.update and target.update.text is None and target.update.media is None:
        raise ApiError(ErrorCode.FORBIDDEN, f"update {target.id} has neither text nor a photo")


def get_other_author_id(target: Target, user: User) -> UUID:
    """Return the id of the author whom `user` can block or suspend through `target`."""
    require_other_author(target, user)
    if target.author_id is None:
        raise ApiError(ErrorCode.FORBIDDEN, f"update {target.id} has no author")
    return target.author_id


def build_target_columns(target: Target) -> dict[str, object]:
    """Return the values of `TargetColumns` for a new row."""
    return {
        "target_type": target.type,
        "report_number": target.report.report_number,
        "report_id": target.report.id,
        "update_id": target.update_id,
    }
