from datetime import UTC, datetime
from typing import Literal
from uuid import UUID

from fastapi import UploadFile
from pydantic import AwareDatetime, Field, field_validator

from pouncer.schemas import ApiModel

# The largest integer that JavaScript represents exactly.
MAX_REVISION = 2**53 - 1


class PhotoUpload(ApiModel):
    file: UploadFile = Field(description="JPEG, PNG or WebP, up to 25 MB and 64 megapixels.")
    taken_at: AwareDatetime
    pet_id: UUID | None = None
    id: UUID | None = Field(None, description="Chosen by the client to make a retry idempotent.")

    @field_validator("taken_at")
    @classmethod
    def convert_to_utc(cls, taken_at: datetime) -> datetime:
        if not 1900 <= taken_at.year <= 9000:
            raise ValueError(f"year must be in [1900, 9000], got {taken_at.year}")
        return taken_at.astimezone(UTC)


class PhotoUploadResponse(ApiModel):
    id: UUID
    remote_url: str


class Photo(ApiModel):
    id: UUID
    revision: int
    deleted: Literal[False]
    pet_id: UUID | None
    taken_at: datetime
    remote_url: str = Field(description="The thumbnail is at this URL plus `/thumbnail`.")


class DeletedPhoto(ApiModel):
    id: UUID
    revision: int
    deleted: Literal[True]


class PhotoFeedQuery(ApiModel):
    since_revision: int = Field(
        0, ge=0, le=MAX_REVISION, description="0, or the `revision` of an earlier response."
    )
    limit: int = Field(100, ge=1, le=500)


class PhotoFeed(ApiModel):
    items: list[Photo | DeletedPhoto] = Field(description="In ascending order of revision.")
    revision: int = Field(
        description="The next `sinceRevision`. Revisions increase by random steps. A value below "
        "the request's `sinceRevision` means that a restore from a backup lost that revision: "
        "read again from 0, and upload the photos that are missing."
    )
    has_more: bool
