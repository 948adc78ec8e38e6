"""The API's error codes and their single response shape."""

import math
from collections import defaultdict
from enum import StrEnum, auto
from typing import Any

from fastapi.responses import JSONResponse

from pouncer.schemas import ApiModel


class ErrorCode(StrEnum):
    INVALID_REDIRECT_URI = auto()
    INVALID_OAUTH_STATE = auto()
    INVALID_RESET_CODE = auto()
    INVALID_CREDENTIALS = auto()
    INVALID_SOCIAL_CODE = auto()
    INVALID_TOKEN = auto()
    ACCOUNT_DELETED = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    EMAIL_TAKEN_PASSWORD = auto()
    EMAIL_TAKEN_SOCIAL = auto()
    PHOTO_DELETED = auto()
    PAYLOAD_TOO_LARGE = auto()
    QUOTA_EXCEEDED = auto()
    UNSUPPORTED_IMAGE = auto()
    CORRUPT_IMAGE = auto()
    INVALID_REQUEST = auto()
    RATE_LIMITED = auto()
    RESET_ATTEMPTS_EXCEEDED = auto()
    INTERNAL_ERROR = auto()
    SERVICE_UNAVAILABLE = auto()


STATUS_BY_CODE = {
    ErrorCode.INVALID_REDIRECT_URI: 400,
    ErrorCode.INVALID_OAUTH_STATE: 400,
    ErrorCode.INVALID_RESET_CODE: 400,
    ErrorCode.INVALID_CREDENTIALS: 401,
    ErrorCode.INVALID_SOCIAL_CODE: 401,
    ErrorCode.INVALID_TOKEN: 401,
    ErrorCode.ACCOUNT_DELETED: 401,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.EMAIL_TAKEN_PASSWORD: 409,
    ErrorCode.EMAIL_TAKEN_SOCIAL: 409,
    ErrorCode.PHOTO_DELETED: 410,
    ErrorCode.PAYLOAD_TOO_LARGE: 413,
    ErrorCode.QUOTA_EXCEEDED: 413,
    ErrorCode.UNSUPPORTED_IMAGE: 415,
    ErrorCode.CORRUPT_IMAGE: 422,
    ErrorCode.INVALID_REQUEST: 422,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.RESET_ATTEMPTS_EXCEEDED: 429,
    ErrorCode.INTERNAL_ERROR: 500,
    ErrorCode.SERVICE_UNAVAILABLE: 503,
}

TOKEN_ERRORS = (ErrorCode.INVALID_TOKEN, ErrorCode.ACCOUNT_DELETED)
BODY_ERRORS = (ErrorCode.INVALID_REQUEST, ErrorCode.PAYLOAD_TOO_LARGE)
EMAIL_TAKEN_ERRORS = (ErrorCode.EMAIL_TAKEN_PASSWORD, ErrorCode.EMAIL_TAKEN_SOCIAL)


class ErrorResponse(ApiModel):
    """`code` is stable and meant for programs; `detail` is meant for developers."""

    code: ErrorCode
    detail: str


class ApiError(Exception):
    def __init__(
        self, code: ErrorCode, detail: str, retry_after_seconds: float | None = None
    ) -> None:
        super().__init__(detail)
        self.code = code
        self.detail = detail
        self.retry_after_seconds = retry_after_seconds

    def to_response(self) -> JSONResponse:
        body = ErrorResponse(code=self.code, detail=self.detail)
        response = JSONResponse(body.model_dump(), STATUS_BY_CODE[self.code])
        if self.retry_after_seconds is not None:
            response.headers["Retry-After"] = str(max(1, math.ceil(self.retry_after_seconds)))
        if self.code in TOKEN_ERRORS:
            response.headers["WWW-Authenticate"] = "Bearer"
        return response


def describe_errors(*codes: ErrorCode) -> dict[int | str, dict[str, Any]]:
    """Return the OpenAPI `responses` of a route that can fail with `codes`."""
    codes_by_status = defaultdict(list)
    for code in codes:
        codes_by_status[STATUS_BY_CODE[code]].append(f"`{code}`")
    return {
        status: {"model": ErrorResponse, "description": ", ".join(status_codes)}
        for status, status_codes in sorted(codes_by_status.items())
    }
