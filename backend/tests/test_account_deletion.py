import asyncio
import shutil

import pytest

from pouncer.accounts.tasks import run_purge_jobs
from pouncer.models import metadata
from pouncer.photos import service as photo_service
from tests.support.api import get_error, get_headers, list_files, log_in, sign_up, upload_photo
from tests.support.network import wait_until


@pytest.fixture
def run_purge(resources):
    return lambda: run_purge_jobs(resources.settings, resources.database)


async def test_every_token_of_a_deleted_account_reports_the_deletion(client, headers):
    other_phone_headers = get_headers(await log_in(client))

    response = await client.delete("/account", headers=headers)

    assert response.status_code == 204
    for phone_headers in (headers, other_phone_headers):
        response = await client.get("/account", headers=phone_headers)
        assert get_error(response) == (401, "account_deleted")


async def test_deletion_and_purge_leave_no_row(
    client, headers, photo_id, request_reset_code, run_purge, database
):
    await request_reset_code()

    await client.delete("/account", headers=headers)
    await run_purge()

    for table_name in metadata.tables:
        assert await database.fetch(f"SELECT * FROM {table_name}") == []


async def test_email_can_sign_up_again_as_a_new_user(client, signup_response, headers):
    await client.delete("/account", headers=headers)

    response = await sign_up(client)

    assert response.json()["user"]["id"] != signup_response.json()["user"]["id"]


async def test_purge_removes_only_the_deleted_accounts_files(
    client, headers, photo_id, other_account_headers, run_purge, photo_directory
):
    other_photo_id = (await upload_photo(client, other_account_headers)).json()["id"]

    await client.delete("/account", headers=headers)
    await run_purge()

    assert {path.stem for path in list_files(photo_directory)} == {other_photo_id}


async def test_failed_purge_is_completed_by_the_next_run(
    client, headers, photo_id, run_purge, photo_directory, monkeypatch
):
    def raise_permission_error(_path):
        raise PermissionError

    await client.delete("/account", headers=headers)
    with monkeypatch.context() as patch:
        patch.setattr(shutil, "rmtree", raise_permission_error)
        await run_purge()

    await run_purge()

    assert list_files(photo_directory) == []


async def test_purge_job_is_kept_while_the_volume_is_missing(
    client, headers, photo_id, run_purge, photo_directory, database
):
    await client.delete("/account", headers=headers)
    photo_directory.rename(photo_directory.with_name("unmounted"))

    await run_purge()

    assert await database.fetchval("SELECT count(*) FROM purge_job") == 1


async def test_upload_in_flight_during_the_purge_leaves_no_file(
    client, headers, run_purge, photo_directory, monkeypatch
):
    process_image = photo_service.process_image

    async def delete_account_then_process(file):
        await client.delete("/account", headers=headers)
        await run_purge()
        return await process_image(file)

    monkeypatch.setattr(photo_service, "process_image", delete_account_then_process)

    response = await upload_photo(client, headers)

    assert get_error(response) == (401, "account_deleted")
    assert list_files(photo_directory) == []


async def test_deletion_waits_for_an_upload_that_is_committing(
    client, headers, resources, run_purge, database, photo_directory, monkeypatch
):
    commit_photo = resources.photo_storage.commit_photo
    deletions = []
    count_blocked_queries = """
        SELECT count(*) FROM pg_stat_activity
        WHERE datname = current_database() AND wait_event_type = 'Lock'
    """

    async def start_deletion_then_commit(*arguments):
        deletions.append(asyncio.create_task(client.delete("/account", headers=headers)))
        await wait_until(lambda: database.fetchval(count_blocked_queries))
        await commit_photo(*arguments)

    monkeypatch.setattr(resources.photo_storage, "commit_photo", start_deletion_then_commit)

    (await upload_photo(client, headers)).raise_for_status()
    (await deletions[0]).raise_for_status()
    await run_purge()

    assert list_files(photo_directory) == []
