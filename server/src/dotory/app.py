import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import httpx
import uvicorn
from asgi_correlation_id import CorrelationIdMiddleware
from fastapi import FastAPI
from uvicorn.middleware.proxy_headers import ProxyHeadersMiddleware

from dotory.api import create_api
from dotory.clock import Clock, read_system_clock
from dotory.config import Config
from dotory.error_handlers import add_error_handlers
from dotory.logs import configure_logging
from dotory.middleware import BodyLimitMiddleware, DefaultHeadersMiddleware, RequestLogMiddleware
from dotory.resources import create_resources

# Longer than the 60 s idle timeout of common proxies, so the proxy closes a connection first.
KEEP_ALIVE_SECONDS = 75


def create_app(
    config: Config,
    clock: Clock = read_system_clock,
    provider_transport: httpx.AsyncBaseTransport | None = None,
) -> FastAPI:
    configure_logging(config.log_level)
    resources = create_resources(config, clock, provider_transport)

    @asynccontextmanager
    async def close_resources_on_shutdown(_app: FastAPI) -> AsyncIterator[None]:
        yield
        await resources.close()

    app = create_api(close_resources_on_shutdown)
    app.state.resources = resources
    add_error_handlers(app)
    # The middleware added last runs first.
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestLogMiddleware)
    app.add_middleware(DefaultHeadersMiddleware)
    app.add_middleware(CorrelationIdMiddleware)
    app.add_middleware(ProxyHeadersMiddleware, trusted_hosts=config.trusted_proxies)
    return app


def serve_app(app: FastAPI, config: Config) -> None:
    # Start-up objects live as long as the process; scanning them makes full collections slow.
    gc.freeze()
    # Uvicorn's access log holds client addresses, and its proxy handling trusts loopback.
    uvicorn.run(
        app,
        host=config.bind_address,
        port=config.port,
        access_log=False,
        proxy_headers=False,
        server_header=False,
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
    )
