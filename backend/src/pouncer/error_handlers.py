"""Converts every failure, including the framework's own, to an `ErrorResponse`."""

import logging

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from pouncer.database import OUTAGE_EXCEPTIONS
from pouncer.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)

CODE_BY_FRAMEWORK_STATUS = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.PAYLOAD_TOO_LARGE,
}


async def handle_api_error(_request: Request, error: ApiError) -> Response:
    return error.to_response()


async def handle_validation_error(_request: Request, error: RequestValidationError) -> Response:
    # Only the location and the message are reported: an issue's "input" can hold a password.
    detail = "; ".join(
        f"{'.'.join(map(str, issue['loc']))}: {issue['msg']}" for issue in error.errors()
    )
    return ApiError(ErrorCode.INVALID_REQUEST, detail).to_response()


async def handle_http_exception(request: Request, error: HTTPException) -> Response:
    # FastAPI reports a failure to spool an upload to TMPDIR as a malformed body.
    if isinstance(error.__cause__, OSError):
        return await handle_outage(request, error.__cause__)
    code = CODE_BY_FRAMEWORK_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
    response = ApiError(code, error.detail).to_response()
    response.headers.update(error.headers or {})
    return response


async def handle_outage(request: Request, error: Exception) -> Response:
    logger.error("%s %s failed: %r", request.method, request.url.path, error)
    detail = "the database or the photo storage is unavailable"
    return ApiError(ErrorCode.SERVICE_UNAVAILABLE, detail).to_response()


async def handle_unexpected_error(_request: Request, _error: Exception) -> Response:
    return ApiError(ErrorCode.INTERNAL_ERROR, "unexpected server error").to_response()


def add_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(handle_api_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(HTTPException)(handle_http_exception)
    for exception_class in OUTAGE_EXCEPTIONS:
        app.exception_handler(exception_class)(handle_outage)
    app.exception_handler(Exception)(handle_unexpected_error)


class BodyLimitErrorMiddleware:
    """Replaces the plain-text 413 of Starlette's body limit, which bypasses exception handlers."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_replaced
            if is_plain_text_413(message):
                is_replaced = True
                error = ApiError(ErrorCode.PAYLOAD_TOO_LARGE, "request body exceeds the size limit")
                await error.to_response()(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self.app(scope, receive, send_or_replace)


def is_plain_text_413(message: Message) -> bool:
    return message.get("status") == 413 and Headers(raw=message["headers"])[
        "content-type"
    ].startswith("text/plain")
