"""Uploads and deletions.

Each change locks the account's row. That orders the revisions by commit, and keeps an upload from
moving a file into a directory that an account deletion is about to purge.
"""

from uuid import UUID

from pouncer.accounts.service import lock_account
from pouncer.database import Database
from pouncer.errors import ApiError, ErrorCode
from pouncer.photos.feed import generate_next_revision
from pouncer.photos.images import MAX_PHOTO_BYTES, process_image
from pouncer.photos.models import PhotoRecord
from pouncer.photos.schemas import PhotoUpload
from pouncer.photos.storage import delete_photo_files
from pouncer.resources import Resources


async def store_photo(
    resources: Resources, account_id: UUID, photo_id: UUID, upload: PhotoUpload
) -> None:
    """Store the upload durably. If `photo_id` is already stored, the first upload is kept."""
    byte_count = upload.file.size or 0
    if byte_count > MAX_PHOTO_BYTES:
        detail = f"file must be at most {MAX_PHOTO_BYTES} bytes, got {byte_count}"
        raise ApiError(ErrorCode.PAYLOAD_TOO_LARGE, detail)
    image = await process_image(upload.file.file)

    async with (
        resources.photo_storage.stage_photo(upload.file, image.thumbnail) as staged_path,
        resources.database.begin_transaction() as session,
    ):
        account = await lock_account(session, account_id)
        if existing_record := await session.get(PhotoRecord, (account_id, photo_id)):
            if existing_record.is_deleted:
                raise ApiError(ErrorCode.PHOTO_DELETED, f"photo {photo_id} has been deleted")
            return

        quota_bytes = resources.settings.photo_quota_bytes
        if account.photo_byte_count + byte_count > quota_bytes:
            detail = f"the account's photos would exceed {quota_bytes} bytes"
            raise ApiError(ErrorCode.QUOTA_EXCEEDED, detail)

        await resources.photo_storage.commit_photo(staged_path, account_id, photo_id)
        account.photo_revision = generate_next_revision(account)
        account.photo_byte_count += byte_count
        session.add(
            PhotoRecord(
                account_id=account_id,
                id=photo_id,
                revision=account.photo_revision,
                pet_id=upload.pet_id,
                taken_at=upload.taken_at,
                content_type=image.content_type,
                byte_count=byte_count,
            )
        )


async def delete_photo(resources: Resources, account_id: UUID, photo_id: UUID) -> None:
    """Write a tombstone, even for an unknown `photo_id`, whose upload may still be in flight."""
    async with resources.database.begin_transaction() as session:
        account = await lock_account(session, account_id)
        record = await session.get(PhotoRecord, (account_id, photo_id))
        if record is None or not record.is_deleted:
            account.photo_revision = generate_next_revision(account)
            account.photo_byte_count -= record.byte_count if record else 0
            tombstone = PhotoRecord(
                account_id=account_id,
                id=photo_id,
                revision=account.photo_revision,
                replaced_revision=record.revision if record else None,
                is_deleted=True,
            )
            await session.merge(tombstone)
        # Before the commit: a phone stops retrying once the feed shows the tombstone.
        await delete_photo_files(resources.photo_storage.get_photo_path(account_id, photo_id))


async def get_photo_record(database: Database, account_id: UUID, photo_id: UUID) -> PhotoRecord:
    async with database.open_read_session() as session:
        record = await session.get(PhotoRecord, (account_id, photo_id))
    if record is None or record.is_deleted:
        raise ApiError(ErrorCode.NOT_FOUND, f"photo {photo_id} does not exist")
    return record
