from pathlib import Path
from typing import Annotated, Any
from uuid import UUID, uuid4

import aiofiles.os
from fastapi import APIRouter, BackgroundTasks, Form, Query
from fastapi.responses import FileResponse

from pouncer.auth.dependencies import AuthenticateBeforeBodyRoute, PrincipalDep
from pouncer.errors import BODY_ERRORS, TOKEN_ERRORS, ApiError, ErrorCode, describe_errors
from pouncer.events.schemas import EventType
from pouncer.photos import feed, service
from pouncer.photos.images import CONTENT_TYPE_BY_FORMAT, MAX_PHOTO_BYTES, THUMBNAIL_CONTENT_TYPE
from pouncer.photos.schemas import PhotoFeed, PhotoFeedQuery, PhotoUpload, PhotoUploadResponse
from pouncer.photos.storage import get_thumbnail_path
from pouncer.resources import ResourcesDep

MULTIPART_OVERHEAD_BYTES = 64 * 1024

IMAGE_HEADERS = {"X-Content-Type-Options": "nosniff"}

router = APIRouter(
    prefix="/photos",
    tags=["photos"],
    route_class=AuthenticateBeforeBodyRoute,
    responses=describe_errors(*TOKEN_ERRORS, ErrorCode.INVALID_REQUEST),
)


def describe_image(*content_types: str) -> dict[int | str, dict[str, Any]]:
    content: dict[str, Any] = {content_type: {} for content_type in content_types}
    return {200: {"content": content}, **describe_errors(ErrorCode.NOT_FOUND)}


async def create_image_response(path: Path, content_type: str | None) -> FileResponse:
    try:
        stat_result = await aiofiles.os.stat(path)
    except FileNotFoundError:
        raise ApiError(ErrorCode.NOT_FOUND, "the photo's file does not exist") from None
    return FileResponse(
        path, media_type=content_type, headers=IMAGE_HEADERS, stat_result=stat_result
    )


@router.get("")
async def list_photos(
    query: Annotated[PhotoFeedQuery, Query()], principal: PrincipalDep, resources: ResourcesDep
) -> PhotoFeed:
    """Returns the uploads and deletions after `sinceRevision`."""
    return await feed.read_feed(resources, principal.account, query)


@router.get(
    "/{id}", response_class=FileResponse, responses=describe_image(*CONTENT_TYPE_BY_FORMAT.values())
)
async def get_photo(id: UUID, principal: PrincipalDep, resources: ResourcesDep) -> FileResponse:
    """Returns the uploaded bytes, unchanged."""
    record = await service.get_photo_record(resources.database, principal.account.id, id)
    path = resources.photo_storage.get_photo_path(record.account_id, record.id)
    return await create_image_response(path, record.content_type)


@router.get(
    "/{id}/thumbnail", response_class=FileResponse, responses=describe_image(THUMBNAIL_CONTENT_TYPE)
)
async def get_thumbnail(id: UUID, principal: PrincipalDep, resources: ResourcesDep) -> FileResponse:
    """Returns an upright JPEG that fits in 512 x 512 pixels."""
    record = await service.get_photo_record(resources.database, principal.account.id, id)
    path = resources.photo_storage.get_photo_path(record.account_id, record.id)
    return await create_image_response(get_thumbnail_path(path), THUMBNAIL_CONTENT_TYPE)


@router.delete("/{id}", status_code=204)
async def delete_photo(
    id: UUID, principal: PrincipalDep, resources: ResourcesDep, background_tasks: BackgroundTasks
) -> None:
    """Idempotent. A later upload with this id gets 410."""
    account_id = principal.account.id
    await service.delete_photo(resources, account_id, id)
    background_tasks.add_task(resources.event_hub.publish, EventType.PHOTOS_CHANGED, account_id)


@router.post(
    "",
    max_body_size=MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES,
    responses=describe_errors(
        *BODY_ERRORS,
        ErrorCode.PHOTO_DELETED,
        ErrorCode.QUOTA_EXCEEDED,
        ErrorCode.UNSUPPORTED_IMAGE,
        ErrorCode.CORRUPT_IMAGE,
    ),
)
async def upload_photo(
    upload: Annotated[PhotoUpload, Form(media_type="multipart/form-data")],
    principal: PrincipalDep,
    resources: ResourcesDep,
    background_tasks: BackgroundTasks,
) -> PhotoUploadResponse:
    """Responds once the file is durably stored."""
    account_id = principal.account.id
    photo_id = upload.id or uuid4()
    await service.store_photo(resources, account_id, photo_id, upload)
    background_tasks.add_task(resources.event_hub.publish, EventType.PHOTOS_CHANGED, account_id)
    remote_url = resources.settings.build_public_url(f"/photos/{photo_id}")
    return PhotoUploadResponse(id=photo_id, remote_url=remote_url)
