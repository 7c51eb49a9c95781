from datetime import date
from typing import Annotated

from pydantic import AfterValidator, Field, StrictBool
from pydantic_core import PydanticCustomError

from dotory.auth.fields import NewPassword, Password
from dotory.clock import TIMEZONE_NAMES
from dotory.schemas import RequestModel, ResponseModel


def require_known_timezone(name: str) -> str:
    if name not in TIMEZONE_NAMES:
        raise PydanticCustomError("unknown", "timezone must be an IANA time zone name")
    return name


TimezoneName = Annotated[str, Field(max_length=100), AfterValidator(require_known_timezone)]


class Settings(ResponseModel):
    auto_location: bool
    notifications: bool
    timezone: str
    last_auto_check_date: date | None


class SettingsUpdate(RequestModel):
    auto_location: StrictBool | None = None
    notifications: StrictBool | None = None
    timezone: TimezoneName | None = None


class PasswordChange(RequestModel):
    current_password: Password
    new_password: NewPassword


class RecoveryCodeRequest(RequestModel):
    current_password: Password


class RecoveryCode(ResponseModel):
    recovery_code: str
