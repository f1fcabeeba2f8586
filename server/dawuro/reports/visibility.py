"""The one rule for who sees which report, update and author name.

Each condition is for a statement that selects from `Report`. `viewer` is a user, None for a
guest, or the `User` class itself to evaluate the rule for each row of a join with `users`.
"""

from uuid import UUID

from sqlalchemy import Boolean, ColumnElement, and_, exists, or_, select, type_coerce
from sqlalchemy.orm import Session, aliased

from dawuro.activity.models import ReportUpdate
from dawuro.blocks.models import Block
from dawuro.errors import ApiError, ErrorCode
from dawuro.reports.models import Report
from dawuro.users.models import ANONYMOUS_AUTHOR_NAME, User

Viewer = User | type[User] | None
UpdateAuthor = aliased(User, name="update_author")


def is_report_listed(viewer: Viewer) -> ColumnElement[bool]:
    """Match the reports that `viewer` finds in lists, searches and map pins."""
    if viewer is None:
        return Report.is_public.expression
    is_blocked = exists().where(
        Block.blocker_id == viewer.id,
        or_(
            Block.blocked_report_id == Report.id,
            and_(Block.blocked_user_id == Report.author_id, ~Report.anonymous),
        ),
    )
    return and_(Report.is_public, ~is_blocked.correlate_except(Block))


def is_report_visible(viewer: Viewer) -> ColumnElement[bool]:
    """Match the reports that `viewer` can open: hidden ones too, as author or moderator."""
    if viewer is None:
        return is_report_listed(viewer)
    is_privileged = or_(Report.author_id == viewer.id, is_moderator(viewer))
    return or_(is_report_listed(viewer), and_(is_privileged, ~Report.is_author_deleted))


def is_content_available() -> ColumnElement[bool]:
    """Match content whose authors still have accounts. `ReportUpdate` may be outer-joined."""
    is_update_author_deleted = exists().where(
        UpdateAuthor.id == ReportUpdate.author_id, UpdateAuthor.deletion_requested_at.is_not(None)
    )
    return and_(~Report.is_author_deleted, ~is_update_author_deleted.correlate_except(UpdateAuthor))


def is_update_visible(viewer: Viewer) -> ColumnElement[bool]:
    """Match the updates that `viewer` may read, in a join of `ReportUpdate` and `Report`."""
    if viewer is None:
        return and_(is_update_available(viewer), ~ReportUpdate.hidden)
    is_privileged = or_(ReportUpdate.author_id == viewer.id, is_moderator(viewer))
    return and_(is_update_available(viewer), or_(~ReportUpdate.hidden, is_privileged))


def is_update_available(viewer: Viewer) -> ColumnElement[bool]:
    """Apply every condition of `is_update_visible` but the one on `ReportUpdate.hidden`."""
    is_available = and_(is_report_visible(viewer), is_content_available())
    if viewer is None:
        return is_available

    is_anonymous = and_(Report.anonymous, ReportUpdate.author_id == Report.author_id)
    is_blocked = exists().where(
        Block.blocker_id == viewer.id,
        Block.blocked_user_id == ReportUpdate.author_id,
        ~is_anonymous,
    )
    return and_(is_available, ~is_blocked.correlate_except(Block))


def is_moderator(viewer: User | type[User]) -> ColumnElement[bool]:
    return type_coerce(viewer.is_moderator, Boolean)


def get_author_name(report: Report, author: User) -> str:
    """Return the name to show for `author` on `report` or in its timeline."""
    if report.anonymous and author.id == report.author_id:
        return ANONYMOUS_AUTHOR_NAME
    return author.display_name


def get_visible_report(
    session: Session, report_id: UUID, viewer: User | None, *, for_update: bool = False
) -> Report:
    """Return the report, or raise `not_found` whether it is missing or not visible."""
    statement = select(Report).where(Report.id == report_id, is_report_visible(viewer))
    if for_update:
        statement = statement.with_for_update(key_share=True)
        statement = statement.execution_options(populate_existing=True)
    report = session.scalar(statement)
    if report is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"report {report_id} not found")
    return report


def get_visible_update(session: Session, update_id: UUID, viewer: User | None) -> ReportUpdate:
    """Return the update, or raise `not_found` whether it is missing or not visible."""
    update = session.scalar(
        select(ReportUpdate)
        .join(ReportUpdate.report)
        .where(ReportUpdate.id == update_id, is_update_visible(viewer))
        .execution_options(populate_existing=True)
    )
    if update is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"update {update_id} not found")
    return update
