"""The change feed of an account's photos."""

from sqlalchemy import select
from sqlmodel import bindparam, col

from pouncer.accounts.models import Account
from pouncer.photos.models import PhotoRecord
from pouncer.photos.schemas import PhotoFeed, PhotoFeedQuery
from pouncer.resources import Resources

# Columns instead of entities: building ORM objects costs more than the rest of the request.
SELECT_CHANGES = (
    select(
        col(PhotoRecord.id),
        col(PhotoRecord.revision),
        col(PhotoRecord.is_deleted),
        col(PhotoRecord.pet_id),
        col(PhotoRecord.taken_at),
    )
    .where(
        col(PhotoRecord.account_id) == bindparam("account_id"),
        col(PhotoRecord.revision) > bindparam("since_revision"),
        col(PhotoRecord.revision) <= bindparam("max_revision"),
    )
    .order_by(col(PhotoRecord.revision))
    .limit(bindparam("row_count"))
)


async def read_feed(resources: Resources, account: Account, query: PhotoFeedQuery) -> PhotoFeed:
    parameters = {
        "account_id": account.id,
        "since_revision": query.since_revision,
        # A change that commits after `account` was read belongs to the next page.
        "max_revision": account.photo_revision,
        "row_count": query.limit + 1,
    }
    async with resources.database.open_read_session() as session:
        connection = await session.connection()
        rows = (await connection.execute(SELECT_CHANGES, parameters)).all()

    photos_url = resources.settings.build_public_url("/photos")
    items = [
        {
            "id": photo_id,
            "revision": revision,
            "deleted": is_deleted,
            "petId": pet_id,
            "takenAt": taken_at,
            "remoteUrl": f"{photos_url}/{photo_id}",
        }
        for photo_id, revision, is_deleted, pet_id, taken_at in rows[: query.limit]
    ]
    has_more = len(rows) > query.limit
    revision = items[-1]["revision"] if has_more else account.photo_revision
    return PhotoFeed.model_validate({"items": items, "revision": revision, "hasMore": has_more})
