"""The API's error codes, their HTTP statuses and their OpenAPI descriptions."""

import math
from datetime import timedelta
from enum import StrEnum, auto
from typing import Any

from dotory.records.schemas import Record
from dotory.schemas import ResponseModel


class ErrorCode(StrEnum):
    INVALID_CREDENTIALS = auto()
    INVALID_RECOVERY_CODE = auto()
    INVALID_ID_TOKEN = auto()
    SESSION_EXPIRED = auto()
    ACCOUNT_DELETED = auto()
    WRONG_PASSWORD = auto()
    PASSWORD_NOT_SET = auto()
    NOT_FOUND = auto()
    RECORD_NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    LOGIN_ID_TAKEN = auto()
    REVISION_CONFLICT = auto()
    RECORD_DELETED = auto()
    CURSOR_INVALID = auto()
    BODY_TOO_LARGE = auto()
    VALIDATION_FAILED = auto()
    PASSWORD_TOO_COMMON = auto()
    RECORD_LIMIT_REACHED = auto()
    UNKNOWN_DISTRICT = auto()
    PROVIDER_NOT_CONFIGURED = auto()
    RATE_LIMITED = auto()
    INTERNAL_ERROR = auto()
    SERVICE_UNAVAILABLE = auto()
    PROVIDER_UNAVAILABLE = auto()


STATUSES_AND_MESSAGES = {
    ErrorCode.INVALID_CREDENTIALS: (401, "loginId or password is incorrect."),
    ErrorCode.INVALID_RECOVERY_CODE: (401, "loginId or recoveryCode is incorrect."),
    ErrorCode.INVALID_ID_TOKEN: (401, "The provider's token failed verification."),
    ErrorCode.SESSION_EXPIRED: (401, "The bearer token is missing, invalid, expired or revoked."),
    ErrorCode.ACCOUNT_DELETED: (401, "The bearer token's account no longer exists."),
    ErrorCode.WRONG_PASSWORD: (403, "currentPassword is incorrect."),
    ErrorCode.PASSWORD_NOT_SET: (403, "The account signs in through a provider."),
    ErrorCode.NOT_FOUND: (404, "No resource has this path."),
    ErrorCode.RECORD_NOT_FOUND: (404, "The account has no record with this id."),
    ErrorCode.METHOD_NOT_ALLOWED: (405, "This path does not support the HTTP method."),
    ErrorCode.LOGIN_ID_TAKEN: (409, "loginId is already in use."),
    ErrorCode.REVISION_CONFLICT: (409, "baseRevision is not the stored revision."),
    ErrorCode.RECORD_DELETED: (409, "The record with this id was deleted."),
    ErrorCode.CURSOR_INVALID: (410, "cursor cannot be resumed; pull again without it."),
    ErrorCode.BODY_TOO_LARGE: (413, "The request body exceeds 64 KB."),
    ErrorCode.VALIDATION_FAILED: (422, "The fields named in fieldErrors are invalid."),
    ErrorCode.PASSWORD_TOO_COMMON: (422, "The password is on the list of common passwords."),
    ErrorCode.RECORD_LIMIT_REACHED: (422, "The account holds the maximum of 100,000 records."),
    ErrorCode.UNKNOWN_DISTRICT: (422, "province and district do not name a catalog district."),
    ErrorCode.PROVIDER_NOT_CONFIGURED: (422, "The server has no settings for this provider."),
    ErrorCode.RATE_LIMITED: (429, "Too many attempts; retry after Retry-After seconds."),
    ErrorCode.INTERNAL_ERROR: (500, "The server failed to handle the request."),
    ErrorCode.SERVICE_UNAVAILABLE: (503, "The database is unavailable."),
    ErrorCode.PROVIDER_UNAVAILABLE: (503, "The provider's signing keys could not be fetched."),
}


class ErrorResponse(ResponseModel):
    """`fieldErrors` accompanies `validation_failed`; `record` accompanies `revision_conflict`."""

    code: ErrorCode
    message: str
    field_errors: dict[str, str] | None = None
    record: Record | None = None


class ApiError(Exception):
    """A refusal with a stable code. Its message is fixed, so it never echoes input."""

    def __init__(self, code: ErrorCode) -> None:
        super().__init__(code)
        self.status_code, message = STATUSES_AND_MESSAGES[code]
        self.body = ErrorResponse(code=code, message=message)
        self.headers = {"WWW-Authenticate": "Bearer"} if self.status_code == 401 else {}


class InvalidFieldsError(ApiError):
    def __init__(self, field_errors: dict[str, str]) -> None:
        super().__init__(ErrorCode.VALIDATION_FAILED)
        self.body.field_errors = field_errors


class RevisionConflictError(ApiError):
    def __init__(self, stored_record: Record) -> None:
        super().__init__(ErrorCode.REVISION_CONFLICT)
        self.body.record = stored_record


class RateLimitedError(ApiError):
    def __init__(self, retry_after: timedelta) -> None:
        super().__init__(ErrorCode.RATE_LIMITED)
        self.headers["Retry-After"] = str(math.ceil(retry_after.total_seconds()))


PUBLIC_ROUTE_ERRORS = (
    ErrorCode.BODY_TOO_LARGE,
    ErrorCode.VALIDATION_FAILED,
    ErrorCode.SERVICE_UNAVAILABLE,
)
PRIVATE_ROUTE_ERRORS = (ErrorCode.SESSION_EXPIRED, ErrorCode.ACCOUNT_DELETED, *PUBLIC_ROUTE_ERRORS)

ResponseDescriptions = dict[int | str, dict[str, Any]]


def describe_errors(*codes: ErrorCode) -> ResponseDescriptions:
    """Build a route's OpenAPI `responses`, listing `codes` under their statuses."""
    responses: ResponseDescriptions = {}
    for code in codes:
        status_code, message = STATUSES_AND_MESSAGES[code]
        response = responses.setdefault(status_code, {"model": ErrorResponse, "description": ""})
        response["description"] = f"{response['description']} `{code}`: {message}".lstrip()
        if code is ErrorCode.RATE_LIMITED:
            response["headers"] = {"Retry-After": {"schema": {"type": "integer"}}}
    return responses


def describe_public_errors(*codes: ErrorCode) -> ResponseDescriptions:
    return describe_errors(*PUBLIC_ROUTE_ERRORS, *codes)


def describe_private_errors(*codes: ErrorCode) -> ResponseDescriptions:
    return describe_errors(*PRIVATE_ROUTE_ERRORS, *codes)
