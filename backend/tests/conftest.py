import asyncio
import os
from contextlib import AsyncExitStack
from uuid import uuid4

import asyncpg
import httpx2
import pytest
from aiosmtpd.smtp import SMTP

from pouncer.auth.passwords import PASSWORD_CONTEXT
from pouncer.config import Settings
from pouncer.main import create_app
from pouncer.models import metadata
from tests.support import api, infrastructure
from tests.support.mail import MailSink
from tests.support.network import get_address

# The minimum cost: the default would add 300 ms to every sign-up and login.
PASSWORD_CONTEXT.update(bcrypt_sha256__rounds=4)


@pytest.fixture(scope="session")
async def database_url():
    async with infrastructure.create_temporary_database() as url:
        infrastructure.run_alembic(url, "upgrade", "head")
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
        app = create_app(Settings(**overrides))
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
