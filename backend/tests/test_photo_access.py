"""Downloading and deleting photos."""

from unittest.mock import AsyncMock
from uuid import uuid4

import pytest

from pouncer.photos import service
from tests.support.api import JPEG, encode_image, get_error, list_files, read_feed, upload_photo

for_photo_and_thumbnail = pytest.mark.parametrize("suffix", ["", "/thumbnail"])


@for_photo_and_thumbnail
async def test_download_requires_a_token(client, photo_id, suffix):
    assert get_error(await client.get(f"/photos/{photo_id}{suffix}")) == (401, "invalid_token")


@for_photo_and_thumbnail
async def test_download_returns_404_for_other_account(
    client, photo_id, other_account_headers, suffix
):
    response = await client.get(f"/photos/{photo_id}{suffix}", headers=other_account_headers)

    assert get_error(response) == (404, "not_found")


@for_photo_and_thumbnail
async def test_download_is_not_stored_in_http_caches(client, headers, photo_id, suffix):
    response = await client.get(f"/photos/{photo_id}{suffix}", headers=headers)

    assert response.headers["Cache-Control"] == "private, no-store"


@for_photo_and_thumbnail
async def test_download_returns_404_after_deletion(client, headers, photo_id, suffix):
    await client.delete(f"/photos/{photo_id}", headers=headers)

    response = await client.get(f"/photos/{photo_id}{suffix}", headers=headers)

    assert get_error(response) == (404, "not_found")


async def test_download_returns_404_for_a_missing_file(client, headers, photo_id, photo_directory):
    for path in list_files(photo_directory):
        path.unlink()

    assert get_error(await client.get(f"/photos/{photo_id}", headers=headers)) == (404, "not_found")


async def test_other_account_cannot_delete_a_photo(
    client, headers, photo_id, other_account_headers
):
    await client.delete(f"/photos/{photo_id}", headers=other_account_headers)

    assert (await client.get(f"/photos/{photo_id}", headers=headers)).content == JPEG


async def test_two_accounts_can_use_one_photo_id(client, headers, photo_id, other_account_headers):
    png = encode_image("PNG")

    await upload_photo(client, other_account_headers, png, id=photo_id)

    assert (await client.get(f"/photos/{photo_id}", headers=headers)).content == JPEG
    assert (await client.get(f"/photos/{photo_id}", headers=other_account_headers)).content == png


async def test_delete_removes_the_files(client, headers, photo_id, photo_directory):
    response = await client.delete(f"/photos/{photo_id}", headers=headers)

    assert response.status_code == 204
    assert list_files(photo_directory) == []


async def test_failed_file_removal_writes_no_tombstone(client, headers, photo_id, monkeypatch):
    monkeypatch.setattr(service, "delete_photo_files", AsyncMock(side_effect=PermissionError))
    expected_feed = await read_feed(client, headers)

    response = await client.delete(f"/photos/{photo_id}", headers=headers)

    assert get_error(response) == (503, "service_unavailable")
    assert await read_feed(client, headers) == expected_feed


async def test_tombstone_keeps_no_photo_metadata(client, headers, database):
    photo_id = (await upload_photo(client, headers, petId=str(uuid4()))).json()["id"]

    await client.delete(f"/photos/{photo_id}", headers=headers)

    row = await database.fetchrow("SELECT pet_id, taken_at, content_type, byte_count FROM photo")
    assert tuple(row) == (None, None, None, 0)


async def test_repeated_delete_takes_no_new_revision(client, headers, photo_id):
    await client.delete(f"/photos/{photo_id}", headers=headers)
    expected_feed = await read_feed(client, headers)

    response = await client.delete(f"/photos/{photo_id}", headers=headers)

    assert response.status_code == 204
    assert await read_feed(client, headers) == expected_feed


async def test_upload_that_arrives_after_its_delete_gets_410(client, headers, photo_directory):
    photo_id = str(uuid4())
    await client.delete(f"/photos/{photo_id}", headers=headers)

    response = await upload_photo(client, headers, id=photo_id)

    assert get_error(response) == (410, "photo_deleted")
    assert list_files(photo_directory) == []
