"""The app's part of social sign-in: from the one-time code to an account."""

import asyncio
import ssl
from unittest.mock import Mock

import pytest

from tests.support.api import EMAIL, OTHER_EMAIL, get_error, get_headers, log_in, sign_up
from tests.support.oauth import get_app_redirect, redeem_code, sign_in_social


@pytest.fixture
async def code(social_client, provider):
    return (await get_app_redirect(social_client, provider))["code"]


async def test_first_sign_in_creates_a_social_account(social_client, code):
    headers = get_headers(await redeem_code(social_client, code))

    user = (await social_client.get("/account", headers=headers)).json()
    assert (user["email"], user["displayName"], user["authProvider"]) == (EMAIL, "Owner", "social")


async def test_same_subject_with_a_new_email_gets_the_same_account(social_client, provider):
    first_response = await sign_in_social(social_client, provider)
    provider.profile["email"] = OTHER_EMAIL

    second_response = await sign_in_social(social_client, provider)

    assert second_response.json()["user"]["id"] == first_response.json()["user"]["id"]


async def test_same_subject_at_another_provider_gets_another_account(social_client, provider):
    provider.profile = {}

    first_response = await sign_in_social(social_client, provider, "example")
    second_response = await sign_in_social(social_client, provider, "second")

    assert second_response.json()["user"]["id"] != first_response.json()["user"]["id"]


async def test_simultaneous_first_sign_ins_share_one_account(social_client, provider):
    responses = await asyncio.gather(*(sign_in_social(social_client, provider) for _ in range(3)))

    assert len({response.json()["user"]["id"] for response in responses}) == 1


async def test_reused_code_is_rejected(social_client, code):
    await redeem_code(social_client, code)

    assert get_error(await redeem_code(social_client, code)) == (401, "invalid_social_code")


async def test_expired_code_is_rejected(social_client, code, database):
    await database.execute("UPDATE social_grant SET expires_at = expires_at - interval '3 minutes'")

    assert get_error(await redeem_code(social_client, code)) == (401, "invalid_social_code")


async def test_wrong_code_verifier_is_rejected(social_client, code):
    response = await redeem_code(social_client, code, code_verifier="w" * 43)

    assert get_error(response) == (401, "invalid_social_code")


async def test_email_of_a_password_account_is_not_merged(social_client, code):
    await sign_up(social_client)

    assert get_error(await redeem_code(social_client, code)) == (409, "email_taken_password")


async def test_email_of_another_social_account_is_not_merged(social_client, provider):
    await sign_in_social(social_client, provider, "example")

    response = await sign_in_social(social_client, provider, "second")

    assert get_error(response) == (409, "email_taken_social")


async def test_signup_with_the_email_of_a_social_account_names_the_method(social_client, code):
    await redeem_code(social_client, code)

    assert get_error(await sign_up(social_client)) == (409, "email_taken_social")


async def test_social_account_cannot_log_in_with_a_password(social_client, code):
    await redeem_code(social_client, code)

    assert get_error(await log_in(social_client)) == (401, "invalid_credentials")


@pytest.mark.parametrize(
    ("profile", "expected_email"),
    [
        ({"email": EMAIL.upper(), "email_verified": True}, EMAIL),
        ({"email": EMAIL, "email_verified": "true"}, EMAIL),
        ({"email": EMAIL, "email_verified": "false"}, None),
        ({"email": EMAIL, "email_verified": False}, None),
        ({"email": EMAIL}, None),
        ({"email": "invalid", "email_verified": True}, None),
    ],
)
async def test_only_a_verified_email_is_stored(social_client, provider, profile, expected_email):
    provider.profile = profile

    response = await sign_in_social(social_client, provider)

    assert response.json()["user"]["email"] == expected_email


async def test_account_without_a_name_or_email_is_named_after_the_provider(social_client, provider):
    provider.profile = {}

    response = await sign_in_social(social_client, provider)

    assert response.json()["user"]["displayName"] == "Example ID user"


async def test_provider_without_userinfo_uses_the_id_token_claims(social_client, provider):
    provider.has_userinfo_endpoint = False

    response = await sign_in_social(social_client, provider)

    assert response.json()["user"]["email"] == EMAIL


async def test_plain_oauth2_provider_signs_in(start_client, provider, database):
    provider.profile = {"id": 42, "email": EMAIL}
    provider_settings = provider.get_settings(
        discovery_url=None,
        authorize_url=f"{provider.url}/authorize",
        token_url=f"{provider.url}/token",
        userinfo_url=f"{provider.url}/userinfo?fields=id,email",
        scope="email",
        token_auth_method="client_secret_post",
        subject_claim="id",
        assume_email_verified=True,
    )
    client = await start_client(oauth_providers={"example": provider_settings})

    await sign_in_social(client, provider)

    assert tuple(await database.fetchrow("SELECT subject, email FROM account")) == ("42", EMAIL)


async def test_sign_in_does_not_reload_the_ca_certificates(social_client, provider, monkeypatch):
    load_certificates = Mock()
    monkeypatch.setattr(ssl.SSLContext, "load_verify_locations", load_certificates)

    (await sign_in_social(social_client, provider)).raise_for_status()

    load_certificates.assert_not_called()
