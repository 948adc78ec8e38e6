import asyncio
from uuid import uuid4

import pytest

from tests.support.api import get_error, read_feed, upload_photo


def get_revisions(feed):
    return [item["revision"] for item in feed["items"]]


async def test_feed_of_a_new_account_is_empty(client, headers):
    assert await read_feed(client, headers) == {"items": [], "revision": 0, "hasMore": False}


async def test_feed_describes_an_uploaded_photo(client, headers):
    pet_id = str(uuid4())
    upload = await upload_photo(client, headers, petId=pet_id, takenAt="2026-03-01T18:30:00+09:00")

    assert (await read_feed(client, headers))["items"] == [
        {
            **upload.json(),
            "revision": 1,
            "deleted": False,
            "petId": pet_id,
            "takenAt": "2026-03-01T09:30:00Z",
        }
    ]


async def test_feed_reports_a_deletion_at_a_new_revision(client, headers, photo_id):
    await client.delete(f"/photos/{photo_id}", headers=headers)

    feed = await read_feed(client, headers, sinceRevision=1)

    assert feed["items"] == [{"id": photo_id, "revision": 2, "deleted": True}]


async def test_feed_is_paginated_by_revision(client, headers):
    for _ in range(4):
        await upload_photo(client, headers)

    first_page = await read_feed(client, headers, limit=2)
    last_page = await read_feed(client, headers, limit=2, sinceRevision=first_page["revision"])

    assert (get_revisions(first_page), first_page["hasMore"]) == ([1, 2], True)
    assert (get_revisions(last_page), last_page["hasMore"]) == ([3, 4], False)


async def test_simultaneous_uploads_get_consecutive_revisions(client, headers):
    await asyncio.gather(*(upload_photo(client, headers) for _ in range(12)))

    assert get_revisions(await read_feed(client, headers)) == list(range(1, 13))


async def test_phone_that_is_ahead_gets_the_lower_server_revision(client, headers, photo_id):
    feed = await read_feed(client, headers, sinceRevision=99)

    assert feed == {"items": [], "revision": 1, "hasMore": False}


async def test_feed_omits_photos_of_other_accounts(client, photo_id, other_account_headers):
    own_id = (await upload_photo(client, other_account_headers)).json()["id"]

    feed = await read_feed(client, other_account_headers)

    assert [item["id"] for item in feed["items"]] == [own_id]


@pytest.mark.parametrize(
    "query", [{"limit": 0}, {"limit": 501}, {"sinceRevision": -1}, {"sinceRevision": 2**64}]
)
async def test_feed_rejects_a_query_out_of_range(client, headers, query):
    response = await client.get("/photos", headers=headers, params=query)

    assert get_error(response) == (422, "invalid_request")
