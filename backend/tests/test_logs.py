"""Reads the output of the real uvicorn and Celery processes."""

import json

import httpx2

from tests.support import oauth
from tests.support.api import PASSWORD, get_headers, get_token, request_reset, sign_up
from tests.support.events import open_authenticated_socket
from tests.support.network import wait_until


async def test_server_log_has_no_password_token_or_code(start_uvicorn, provider, monkeypatch):
    monkeypatch.setenv("OAUTH_PROVIDERS", json.dumps({"example": provider.get_settings()}))
    url, log_path = await start_uvicorn()

    async with httpx2.AsyncClient(base_url=url, timeout=30) as client:
        signup_response = await sign_up(client)
        token = get_token(signup_response)
        await (await open_authenticated_socket(url.removeprefix("http://"), token)).close()
        callback = provider.approve(await oauth.authorize(client))
        app_code = oauth.get_redirect_query(await oauth.send_callback(client, callback))["code"]
        await oauth.redeem_code(client, app_code)
        rejected_callback = provider.approve(await oauth.authorize(client)) | {"code": "rejected"}
        await oauth.send_callback(client, rejected_callback)
        await client.post("/auth/logout", headers=get_headers(signup_response))

    await wait_until(lambda: "/auth/logout" in log_path.read_text())
    log = log_path.read_text()
    secrets = [PASSWORD, token, callback["code"], app_code, "rejected", oauth.CLIENT_SECRET]
    assert "/auth/social/example/callback" in log
    assert [secret for secret in secrets if secret in log] == []


async def test_worker_log_has_no_reset_code(client, signup_response, start_worker, mail_sink):
    log_path = await start_worker()

    await request_reset(client)

    code = await mail_sink.wait_for_code()
    await wait_until(lambda: "succeeded" in log_path.read_text())
    assert code not in log_path.read_text()
