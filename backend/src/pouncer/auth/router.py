from fastapi import APIRouter, BackgroundTasks

from pouncer.auth import service, tokens
from pouncer.auth.dependencies import ClientIpDep, PrincipalDep
from pouncer.auth.schemas import AuthResponse, LoginRequest, SignupRequest
from pouncer.errors import BODY_ERRORS, EMAIL_TAKEN_ERRORS, TOKEN_ERRORS, ErrorCode, describe_errors
from pouncer.events.schemas import EventType
from pouncer.resources import ResourcesDep

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post(
    "/signup",
    status_code=201,
    responses=describe_errors(*BODY_ERRORS, *EMAIL_TAKEN_ERRORS, ErrorCode.RATE_LIMITED),
)
async def sign_up(
    body: SignupRequest, client_ip: ClientIpDep, resources: ResourcesDep
) -> AuthResponse:
    return await service.sign_up(resources, body, client_ip)


@router.post(
    "/login",
    responses=describe_errors(*BODY_ERRORS, ErrorCode.INVALID_CREDENTIALS, ErrorCode.RATE_LIMITED),
)
async def log_in(
    body: LoginRequest, client_ip: ClientIpDep, resources: ResourcesDep
) -> AuthResponse:
    return await service.log_in(resources, body, client_ip)


@router.post("/refresh", responses=describe_errors(*TOKEN_ERRORS))
async def refresh_token(principal: PrincipalDep, resources: ResourcesDep) -> AuthResponse:
    """Returns a token with a new expiry. The previous token stays valid; logout revokes both."""
    return await tokens.refresh_token(resources, principal)


@router.post("/logout", status_code=204, responses=describe_errors(*TOKEN_ERRORS))
async def log_out(
    principal: PrincipalDep, resources: ResourcesDep, background_tasks: BackgroundTasks
) -> None:
    """Revokes this phone's tokens. The account's other phones stay signed in."""
    await tokens.revoke_auth_session(resources.database, principal.auth_session_id)
    background_tasks.add_task(
        resources.event_hub.publish,
        EventType.SIGNED_OUT,
        principal.account.id,
        [principal.auth_session_id],
    )
