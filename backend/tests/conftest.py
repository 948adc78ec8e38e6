import asyncio
import os
import re
import sys
from contextlib import AsyncExitStack
from uuid import uuid4

import asyncpg
import httpx2
import pytest
from aiosmtpd.smtp import SMTP
from alembic import command

from pouncer.auth.passwords import PASSWORD_CONTEXT
from pouncer.config import Settings
from pouncer.main import create_configured_app
from pouncer.models import metadata
from pouncer.password_reset.tasks import send_reset_code
from tests.support import api, infrastructure
from tests.support.mail import MailSink
from tests.support.network import (
    WAIT_TIMEOUT_SECONDS,
    bind_loopback_socket,
    get_address,
    serve_app,
    wait_until,
)
from tests.support.oauth import FakeProvider

# The minimum cost: the default would add 300 ms to every sign-up and login.
PASSWORD_CONTEXT.update(bcrypt_sha256__rounds=4)

# Starting a process is bound by CPU, unlike the other waits.
STARTUP_TIMEOUT_SECONDS = 180


async def kill_process(process):
    if process.returncode is None:
        process.kill()
    await process.wait()


@pytest.fixture(scope="session")
async def database_url():
    async with infrastructure.create_temporary_database() as url:
        await infrastructure.run_alembic(url, command.upgrade, "head")
        yield url


@pytest.fixture(scope="session")
def run_key_prefix():
    with infrastructure.create_temporary_key_prefix() as key_prefix:
        yield key_prefix


@pytest.fixture(scope="session")
async def database_connection(database_url):
    connection = await asyncpg.connect(database_url)
    yield connection
    await connection.close()


@pytest.fixture
async def database(database_connection):
    """A connection to the test database, whose tables are empty."""
    await database_connection.execute(";".join(f"DELETE FROM {name}" for name in metadata.tables))
    return database_connection


@pytest.fixture
async def mail_sink():
    sink = MailSink()
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(sink, hostname="localhost", enable_SMTPUTF8=True), "127.0.0.1", 0
    )
    sink.url = f"smtp://{get_address(server.sockets[0])}"
    yield sink
    server.close()


@pytest.fixture
def photo_directory(tmp_path):
    return tmp_path / "photos"


@pytest.fixture
def environment(
    database, database_url, run_key_prefix, mail_sink, photo_directory, monkeypatch, tmp_path
):
    """Replace any settings in the developer's environment or .env file with the test's own."""
    monkeypatch.chdir(tmp_path)
    for name in list(os.environ):
        if name.lower().partition("__")[0] in Settings.model_fields:
            monkeypatch.delenv(name)
    variables = {
        "DATABASE_URL": database_url,
        "REDIS_URL": infrastructure.REDIS_URL,
        "REDIS_KEY_PREFIX": f"{run_key_prefix}:{uuid4().hex}",
        "JWT_SECRET": uuid4().hex,
        "PUBLIC_URL": "https://api.example.com",
        "PHOTO_DIRECTORY": str(photo_directory),
        "SMTP_URL": mail_sink.url,
        "MAIL_FROM": "Pouncer <no-reply@example.com>",
        # With the default timeouts, a stall of a busy test machine would count as an outage.
        "DATABASE_TIMEOUT_SECONDS": str(WAIT_TIMEOUT_SECONDS),
        "REDIS_TIMEOUT_SECONDS": str(WAIT_TIMEOUT_SECONDS),
    }
    for name, value in variables.items():
        monkeypatch.setenv(name, value)
    return variables


@pytest.fixture
async def exit_stack():
    async with AsyncExitStack() as stack:
        yield stack


@pytest.fixture
def start_app(environment, exit_stack):
    """Start one server instance; keyword arguments override its settings."""

    async def start(**overrides):
        app = create_configured_app(Settings(**overrides))
        await exit_stack.enter_async_context(app.router.lifespan_context(app))
        return app

    return start


@pytest.fixture
def create_client():
    def create(app, client_ip="127.0.0.1"):
        transport = httpx2.ASGITransport(app, client=(client_ip, 50000))
        return httpx2.AsyncClient(transport=transport, base_url="https://api.example.com")

    return create


@pytest.fixture
def start_client(start_app, create_client):
    """Start a server instance with overridden settings, and return its client."""

    async def start(**overrides):
        return create_client(await start_app(**overrides))

    return start


@pytest.fixture
async def app(start_app):
    return await start_app()


@pytest.fixture
def resources(app):
    return app.state.resources


@pytest.fixture
def client(app, create_client):
    return create_client(app)


@pytest.fixture
async def signup_response(client):
    return await api.sign_up(client)


@pytest.fixture
def headers(signup_response):
    return api.get_headers(signup_response)


@pytest.fixture
async def other_account_headers(client):
    return api.get_headers(await api.sign_up(client, api.OTHER_EMAIL))


@pytest.fixture
async def photo_id(client, headers):
    return (await api.upload_photo(client, headers)).raise_for_status().json()["id"]


@pytest.fixture
def closed_address():
    with bind_loopback_socket() as bound_socket:
        yield get_address(bound_socket)


@pytest.fixture
async def provider(exit_stack):
    fake_provider = FakeProvider()
    fake_provider.url = (
        f"http://{await exit_stack.enter_async_context(serve_app(fake_provider.app))}"
    )
    return fake_provider


@pytest.fixture
async def social_client(start_client, provider):
    """The client of a server on which `provider` has the ids "example" and "second"."""
    provider_settings = provider.get_settings()
    return await start_client(
        oauth_providers={"example": provider_settings, "second": provider_settings}
    )


@pytest.fixture
def request_reset_code(client, resources, database, mail_sink):
    """Request a reset, run its mail task in this process, and return the mailed code, if any."""

    async def request(email=api.EMAIL):
        (await api.request_reset(client, email)).raise_for_status()
        reset_id = await database.fetchval("SELECT id FROM password_reset ORDER BY created_at DESC")
        await send_reset_code(resources.settings, resources.database, reset_id)
        return await mail_sink.wait_for_code() if mail_sink.messages else None

    return request


@pytest.fixture
def start_process(environment, tmp_path, exit_stack):
    """Run `python -m` with the test's settings, and return its log path once it is ready."""

    async def start(command_line, ready_text):
        log_path = tmp_path / f"{uuid4().hex}.log"
        with log_path.open("w") as log_file:
            process = await asyncio.create_subprocess_exec(
                sys.executable, "-m", *command_line.split(), stdout=log_file, stderr=log_file
            )
        exit_stack.push_async_callback(kill_process, process)
        await wait_until(
            lambda: ready_text in log_path.read_text() or process.returncode is not None,
            STARTUP_TIMEOUT_SECONDS,
        )
        assert process.returncode is None, log_path.read_text()
        return log_path

    return start


@pytest.fixture
def start_worker(start_process):
    options = "--pool solo --without-mingle --without-gossip --loglevel INFO"
    return lambda: start_process(f"celery --app pouncer.worker worker {options}", " ready.")


@pytest.fixture
def start_uvicorn(start_process):
    """Run the production entry point, and return its URL and the path of its log."""

    async def start():
        command_line = "uvicorn --factory pouncer.main:create_app --host 127.0.0.1 --port 0"
        log_path = await start_process(command_line, "Uvicorn running on")
        return re.search(r"http://[\d.:]+", log_path.read_text()).group(), log_path

    return start
