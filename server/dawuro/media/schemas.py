from typing import Annotated
from uuid import UUID

from fastapi import UploadFile
from pydantic import Field

from dawuro.media.limits import MAX_PHOTO_COUNT
from dawuro.media.models import MediaKind
from dawuro.schemas import Schema


class MediaUploadFields(Schema):
    id: UUID
    report_id: UUID
    kind: MediaKind
    order: Annotated[int, Field(ge=0, lt=MAX_PHOTO_COUNT)]


class MediaUploadRequest(MediaUploadFields):
    file: UploadFile


class MediaResponse(Schema):
    id: UUID
    kind: MediaKind
    remote_url: str
    thumb_url: str | None
    duration_s: float | None
    bytes: int
    order: int
