"""Temporary databases and Redis keys, on the servers that DATABASE_URL and REDIS_URL name."""

import asyncio
import os
import sys
from collections.abc import AsyncIterator, Callable, Iterator
from contextlib import asynccontextmanager, contextmanager
from pathlib import Path
from unittest.mock import patch
from urllib.parse import urlsplit
from uuid import uuid4

import asyncpg
from alembic.config import Config
from redis import Redis

BACKEND_DIRECTORY = Path(__file__).parents[2]
SERVER_DATABASE_URL = os.environ.get("DATABASE_URL", "postgresql://postgres@localhost/postgres")
REDIS_URL = os.environ.get("REDIS_URL", "redis://localhost:6379/0")


def get_database_url(database_name: str) -> str:
    url = urlsplit(SERVER_DATABASE_URL)
    return f"{url.scheme}://{url.netloc}/{database_name}?{url.query}".removesuffix("?")


async def execute_on_server(statement: str) -> None:
    # The database in DATABASE_URL may not exist yet; "postgres" always does.
    connection = await asyncpg.connect(get_database_url("postgres"))
    try:
        await connection.execute(statement)
    finally:
        await connection.close()


@asynccontextmanager
async def create_temporary_database() -> AsyncIterator[str]:
    """Yield the URL of an empty, uniquely named database, and drop it on exit."""
    database_name = f"pouncer_test_{uuid4().hex}"
    await execute_on_server(f"CREATE DATABASE {database_name}")
    try:
        yield get_database_url(database_name)
    finally:
        await execute_on_server(f"DROP DATABASE {database_name} WITH (FORCE)")


@contextmanager
def create_temporary_key_prefix() -> Iterator[str]:
    """Yield a unique Redis key prefix, and delete its keys on exit."""
    key_prefix = f"pouncer-test-{uuid4().hex}"
    try:
        yield key_prefix
    finally:
        with Redis.from_url(REDIS_URL) as redis:
            for key in redis.scan_iter(f"{key_prefix}*"):
                redis.delete(key)


async def run_alembic(database_url: str, command: Callable[..., object], *arguments: str) -> None:
    """Run a function of `alembic.command` in a thread, since it starts its own event loop."""
    config = Config(toml_file=BACKEND_DIRECTORY / "pyproject.toml", stdout=sys.stdout)
    with patch.dict(os.environ, DATABASE_URL=database_url):
        await asyncio.to_thread(command, config, *arguments)
