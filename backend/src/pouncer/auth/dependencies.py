from collections.abc import Callable, Coroutine
from typing import Annotated, Any

from fastapi import Depends, Request, Response
from fastapi.routing import APIRoute
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from pouncer.auth.tokens import Principal, verify_token
from pouncer.errors import ApiError, ErrorCode
from pouncer.resources import ResourcesDep, get_resources

bearer_scheme = HTTPBearer(bearerFormat="JWT", auto_error=False)


async def authenticate_request(
    resources: ResourcesDep,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> Principal:
    if credentials is None:
        raise ApiError(ErrorCode.INVALID_TOKEN, "Authorization header has no bearer token")
    return await verify_token(resources, credentials.credentials)


async def get_client_ip(request: Request) -> str:
    """Return the address that uvicorn resolved, from X-Forwarded-For behind a trusted proxy."""
    return request.client.host if request.client else "unknown"


PrincipalDep = Annotated[Principal, Depends(authenticate_request)]
ClientIpDep = Annotated[str, Depends(get_client_ip)]


class AuthenticateBeforeBodyRoute(APIRoute):
    """Checks the token first, because FastAPI spools a whole body before dependencies run."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()
        if self.body_field is None:
            return handle_request

        async def authenticate_and_handle(request: Request) -> Response:
            await authenticate_request(await get_resources(request), await bearer_scheme(request))
            return await handle_request(request)

        return authenticate_and_handle
