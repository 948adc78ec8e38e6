"""The browser's part of social sign-in: from the app to the provider and back."""

import pytest
from cryptography.hazmat.primitives.asymmetric import rsa

from tests.support.api import get_error
from tests.support.oauth import (
    APP_STATE,
    REDIRECT_URI,
    authorize,
    get_app_redirect,
    get_redirect_query,
    redeem_code,
    send_callback,
)

PROVIDER_ERROR_REDIRECT = {"error": "provider_error", "state": APP_STATE}


async def test_providers_is_empty_by_default(client):
    assert (await client.get("/auth/providers")).json() == []


async def test_providers_lists_only_the_id_and_display_name(start_client, provider):
    client = await start_client(oauth_providers={"example": provider.get_settings()})

    response = await client.get("/auth/providers")

    assert response.json() == [{"id": "example", "displayName": "Example ID"}]


async def test_authorize_redirects_to_the_provider_with_the_public_callback(
    social_client, provider
):
    response = await authorize(social_client)

    expected_callback = "https://api.example.com/auth/social/example/callback"
    assert response.headers["Location"].startswith(f"{provider.url}/authorize?")
    assert get_redirect_query(response)["redirect_uri"] == expected_callback


async def test_authorize_returns_404_for_an_unknown_provider(client):
    assert get_error(await authorize(client)) == (404, "not_found")


@pytest.mark.parametrize(
    "redirect_uri", ["https://other.example.com/", f"{REDIRECT_URI}/x", f"{REDIRECT_URI}?x=1", ""]
)
async def test_authorize_rejects_a_redirect_uri_off_the_allow_list(social_client, redirect_uri):
    response = await authorize(social_client, redirect_uri=redirect_uri)

    assert get_error(response) == (400, "invalid_redirect_uri")


async def test_sign_in_ends_at_an_extra_redirect_uri(start_client, provider):
    redirect_uri = "http://localhost:8081/callback"
    client = await start_client(
        oauth_providers={"example": provider.get_settings()}, extra_redirect_uris=[redirect_uri]
    )

    parameters = provider.approve(await authorize(client, redirect_uri=redirect_uri))
    response = await send_callback(client, parameters)

    assert response.headers["Location"].startswith(f"{redirect_uri}?code=")


async def test_unreachable_provider_redirects_to_the_app_with_an_error(
    start_client, provider, closed_address
):
    provider_settings = provider.get_settings(discovery_url=f"http://{closed_address}/")
    client = await start_client(oauth_providers={"example": provider_settings})

    assert get_redirect_query(await authorize(client)) == PROVIDER_ERROR_REDIRECT


async def test_app_receives_only_a_code_and_its_own_state(social_client, provider):
    redirect = await get_app_redirect(social_client, provider)

    assert redirect.keys() == {"code", "state"}
    assert redirect["state"] == APP_STATE


async def test_form_post_callback_works_without_cookies(start_client, provider):
    provider_settings = provider.get_settings(response_mode="form_post")
    client = await start_client(oauth_providers={"example": provider_settings})
    authorize_response = await authorize(client)
    client.cookies.clear()

    response = await client.post(
        "/auth/social/example/callback", data=provider.approve(authorize_response)
    )

    assert get_redirect_query(authorize_response)["response_mode"] == "form_post"
    assert (await redeem_code(client, get_redirect_query(response)["code"])).status_code == 200


@pytest.mark.parametrize(
    ("provider_error", "expected_error"),
    [
        ("access_denied", "access_denied"),
        ("user_cancelled_authorize", "access_denied"),
        ("server_error", "provider_error"),
    ],
)
async def test_callback_error_is_passed_to_the_app(social_client, provider_error, expected_error):
    state = get_redirect_query(await authorize(social_client))["state"]

    response = await send_callback(social_client, {"state": state, "error": provider_error})

    assert get_redirect_query(response) == {"error": expected_error, "state": APP_STATE}


async def test_code_that_the_provider_rejects_is_a_provider_error(social_client, provider):
    parameters = provider.approve(await authorize(social_client))

    response = await send_callback(social_client, parameters | {"code": "unknown"})

    assert get_redirect_query(response) == PROVIDER_ERROR_REDIRECT


@pytest.mark.parametrize(
    "claims",
    [{"nonce": "other"}, {"aud": "other"}, {"iss": "other"}, {"sub": "other"}, {"exp": 1}],
    ids=str,
)
async def test_id_token_with_a_wrong_claim_is_a_provider_error(social_client, provider, claims):
    provider.id_token_overrides = claims

    assert await get_app_redirect(social_client, provider) == PROVIDER_ERROR_REDIRECT


async def test_id_token_with_a_wrong_signature_is_a_provider_error(social_client, provider):
    provider.signing_key = rsa.generate_private_key(65537, 2048)

    assert await get_app_redirect(social_client, provider) == PROVIDER_ERROR_REDIRECT


async def test_callback_rejects_a_reused_state(social_client, provider):
    parameters = provider.approve(await authorize(social_client))
    await send_callback(social_client, parameters)

    assert get_error(await send_callback(social_client, parameters)) == (400, "invalid_oauth_state")


async def test_callback_rejects_an_expired_state(social_client, provider, database):
    parameters = provider.approve(await authorize(social_client))
    await database.execute("UPDATE social_request SET expires_at = now() - interval '1 minute'")

    assert get_error(await send_callback(social_client, parameters)) == (400, "invalid_oauth_state")


async def test_callback_rejects_the_state_of_another_provider(social_client, provider):
    parameters = provider.approve(await authorize(social_client, "example"))

    response = await send_callback(social_client, parameters, "second")

    assert get_error(response) == (400, "invalid_oauth_state")
