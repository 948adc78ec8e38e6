from datetime import timedelta
from uuid import UUID

import limits
from sqlmodel import col, delete, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from pouncer.accounts.models import Account
from pouncer.auth.passwords import hash_password
from pouncer.auth.schemas import AuthResponse
from pouncer.auth.tokens import issue_token, revoke_account_tokens
from pouncer.database import get_utc_now
from pouncer.errors import ApiError, ErrorCode
from pouncer.password_reset.codes import CODE_LIFETIME, MAX_CODE_ATTEMPTS, hash_code
from pouncer.password_reset.models import PasswordReset
from pouncer.resources import Resources
from pouncer.task_queue import TaskName


class InvalidResetCodeError(ApiError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.INVALID_RESET_CODE, "code is incorrect, expired or already used")


async def lock_resets(session: AsyncSession, email: str) -> list[PasswordReset]:
    """Return the email's resets, newest first, and serialize access until the transaction ends."""
    # An advisory lock, because an email's first request has no row to lock.
    await session.exec(select(func.pg_advisory_xact_lock(func.hashtext(email))))
    statement = (
        select(PasswordReset)
        .where(PasswordReset.email == email)
        .order_by(col(PasswordReset.created_at).desc())
        .with_for_update()
    )
    return list(await session.exec(statement))


def get_request_delay(resets: list[PasswordReset], rate_limit: str) -> float:
    """Return the seconds until `rate_limit` allows another request; `resets` is newest first."""
    item = limits.parse(rate_limit)
    if len(resets) < item.amount:
        return 0
    allowed_at = resets[item.amount - 1].created_at + timedelta(seconds=item.get_expiry())
    return max(0, (allowed_at - get_utc_now()).total_seconds())


async def request_reset(resources: Resources, email: str) -> None:
    rate_limit = resources.settings.password_reset_rate_limit
    async with resources.database.begin_transaction() as session:
        if delay := get_request_delay(await lock_resets(session, email), rate_limit):
            raise ApiError(ErrorCode.RATE_LIMITED, f"rate limit of {rate_limit} exceeded", delay)
        reset = PasswordReset(email=email, expires_at=get_utc_now() + CODE_LIFETIME)
        session.add(reset)

    if not await resources.task_queue.enqueue(TaskName.SEND_RESET_CODE, reset.id):
        # No mail is sent, so the request must not count toward the rate limit.
        async with resources.database.begin_transaction() as session:
            await session.exec(delete(PasswordReset).where(col(PasswordReset.id) == reset.id))
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "the mail queue is unavailable")


async def redeem_code(resources: Resources, email: str, code: str) -> UUID:
    """Return the id of the account that `code` was mailed to, and expire all of its codes.

    Every unexpired code of the email is accepted, since mails can arrive out of order. An attempt
    counts against each of them.
    """
    now = get_utc_now()
    code_hash = hash_code(resources.settings, code)
    async with resources.database.begin_transaction() as session:
        resets = await lock_resets(session, email)
        unexpired = [reset for reset in resets if reset.expires_at > now]
        usable = [reset for reset in unexpired if reset.attempt_count < MAX_CODE_ATTEMPTS]
        if unexpired and not usable:
            raise ApiError(
                ErrorCode.RESET_ATTEMPTS_EXCEEDED,
                f"code was entered incorrectly {MAX_CODE_ATTEMPTS} times; request a new one",
                get_request_delay(resets, resources.settings.password_reset_rate_limit),
            )
        account_id = next((r.account_id for r in usable if r.code_hash == code_hash), None)
        for reset in unexpired:
            reset.attempt_count += 1
            if account_id:
                reset.expires_at = now

    # Raised after the commit, so that the failed attempt is counted.
    if account_id is None:
        raise InvalidResetCodeError
    return account_id


async def replace_password(
    resources: Resources, account_id: UUID, password: str
) -> tuple[AuthResponse, list[UUID]]:
    """Return a new token, and the ids of the auth sessions that the change revoked."""
    password_hash = await hash_password(password)
    async with resources.database.begin_transaction() as session:
        account = await session.get(Account, account_id, with_for_update=True)
        if account is None:
            raise InvalidResetCodeError
        account.password_hash = password_hash
        revoked_ids = await revoke_account_tokens(session, account_id)
        return issue_token(session, resources.settings, account), revoked_ids
