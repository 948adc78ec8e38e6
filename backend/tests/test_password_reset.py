import asyncio

import pytest

from tests.support.api import (
    EMAIL,
    NEW_PASSWORD,
    OTHER_EMAIL,
    confirm_reset,
    get_error,
    get_headers,
    log_in,
    request_reset,
    sign_up,
)
from tests.support.oauth import sign_in_social


@pytest.fixture
async def code(signup_response, request_reset_code):
    return await request_reset_code()


@pytest.fixture
def wrong_code(code):
    return f"{(int(code) + 1) % 10**8:08d}"


async def test_code_is_mailed_to_the_account(code, mail_sink):
    assert mail_sink.recipients == [EMAIL]
    assert mail_sink.messages[0]["From"] == "Pouncer <no-reply@example.com>"


@pytest.mark.parametrize(
    ("email", "expected_recipient"),
    [("owner@bücher.example.com", "owner@xn--bcher-kva.example.com"), ("猫@example.com",) * 2],
)
async def test_code_is_mailed_to_an_international_address(
    client, request_reset_code, mail_sink, email, expected_recipient
):
    await sign_up(client, email)

    await request_reset_code(email)

    assert mail_sink.recipients == [expected_recipient]


async def test_code_is_not_stored_in_plain_text(code, database):
    assert code not in await database.fetchval("SELECT password_reset::text FROM password_reset")


async def test_known_and_unknown_emails_get_the_same_response(client, signup_response):
    responses = [await request_reset(client, email) for email in (EMAIL, OTHER_EMAIL)]

    assert [(response.status_code, response.content) for response in responses] == [(202, b"")] * 2


async def test_unknown_email_gets_no_mail(request_reset_code):
    assert await request_reset_code() is None


async def test_social_account_gets_no_mail(social_client, provider, request_reset_code):
    await sign_in_social(social_client, provider)

    assert await request_reset_code() is None


async def test_confirmation_replaces_the_password(client, code):
    await confirm_reset(client, code)

    assert (await log_in(client, password=NEW_PASSWORD)).status_code == 200
    assert (await log_in(client)).status_code == 401


async def test_confirmation_signs_the_phone_in(client, code):
    new_headers = get_headers(await confirm_reset(client, code))

    assert (await client.get("/account", headers=new_headers)).status_code == 200


async def test_confirmation_revokes_earlier_tokens(client, headers, code):
    await confirm_reset(client, code)

    assert get_error(await client.get("/account", headers=headers)) == (401, "invalid_token")


async def test_code_is_accepted_with_spaces_and_full_width_digits(client, code):
    typed_code = f" {code[:4]} {code[4:]} ".translate(
        str.maketrans("0123456789", "０１２３４５６７８９")
    )

    assert (await confirm_reset(client, typed_code)).status_code == 200


async def test_code_of_the_wrong_length_names_the_cause(client):
    response = await confirm_reset(client, "1234")

    assert get_error(response) == (422, "invalid_request")
    assert "8 digits" in response.json()["detail"]


async def test_earlier_code_stays_valid_after_a_second_request(client, code, request_reset_code):
    await request_reset_code()

    assert (await confirm_reset(client, code)).status_code == 200


async def test_confirmation_invalidates_the_other_codes(client, code, request_reset_code):
    await confirm_reset(client, await request_reset_code())

    assert get_error(await confirm_reset(client, code)) == (400, "invalid_reset_code")


async def test_wrong_code_is_rejected(client, wrong_code):
    assert get_error(await confirm_reset(client, wrong_code)) == (400, "invalid_reset_code")


async def test_reused_code_is_rejected(client, code):
    await confirm_reset(client, code)

    assert get_error(await confirm_reset(client, code)) == (400, "invalid_reset_code")


async def test_code_expires_after_15_minutes(client, code, database):
    await database.execute("UPDATE password_reset SET expires_at = expires_at - interval '15 min'")

    assert get_error(await confirm_reset(client, code)) == (400, "invalid_reset_code")


async def test_code_is_rejected_for_another_email(client, code, other_account_headers):
    await request_reset(client, OTHER_EMAIL)

    response = await confirm_reset(client, code, OTHER_EMAIL)

    assert get_error(response) == (400, "invalid_reset_code")


async def test_correct_code_is_accepted_on_the_fifth_attempt(client, code, wrong_code):
    for _ in range(4):
        await confirm_reset(client, wrong_code)

    assert (await confirm_reset(client, code)).status_code == 200


async def test_correct_code_is_refused_after_five_wrong_attempts(client, code, wrong_code):
    for _ in range(5):
        await confirm_reset(client, wrong_code)

    assert get_error(await confirm_reset(client, code)) == (429, "reset_attempts_exceeded")


async def test_simultaneous_attempts_cannot_exceed_the_limit(client, wrong_code):
    responses = await asyncio.gather(*(confirm_reset(client, wrong_code) for _ in range(8)))

    assert sorted(response.status_code for response in responses) == [400] * 5 + [429] * 3


async def test_new_code_works_after_the_attempts_are_used(client, wrong_code, request_reset_code):
    for _ in range(5):
        await confirm_reset(client, wrong_code)

    assert (await confirm_reset(client, await request_reset_code())).status_code == 200
