"""Each socket is on a different server instance from `client`, so events cross Redis."""

import json

import pytest
from redis.asyncio import Redis
from websockets.asyncio.client import connect

from pouncer.events import router
from tests.support.api import confirm_reset, get_headers, get_token, log_in, upload_photo
from tests.support.events import (
    open_authenticated_socket,
    open_socket,
    receive_event,
    wait_for_close,
)
from tests.support.network import serve_app


@pytest.fixture
async def address(start_app, exit_stack):
    return await exit_stack.enter_async_context(serve_app(await start_app()))


@pytest.fixture
async def websocket(address, signup_response):
    async with await open_authenticated_socket(address, get_token(signup_response)) as connection:
        yield connection


async def test_upload_sends_photos_changed(websocket, client, headers):
    await upload_photo(client, headers)

    assert await receive_event(websocket) == "photosChanged"


async def test_photo_deletion_sends_photos_changed(websocket, client, headers, photo_id):
    await receive_event(websocket)

    await client.delete(f"/photos/{photo_id}", headers=headers)

    assert await receive_event(websocket) == "photosChanged"


async def test_logout_sends_signed_out_and_closes(websocket, client, headers):
    await client.post("/auth/logout", headers=headers)

    assert await receive_event(websocket) == "signedOut"
    assert await wait_for_close(websocket) == (1008, "invalid_token")


async def test_logout_of_another_phone_sends_no_event(websocket, client, headers):
    await client.post("/auth/logout", headers=get_headers(await log_in(client)))
    await upload_photo(client, headers)

    assert await receive_event(websocket) == "photosChanged"


async def test_password_reset_sends_signed_out(websocket, client, request_reset_code):
    await confirm_reset(client, await request_reset_code())

    assert await receive_event(websocket) == "signedOut"


async def test_account_deletion_sends_account_deleted_and_closes(websocket, client, headers):
    await client.delete("/account", headers=headers)

    assert await receive_event(websocket) == "accountDeleted"
    assert await wait_for_close(websocket) == (1008, "account_deleted")


async def test_other_accounts_events_are_not_sent(
    websocket, client, headers, other_account_headers
):
    await client.delete("/account", headers=other_account_headers)
    await upload_photo(client, headers)

    assert await receive_event(websocket) == "photosChanged"


async def test_events_continue_after_an_unknown_channel_message(
    websocket, client, headers, resources
):
    async with Redis.from_url(str(resources.settings.redis_url)) as redis:
        await redis.publish(f"{resources.settings.redis_key_prefix}:events", '{"type": "newer"}')

    await upload_photo(client, headers)

    assert await receive_event(websocket) == "photosChanged"


async def test_revoked_token_is_rejected(address, client, signup_response, headers):
    await client.post("/auth/logout", headers=headers)

    websocket = await open_socket(address, json.dumps({"token": get_token(signup_response)}))

    assert await wait_for_close(websocket) == (1008, "invalid_token")


@pytest.mark.parametrize("message", ["", "not json", "{}", '{"token": 1}', b"binary"])
async def test_malformed_first_message_is_rejected(address, message):
    websocket = await open_socket(address, message)

    assert await wait_for_close(websocket) == (1008, "invalid_request")


async def test_socket_that_sends_no_token_is_closed(address, monkeypatch):
    monkeypatch.setattr(router, "AUTHENTICATION_TIMEOUT_SECONDS", 0)

    websocket = await connect(f"ws://{address}/events", proxy=None)

    assert await wait_for_close(websocket) == (1008, "invalid_request")


async def test_open_socket_holds_no_database_connection(start_app, exit_stack, signup_response):
    app = await start_app(database_pool_size=1)
    address = await exit_stack.enter_async_context(serve_app(app))

    async with await open_authenticated_socket(address, get_token(signup_response)):
        assert app.state.resources.database.engine.pool.checkedout() == 0
