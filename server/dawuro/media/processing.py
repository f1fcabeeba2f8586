import os
from dataclasses import dataclass
from typing import BinaryIO

from dawuro.media.images import decode_photo, encode_jpeg, encode_thumbnail
from dawuro.media.limits import check_byte_count
from dawuro.media.models import MediaKind
from dawuro.media.recordings import remux_recording


@dataclass(frozen=True)
class ProcessedMedia:
    content: bytes
    thumbnail: bytes | None
    duration_s: float | None


def process_media(file: BinaryIO, kind: MediaKind) -> ProcessedMedia:
    """Check the content of `file` against the limits of `kind`, and remove its metadata."""
    check_byte_count(kind, file.seek(0, os.SEEK_END))
    file.seek(0)
    if kind is MediaKind.PHOTO:
        photo = decode_photo(file.read())
        return ProcessedMedia(encode_jpeg(photo), encode_thumbnail(photo), duration_s=None)
    recording = remux_recording(file, kind)
    thumbnail = encode_thumbnail(recording.poster) if recording.poster else None
    return ProcessedMedia(recording.content, thumbnail, recording.duration_s)
