import asyncio
from contextlib import aclosing

from alembic import context
from sqlalchemy import Connection

from pouncer.config import DatabaseSettings, load_settings
from pouncer.database import Database
from pouncer.models import metadata


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=metadata)
    with context.begin_transaction():
        context.run_migrations()


async def connect_and_migrate() -> None:
    database = Database(load_settings(DatabaseSettings), timeout_seconds=None)
    async with aclosing(database), database.engine.connect() as connection:
        await connection.run_sync(run_migrations)


asyncio.run(connect_and_migrate())
