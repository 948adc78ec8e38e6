import time
from datetime import timedelta

import jwt
import pytest

from pouncer.database import get_utc_now
from tests.support.api import get_error, get_headers, get_token, log_in

DAY_SECONDS = 24 * 3600


def read_claims(auth_response):
    return jwt.decode(get_token(auth_response), options={"verify_signature": False})


@pytest.fixture
def forge_headers(signup_response, environment):
    """Return headers with a copy of the account's token, signed again with changed values."""

    def forge(secret=environment["JWT_SECRET"], algorithm="HS256", **claims):
        key = secret and jwt.Key.load(secret, algorithm)
        token = jwt.encode(read_claims(signup_response) | claims, key, algorithm)
        return {"Authorization": f"Bearer {token}"}

    return forge


def test_token_lasts_90_days(signup_response):
    expected_expiry = time.time() + 90 * DAY_SECONDS

    assert read_claims(signup_response)["exp"] == pytest.approx(expected_expiry, abs=600)


@pytest.mark.parametrize("authorization", ["", "Bearer", "Bearer not-a-jwt", "Basic YTpi"])
async def test_malformed_authorization_is_rejected(client, authorization):
    response = await client.get("/account", headers={"Authorization": authorization})

    assert get_error(response) == (401, "invalid_token")
    assert response.headers["WWW-Authenticate"] == "Bearer"


@pytest.mark.parametrize(("secret", "algorithm"), [("x" * 32, "HS256"), (None, "none")])
async def test_forged_token_is_rejected(client, forge_headers, secret, algorithm):
    response = await client.get("/account", headers=forge_headers(secret, algorithm))

    assert get_error(response) == (401, "invalid_token")


async def test_expired_token_is_rejected(client, forge_headers):
    response = await client.get("/account", headers=forge_headers(exp=1))

    assert get_error(response) == (401, "invalid_token")


async def test_expired_token_of_a_deleted_account_reports_the_deletion(
    client, headers, forge_headers
):
    await client.delete("/account", headers=headers)

    response = await client.get("/account", headers=forge_headers(exp=1))

    assert get_error(response) == (401, "account_deleted")


async def test_logout_revokes_the_token(client, headers):
    logout_response = await client.post("/auth/logout", headers=headers)

    assert logout_response.status_code == 204
    assert get_error(await client.get("/account", headers=headers)) == (401, "invalid_token")


async def test_logout_keeps_other_phones_signed_in(client, headers):
    other_phone_headers = get_headers(await log_in(client))

    await client.post("/auth/logout", headers=headers)

    assert (await client.get("/account", headers=other_phone_headers)).status_code == 200


async def test_refresh_returns_a_token_with_a_later_expiry(client, forge_headers):
    expiry = int(time.time()) + DAY_SECONDS

    response = await client.post("/auth/refresh", headers=forge_headers(exp=expiry))

    assert read_claims(response)["exp"] > expiry + 88 * DAY_SECONDS


async def test_refresh_extends_the_auth_session(client, headers, database):
    await database.execute("UPDATE auth_session SET expires_at = now() + interval '1 day'")

    await client.post("/auth/refresh", headers=headers)

    expires_at = await database.fetchval("SELECT expires_at FROM auth_session")
    assert expires_at > get_utc_now() + timedelta(days=89)


async def test_previous_token_stays_valid_after_a_refresh(client, forge_headers):
    previous_headers = forge_headers(exp=int(time.time()) + DAY_SECONDS)

    (await client.post("/auth/refresh", headers=previous_headers)).raise_for_status()

    assert (await client.get("/account", headers=previous_headers)).status_code == 200


async def test_logout_also_revokes_the_token_from_before_a_refresh(client, forge_headers):
    previous_headers = forge_headers(exp=int(time.time()) + DAY_SECONDS)
    new_headers = get_headers(await client.post("/auth/refresh", headers=previous_headers))

    await client.post("/auth/logout", headers=new_headers)

    assert (await client.get("/account", headers=previous_headers)).status_code == 401


async def test_revoked_token_cannot_be_refreshed(client, headers):
    await client.post("/auth/logout", headers=headers)

    assert get_error(await client.post("/auth/refresh", headers=headers)) == (401, "invalid_token")
