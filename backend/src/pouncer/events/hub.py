"""Fans events out through one Redis channel to the WebSockets of every server process."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from uuid import UUID

from anyio import CancelScope
from pydantic import BaseModel, ValidationError
from redis import RedisError
from redis.asyncio import Redis

from pouncer.config import Settings
from pouncer.events.schemas import EventType

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1


class ChannelMessage(BaseModel):
    type: EventType
    account_id: UUID
    auth_session_ids: list[UUID] | None


@dataclass(eq=False)
class Subscription:
    """The events of one WebSocket. None in the queue means that delivery has stopped."""

    auth_session_id: UUID
    queue: asyncio.Queue[EventType | None] = field(default_factory=asyncio.Queue)


class EventHub:
    def __init__(self, settings: Settings, redis: Redis) -> None:
        self._redis = redis
        self._channel = f"{settings.redis_key_prefix}:events"
        self._subscribe_timeout = RECONNECT_DELAY_SECONDS + settings.redis_timeout_seconds
        self._subscriptions: dict[UUID, set[Subscription]] = {}
        self._is_listening = asyncio.Event()
        # A scope keeps cancelling; redis-py can swallow a single Task.cancel() while it connects.
        self._cancel_scope = CancelScope()
        self._listener = asyncio.create_task(self._listen_until_closed())

    async def publish(
        self, event_type: EventType, account_id: UUID, auth_session_ids: list[UUID] | None = None
    ) -> None:
        """Notify the account's phones, or only those in `auth_session_ids`.

        An event is a hint, so a Redis outage drops it without failing the request.
        """
        message = ChannelMessage(
            type=event_type, account_id=account_id, auth_session_ids=auth_session_ids
        )
        try:
            await self._redis.publish(self._channel, message.model_dump_json())
        except RedisError as error:
            logger.warning("Event %s not published, Redis is unavailable: %r", event_type, error)

    @asynccontextmanager
    async def subscribe(
        self, account_id: UUID, auth_session_id: UUID
    ) -> AsyncIterator[Subscription]:
        """Raise `TimeoutError` if this process is not connected to the Redis channel."""
        async with asyncio.timeout(self._subscribe_timeout):
            await self._is_listening.wait()
        subscription = Subscription(auth_session_id)
        account_subscriptions = self._subscriptions.setdefault(account_id, set())
        account_subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            account_subscriptions.remove(subscription)
            if not account_subscriptions:
                del self._subscriptions[account_id]

    async def aclose(self) -> None:
        self._cancel_scope.cancel()
        await self._listener

    async def _listen_until_closed(self) -> None:
        with self._cancel_scope:
            while True:
                try:
                    await self._listen()
                except RedisError as error:
                    self._stop_subscriptions(error)
                    await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen(self) -> None:
        async with self._redis.pubsub() as pubsub:
            await pubsub.subscribe(self._channel)
            async for message in pubsub.listen():
                if message["type"] == "subscribe":
                    self._is_listening.set()
                elif message["type"] == "message":
                    self._dispatch(message["data"])

    def _dispatch(self, payload: bytes) -> None:
        try:
            message = ChannelMessage.model_validate_json(payload)
        except ValidationError as error:
            # A process of another release may publish an event type that this one lacks.
            logger.warning("Invalid channel message ignored: %r", error)
            return
        recipient_ids = message.auth_session_ids
        for subscription in self._subscriptions.get(message.account_id, ()):
            if recipient_ids is None or subscription.auth_session_id in recipient_ids:
                subscription.queue.put_nowait(message.type)

    def _stop_subscriptions(self, error: RedisError) -> None:
        """End every subscription, so that its phone reconnects and reads what it missed."""
        if self._is_listening.is_set():
            logger.warning("Live updates stopped, Redis is unavailable: %r", error)
        self._is_listening.clear()
        for account_subscriptions in self._subscriptions.values():
            for subscription in account_subscriptions:
                subscription.queue.put_nowait(None)
