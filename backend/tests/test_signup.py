import asyncio
import unicodedata

import pytest

from tests.support.api import EMAIL, PASSWORD, get_error, get_headers, sign_up


async def test_signup_returns_201_with_the_user(client):
    response = await sign_up(client, displayName="Owner")

    user = response.json()["user"]
    assert response.status_code == 201
    assert (user["email"], user["displayName"], user["authProvider"]) == (EMAIL, "Owner", "email")


async def test_signup_token_reads_the_account(client, signup_response):
    response = await client.get("/account", headers=get_headers(signup_response))

    assert response.json() == signup_response.json()["user"]


async def test_signup_does_not_store_the_password(signup_response, database):
    assert PASSWORD not in await database.fetchval("SELECT account::text FROM account")


@pytest.mark.parametrize("email", [" Owner@Example.COM\n", "ｏｗｎｅｒ＠example。com"])
async def test_signup_normalizes_the_email(client, email):
    response = await sign_up(client, email)

    assert response.json()["user"]["email"] == EMAIL


@pytest.mark.parametrize(
    "email", ["", "owner", "owner@", "a\x00b@example.com", "a@example.com\nBcc: b@example.com"]
)
async def test_signup_rejects_an_invalid_email(client, email):
    response = await sign_up(client, email)

    assert get_error(response) == (422, "invalid_request")
    assert "body.email" in response.json()["detail"]


@pytest.mark.parametrize(
    ("display_name", "expected_name"),
    [
        (None, "owner"),
        ("  ", "owner"),
        (" もち の\x00飼い主\n", "もち の 飼い主"),
        (unicodedata.normalize("NFD", "Café"), "Café"),
        ("'); DROP TABLE account; --", "'); DROP TABLE account; --"),
    ],
)
async def test_signup_normalizes_the_display_name(client, display_name, expected_name):
    response = await sign_up(client, displayName=display_name)

    assert response.json()["user"]["displayName"] == expected_name


@pytest.mark.parametrize(
    ("length", "expected_status"), [(7, 422), (8, 201), (128, 201), (129, 422)]
)
async def test_signup_requires_a_password_of_8_to_128_characters(client, length, expected_status):
    response = await sign_up(client, password="é" * length)

    assert response.status_code == expected_status


async def test_validation_error_does_not_echo_the_password(client):
    response = await sign_up(client, password="hunter2")

    assert response.status_code == 422
    assert "hunter2" not in response.text


async def test_signup_returns_409_for_a_taken_email(client, signup_response):
    response = await sign_up(client, EMAIL.upper())

    assert get_error(response) == (409, "email_taken_password")


async def test_simultaneous_signups_with_one_email_create_one_account(client):
    responses = await asyncio.gather(*(sign_up(client) for _ in range(5)))

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409, 409]
