import asyncio
from uuid import uuid4

import pytest

from tests.support.api import get_error, read_feed, upload_photo

RESTART_PAGE = {"items": [], "revision": 0, "hasMore": True}


def get_ids(feed):
    return [item["id"] for item in feed["items"]]


async def upload_photos(client, headers, count):
    return [(await upload_photo(client, headers)).json()["id"] for _ in range(count)]


@pytest.fixture
async def restore_backup(database, photo_id):
    """Return the database to the state in which the account has one photo."""
    revision = await database.fetchval("SELECT photo_revision FROM account")

    async def restore():
        await database.execute("DELETE FROM photo WHERE revision > $1", revision)
        await database.execute("UPDATE account SET photo_revision = $1", revision)

    return restore


@pytest.fixture
async def lost_revision(client, headers, restore_backup):
    await upload_photo(client, headers)
    revision = (await read_feed(client, headers))["revision"]
    await restore_backup()
    return revision


async def test_feed_of_a_new_account_is_empty(client, headers):
    assert await read_feed(client, headers) == {"items": [], "revision": 0, "hasMore": False}


async def test_feed_describes_an_uploaded_photo(client, headers):
    pet_id = str(uuid4())
    upload = await upload_photo(client, headers, petId=pet_id, takenAt="2026-03-01T18:30:00+09:00")

    feed = await read_feed(client, headers)

    assert feed["items"] == [
        {
            **upload.json(),
            "revision": feed["revision"],
            "deleted": False,
            "petId": pet_id,
            "takenAt": "2026-03-01T09:30:00Z",
        }
    ]


async def test_feed_reports_a_deletion_at_a_new_revision(client, headers, photo_id):
    upload_revision = (await read_feed(client, headers))["revision"]
    await client.delete(f"/photos/{photo_id}", headers=headers)

    feed = await read_feed(client, headers, sinceRevision=upload_revision)

    assert feed["items"] == [{"id": photo_id, "revision": feed["revision"], "deleted": True}]
    assert feed["revision"] > upload_revision


async def test_feed_is_empty_at_the_current_revision(client, headers, photo_id):
    revision = (await read_feed(client, headers))["revision"]

    feed = await read_feed(client, headers, sinceRevision=revision)

    assert feed == {"items": [], "revision": revision, "hasMore": False}


async def test_feed_is_paginated_by_revision(client, headers):
    photo_ids = await upload_photos(client, headers, 4)

    first_page = await read_feed(client, headers, limit=2)
    last_page = await read_feed(client, headers, limit=2, sinceRevision=first_page["revision"])

    assert (get_ids(first_page), first_page["hasMore"]) == (photo_ids[:2], True)
    assert (get_ids(last_page), last_page["hasMore"]) == (photo_ids[2:], False)


async def test_feed_lists_every_simultaneous_upload(client, headers):
    uploads = await asyncio.gather(*(upload_photo(client, headers) for _ in range(12)))

    feed = await read_feed(client, headers)

    assert sorted(get_ids(feed)) == sorted(upload.json()["id"] for upload in uploads)


async def test_lost_revision_restarts_the_feed(client, headers, lost_revision):
    assert await read_feed(client, headers, sinceRevision=lost_revision) == RESTART_PAGE


async def test_lost_revision_restarts_the_feed_after_the_account_passed_it(
    client, headers, lost_revision
):
    while (await read_feed(client, headers))["revision"] <= lost_revision:
        await upload_photo(client, headers)

    assert await read_feed(client, headers, sinceRevision=lost_revision) == RESTART_PAGE


async def test_revision_in_the_backup_stays_valid_after_a_restore(client, headers, restore_backup):
    revision = (await read_feed(client, headers))["revision"]
    await upload_photo(client, headers)
    await restore_backup()
    new_ids = await upload_photos(client, headers, 1)

    assert get_ids(await read_feed(client, headers, sinceRevision=revision)) == new_ids


async def test_feed_omits_photos_of_other_accounts(client, photo_id, other_account_headers):
    own_id = (await upload_photo(client, other_account_headers)).json()["id"]

    feed = await read_feed(client, other_account_headers)

    assert get_ids(feed) == [own_id]


@pytest.mark.parametrize(
    "query", [{"limit": 0}, {"limit": 501}, {"sinceRevision": -1}, {"sinceRevision": 2**64}]
)
async def test_feed_rejects_a_query_out_of_range(client, headers, query):
    response = await client.get("/photos", headers=headers, params=query)

    assert get_error(response) == (422, "invalid_request")
