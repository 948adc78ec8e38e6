import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import UTC, datetime
from functools import partial

import asyncpg
from sqlalchemy import event, exc
from sqlalchemy.ext.asyncio import async_sessionmaker, create_async_engine
from sqlalchemy.pool import PoolProxiedConnection
from sqlmodel.ext.asyncio.session import AsyncSession

from pouncer.config import DatabaseSettings

# OSError covers refused connections and timeouts.
OUTAGE_EXCEPTIONS = (OSError, asyncpg.PostgresError, exc.DBAPIError)


def get_utc_now() -> datetime:
    return datetime.now(UTC)


def reject_closed_connection(
    _dbapi_connection: object, _record: object, proxy: PoolProxiedConnection
) -> None:
    """Make the pool replace a connection that PostgreSQL closed, without pre-ping's round trips."""
    if proxy.driver_connection is None or proxy.driver_connection.is_closed():
        raise exc.DisconnectionError


class Database:
    """A connection pool that hands out short-lived sessions.

    A session spans only its queries, not the request: password hashing, uploads and WebSockets
    must not hold a connection.
    """

    def __init__(self, settings: DatabaseSettings, timeout_seconds: float | None) -> None:
        """`timeout_seconds` limits each wait: for the pool, for a connection and for a query."""
        self._timeout_seconds = timeout_seconds
        self.engine = create_async_engine(
            "postgresql+asyncpg://",
            # asyncpg parses the URL, because SQLAlchemy rejects libpq options such as sslmode.
            async_creator=partial(
                asyncpg.connect,
                settings.database_url,
                timeout=timeout_seconds,
                command_timeout=timeout_seconds,
            ),
            pool_size=settings.database_pool_size,
            max_overflow=0,
            hide_parameters=True,
        )
        event.listen(self.engine.sync_engine, "checkout", reject_closed_connection)
        self._free_connections = asyncio.Semaphore(settings.database_pool_size)
        self._transaction_sessions = async_sessionmaker(
            self.engine, class_=AsyncSession, expire_on_commit=False
        )
        self._read_sessions = async_sessionmaker(
            self.engine.execution_options(isolation_level="AUTOCOMMIT"), class_=AsyncSession
        )

    @asynccontextmanager
    async def begin_transaction(self) -> AsyncIterator[AsyncSession]:
        """Yield a session that commits on exit, or rolls back on an exception."""
        async with self._reserve_connection(), self._transaction_sessions.begin() as session:
            yield session

    @asynccontextmanager
    async def open_read_session(self) -> AsyncIterator[AsyncSession]:
        """Yield a session without the BEGIN and ROLLBACK round trips."""
        async with self._reserve_connection(), self._read_sessions() as session:
            yield session

    async def aclose(self) -> None:
        await self.engine.dispose()

    @asynccontextmanager
    async def _reserve_connection(self) -> AsyncIterator[None]:
        """Wait in arrival order. SQLAlchemy's pool lets new requests starve the waiting ones."""
        async with asyncio.timeout(self._timeout_seconds):
            await self._free_connections.acquire()
        try:
            yield
        finally:
            self._free_connections.release()
