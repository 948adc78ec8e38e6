import hashlib
import logging
import secrets
from datetime import timedelta

from authlib.common.urls import add_params_to_uri
from authlib.oauth2.rfc7636 import create_s256_code_challenge
from sqlmodel import col, delete, select

from pouncer.accounts.models import Account
from pouncer.accounts.service import build_email_taken_error, insert_account
from pouncer.auth.schemas import AuthResponse
from pouncer.auth.tokens import issue_token
from pouncer.database import Database, get_utc_now
from pouncer.errors import ApiError, ErrorCode
from pouncer.resources import Resources
from pouncer.social.models import SocialGrant, SocialRequest
from pouncer.social.providers import Identity, OAuthProvider, ProviderError
from pouncer.social.schemas import AuthorizeQuery, CallbackParameters, SocialRedirect

logger = logging.getLogger(__name__)

APP_REDIRECT_URI = "pouncer://auth/callback"
REQUEST_LIFETIME = timedelta(minutes=15)
GRANT_LIFETIME = timedelta(minutes=2)

# The standard error, and Apple's.
CANCELLATION_ERRORS = {"access_denied", "user_cancelled_authorize"}


def hash_grant_code(code: str) -> str:
    return hashlib.sha256(code.encode()).hexdigest()


def build_app_url(redirect_uri: str, redirect: SocialRedirect) -> str:
    return add_params_to_uri(redirect_uri, redirect.model_dump(exclude_none=True))


async def start_sign_in(
    resources: Resources, provider: OAuthProvider, query: AuthorizeQuery
) -> str:
    """Return the provider's authorization URL, or the app's URL with an error."""
    if query.redirect_uri not in (APP_REDIRECT_URI, *resources.settings.extra_redirect_uris):
        raise ApiError(ErrorCode.INVALID_REDIRECT_URI, "redirectUri is not on the allow-list")
    try:
        authorization = await provider.create_authorization()
    except ProviderError as error:
        logger.warning("Discovery of provider %s failed: %r", provider.id, error)
        redirect = SocialRedirect(error="provider_error", state=query.state)
        return build_app_url(query.redirect_uri, redirect)

    async with resources.database.begin_transaction() as session:
        session.add(
            SocialRequest(
                state=authorization.state,
                provider=provider.id,
                nonce=authorization.nonce,
                provider_code_verifier=authorization.code_verifier,
                app_redirect_uri=query.redirect_uri,
                app_code_challenge=query.code_challenge,
                app_state=query.state,
                expires_at=get_utc_now() + REQUEST_LIFETIME,
            )
        )
    return authorization.url


async def handle_callback(
    database: Database, provider: OAuthProvider, callback: CallbackParameters
) -> str:
    """Return the app's URL, with a one-time code or an error."""
    request = await consume_request(database, provider, callback.state)
    redirect = SocialRedirect(state=request.app_state)
    if callback.error in CANCELLATION_ERRORS:
        redirect.error = "access_denied"
        return build_app_url(request.app_redirect_uri, redirect)

    try:
        if not callback.code:
            raise ProviderError(callback.error or "callback has no code")
        identity = await provider.fetch_identity(
            callback.code, request.provider_code_verifier, request.nonce
        )
    except ProviderError as error:
        logger.warning("Sign-in with provider %s failed: %r", provider.id, error)
        redirect.error = "provider_error"
    else:
        redirect.code = await create_grant(database, request, identity)
    return build_app_url(request.app_redirect_uri, redirect)


async def consume_request(database: Database, provider: OAuthProvider, state: str) -> SocialRequest:
    statement = delete(SocialRequest).where(
        col(SocialRequest.state) == state,
        col(SocialRequest.provider) == provider.id,
        col(SocialRequest.expires_at) > get_utc_now(),
    )
    async with database.begin_transaction() as session:
        request = await session.scalar(statement.returning(SocialRequest))
    if request is None:
        raise ApiError(ErrorCode.INVALID_OAUTH_STATE, "state is unknown, expired or already used")
    return request


async def create_grant(database: Database, request: SocialRequest, identity: Identity) -> str:
    """Store `identity`, and return the one-time code that redeems it."""
    code = secrets.token_urlsafe(32)
    async with database.begin_transaction() as session:
        session.add(
            SocialGrant(
                code_hash=hash_grant_code(code),
                app_code_challenge=request.app_code_challenge,
                provider=request.provider,
                subject=identity.subject,
                email=identity.email,
                display_name=identity.display_name,
                expires_at=get_utc_now() + GRANT_LIFETIME,
            )
        )
    return code


async def redeem_grant(resources: Resources, code: str, code_verifier: str) -> AuthResponse:
    """Sign in the grant's `(provider, subject)`. Accounts are never matched by email."""
    consume_grant = delete(SocialGrant).where(
        col(SocialGrant.code_hash) == hash_grant_code(code),
        col(SocialGrant.app_code_challenge) == create_s256_code_challenge(code_verifier),
        col(SocialGrant.expires_at) > get_utc_now(),
    )
    async with resources.database.begin_transaction() as session:
        grant = await session.scalar(consume_grant.returning(SocialGrant))
        if grant is None:
            detail = "code is unknown, expired, already used or not issued for codeVerifier"
            raise ApiError(ErrorCode.INVALID_SOCIAL_CODE, detail)

        new_account = Account(
            email=grant.email,
            display_name=grant.display_name,
            provider=grant.provider,
            subject=grant.subject,
        )
        await insert_account(session, new_account)
        select_account = select(Account).filter_by(provider=grant.provider, subject=grant.subject)
        account = await session.scalar(select_account.with_for_update(read=True))
        if account is None:
            raise await build_email_taken_error(session, grant.email)
        return issue_token(session, resources.settings, account)
