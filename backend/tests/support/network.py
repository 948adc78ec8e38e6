"""Loopback servers on ports that the operating system assigns."""

import asyncio
import inspect
import socket
from contextlib import asynccontextmanager, suppress
from urllib.parse import urlsplit

import uvicorn

WAIT_TIMEOUT_SECONDS = 30


async def wait_until(get_result, timeout_seconds=WAIT_TIMEOUT_SECONDS):
    """Return the first truthy result of `get_result`, which may be async."""
    async with asyncio.timeout(timeout_seconds):
        while True:
            result = get_result()
            if result := await result if inspect.isawaitable(result) else result:
                return result
            await asyncio.sleep(0.02)


def bind_loopback_socket():
    """Return a socket that refuses connections until it listens."""
    bound_socket = socket.socket()
    bound_socket.bind(("127.0.0.1", 0))
    return bound_socket


def get_address(bound_socket):
    return "{}:{}".format(*bound_socket.getsockname())


@asynccontextmanager
async def serve_app(app):
    """Serve an ASGI app whose lifespan is already running, and yield its host:port."""
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None))
    with bind_loopback_socket() as server_socket:
        serving = asyncio.create_task(server.serve([server_socket]))
        await wait_until(lambda: server.started)
        try:
            yield get_address(server_socket)
        finally:
            server.should_exit = True
            await serving


class TcpProxy:
    """Forwards connections to the server at `target_url`, and simulates its outages."""

    def __init__(self, target_url, default_port):
        self._target = urlsplit(target_url)
        self._target_port = self._target.port or default_port
        self._writers = []
        self._is_refusing = False
        self._is_silent = False

    async def __aenter__(self):
        self._server = await asyncio.start_server(self._handle_connection, "127.0.0.1", 0)
        credentials, separator, _ = self._target.netloc.rpartition("@")
        netloc = credentials + separator + get_address(self._server.sockets[0])
        self.url = self._target._replace(netloc=netloc).geturl()
        return self

    async def __aexit__(self, *_):
        self._server.close()
        self.refuse_connections()

    def refuse_connections(self):
        self._is_refusing = True
        while self._writers:
            self._writers.pop().close()

    def drop_traffic(self):
        self._is_silent = True

    def restore_service(self):
        self._is_refusing = self._is_silent = False

    async def _handle_connection(self, client_reader, client_writer):
        if self._is_refusing:
            client_writer.close()
            return
        reader, writer = await asyncio.open_connection(self._target.hostname, self._target_port)
        self._writers += [client_writer, writer]
        await asyncio.gather(self._copy(client_reader, writer), self._copy(reader, client_writer))

    async def _copy(self, reader, writer):
        with suppress(ConnectionError):
            while data := await reader.read(65536):
                if not self._is_silent:
                    writer.write(data)
        if not self._is_silent:
            writer.close()
