import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from pydantic.alias_generators import to_camel
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from pouncer import health
from pouncer.accounts.router import router as accounts_router
from pouncer.auth.router import router as auth_router
from pouncer.cache_control import NoStoreMiddleware
from pouncer.config import Settings, load_settings
from pouncer.error_handlers import BodyLimitErrorMiddleware, add_error_handlers
from pouncer.errors import ErrorCode, describe_errors
from pouncer.events.router import router as events_router
from pouncer.logs import configure_logging
from pouncer.password_reset.router import router as password_reset_router
from pouncer.photos.router import router as photos_router
from pouncer.resources import open_resources
from pouncer.social.router import router as social_router

# The photo upload route sets its own, larger limit.
MAX_BODY_BYTES = 64 * 1024


@asynccontextmanager
async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    async with open_resources(app.state.settings) as app.state.resources:
        yield


def create_api() -> FastAPI:
    """Return the routes without settings, which is enough to build the OpenAPI document."""
    app = FastAPI(
        title="Pouncer API",
        version=version("pouncer"),
        lifespan=manage_lifespan,
        openapi_url=None,
        generate_unique_id_function=lambda route: to_camel(route.name),
        responses=describe_errors(ErrorCode.SERVICE_UNAVAILABLE),
    )
    app.include_router(accounts_router)
    app.include_router(photos_router)
    app.include_router(auth_router)
    app.include_router(social_router)
    app.include_router(password_reset_router)
    app.include_router(events_router)
    app.include_router(health.router)
    return app


def create_configured_app(settings: Settings) -> FastAPI:
    app = create_api()
    app.state.settings = settings
    add_error_handlers(app)
    # The last middleware added is the outermost.
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_BODY_BYTES)
    app.add_middleware(BodyLimitErrorMiddleware)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["GET", "POST", "DELETE"],
        allow_headers=["Authorization"],
        expose_headers=["Retry-After"],
    )
    return app


def create_app() -> FastAPI:
    """The uvicorn entry point. It also sets up the process's logging and garbage collector."""
    configure_logging()
    app = create_configured_app(load_settings(Settings))
    # Without this, each full collection scans every imported module and stalls all requests
    # for about 100 ms.
    gc.freeze()
    return app
