import asyncio
import errno
import os
from io import BytesIO
from tempfile import SpooledTemporaryFile
from uuid import uuid4

import pytest
from PIL import Image

from pouncer.photos.images import MAX_PHOTO_BYTES
from tests.support.api import (
    JPEG,
    encode_image,
    get_error,
    list_files,
    read_feed,
    upload_photo,
)


def raise_disk_full(*_):
    raise OSError(errno.ENOSPC, "No space left on device")


async def test_upload_returns_the_id_and_the_public_url(client, headers):
    photo_id = str(uuid4())

    response = await upload_photo(client, headers, id=photo_id)

    assert response.status_code == 200
    assert response.json() == {
        "id": photo_id,
        "remoteUrl": f"https://api.example.com/photos/{photo_id}",
    }


@pytest.mark.parametrize(
    ("content", "expected_content_type"),
    [
        (JPEG, "image/jpeg"),
        (
            encode_image("MPO", save_all=True, append_images=[Image.new("RGB", (8, 8))]),
            "image/jpeg",
        ),
        (encode_image("PNG"), "image/png"),
        (encode_image("WEBP"), "image/webp"),
    ],
    ids=["jpeg", "multi-picture jpeg", "png", "webp"],
)
async def test_download_returns_the_uploaded_bytes(client, headers, content, expected_content_type):
    remote_url = (await upload_photo(client, headers, content)).json()["remoteUrl"]

    response = await client.get(remote_url, headers=headers)

    assert response.content == content
    assert response.headers["Content-Type"] == expected_content_type


async def test_retry_keeps_the_first_upload(client, headers, photo_id):
    response = await upload_photo(client, headers, encode_image("PNG"), id=photo_id)

    assert response.status_code == 200
    assert (await client.get(f"/photos/{photo_id}", headers=headers)).content == JPEG


async def test_simultaneous_uploads_with_one_id_store_one_photo(client, headers):
    photo_id = str(uuid4())

    responses = await asyncio.gather(
        *(upload_photo(client, headers, id=photo_id) for _ in range(5))
    )

    assert [response.status_code for response in responses] == [200] * 5
    assert [item["id"] for item in (await read_feed(client, headers))["items"]] == [photo_id]


async def test_client_file_name_never_reaches_a_path(client, headers, tmp_path):
    response = await upload_photo(client, headers, file_name="../../escape.jpg")

    assert {path.stem for path in list_files(tmp_path)} == {response.json()["id"]}


@pytest.mark.parametrize(
    "content", [b"", b"plain text", encode_image("GIF")], ids=["empty", "text", "gif"]
)
async def test_upload_returns_415_for_an_unsupported_file(client, headers, content):
    response = await upload_photo(client, headers, content)

    assert get_error(response) == (415, "unsupported_image")


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
@pytest.mark.parametrize("size", [(64, 48), (1600, 1200)])
async def test_upload_returns_422_for_a_truncated_image(client, headers, image_format, size):
    content = encode_image(image_format, size)

    response = await upload_photo(client, headers, content[: len(content) * 3 // 4])

    assert get_error(response) == (422, "corrupt_image")


async def test_upload_accepts_exactly_25_megabytes(client, headers):
    response = await upload_photo(client, headers, JPEG.ljust(MAX_PHOTO_BYTES, b"\0"))

    assert response.status_code == 200


@pytest.mark.parametrize("excess_bytes", [1, 1024**2])
async def test_upload_returns_413_above_25_megabytes(client, headers, excess_bytes):
    content = JPEG.ljust(MAX_PHOTO_BYTES + excess_bytes, b"\0")

    response = await upload_photo(client, headers, content)

    assert get_error(response) == (413, "payload_too_large")


@pytest.mark.parametrize("size", [(8193, 8192), (14000, 14000)])
async def test_upload_returns_413_above_64_megapixels(client, headers, size):
    output = BytesIO()
    Image.new("1", size).save(output, "PNG", compress_level=1)

    response = await upload_photo(client, headers, output.getvalue())

    assert get_error(response) == (413, "payload_too_large")


@pytest.mark.parametrize(
    "fields",
    [
        {"takenAt": "2026-03-01T09:30:00"},
        {"takenAt": "0001-01-01T00:00:00+14:00"},
        {"petId": "Mochi"},
        {"id": "../escape"},
    ],
)
async def test_upload_returns_422_that_names_an_invalid_field(client, headers, fields):
    response = await upload_photo(client, headers, **fields)

    assert get_error(response) == (422, "invalid_request")
    assert f"body.{next(iter(fields))}" in response.json()["detail"]


async def test_upload_returns_413_above_the_account_quota(start_client, headers, photo_id):
    client = await start_client(photo_quota_bytes=2 * len(JPEG) - 1)

    assert get_error(await upload_photo(client, headers)) == (413, "quota_exceeded")


async def test_retry_succeeds_when_the_quota_is_full(start_client, headers, photo_id):
    client = await start_client(photo_quota_bytes=len(JPEG))

    assert (await upload_photo(client, headers, id=photo_id)).status_code == 200


async def test_deletion_frees_quota(start_client, headers, photo_id):
    client = await start_client(photo_quota_bytes=len(JPEG))

    await client.delete(f"/photos/{photo_id}", headers=headers)

    assert (await upload_photo(client, headers)).status_code == 200


@pytest.mark.parametrize("authorization", ["", "Bearer not-a-jwt"])
async def test_upload_without_a_valid_token_is_refused_before_its_body_is_read(
    client, authorization
):
    read_chunks = []

    async def generate_body():
        read_chunks.append(JPEG)
        yield JPEG

    response = await client.post(
        "/photos",
        headers={"Authorization": authorization, "Content-Type": "multipart/form-data; boundary=x"},
        content=generate_body(),
    )

    assert get_error(response) == (401, "invalid_token")
    assert read_chunks == []


@pytest.mark.parametrize("function_name", ["fsync", "replace"])
async def test_failed_disk_write_leaves_no_row_and_no_file(
    client, headers, database, photo_directory, monkeypatch, function_name
):
    monkeypatch.setattr(os, function_name, raise_disk_full)

    response = await upload_photo(client, headers)

    assert get_error(response) == (503, "service_unavailable")
    assert await database.fetchval("SELECT count(*) FROM photo") == 0
    assert list_files(photo_directory) == []


async def test_upload_returns_503_when_the_temporary_directory_is_full(
    client, headers, monkeypatch
):
    monkeypatch.setattr(SpooledTemporaryFile, "rollover", raise_disk_full)

    response = await upload_photo(client, headers, JPEG.ljust(4 * 1024**2, b"\0"))

    assert get_error(response) == (503, "service_unavailable")


async def test_upload_treats_an_empty_pet_id_as_no_pet(client, headers):
    await upload_photo(client, headers, petId="")

    assert (await read_feed(client, headers))["items"][0]["petId"] is None


async def test_upload_returns_415_for_an_extreme_aspect_ratio(client, headers):
    response = await upload_photo(client, headers, encode_image(size=(5000, 1)))

    assert get_error(response) == (415, "unsupported_image")
    assert "aspect ratio" in response.json()["detail"]
