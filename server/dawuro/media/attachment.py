"""Publishes uploaded media as part of a report or an update, in the caller's transaction."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from dawuro.activity.models import ReportUpdate
from dawuro.errors import ApiError, ErrorCode
from dawuro.media.limits import MAX_PHOTO_COUNT
from dawuro.media.models import Media, MediaKind
from dawuro.reports.models import Report
from dawuro.users.models import User


def attach_report_media(session: Session, report: Report, media_ids: list[UUID]) -> None:
    """Insert the new `report` with its cover columns, and attach `media_ids` in that order."""
    if not 1 <= len(media_ids) <= MAX_PHOTO_COUNT or len(set(media_ids)) < len(media_ids):
        raise ApiError(
            ErrorCode.INVALID_MEDIA_SET, f"mediaIds must be 1 to {MAX_PHOTO_COUNT} distinct ids"
        )
    items = lock_unattached_media(session, media_ids, report.author_id, report.id)
    if len(items) > 1 and any(media.kind is not MediaKind.PHOTO for media in items):
        raise ApiError(
            ErrorCode.INVALID_MEDIA_SET, "a video or audio id must be the only item of mediaIds"
        )

    cover = items[0]
    report.cover_media_id = cover.id
    report.cover_kind = cover.kind
    report.cover_duration_s = cover.duration_s
    session.add(report)
    session.flush()
    for order, media in enumerate(items):
        media.report_id = report.id
        media.order = order
    session.flush()


def attach_update_photo(
    session: Session, update: ReportUpdate, media_id: UUID, uploader: User
) -> None:
    """Attach `media_id` to `update`, which is already in `session`."""
    session.flush()
    [media] = lock_unattached_media(session, [media_id], uploader.id, update.report_id)
    if media.kind is not MediaKind.PHOTO:
        raise ApiError(ErrorCode.INVALID_MEDIA_SET, f"mediaId has kind {media.kind}, not photo")
    media.report_id = update.report_id
    media.update_id = update.id
    session.flush()


def lock_unattached_media(
    session: Session, media_ids: list[UUID], uploader_id: UUID, report_id: UUID
) -> list[Media]:
    """Return the rows in the order of `media_ids`. The lock keeps them from expiring."""
    rows = session.scalars(
        select(Media)
        .where(
            Media.id.in_(media_ids),
            Media.uploader_id == uploader_id,
            Media.target_report_id == report_id,
        )
        .with_for_update()
    )
    media_by_id = {media.id: media for media in rows}
    for media_id in media_ids:
        if media_id not in media_by_id:
            message = f"media {media_id} is expired or was not uploaded for report {report_id}"
            raise ApiError(ErrorCode.MEDIA_NOT_FOUND, message)
        if media_by_id[media_id].report_id is not None:
            raise ApiError(ErrorCode.INVALID_MEDIA_SET, f"media {media_id} is already attached")
    return [media_by_id[media_id] for media_id in media_ids]
