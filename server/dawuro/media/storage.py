"""The files under `MEDIA_DIRECTORY`, named by `Media.storage_key`."""

import os
from pathlib import Path
from uuid import UUID

from dawuro.settings import get_settings


def get_content_path(storage_key: UUID) -> Path:
    # The prefix spreads the files over 256 directories.
    return get_settings().media_directory / storage_key.hex[:2] / storage_key.hex


def get_thumbnail_path(storage_key: UUID) -> Path:
    return get_content_path(storage_key).with_suffix(".thumb")


def write_files(storage_key: UUID, content: bytes, thumbnail: bytes | None) -> None:
    """Return once the files are synced to disk. On failure, leave neither."""
    content_path = get_content_path(storage_key)
    content_path.parent.mkdir(parents=True, exist_ok=True)
    try:
        write_file(content_path, content)
        if thumbnail is not None:
            write_file(get_thumbnail_path(storage_key), thumbnail)
        sync_directory(content_path.parent)
        sync_directory(get_settings().media_directory)
    except OSError:
        delete_files(storage_key)
        raise


def delete_files(storage_key: UUID) -> None:
    get_content_path(storage_key).unlink(missing_ok=True)
    get_thumbnail_path(storage_key).unlink(missing_ok=True)


def write_file(path: Path, content: bytes) -> None:
    with path.open("xb") as file:
        file.write(content)
        file.flush()
        os.fsync(file.fileno())


def sync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
