"""Field types for credentials."""

import unicodedata
from typing import Annotated

from pydantic import AfterValidator, BeforeValidator, Field
from pydantic_core import PydanticCustomError


def normalize_password(value: object) -> object:
    """Compose Hangul, because keyboards differ in the Unicode form that they send."""
    return unicodedata.normalize("NFC", value) if isinstance(value, str) else value


def require_letter_and_digit(password: str) -> str:
    if not (any(map(str.isalpha, password)) and any(map(str.isdecimal, password))):
        raise PydanticCustomError(
            "letter_and_digit_required", "Password must contain a letter and a digit"
        )
    return password


LoginId = Annotated[str, Field(min_length=4, max_length=20, pattern=r"^[A-Za-z0-9_]+$")]
Password = Annotated[str, Field(min_length=1, max_length=128), BeforeValidator(normalize_password)]
NewPassword = Annotated[
    str,
    Field(min_length=8, max_length=128, description="Contains a letter and a digit."),
    BeforeValidator(normalize_password),
    AfterValidator(require_letter_and_digit),
]
