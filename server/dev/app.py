"""The production app with a movable clock, local providers, and routes that control both."""

import secrets
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Annotated

import httpx
from fastapi import APIRouter, FastAPI
from pydantic import Field
from starlette.middleware.cors import CORSMiddleware

from dev.provider_stand_in import ProviderStandIn, generate_signing_key
from dotory.app import create_app
from dotory.clock import read_system_clock
from dotory.config import Config
from dotory.providers.schemas import AppleNotification, ProviderName
from dotory.schemas import NoNul, RequestModel, ResponseModel

LOOPBACK_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1|\[::1\])(:[0-9]+)?"
MAX_OFFSET_MS = timedelta(days=50 * 365) // timedelta(milliseconds=1)

Subject = Annotated[str, Field(min_length=1, max_length=255), NoNul]


@dataclass
class OffsetClock:
    offset: timedelta = timedelta()

    def __call__(self) -> datetime:
        return read_system_clock() + self.offset


class ClockOffset(RequestModel):
    offset_ms: float = Field(ge=-MAX_OFFSET_MS, le=MAX_OFFSET_MS)


class IdTokenRequest(RequestModel):
    provider: ProviderName
    subject: Subject
    nonce: str | None = Field(default=None, max_length=200)


class AppleNotificationRequest(RequestModel):
    subject: Subject


class IssuedIdToken(ResponseModel):
    id_token: str
    authorization_code: str | None


def create_control_router(clock: OffsetClock, providers: ProviderStandIn) -> APIRouter:
    router = APIRouter(prefix="/dev")

    @router.put("/clock", status_code=204)
    async def set_clock_offset(body: ClockOffset) -> None:
        clock.offset = timedelta(milliseconds=body.offset_ms)

    @router.post("/id-token", response_model_exclude_none=True)
    async def issue_id_token(body: IdTokenRequest) -> IssuedIdToken:
        claims = providers.build_claims(body.provider, body.subject, body.nonce)
        return IssuedIdToken(
            id_token=providers.sign_claims(claims),
            authorization_code=secrets.token_urlsafe() if body.provider == "apple" else None,
        )

    @router.post("/apple-notification")
    async def issue_apple_notification(body: AppleNotificationRequest) -> AppleNotification:
        claims = providers.build_notification_claims("consent-revoked", body.subject)
        return AppleNotification(payload=providers.sign_claims(claims))

    return router


def create_development_app(config: Config) -> FastAPI:
    clock = OffsetClock()
    providers = ProviderStandIn(config, clock, generate_signing_key())
    app = create_app(config, clock, httpx.MockTransport(providers.handle_request))
    app.include_router(create_control_router(clock, providers))
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=LOOPBACK_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    return app
