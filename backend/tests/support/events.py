import asyncio
import json

from websockets.asyncio.client import connect

from tests.support.network import WAIT_TIMEOUT_SECONDS


async def open_socket(address, first_message):
    websocket = await connect(f"ws://{address}/events", proxy=None)
    await websocket.send(first_message)
    return websocket


async def open_authenticated_socket(address, token):
    websocket = await open_socket(address, json.dumps({"token": token}))
    assert await receive_event(websocket) == "ready"
    return websocket


async def receive_event(websocket):
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        return json.loads(await websocket.recv())["type"]


async def wait_for_close(websocket):
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        await websocket.wait_closed()
    return websocket.close_code, websocket.close_reason
