from datetime import timedelta
from uuid import uuid4

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from dawuro.clock import get_current_time
from dawuro.errors import ApiError, ErrorCode
from dawuro.limits.service import lock_user
from dawuro.media.file_deletions import FileDeletion
from dawuro.media.limits import MAX_UNATTACHED_BYTES, MAX_UNATTACHED_COUNT
from dawuro.media.models import Media
from dawuro.media.processing import ProcessedMedia
from dawuro.media.schemas import MediaUploadFields
from dawuro.media.storage import write_files
from dawuro.users.models import User

INTERRUPTED_UPLOAD_RETENTION = timedelta(hours=1)
# Attaching media frees the quota at any time, so there is no exact time to wait for.
QUOTA_RETRY_AFTER = timedelta(hours=1)


def store_upload(
    session: Session, uploader: User, fields: MediaUploadFields, processed: ProcessedMedia
) -> Media:
    """Create unattached media, or return the existing row if the upload is a repeat.

    Commits `session` before it writes the files. Unless the caller then commits the media row,
    the worker removes them.
    """
    keep_until = get_current_time() + INTERRUPTED_UPLOAD_RETENTION
    pending_deletion = FileDeletion(storage_key=uuid4(), keep_until=keep_until)
    session.add(pending_deletion)
    session.commit()

    lock_user(session, uploader)
    session.delete(pending_deletion)
    media = session.scalar(
        insert(Media)
        .values(
            id=fields.id,
            uploader_id=uploader.id,
            target_report_id=fields.report_id,
            storage_key=pending_deletion.storage_key,
            kind=fields.kind,
            order=fields.order,
            byte_count=len(processed.content),
            duration_s=processed.duration_s,
        )
        .on_conflict_do_nothing()
        .returning(Media)
    )
    if media is None:
        return get_repeated_upload(session, uploader, fields)
    check_unattached_quota(session, uploader)
    write_files(media.storage_key, processed.content, processed.thumbnail)
    return media


def get_repeated_upload(session: Session, uploader: User, fields: MediaUploadFields) -> Media:
    media = session.scalar(
        select(Media).where(
            Media.id == fields.id,
            Media.uploader_id == uploader.id,
            Media.target_report_id == fields.report_id,
            Media.kind == fields.kind,
        )
    )
    if media is None:
        raise ApiError(ErrorCode.ID_CONFLICT, f"media id {fields.id} belongs to another upload")
    return media


def check_unattached_quota(session: Session, uploader: User) -> None:
    media_count, byte_count = session.execute(
        select(func.count(), func.sum(Media.byte_count)).where(
            Media.uploader_id == uploader.id, Media.report_id.is_(None)
        )
    ).one()
    if media_count > MAX_UNATTACHED_COUNT or byte_count > MAX_UNATTACHED_BYTES:
        raise ApiError(
            ErrorCode.UPLOAD_LIMIT_REACHED,
            f"unattached media exceeds limit of {MAX_UNATTACHED_COUNT} files "
            f"or {MAX_UNATTACHED_BYTES} bytes",
            retry_after=QUOTA_RETRY_AFTER,
        )
