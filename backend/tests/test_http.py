"""Behavior that every route shares."""

import httpx2
import pytest

from pouncer.main import MAX_BODY_BYTES
from tests.support.api import get_error

ORIGIN = "http://localhost:8081"
JSON_HEADERS = {"Content-Type": "application/json"}


async def send_preflight(client):
    headers = {
        "Origin": ORIGIN,
        "Access-Control-Request-Method": "DELETE",
        "Access-Control-Request-Headers": "authorization,content-type",
    }
    return await client.options("/account", headers=headers)


async def test_health_returns_ok(client):
    assert (await client.get("/health")).json() == {"status": "ok"}


async def test_unknown_path_returns_the_error_shape(client):
    assert get_error(await client.get("/unknown")) == (404, "not_found")


async def test_unsupported_method_returns_the_error_shape(client):
    assert get_error(await client.put("/health")) == (405, "method_not_allowed")


async def test_unexpected_exception_returns_the_error_shape(app):
    app.get("/failure")(lambda: 1 / 0)
    transport = httpx2.ASGITransport(app, raise_app_exceptions=False)

    response = await httpx2.AsyncClient(transport=transport).get("http://localhost/failure")

    assert get_error(response) == (500, "internal_error")


@pytest.mark.parametrize(
    "content",
    [b"", b"{", b"\xff\xfe\xfd", b"[" * 5000, rb'{"email": "a@example.com", "password": "\ud800"}'],
    ids=["empty", "incomplete", "invalid encoding", "deeply nested", "lone surrogate"],
)
async def test_malformed_json_returns_422(client, content):
    response = await client.post("/auth/login", content=content, headers=JSON_HEADERS)

    assert get_error(response) == (422, "invalid_request")


async def test_body_with_an_oversized_content_length_returns_413(client):
    content = b" " * (MAX_BODY_BYTES + 1)

    response = await client.post("/auth/login", content=content, headers=JSON_HEADERS)

    assert get_error(response) == (413, "payload_too_large")


async def test_endless_chunked_body_returns_413(client):
    async def generate_body():
        while True:
            yield b" " * 1024

    response = await client.post("/auth/login", content=generate_body(), headers=JSON_HEADERS)

    assert get_error(response) == (413, "payload_too_large")


async def test_token_response_is_not_stored_in_http_caches(signup_response):
    assert signup_response.headers["Cache-Control"] == "private, no-store"


async def test_error_response_is_not_stored_in_http_caches(client):
    assert (await client.get("/unknown")).headers["Cache-Control"] == "private, no-store"


async def test_cors_allows_no_origin_by_default(client):
    assert "Access-Control-Allow-Origin" not in (await send_preflight(client)).headers


async def test_cors_allows_a_bearer_request_from_a_configured_origin(start_client):
    response = await send_preflight(await start_client(cors_origins=[ORIGIN]))

    assert response.status_code == 200
    assert response.headers["Access-Control-Allow-Origin"] == ORIGIN


async def test_error_response_has_cors_headers(start_client):
    client = await start_client(cors_origins=[ORIGIN])

    response = await client.get("/account", headers={"Origin": ORIGIN})

    assert response.headers["Access-Control-Allow-Origin"] == ORIGIN
