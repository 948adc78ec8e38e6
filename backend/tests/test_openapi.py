import asyncio
import subprocess
import sys
from pathlib import Path

import pytest

from pouncer.export_openapi import OPENAPI_PATH, render_openapi
from tests.support.network import serve_app

SCHEMATHESIS_CONFIG_PATH = Path(__file__).with_name("schemathesis.toml")
TOKEN_REVOKING_OPERATIONS = "^(logOut|deleteAccount)$"


def test_committed_openapi_file_matches_the_code():
    committed_document = OPENAPI_PATH.read_text(encoding="utf-8")

    assert committed_document == render_openapi(), "run: python -m pouncer.export_openapi"


@pytest.mark.parametrize(
    "filter_option",
    ["--exclude-operation-id-regex", "--include-operation-id-regex"],
    ids=["token stays valid", "token is revoked"],
)
async def test_schemathesis_finds_no_server_error_or_undocumented_response(
    start_app, exit_stack, provider, headers, filter_option
):
    app = await start_app(oauth_providers={"example": provider.get_settings()})
    address = await exit_stack.enter_async_context(serve_app(app))
    command = [
        *(sys.executable, "-m", "schemathesis.cli", "--config-file", SCHEMATHESIS_CONFIG_PATH),
        *("run", OPENAPI_PATH, "--url", f"http://{address}"),
        *("--header", f"Authorization: {headers['Authorization']}"),
        *(filter_option, TOKEN_REVOKING_OPERATIONS),
    ]

    result = await asyncio.to_thread(subprocess.run, command, capture_output=True, text=True)

    assert result.returncode == 0, result.stdout + result.stderr
