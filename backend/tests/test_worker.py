import importlib
import os

import pytest
from aiosmtplib import SMTPException

from pouncer.cleanup import delete_expired_data
from pouncer.config import Settings
from pouncer.mail import send_mail
from pouncer.task_queue import TaskName
from tests.support.api import EMAIL, confirm_reset, list_files, request_reset
from tests.support.network import wait_until
from tests.support.oauth import authorize, get_app_redirect

EXPIRING_TABLES = ("auth_session", "social_request", "social_grant", "password_reset")


@pytest.fixture
def run_cleanup(resources):
    return lambda: delete_expired_data(resources.settings, resources.database)


@pytest.fixture
async def expiring_rows(social_client, provider, signup_response):
    await get_app_redirect(social_client, provider)
    await authorize(social_client)
    await request_reset(social_client)


async def count_expiring_rows(database):
    return [await database.fetchval(f"SELECT count(*) FROM {name}") for name in EXPIRING_TABLES]


async def test_worker_mails_a_working_reset_code(client, signup_response, start_worker, mail_sink):
    await start_worker()

    await request_reset(client)

    assert (await confirm_reset(client, await mail_sink.wait_for_code())).status_code == 200


async def test_worker_purges_a_deleted_account(
    client, headers, photo_id, start_worker, database, photo_directory
):
    await start_worker()

    await client.delete("/account", headers=headers)

    await wait_until(lambda: database.fetchval("SELECT count(*) = 0 FROM purge_job"))
    assert list_files(photo_directory) == []


def test_beat_schedules_the_purge_and_the_cleanup(environment):
    celery = importlib.import_module("pouncer.worker").app

    scheduled_tasks = {entry["task"] for entry in celery.conf.beat_schedule.values()}

    assert scheduled_tasks == {TaskName.RUN_PURGE_JOBS, TaskName.DELETE_EXPIRED_DATA}
    assert scheduled_tasks <= celery.tasks.keys()


async def test_smtp_credentials_are_not_sent_without_tls(environment, mail_sink):
    settings = Settings(smtp_url=mail_sink.url.replace("//", "//user:password@"))

    with pytest.raises(SMTPException, match="STARTTLS"):
        await send_mail(settings, EMAIL, "subject", "body")


async def test_cleanup_keeps_unexpired_rows(expiring_rows, run_cleanup, database):
    await run_cleanup()

    assert await count_expiring_rows(database) == [1, 1, 1, 1]


async def test_cleanup_deletes_expired_rows(expiring_rows, run_cleanup, database):
    for name in EXPIRING_TABLES:
        await database.execute(f"UPDATE {name} SET expires_at = now() - interval '1 day'")

    await run_cleanup()

    assert await count_expiring_rows(database) == [0, 0, 0, 0]


async def test_cleanup_keeps_a_reset_that_counts_toward_the_limit(client, run_cleanup, database):
    await request_reset(client)
    await database.execute("UPDATE password_reset SET expires_at = now() - interval '30 minutes'")

    await run_cleanup()

    assert await database.fetchval("SELECT count(*) FROM password_reset") == 1


async def test_cleanup_deletes_only_abandoned_staged_files(run_cleanup, photo_directory):
    abandoned_path = photo_directory / "staging" / "abandoned"
    active_path = photo_directory / "staging" / "active"
    abandoned_path.touch()
    active_path.touch()
    os.utime(abandoned_path, (0, 0))

    await run_cleanup()

    assert list_files(photo_directory) == [active_path]
