"""The change feed of an account's photos.

Revisions increase by random steps, so a server that is restored from a backup does not reissue the
revisions that it lost. A phone that sends a lost revision is told to read again from 0.
"""

import secrets

from sqlalchemy import select
from sqlmodel import bindparam, col, exists, or_

from pouncer.accounts.models import Account
from pouncer.database import Database
from pouncer.photos.models import PhotoRecord
from pouncer.photos.schemas import PhotoFeed, PhotoFeedQuery
from pouncer.resources import Resources

# A lost revision is reissued about once in 8 million restores. MAX_REVISION allows 2**29 changes.
MAX_REVISION_STEP = 2**24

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


def generate_next_revision(account: Account) -> int:
    return account.photo_revision + 1 + secrets.randbelow(MAX_REVISION_STEP)


async def is_known_revision(database: Database, account: Account, revision: int) -> bool:
    if revision in (0, account.photo_revision):
        return True
    has_revision = exists().where(
        col(PhotoRecord.account_id) == account.id,
        or_(PhotoRecord.revision == revision, PhotoRecord.replaced_revision == revision),
    )
    async with database.open_read_session() as session:
        return bool(await session.scalar(select(has_revision)))


async def read_feed(resources: Resources, account: Account, query: PhotoFeedQuery) -> PhotoFeed:
    if not await is_known_revision(resources.database, account, query.since_revision):
        return PhotoFeed(items=[], revision=0, has_more=account.photo_revision > 0)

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
