from fastapi import FastAPI
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from warmlist.api import WarmlistApi
from warmlist.core.error_handlers import add_error_handlers
from warmlist.core.middleware import BodyLimitErrorMiddleware, RequestLogMiddleware
from warmlist.core.security_headers import SecurityHeadersMiddleware
from warmlist.core.settings import Settings
from warmlist.registry import create_context
from warmlist.services import Services
from warmlist.web_client import add_web_client

# A route that takes more declares its own `max_body_size`, on a router of `auth.large_bodies`.
DEFAULT_MAX_BODY_BYTES = 256 * 1024


def create_app(settings: Settings, services: Services) -> FastAPI:
    app = WarmlistApi()
    app.state.context = create_context(settings, services)
    add_error_handlers(app)
    # Each middleware wraps the ones added before it.
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=DEFAULT_MAX_BODY_BYTES)
    app.add_middleware(BodyLimitErrorMiddleware)
    app.add_middleware(RequestLogMiddleware)
    app.add_middleware(SecurityHeadersMiddleware)
    if settings.web_client_directory is not None:
        add_web_client(app, settings.web_client_directory)
    return app
