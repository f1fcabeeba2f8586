"""Relative media URLs.

Players cannot send a bearer header, so the URL of hidden media carries a short-lived token.
Pass the viewer as `signed_for` when the report or update is hidden, and None otherwise.
"""

from datetime import timedelta
from uuid import UUID

from pydantic import BaseModel

from dawuro.auth.tokens import decode_token, encode_token
from dawuro.clock import get_current_time
from dawuro.media.models import Media, MediaKind
from dawuro.media.schemas import MediaResponse
from dawuro.users.models import User

EXTENSION_BY_KIND = {MediaKind.PHOTO: "jpg", MediaKind.VIDEO: "mp4", MediaKind.AUDIO: "m4a"}
TOKEN_AUDIENCE = "media"
TOKEN_ROTATION_MINUTES = 10
TOKEN_LIFETIME = timedelta(minutes=2 * TOKEN_ROTATION_MINUTES)


class MediaClaims(BaseModel):
    media_id: UUID
    viewer_id: UUID


def build_media_response(media: Media, signed_for: User | None = None) -> MediaResponse:
    return MediaResponse(
        id=media.id,
        kind=media.kind,
        remote_url=build_media_url(media.id, media.kind, signed_for),
        thumb_url=build_thumbnail_url(media.id, media.kind, signed_for),
        duration_s=media.duration_s,
        bytes=media.byte_count,
        order=media.order,
    )


def build_media_url(media_id: UUID, kind: MediaKind, signed_for: User | None = None) -> str:
    return f"/media/{media_id}.{EXTENSION_BY_KIND[kind]}{build_query(media_id, signed_for)}"


def build_thumbnail_url(
    media_id: UUID, kind: MediaKind, signed_for: User | None = None
) -> str | None:
    if kind is MediaKind.AUDIO:
        return None
    return f"/media/{media_id}/thumb.jpg{build_query(media_id, signed_for)}"


def build_query(media_id: UUID, signed_for: User | None) -> str:
    if signed_for is None:
        return ""
    # Rounding keeps the URL the same across refetches, so that the client's cache applies.
    now = get_current_time()
    minute = now.minute - now.minute % TOKEN_ROTATION_MINUTES
    expires_at = now.replace(minute=minute, second=0, microsecond=0) + TOKEN_LIFETIME
    claims = MediaClaims(media_id=media_id, viewer_id=signed_for.id)
    return f"?token={encode_token(claims, TOKEN_AUDIENCE, expires_at)}"


def decode_viewer_id(token: str, media_id: UUID) -> UUID | None:
    """Return None if `token` is invalid, expired or for other media."""
    claims = decode_token(token, TOKEN_AUDIENCE, MediaClaims)
    return claims.viewer_id if claims and claims.media_id == media_id else None
