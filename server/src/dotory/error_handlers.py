"""Turns every exception into an ErrorResponse that contains none of the request's input."""

from collections.abc import Mapping
from typing import Any

import structlog
from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from pydantic.alias_generators import to_camel
from starlette.exceptions import HTTPException

from dotory.database import DatabaseUnavailableError
from dotory.errors import ApiError, ErrorCode, InvalidFieldsError

logger = structlog.get_logger()

FIELD_CODE_BY_PYDANTIC_TYPE = {
    "missing": "required",
    "string_too_short": "too_short",
    "string_too_long": "too_long",
    "string_unicode": "invalid_character",
    "string_pattern_mismatch": "invalid_character",
    "greater_than": "too_small",
    "greater_than_equal": "too_small",
    "less_than_equal": "too_large",
}
# The error types that this package's validators raise, which are already field codes.
CUSTOM_FIELD_CODES = {
    "required",
    "unknown",
    "not_allowed",
    "too_early",
    "invalid_character",
    "letter_and_digit_required",
}
ERROR_CODE_BY_HTTP_STATUS = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.BODY_TOO_LARGE,
}


def build_error_response(error: ApiError) -> Response:
    return Response(
        error.body.model_dump_json(by_alias=True, exclude_unset=True),
        status_code=error.status_code,
        headers=error.headers,
        media_type="application/json",
    )


def get_field_error(detail: Mapping[str, Any]) -> tuple[str, str]:
    """Reduce one Pydantic error to a field name and a code."""
    error_type, location = detail["type"], detail["loc"]
    if error_type == "extra_forbidden":
        # The name of an unknown key is input too.
        return "body", "unknown_field"
    # Pydantic reports a rejected default under the field's Python name instead of its alias.
    field = to_camel(location[1]) if location[1:] and isinstance(location[1], str) else "body"
    if error_type in CUSTOM_FIELD_CODES:
        return field, error_type
    return field, FIELD_CODE_BY_PYDANTIC_TYPE.get(error_type, "invalid")


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> Response:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> Response:
        return build_error_response(InvalidFieldsError(dict(map(get_field_error, error.errors()))))

    @app.exception_handler(HTTPException)
    async def handle_http_exception(_request: Request, error: HTTPException) -> Response:
        # The only other status that FastAPI raises is 400, for a body that it cannot decode.
        code = ERROR_CODE_BY_HTTP_STATUS.get(error.status_code)
        api_error = ApiError(code) if code else InvalidFieldsError({"body": "invalid"})
        api_error.headers.update(error.headers or {})
        return build_error_response(api_error)

    @app.exception_handler(DatabaseUnavailableError)
    async def handle_database_outage(_request: Request, error: Exception) -> Response:
        logger.warning("database_unavailable", error_type=type(error.__cause__).__name__)
        return build_error_response(ApiError(ErrorCode.SERVICE_UNAVAILABLE))
