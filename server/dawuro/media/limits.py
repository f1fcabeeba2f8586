from datetime import timedelta

from dawuro.errors import ApiError, ErrorCode
from dawuro.media.models import MediaKind

BYTES_PER_MB = 1024 * 1024

MAX_PHOTO_COUNT = 4
MAX_PIXEL_COUNT = 50_000_000
MAX_BYTES_BY_KIND = {
    MediaKind.PHOTO: 2 * BYTES_PER_MB,
    MediaKind.VIDEO: 25 * BYTES_PER_MB,
    MediaKind.AUDIO: 2 * BYTES_PER_MB,
}
MAX_DURATION_S_BY_KIND = {MediaKind.VIDEO: 60, MediaKind.AUDIO: 120}
DURATION_TOLERANCE_S = 2

# Above a full day's reports: 10 reports of 4 photos, or of one 25 MB video.
MAX_UNATTACHED_COUNT = 60
MAX_UNATTACHED_BYTES = 300 * BYTES_PER_MB
UNATTACHED_LIFETIME = timedelta(hours=72)


def check_byte_count(kind: MediaKind, byte_count: int) -> None:
    limit = MAX_BYTES_BY_KIND[kind]
    if byte_count > limit:
        raise ApiError(
            ErrorCode.MEDIA_TOO_LARGE, f"{kind} size {byte_count} bytes exceeds limit {limit}"
        )


def check_pixel_count(width: int, height: int) -> None:
    if width * height > MAX_PIXEL_COUNT:
        raise ApiError(
            ErrorCode.IMAGE_TOO_MANY_PIXELS,
            f"image size {width}x{height} exceeds limit of {MAX_PIXEL_COUNT} pixels",
        )


def check_duration(kind: MediaKind, duration_s: float) -> None:
    limit_s = MAX_DURATION_S_BY_KIND[kind]
    if duration_s > limit_s + DURATION_TOLERANCE_S:
        raise ApiError(
            ErrorCode.MEDIA_TOO_LONG, f"{kind} duration {duration_s} s exceeds limit {limit_s}"
        )
