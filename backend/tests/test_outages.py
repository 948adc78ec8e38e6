import asyncio
import json

import pytest

from pouncer.task_queue import TaskName
from tests.support import infrastructure
from tests.support.api import (
    get_error,
    get_token,
    list_files,
    log_in,
    request_reset,
    sign_up,
    upload_photo,
)
from tests.support.events import (
    open_authenticated_socket,
    open_socket,
    receive_event,
    wait_for_close,
)
from tests.support.network import TcpProxy, serve_app, wait_until

# The app's request timeout. It is a deadline for detecting a hang, not a performance target.
APP_TIMEOUT_SECONDS = 10

for_each_outage = pytest.mark.parametrize(
    "start_outage", [TcpProxy.refuse_connections, TcpProxy.drop_traffic], ids=["down", "silent"]
)


@pytest.fixture
async def redis_proxy(exit_stack, environment, monkeypatch):
    """Servers that start after this fixture use the default Redis timeout."""
    monkeypatch.delenv("REDIS_TIMEOUT_SECONDS")
    return await exit_stack.enter_async_context(TcpProxy(infrastructure.REDIS_URL, 6379))


@pytest.fixture
async def postgres_proxy(exit_stack, database_url, environment, monkeypatch):
    """Servers that start after this fixture use the default database timeout."""
    monkeypatch.delenv("DATABASE_TIMEOUT_SECONDS")
    return await exit_stack.enter_async_context(TcpProxy(database_url, 5432))


@pytest.fixture
async def client_without_redis(start_client, closed_address):
    return await start_client(redis_url=f"redis://{closed_address}")


@pytest.fixture
async def proxied_address(start_app, redis_proxy, exit_stack):
    app = await start_app(redis_url=redis_proxy.url)
    return await exit_stack.enter_async_context(serve_app(app))


@for_each_outage
async def test_login_works_during_a_redis_outage(
    start_client, redis_proxy, signup_response, start_outage
):
    client = await start_client(redis_url=redis_proxy.url)
    await log_in(client)
    start_outage(redis_proxy)

    response = await asyncio.wait_for(log_in(client), APP_TIMEOUT_SECONDS)

    assert response.status_code == 200


@for_each_outage
async def test_reset_request_returns_503_during_a_redis_outage(
    start_client, redis_proxy, start_outage
):
    client = await start_client(redis_url=redis_proxy.url)
    await request_reset(client)
    start_outage(redis_proxy)

    response = await asyncio.wait_for(request_reset(client), APP_TIMEOUT_SECONDS)

    assert get_error(response) == (503, "service_unavailable")


async def test_failed_reset_request_does_not_count_toward_the_limit(client_without_redis, client):
    for _ in range(3):
        await request_reset(client_without_redis)

    assert (await request_reset(client)).status_code == 202


async def test_rate_limit_fails_open_with_a_warning(client_without_redis, caplog):
    response = await sign_up(client_without_redis)

    assert response.status_code == 201
    assert "Rate limit not enforced" in caplog.text


async def test_upload_works_without_redis(client_without_redis, headers):
    assert (await upload_photo(client_without_redis, headers)).status_code == 200


async def test_health_is_200_without_redis(client_without_redis):
    assert (await client_without_redis.get("/health")).status_code == 200


async def test_purge_job_written_during_a_redis_outage_completes_after_it(
    client_without_redis, headers, photo_id, photo_directory, resources, start_worker
):
    response = await client_without_redis.delete("/account", headers=headers)
    assert response.status_code == 204
    assert list_files(photo_directory)

    await start_worker()
    await resources.task_queue.enqueue(TaskName.RUN_PURGE_JOBS)  # As beat does every minute.

    assert await wait_until(lambda: not any((photo_directory / "accounts").glob("*")))


async def test_socket_closes_when_redis_goes_down(proxied_address, redis_proxy, signup_response):
    websocket = await open_authenticated_socket(proxied_address, get_token(signup_response))

    redis_proxy.refuse_connections()

    assert await wait_for_close(websocket) == (1013, "service_unavailable")


async def test_events_resume_after_a_redis_outage(
    proxied_address, redis_proxy, client, signup_response, headers
):
    token = get_token(signup_response)
    redis_proxy.refuse_connections()
    await wait_for_close(await open_socket(proxied_address, json.dumps({"token": token})))
    redis_proxy.restore_service()

    async with await open_authenticated_socket(proxied_address, token) as websocket:
        await upload_photo(client, headers)

        assert await receive_event(websocket) == "photosChanged"


@for_each_outage
async def test_server_started_during_a_postgres_outage_returns_503(
    start_client, postgres_proxy, start_outage
):
    start_outage(postgres_proxy)
    client = await start_client(database_url=postgres_proxy.url)

    response = await asyncio.wait_for(client.get("/health"), APP_TIMEOUT_SECONDS)

    assert get_error(response) == (503, "service_unavailable")


@for_each_outage
async def test_postgres_outage_returns_503_on_an_open_connection(
    start_client, postgres_proxy, headers, start_outage
):
    client = await start_client(database_url=postgres_proxy.url)
    await client.get("/account", headers=headers)
    start_outage(postgres_proxy)

    response = await asyncio.wait_for(client.get("/account", headers=headers), APP_TIMEOUT_SECONDS)

    assert get_error(response) == (503, "service_unavailable")


async def test_server_recovers_after_a_postgres_outage(start_client, postgres_proxy):
    client = await start_client(database_url=postgres_proxy.url)
    await client.get("/health")
    postgres_proxy.refuse_connections()
    await client.get("/health")

    postgres_proxy.restore_service()

    assert (await client.get("/health")).status_code == 200


async def test_login_during_a_postgres_outage_does_not_count_toward_the_limit(
    start_client, postgres_proxy, signup_response
):
    client = await start_client(database_url=postgres_proxy.url, login_rate_limit="1/hour")
    postgres_proxy.refuse_connections()
    await log_in(client)

    postgres_proxy.restore_service()

    assert (await log_in(client)).status_code == 200
