from pathlib import Path
from uuid import UUID

from fastapi.responses import FileResponse, Response
from sqlalchemy import ColumnElement, Select, bindparam, case, select
from sqlalchemy.orm import Session

from dawuro.activity.models import ReportUpdate
from dawuro.errors import ApiError, ErrorCode
from dawuro.media.models import Media, MediaKind
from dawuro.media.storage import get_content_path, get_thumbnail_path
from dawuro.media.urls import EXTENSION_BY_KIND, decode_viewer_id
from dawuro.reports.models import Report
from dawuro.reports.visibility import is_content_available, is_report_visible, is_update_visible
from dawuro.users.models import User

CONTENT_TYPE_BY_KIND = {
    MediaKind.PHOTO: "image/jpeg",
    MediaKind.VIDEO: "video/mp4",
    MediaKind.AUDIO: "audio/mp4",
}
CACHE_MAX_AGE_S = 30 * 24 * 60 * 60
FILE_HEADERS = {
    # private: a shared cache would keep serving media after it is hidden or deleted.
    "Cache-Control": f"private, max-age={CACHE_MAX_AGE_S}, immutable",
    "X-Content-Type-Options": "nosniff",
}


def is_media_visible(viewer: User | None) -> ColumnElement[bool]:
    if viewer and viewer.is_moderator:
        # The moderation queue shows content whatever the moderator's own blocks are.
        return is_content_available()
    is_parent_visible = case(
        (Media.update_id.is_(None), is_report_visible(viewer)), else_=is_update_visible(viewer)
    )
    if viewer is None:
        return is_parent_visible
    # A data export links to the viewer's own photo on a report that they cannot open.
    return is_parent_visible | ((Media.uploader_id == viewer.id) & is_content_available())


def select_visible_media(viewer: User | None) -> Select[tuple[Media]]:
    return (
        select(Media)
        .join(Report, Report.id == Media.report_id)
        .outerjoin(ReportUpdate, ReportUpdate.id == Media.update_id)
        .where(Media.id == bindparam("media_id"), is_media_visible(viewer))
    )


# Built once, because every row of a list requests a thumbnail.
SELECT_PUBLIC_MEDIA = select_visible_media(viewer=None)


def serve_content(
    session: Session, media_id: UUID, extension: str, token: str | None
) -> FileResponse:
    media = get_visible_media(session, media_id, token)
    if extension != EXTENSION_BY_KIND[media.kind]:
        raise ApiError(ErrorCode.NOT_FOUND, f"media {media_id} has no {extension} file")
    path = require_file(get_content_path(media.storage_key))
    return FileResponse(path, headers=FILE_HEADERS, media_type=CONTENT_TYPE_BY_KIND[media.kind])


def serve_thumbnail(session: Session, media_id: UUID, token: str | None) -> Response:
    media = get_visible_media(session, media_id, token)
    path = require_file(get_thumbnail_path(media.storage_key))
    # Streaming would cost several thread switches for at most 12 KB.
    return Response(path.read_bytes(), headers=FILE_HEADERS, media_type="image/jpeg")


def get_visible_media(session: Session, media_id: UUID, token: str | None) -> Media:
    viewer = find_viewer(session, media_id, token) if token else None
    statement = select_visible_media(viewer) if viewer else SELECT_PUBLIC_MEDIA
    media = session.scalar(statement, {"media_id": media_id})
    if media is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"media {media_id} not found")
    return media


def find_viewer(session: Session, media_id: UUID, token: str) -> User | None:
    viewer_id = decode_viewer_id(token, media_id)
    if viewer_id is None:
        return None
    return session.scalar(
        select(User).where(User.id == viewer_id, User.deletion_requested_at.is_(None))
    )


def require_file(path: Path) -> Path:
    if not path.is_file():
        raise ApiError(ErrorCode.NOT_FOUND, "media file not found")
    return path
