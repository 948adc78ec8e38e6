import asyncio

import pytest

from tests.support.api import EMAIL, OTHER_EMAIL, get_error, log_in, request_reset, sign_up

OTHER_IP = "192.0.2.1"


async def fail_logins(client, count):
    return await asyncio.gather(*(log_in(client, password="wrong password") for _ in range(count)))


def count_status(responses, status):
    return sum(response.status_code == status for response in responses)


async def test_login_is_refused_after_10_failures(client, signup_response):
    await fail_logins(client, 10)

    response = await log_in(client, EMAIL.upper())

    assert get_error(response) == (429, "rate_limited")
    assert int(response.headers["Retry-After"]) == pytest.approx(15 * 60, abs=120)


async def test_simultaneous_logins_cannot_exceed_the_limit(client, signup_response):
    responses = await fail_logins(client, 80)

    assert (count_status(responses, 401), count_status(responses, 429)) == (10, 70)


async def test_successful_login_resets_the_failure_count(client, signup_response):
    await fail_logins(client, 9)

    await log_in(client)

    assert count_status(await fail_logins(client, 10), 401) == 10


async def test_login_limit_does_not_affect_another_ip(app, client, create_client, signup_response):
    await fail_logins(client, 10)

    assert (await log_in(create_client(app, OTHER_IP))).status_code == 200


async def test_login_limit_does_not_affect_another_email(client, other_account_headers):
    await fail_logins(client, 10)

    assert (await log_in(client, OTHER_EMAIL)).status_code == 200


async def test_login_limit_is_shared_between_server_instances(client, start_client):
    await fail_logins(client, 10)

    assert (await log_in(await start_client())).status_code == 429


async def test_signup_is_refused_after_60_from_one_ip(client):
    responses = [await sign_up(client, f"owner{index}@example.com") for index in range(61)]

    assert count_status(responses, 201) == 60
    assert get_error(responses[-1]) == (429, "rate_limited")


async def test_signup_limit_does_not_affect_another_ip(start_app, create_client):
    app = await start_app(signup_rate_limit="1/hour")
    await sign_up(create_client(app))

    assert (await sign_up(create_client(app), OTHER_EMAIL)).status_code == 429
    assert (await sign_up(create_client(app, OTHER_IP), OTHER_EMAIL)).status_code == 201


@pytest.mark.parametrize("email", [EMAIL, OTHER_EMAIL], ids=["known email", "unknown email"])
async def test_reset_is_refused_after_3_requests(client, signup_response, email):
    for _ in range(3):
        (await request_reset(client, email)).raise_for_status()

    response = await request_reset(client, email)

    assert get_error(response) == (429, "rate_limited")
    assert int(response.headers["Retry-After"]) == pytest.approx(3600, abs=120)


async def test_simultaneous_reset_requests_cannot_exceed_the_limit(client):
    responses = await asyncio.gather(*(request_reset(client) for _ in range(8)))

    assert (count_status(responses, 202), count_status(responses, 429)) == (3, 5)


async def test_reset_is_allowed_again_after_an_hour(client, database):
    for _ in range(3):
        await request_reset(client)
    await database.execute("UPDATE password_reset SET created_at = created_at - interval '1 hour'")

    assert (await request_reset(client)).status_code == 202
