from tests.support.infrastructure import create_temporary_database, run_alembic


def test_migrations_match_the_models(database_url):
    assert "No new upgrade operations detected" in run_alembic(database_url, "check")


async def test_migrations_apply_again_after_a_full_downgrade():
    async with create_temporary_database() as url:
        run_alembic(url, "upgrade", "head")
        run_alembic(url, "downgrade", "base")
        run_alembic(url, "upgrade", "head")

        assert "(head)" in run_alembic(url, "current")
