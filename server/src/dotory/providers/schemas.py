from typing import Literal

from pydantic import AwareDatetime, BaseModel, Field, Json

from dotory.auth.schemas import InitialTimezone
from dotory.schemas import RequestModel, ResponseModel

ProviderName = Literal["kakao", "google", "apple"]


class ProviderSignInRequest(RequestModel):
    id_token: str = Field(min_length=1, max_length=8192)
    nonce: str | None = Field(
        default=None, max_length=200, description="The raw nonce. Required for Kakao and Apple."
    )
    authorization_code: str | None = Field(
        default=None, max_length=1024, description="Apple only; needed to revoke on deletion."
    )
    timezone: InitialTimezone = None


class Nonce(ResponseModel):
    nonce: str


class AppleNotification(BaseModel):
    """Apple defines this body, so unknown keys are ignored."""

    payload: str = Field(min_length=1, max_length=8192)


class AppleEvent(BaseModel):
    type: str
    sub: str


class AppleNotificationClaims(BaseModel):
    iat: AwareDatetime
    # Apple is reported to send this object as a JSON string; both forms are accepted.
    events: AppleEvent | Json[AppleEvent]
