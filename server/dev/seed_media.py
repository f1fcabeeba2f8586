from functools import cache
from pathlib import Path
from uuid import UUID

from sqlalchemy.orm import Session

from dawuro.media.models import Media, MediaKind
from dawuro.media.processing import ProcessedMedia, process_media
from dawuro.media.storage import write_files
from dawuro.users.models import User

ILLUSTRATION_DIRECTORY = Path(__file__).parents[2] / "dev" / "illustrations"
KIND_BY_SUFFIX = {".jpg": MediaKind.PHOTO, ".mp4": MediaKind.VIDEO, ".m4a": MediaKind.AUDIO}


def upload_illustration(session: Session, uploader: User, report_id: UUID, file_name: str) -> Media:
    """Store an illustration as unattached media, without committing `session`."""
    path = ILLUSTRATION_DIRECTORY / file_name
    processed = process_illustration(path)
    media = Media(
        uploader_id=uploader.id,
        target_report_id=report_id,
        kind=KIND_BY_SUFFIX[path.suffix],
        byte_count=len(processed.content),
        duration_s=processed.duration_s,
    )
    session.add(media)
    session.flush()
    write_files(media.storage_key, processed.content, processed.thumbnail)
    return media


@cache
def process_illustration(path: Path) -> ProcessedMedia:
    with path.open("rb") as file:
        return process_media(file, KIND_BY_SUFFIX[path.suffix])
