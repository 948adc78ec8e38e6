"""The long-lived clients of one server process."""

from collections.abc import AsyncIterator
from contextlib import aclosing, asynccontextmanager, closing
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from redis.asyncio import BlockingConnectionPool, Redis

from pouncer.config import Settings
from pouncer.database import Database
from pouncer.events.hub import EventHub
from pouncer.photos.storage import PhotoStorage
from pouncer.rate_limits import RateLimiter
from pouncer.social.providers import OAuthProvider
from pouncer.task_queue import TaskQueue


@dataclass(frozen=True)
class Resources:
    settings: Settings
    database: Database
    event_hub: EventHub
    oauth_providers: dict[str, OAuthProvider]
    photo_storage: PhotoStorage
    rate_limiter: RateLimiter
    task_queue: TaskQueue


@asynccontextmanager
async def open_resources(settings: Settings) -> AsyncIterator[Resources]:
    photo_storage = PhotoStorage(settings.photo_directory)
    photo_storage.create_directories()
    # A non-blocking pool raises when it is exhausted, which would let a burst skip rate limits.
    redis_pool = BlockingConnectionPool.from_url(
        str(settings.redis_url),
        timeout=settings.redis_timeout_seconds,
        socket_timeout=settings.redis_timeout_seconds,
        socket_connect_timeout=settings.redis_timeout_seconds,
        socket_keepalive=True,
    )
    async with (
        aclosing(Database(settings, settings.database_timeout_seconds)) as database,
        Redis.from_pool(redis_pool) as redis,
        aclosing(EventHub(settings, redis)) as event_hub,
    ):
        with closing(TaskQueue(settings)) as task_queue:
            yield Resources(
                settings=settings,
                database=database,
                event_hub=event_hub,
                oauth_providers={
                    provider_id: OAuthProvider(provider_id, settings)
                    for provider_id in settings.oauth_providers
                },
                photo_storage=photo_storage,
                rate_limiter=RateLimiter(settings, redis_pool),
                task_queue=task_queue,
            )


async def get_resources(connection: HTTPConnection) -> Resources:
    resources: Resources = connection.app.state.resources
    return resources


ResourcesDep = Annotated[Resources, Depends(get_resources)]
