import unicodedata

import pytest

from pouncer.auth import service
from tests.support.api import EMAIL, OTHER_EMAIL, get_error, log_in, sign_up


async def test_login_returns_the_user(client, signup_response):
    response = await log_in(client)

    assert response.status_code == 200
    assert response.json()["user"] == signup_response.json()["user"]


async def test_login_ignores_case_and_spaces_in_the_email(client, signup_response):
    response = await log_in(client, f" {EMAIL.upper()} ")

    assert response.status_code == 200


@pytest.mark.parametrize("password", ["wrong password", "short"])
async def test_login_returns_401_for_a_wrong_password(client, signup_response, password):
    response = await log_in(client, password=password)

    assert get_error(response) == (401, "invalid_credentials")


async def test_unknown_email_gets_the_same_response_as_a_wrong_password(client, signup_response):
    unknown_email_response = await log_in(client, OTHER_EMAIL)
    wrong_password_response = await log_in(client, password="wrong password")

    assert unknown_email_response.status_code == wrong_password_response.status_code
    assert unknown_email_response.json() == wrong_password_response.json()


async def test_login_verifies_a_dummy_hash_for_an_unknown_email(client, monkeypatch):
    calls = []
    monkeypatch.setattr(
        "pouncer.auth.passwords.PASSWORD_CONTEXT.dummy_verify", lambda: calls.append("dummy_verify")
    )

    await log_in(client)

    assert calls == ["dummy_verify"]


@pytest.mark.parametrize(
    ("password", "similar_password"),
    [
        ("x" * 127 + "a", "x" * 127 + "b"),
        ("password\x00a", "password\x00b"),
        ("password ", "password"),
        ("Password", "password"),
    ],
)
async def test_login_compares_every_password_character(client, password, similar_password):
    await sign_up(client, password=password)

    assert (await log_in(client, password=password)).status_code == 200
    assert (await log_in(client, password=similar_password)).status_code == 401


async def test_login_accepts_another_unicode_form_of_the_password(client):
    await sign_up(client, password="crème brûlée")

    response = await log_in(client, password=unicodedata.normalize("NFD", "crème brûlée"))

    assert response.status_code == 200


async def test_login_fails_if_the_password_changes_during_verification(
    client, signup_response, database, monkeypatch
):
    async def verify_during_reset(_password, _password_hash):
        await database.execute("UPDATE account SET password_hash = 'replaced'")
        return True

    monkeypatch.setattr(service, "verify_password", verify_during_reset)

    assert get_error(await log_in(client)) == (401, "invalid_credentials")
