"""The routes, without the resources and middleware that serving them needs."""

from fastapi import FastAPI
from pydantic.alias_generators import to_camel
from starlette.types import Lifespan

from dotory.account.router import router as account_router
from dotory.achievements.router import router as achievements_router
from dotory.auth.router import router as auth_router
from dotory.banners.router import router as banners_router
from dotory.health.router import router as health_router
from dotory.pages.router import router as pages_router
from dotory.pages.router import static_files
from dotory.providers.router import router as providers_router
from dotory.records.router import router as records_router
from dotory.regions.router import router as regions_router

# Routes match in this order: the busiest first, and /auth/{provider} after the fixed /auth paths.
ROUTERS = (
    records_router,
    achievements_router,
    regions_router,
    account_router,
    auth_router,
    providers_router,
    banners_router,
    pages_router,
    health_router,
)


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    api = FastAPI(
        title="Dotory API",
        version="1.0.0",
        lifespan=lifespan,
        openapi_url=None,
        redirect_slashes=False,
        # OpenTelemetry would export paths and exception messages, which can hold personal data.
        telemetry={"tracing": False, "metrics": False, "logs": False, "auto_configure": False},
        generate_unique_id_function=lambda route: to_camel(route.name),
    )
    for router in ROUTERS:
        api.include_router(router)
    api.mount("/static", static_files)
    return api
