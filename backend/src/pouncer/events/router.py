import asyncio
import logging
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from pouncer.accounts.service import AccountDeletedError
from pouncer.auth.tokens import verify_token
from pouncer.database import OUTAGE_EXCEPTIONS
from pouncer.errors import ApiError, ErrorCode
from pouncer.events.hub import Subscription
from pouncer.events.schemas import EventsAuthentication, EventType, ServerEvent
from pouncer.resources import Resources, ResourcesDep

logger = logging.getLogger(__name__)
router = APIRouter()

AUTHENTICATION_TIMEOUT_SECONDS = 10


@router.websocket("/events")
async def stream_events(websocket: WebSocket, resources: ResourcesDep) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            await serve_events(websocket, resources)
        except ApiError as error:
            await websocket.close(status.WS_1008_POLICY_VIOLATION, error.code)
        except OUTAGE_EXCEPTIONS as error:
            logger.warning("WebSocket closed, PostgreSQL or Redis is unavailable: %r", error)
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER, ErrorCode.SERVICE_UNAVAILABLE)


async def serve_events(websocket: WebSocket, resources: Resources) -> None:
    token = await receive_token(websocket)
    principal = await verify_token(resources, token)
    async with resources.event_hub.subscribe(
        principal.account.id, principal.auth_session_id
    ) as subscription:
        # A revocation between the first check and the subscription has no event to report it.
        await verify_token(resources, token)
        await send_event(websocket, EventType.READY)
        await forward_events(websocket, subscription)


async def receive_token(websocket: WebSocket) -> str:
    try:
        async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
            message = await websocket.receive()
        if message["type"] == "websocket.disconnect":
            raise WebSocketDisconnect(message["code"])
        return EventsAuthentication.model_validate_json(message.get("text") or "").token
    except (TimeoutError, ValidationError):
        raise ApiError(ErrorCode.INVALID_REQUEST, "first message must hold a token") from None


async def forward_events(websocket: WebSocket, subscription: Subscription) -> None:
    """Send the subscription's events until the client disconnects or the token is revoked."""
    disconnection = asyncio.create_task(wait_for_disconnect(websocket))
    disconnection.add_done_callback(lambda _: subscription.queue.put_nowait(None))
    try:
        while (event_type := await subscription.queue.get()) and not disconnection.done():
            await send_event(websocket, event_type)
            if event_type is EventType.SIGNED_OUT:
                raise ApiError(ErrorCode.INVALID_TOKEN, "token was revoked")
            if event_type is EventType.ACCOUNT_DELETED:
                raise AccountDeletedError
        if not disconnection.done():
            raise ConnectionError("subscription to the Redis channel was lost")
    finally:
        disconnection.cancel()


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass


async def send_event(websocket: WebSocket, event_type: EventType) -> None:
    await websocket.send_text(ServerEvent(type=event_type).model_dump_json())
