from pouncer.accounts.fields import choose_display_name
from pouncer.accounts.models import Account
from pouncer.accounts.service import build_email_taken_error, find_account_by_email, insert_account
from pouncer.auth.passwords import hash_password, verify_password
from pouncer.auth.schemas import AuthResponse, LoginRequest, SignupRequest
from pouncer.auth.tokens import issue_token
from pouncer.errors import ApiError, ErrorCode
from pouncer.resources import Resources


class InvalidCredentialsError(ApiError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.INVALID_CREDENTIALS, "email or password is incorrect")


async def sign_up(resources: Resources, request: SignupRequest, client_ip: str) -> AuthResponse:
    await resources.rate_limiter.consume(resources.settings.signup_rate_limit, "signup", client_ip)
    account = Account(
        email=request.email,
        display_name=choose_display_name(request.display_name, request.email),
        password_hash=await hash_password(request.password),
    )
    async with resources.database.begin_transaction() as session:
        if not await insert_account(session, account):
            raise await build_email_taken_error(session, request.email)
        return issue_token(session, resources.settings, account)


async def log_in(resources: Resources, request: LoginRequest, client_ip: str) -> AuthResponse:
    async with resources.database.open_read_session() as session:
        account = await find_account_by_email(session, request.email)

    # Counted after the lookup, so that retries during a database outage do not lock the user out,
    # and before the verification, so that parallel guesses cannot exceed the limit.
    rate_limit = resources.settings.login_rate_limit
    key_parts = ("login", client_ip, request.email)
    await resources.rate_limiter.consume(rate_limit, *key_parts)
    password_hash = account.password_hash if account else None
    if not await verify_password(request.password, password_hash) or account is None:
        raise InvalidCredentialsError
    await resources.rate_limiter.reset(rate_limit, *key_parts)

    async with resources.database.begin_transaction() as session:
        # A password reset or an account deletion may have committed during the verification.
        account = await session.get(Account, account.id, with_for_update={"read": True})
        if account is None or account.password_hash != password_hash:
            raise InvalidCredentialsError
        return issue_token(session, resources.settings, account)
