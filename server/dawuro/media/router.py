from typing import Annotated, Literal
from uuid import UUID

import anyio
from fastapi import APIRouter, File
from fastapi.concurrency import run_in_threadpool
from fastapi.responses import FileResponse, Response

from dawuro.auth.dependencies import DetachedPostingUser
from dawuro.database import run_in_transaction
from dawuro.media.processing import process_media
from dawuro.media.schemas import MediaResponse, MediaUploadRequest
from dawuro.media.serving import serve_content, serve_thumbnail
from dawuro.media.uploads import store_upload
from dawuro.media.urls import build_media_response

MAX_CONCURRENT_PROCESSING = 2

router = APIRouter(tags=["media"])

# Bounds the memory, threads and connections that a burst of uploads takes from other requests.
processing_semaphore = anyio.Semaphore(MAX_CONCURRENT_PROCESSING)


@router.post("/media", status_code=201)
async def upload_media(
    body: Annotated[MediaUploadRequest, File()], user: DetachedPostingUser
) -> MediaResponse:
    """The returned URLs answer 404 until a report or an update attaches the media."""
    async with processing_semaphore:
        processed = await run_in_threadpool(process_media, body.file.file, body.kind)
        media = await run_in_transaction(store_upload, user, body, processed)
    return build_media_response(media)


@router.get("/media/{id}.{extension}", response_class=FileResponse)
async def get_media_file(
    id: UUID, extension: Literal["jpg", "mp4", "m4a"], token: str | None = None
) -> FileResponse:
    return await run_in_transaction(serve_content, id, extension, token)


@router.get("/media/{id}/thumb.jpg", response_class=Response)
async def get_media_thumbnail(id: UUID, token: str | None = None) -> Response:
    return await run_in_transaction(serve_thumbnail, id, token)
