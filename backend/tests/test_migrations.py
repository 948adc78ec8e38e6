import asyncpg
import pytest
from alembic import command

from tests.support.infrastructure import create_temporary_database, run_alembic


@pytest.fixture
async def migrated_url():
    async with create_temporary_database() as url:
        await run_alembic(url, command.upgrade, "head")
        yield url


async def test_alembic_check_finds_no_drift(migrated_url, capsys):
    await run_alembic(migrated_url, command.check)

    assert "No new upgrade operations detected" in capsys.readouterr().out


async def test_downgrade_drops_every_table(migrated_url, exit_stack):
    await run_alembic(migrated_url, command.downgrade, "base")

    connection = await asyncpg.connect(migrated_url)
    exit_stack.push_async_callback(connection.close)
    rows = await connection.fetch("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
    assert [row["tablename"] for row in rows] == ["alembic_version"]
