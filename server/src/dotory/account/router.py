from fastapi import APIRouter

from dotory.account import credentials, service
from dotory.account.schemas import (
    PasswordChange,
    RecoveryCode,
    RecoveryCodeRequest,
    Settings,
    SettingsUpdate,
)
from dotory.auth.dependencies import SessionDependency, UserContextDependency
from dotory.errors import ErrorCode, describe_private_errors
from dotory.resources import ResourcesDependency

router = APIRouter(tags=["account"])

PASSWORD_ERRORS = (ErrorCode.WRONG_PASSWORD, ErrorCode.PASSWORD_NOT_SET, ErrorCode.RATE_LIMITED)


@router.get("/settings", responses=describe_private_errors())
async def get_settings(context: UserContextDependency) -> Settings:
    return await service.get_settings(context)


@router.put("/settings", responses=describe_private_errors())
async def update_settings(context: UserContextDependency, body: SettingsUpdate) -> Settings:
    """Change the settings that the body names, and keep the others."""
    return await service.update_settings(context, body)


@router.put(
    "/account/password",
    status_code=204,
    responses=describe_private_errors(*PASSWORD_ERRORS, ErrorCode.PASSWORD_TOO_COMMON),
)
async def change_password(
    resources: ResourcesDependency, session: SessionDependency, body: PasswordChange
) -> None:
    """Change the password, end the other sessions and invalidate the recovery code."""
    await credentials.change_password(resources, session, body)


@router.post("/account/recovery-code", responses=describe_private_errors(*PASSWORD_ERRORS))
async def create_recovery_code(
    resources: ResourcesDependency, session: SessionDependency, body: RecoveryCodeRequest
) -> RecoveryCode:
    """Issue a single-use recovery code, which replaces any earlier one."""
    return await credentials.create_recovery_code(resources, session, body.current_password)


@router.delete("/account", status_code=204, responses=describe_private_errors())
async def delete_account(context: UserContextDependency) -> None:
    """Delete the account with all its data and sessions."""
    await service.delete_account(context.connection, context.user_id, context.now)
