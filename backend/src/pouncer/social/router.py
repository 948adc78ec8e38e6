from typing import Annotated, Any

from fastapi import APIRouter, Depends, Form, Query
from fastapi.responses import RedirectResponse

from pouncer.auth.schemas import AuthResponse
from pouncer.errors import BODY_ERRORS, EMAIL_TAKEN_ERRORS, ApiError, ErrorCode, describe_errors
from pouncer.resources import ResourcesDep
from pouncer.social import service
from pouncer.social.providers import OAuthProvider
from pouncer.social.schemas import AuthorizeQuery, CallbackParameters, Provider, SocialSignInRequest

router = APIRouter(prefix="/auth", tags=["auth"])


async def get_provider(provider: str, resources: ResourcesDep) -> OAuthProvider:
    if provider not in resources.oauth_providers:
        raise ApiError(ErrorCode.NOT_FOUND, "provider is not configured")
    return resources.oauth_providers[provider]


ProviderDep = Annotated[OAuthProvider, Depends(get_provider)]


def describe_redirect(*codes: ErrorCode) -> dict[str, Any]:
    """Return the options of a route that a browser visits on its way to or from a provider."""
    return {
        "status_code": 303,
        "response_class": RedirectResponse,
        "responses": describe_errors(ErrorCode.NOT_FOUND, *codes),
    }


@router.get("/providers")
async def list_providers(resources: ResourcesDep) -> list[Provider]:
    return [
        Provider(id=provider.id, display_name=provider.settings.display_name)
        for provider in resources.oauth_providers.values()
    ]


@router.get(
    "/social/{provider}/authorize",
    **describe_redirect(ErrorCode.INVALID_REDIRECT_URI, ErrorCode.INVALID_REQUEST),
)
async def authorize_social(
    oauth_provider: ProviderDep, query: Annotated[AuthorizeQuery, Query()], resources: ResourcesDep
) -> str:
    """Opened in a browser. The sign-in ends at `redirectUri`, with a `SocialRedirect` query."""
    return await service.start_sign_in(resources, oauth_provider, query)


@router.get(
    "/social/{provider}/callback",
    **describe_redirect(ErrorCode.INVALID_OAUTH_STATE, ErrorCode.INVALID_REQUEST),
)
async def handle_query_callback(
    oauth_provider: ProviderDep,
    callback: Annotated[CallbackParameters, Query()],
    resources: ResourcesDep,
) -> str:
    """The redirect URI that is registered with the provider."""
    return await service.handle_callback(resources.database, oauth_provider, callback)


@router.post(
    "/social/{provider}/callback", **describe_redirect(ErrorCode.INVALID_OAUTH_STATE, *BODY_ERRORS)
)
async def handle_form_callback(
    oauth_provider: ProviderDep,
    callback: Annotated[CallbackParameters, Form()],
    resources: ResourcesDep,
) -> str:
    """The same callback, for a provider with `response_mode=form_post`."""
    return await service.handle_callback(resources.database, oauth_provider, callback)


@router.post(
    "/social",
    responses=describe_errors(*BODY_ERRORS, *EMAIL_TAKEN_ERRORS, ErrorCode.INVALID_SOCIAL_CODE),
)
async def sign_in_social(body: SocialSignInRequest, resources: ResourcesDep) -> AuthResponse:
    """Redeems the redirect's one-time code. The first sign-in creates the account."""
    return await service.redeem_grant(resources, body.code, body.code_verifier)
