import logging
import time

import limits
from limits.aio.storage import RedisStorage
from limits.aio.strategies import MovingWindowRateLimiter
from redis import RedisError
from redis.asyncio import ConnectionPool

from pouncer.config import Settings
from pouncer.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)


class RateLimiter:
    """Counts requests in Redis. It fails open, so that sign-in survives a Redis outage."""

    def __init__(self, settings: Settings, redis_pool: ConnectionPool) -> None:
        storage = RedisStorage(
            f"async+{settings.redis_url}",
            implementation="redispy",
            key_prefix=f"{settings.redis_key_prefix}:limits",
            connection_pool=redis_pool,  # type: ignore[arg-type]  # Documented, but not annotated.
        )
        self._strategy = MovingWindowRateLimiter(storage)

    async def consume(self, rate_limit: str, *key_parts: str) -> None:
        """Count one request for the key, or raise `rate_limited` if none is left."""
        item = limits.parse(rate_limit)
        try:
            if await self._strategy.hit(item, *key_parts):
                return
            window = await self._strategy.get_window_stats(item, *key_parts)
        except RedisError as error:
            logger.warning("Rate limit not enforced, Redis is unavailable: %r", error)
            return
        raise ApiError(
            ErrorCode.RATE_LIMITED,
            f"rate limit of {item} exceeded",
            window.reset_time - time.time(),
        )

    async def reset(self, rate_limit: str, *key_parts: str) -> None:
        try:
            await self._strategy.clear(limits.parse(rate_limit), *key_parts)
        except RedisError as error:
            logger.warning("Rate limit not reset, Redis is unavailable: %r", error)
