from fastapi import APIRouter, BackgroundTasks, Response

from pouncer.auth.schemas import AuthResponse
from pouncer.errors import BODY_ERRORS, ErrorCode, describe_errors
from pouncer.events.schemas import EventType
from pouncer.password_reset import service
from pouncer.password_reset.schemas import PasswordResetConfirmation, PasswordResetRequest
from pouncer.resources import ResourcesDep

router = APIRouter(
    prefix="/auth/password-reset", tags=["auth"], responses=describe_errors(*BODY_ERRORS)
)


@router.post(
    "", status_code=202, response_class=Response, responses=describe_errors(ErrorCode.RATE_LIMITED)
)
async def request_password_reset(body: PasswordResetRequest, resources: ResourcesDep) -> None:
    """Mails a code to an email account. The response is the same for any other email."""
    await service.request_reset(resources, body.email)


@router.post(
    "/confirm",
    responses=describe_errors(ErrorCode.INVALID_RESET_CODE, ErrorCode.RESET_ATTEMPTS_EXCEEDED),
)
async def confirm_password_reset(
    body: PasswordResetConfirmation, resources: ResourcesDep, background_tasks: BackgroundTasks
) -> AuthResponse:
    """Sets the password, signs out every other phone and signs this one in."""
    account_id = await service.redeem_code(resources, body.email, body.code)
    response, revoked_ids = await service.replace_password(resources, account_id, body.password)
    background_tasks.add_task(
        resources.event_hub.publish, EventType.SIGNED_OUT, account_id, revoked_ids
    )
    return response
