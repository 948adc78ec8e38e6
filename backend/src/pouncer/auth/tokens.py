"""Issues, checks, refreshes and revokes bearer tokens."""

import time
from dataclasses import dataclass
from datetime import timedelta
from functools import cache
from uuid import UUID

import jwt
from pydantic import SecretStr
from sqlmodel import and_, bindparam, col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from pouncer.accounts.models import Account
from pouncer.accounts.schemas import User
from pouncer.accounts.service import AccountDeletedError
from pouncer.auth.models import AuthSession
from pouncer.auth.schemas import AuthResponse
from pouncer.config import Settings
from pouncer.database import Database, get_utc_now
from pouncer.errors import ApiError, ErrorCode
from pouncer.resources import Resources

TOKEN_LIFETIME = timedelta(days=90)
JWT_ALGORITHM = "HS256"

# Built once, because every authenticated request runs it.
SELECT_PRINCIPAL = (
    select(Account, AuthSession.id)
    .outerjoin(
        AuthSession,
        and_(AuthSession.account_id == Account.id, AuthSession.id == bindparam("auth_session_id")),
    )
    .where(Account.id == bindparam("account_id"))
)


@dataclass(frozen=True)
class Principal:
    account: Account
    auth_session_id: UUID


@cache
def load_signing_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret.get_secret_value(), JWT_ALGORITHM)


def build_auth_response(
    settings: Settings, account: Account, auth_session: AuthSession
) -> AuthResponse:
    claims = {"sub": str(account.id), "sid": str(auth_session.id), "exp": auth_session.expires_at}
    token = jwt.encode(claims, load_signing_key(settings.jwt_secret), JWT_ALGORITHM)
    return AuthResponse(token=token, user=User.from_account(account))


def issue_token(session: AsyncSession, settings: Settings, account: Account) -> AuthResponse:
    auth_session = AuthSession(account_id=account.id, expires_at=get_utc_now() + TOKEN_LIFETIME)
    session.add(auth_session)
    return build_auth_response(settings, account, auth_session)


async def verify_token(resources: Resources, token: str) -> Principal:
    try:
        # Expiry is checked last, so that an expired token still reports a deleted account.
        claims = jwt.decode(
            token,
            load_signing_key(resources.settings.jwt_secret),
            [JWT_ALGORITHM],
            options={"verify_exp": False, "require": ["sub", "sid", "exp"]},
        )
    except jwt.InvalidTokenError:
        raise ApiError(ErrorCode.INVALID_TOKEN, "token is malformed or wrongly signed") from None

    parameters = {"account_id": UUID(claims["sub"]), "auth_session_id": UUID(claims["sid"])}
    async with resources.database.open_read_session() as session:
        row = (await session.exec(SELECT_PRINCIPAL, params=parameters)).first()
    if row is None:
        raise AccountDeletedError
    account, auth_session_id = row
    if auth_session_id is None or claims["exp"] <= time.time():
        raise ApiError(ErrorCode.INVALID_TOKEN, "token is expired or revoked")
    return Principal(account, auth_session_id)


async def refresh_token(resources: Resources, principal: Principal) -> AuthResponse:
    """Extend the same auth session, so the previous token stays valid until its own expiry."""
    statement = (
        update(AuthSession)
        .where(col(AuthSession.id) == principal.auth_session_id)
        .values(expires_at=get_utc_now() + TOKEN_LIFETIME)
        .returning(AuthSession)
    )
    async with resources.database.begin_transaction() as session:
        auth_session = await session.scalar(statement)
    if auth_session is None:
        raise ApiError(ErrorCode.INVALID_TOKEN, "token was revoked during the refresh")
    return build_auth_response(resources.settings, principal.account, auth_session)


async def revoke_auth_session(database: Database, auth_session_id: UUID) -> None:
    async with database.begin_transaction() as session:
        await session.exec(delete(AuthSession).where(col(AuthSession.id) == auth_session_id))


async def revoke_account_tokens(session: AsyncSession, account_id: UUID) -> list[UUID]:
    """Delete every auth session of the account, and return their ids."""
    statement = (
        delete(AuthSession)
        .where(col(AuthSession.account_id) == account_id)
        .returning(col(AuthSession.id))
    )
    return list((await session.exec(statement)).scalars())
