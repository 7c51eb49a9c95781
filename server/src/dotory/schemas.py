"""Base models and field types shared by every feature's schemas."""

import datetime
import re
from typing import Annotated

from pydantic import AfterValidator, BaseModel, BeforeValidator, ConfigDict
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

ISO_DATE_PREFIX = re.compile(r"[0-9]{4}-[0-9]{2}-[0-9]{2}")


class RequestModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, extra="forbid")


class ResponseModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, validate_by_alias=False
    )


def reject_nul(text: str) -> str:
    if "\0" in text:
        raise PydanticCustomError("invalid_character", "Text must not contain NUL")
    return text


def require_iso_date_prefix(value: object) -> object:
    """Refuse Unix timestamps, which Pydantic would otherwise convert to dates."""
    if not (isinstance(value, str) and ISO_DATE_PREFIX.match(value)):
        raise PydanticCustomError("invalid", "Value must start with YYYY-MM-DD")
    return value


# PostgreSQL cannot store NUL. Pydantic refuses lone surrogates in any string with a length
# constraint, so every request string has one.
NoNul = AfterValidator(reject_nul)
IsoFormat = BeforeValidator(require_iso_date_prefix)
CalendarDate = Annotated[datetime.date, IsoFormat]
