from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from dotory.auth.fields import LoginId, NewPassword, Password
from dotory.schemas import RequestModel, ResponseModel

InitialTimezone = Annotated[
    str | None,
    Field(max_length=100, description="IANA name. An absent or unknown one means Asia/Seoul."),
]


class SignUpRequest(RequestModel):
    login_id: LoginId
    password: NewPassword
    timezone: InitialTimezone = None


class PasswordSignInRequest(RequestModel):
    login_id: LoginId
    password: Password


class RecoveryRequest(RequestModel):
    login_id: LoginId
    recovery_code: str = Field(min_length=1, max_length=100)
    new_password: NewPassword


class User(ResponseModel):
    id: UUID
    auth_provider: Literal["kakao", "google", "apple", "password"]
    login_id: str | None
    created_at: datetime
    timezone: str


class AuthSession(ResponseModel):
    token: str
    user: User
