"""The change feed of an account's photos."""

from sqlmodel import col, select

from pouncer.accounts.models import Account
from pouncer.photos.models import PhotoRecord
from pouncer.photos.schemas import DeletedPhoto, Photo, PhotoFeed, PhotoFeedQuery
from pouncer.resources import Resources


async def read_feed(resources: Resources, account: Account, query: PhotoFeedQuery) -> PhotoFeed:
    # The upper bound keeps the items consistent with the revision that was read with `account`.
    statement = (
        select(PhotoRecord)
        .where(
            PhotoRecord.account_id == account.id,
            PhotoRecord.revision > query.since_revision,
            PhotoRecord.revision <= account.photo_revision,
        )
        .order_by(col(PhotoRecord.revision))
        .limit(query.limit + 1)
    )
    async with resources.database.open_read_session() as session:
        records = (await session.exec(statement)).all()

    photos_url = resources.settings.build_public_url("/photos")
    items = [
        DeletedPhoto(id=record.id, revision=record.revision, deleted=True)
        if record.is_deleted
        else Photo(
            id=record.id,
            revision=record.revision,
            deleted=False,
            pet_id=record.pet_id,
            taken_at=record.taken_at,
            remote_url=f"{photos_url}/{record.id}",
        )
        for record in records[: query.limit]
    ]
    has_more = len(records) > query.limit
    revision = items[-1].revision if has_more else account.photo_revision
    return PhotoFeed(items=items, revision=revision, has_more=has_more)
