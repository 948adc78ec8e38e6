import asyncio
from contextlib import aclosing

from sqlmodel import literal, select

from pouncer.config import DatabaseSettings
from pouncer.database import Database
from tests.support.network import wait_until


async def test_waiting_sessions_get_a_connection_in_arrival_order(environment):
    served_clients = []

    async def run_queries(database, client_index):
        for _ in range(3):
            async with database.open_read_session() as session:
                await session.exec(select(literal(1)))
                served_clients.append(client_index)

    async with aclosing(Database(DatabaseSettings(database_pool_size=1), None)) as database:
        await asyncio.gather(*(run_queries(database, index) for index in range(3)))

    assert served_clients == [0, 1, 2] * 3


async def test_connection_that_postgres_closed_while_idle_is_replaced(client, resources, database):
    async with resources.database.engine.connect() as connection:
        idle_connection = (await connection.get_raw_connection()).driver_connection

    await database.execute("SELECT pg_terminate_backend($1)", idle_connection.get_server_pid())
    await wait_until(idle_connection.is_closed)

    assert (await client.get("/health")).status_code == 200
