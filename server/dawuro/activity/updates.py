"""Comments and progress updates."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from dawuro.activity.models import ReportUpdate, UpdateKind
from dawuro.activity.schemas import CreateUpdateRequest
from dawuro.activity.status import require_report_not_hidden
from dawuro.errors import ApiError, ErrorCode
from dawuro.limits.service import RateLimit, consume_limit, lock_user
from dawuro.media.attachment import attach_update_photo
from dawuro.media.models import Media
from dawuro.media.tasks import enqueue_file_removal
from dawuro.moderation.models import ModerationCase
from dawuro.notifications.events import record_report_event
from dawuro.realtime.publishing import publish_report_changed
from dawuro.reports.locks import lock_reports
from dawuro.reports.visibility import get_visible_report, get_visible_update
from dawuro.users.models import User

UPDATE_LIMIT = RateLimit(
    action="update",
    max_count=50,
    window=timedelta(hours=24),
    error_code=ErrorCode.UPDATE_LIMIT_REACHED,
)


def create_update(
    session: Session, report_id: UUID, author: User, request: CreateUpdateRequest
) -> ReportUpdate:
    lock_user(session, author)
    report = get_visible_report(session, report_id, author, for_update=True)
    update = session.scalar(
        insert(ReportUpdate)
        .values(
            id=request.id,
            report_id=report.id,
            author_id=author.id,
            kind=request.kind,
            text=request.text,
        )
        .on_conflict_do_nothing()
        .returning(ReportUpdate)
    )
    if update is None:
        return get_repeated_update(session, request.id, report.id, author)

    require_report_not_hidden(report)
    consume_limit(session, author, UPDATE_LIMIT)
    if request.media_id is not None:
        attach_update_photo(session, update, request.media_id, author)
    record_report_event(session, report, author, update)
    publish_report_changed(session, report.id)
    return update


def get_repeated_update(
    session: Session, update_id: UUID, report_id: UUID, author: User
) -> ReportUpdate:
    update = session.get(ReportUpdate, update_id)
    if update is None or update.author_id != author.id or update.report_id != report_id:
        raise ApiError(ErrorCode.ID_CONFLICT, f"update id {update_id} is already in use")
    return update


def get_own_update(session: Session, update_id: UUID, user: User) -> ReportUpdate:
    """Return an update of `user` even if its report is not visible to them, as after a block."""
    update = session.scalar(select(ReportUpdate).filter_by(id=update_id, author_id=user.id))
    if update is None:
        # Raises `not_found`, so that `forbidden` never reveals an update that is not visible.
        get_visible_update(session, update_id, user)
        raise ApiError(ErrorCode.FORBIDDEN, f"user is not the author of update {update_id}")
    return update


def delete_update(session: Session, update_id: UUID, user: User) -> None:
    update = get_own_update(session, update_id, user)
    if update.kind is UpdateKind.STATUS_CHANGE:
        erase_note_and_photo(session, update)
    else:
        # Flags and moderators' actions rely on this lock to keep their target.
        lock_reports(session, [update.report_id])
        session.execute(delete(ReportUpdate).where(ReportUpdate.id == update.id))
    enqueue_file_removal(session)
    publish_report_changed(session, update.report_id)


def erase_note_and_photo(session: Session, update: ReportUpdate) -> None:
    """Leave the bare status change, which is report history and has nothing to moderate."""
    # Flags and moderators' actions hold the report's row lock while they change `hidden`.
    lock_reports(session, [update.report_id])
    if session.get(ReportUpdate, update.id, populate_existing=True) is None:
        return
    update.text = None
    update.hidden = False
    session.execute(delete(Media).where(Media.update_id == update.id))
    session.execute(delete(ModerationCase).where(ModerationCase.update_id == update.id))
