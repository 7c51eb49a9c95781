from fastapi import APIRouter

from dotory.auth import service, sessions
from dotory.auth.dependencies import ClientAddressDependency, UserContextDependency
from dotory.auth.schemas import AuthSession, PasswordSignInRequest, RecoveryRequest, SignUpRequest
from dotory.errors import ErrorCode, describe_private_errors, describe_public_errors
from dotory.resources import ResourcesDependency

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post(
    "/signup",
    status_code=201,
    responses=describe_public_errors(
        ErrorCode.LOGIN_ID_TAKEN, ErrorCode.PASSWORD_TOO_COMMON, ErrorCode.RATE_LIMITED
    ),
)
async def sign_up(
    resources: ResourcesDependency, address: ClientAddressDependency, body: SignUpRequest
) -> AuthSession:
    """Create an ID and password account."""
    return await service.sign_up(resources, address, body)


@router.post(
    "/password",
    responses=describe_public_errors(ErrorCode.INVALID_CREDENTIALS, ErrorCode.RATE_LIMITED),
)
async def sign_in_with_password(
    resources: ResourcesDependency, address: ClientAddressDependency, body: PasswordSignInRequest
) -> AuthSession:
    """Sign in. An unknown ID and a wrong password get the same response."""
    return await service.sign_in(resources, address, body)


@router.post(
    "/recover",
    responses=describe_public_errors(
        ErrorCode.INVALID_RECOVERY_CODE, ErrorCode.PASSWORD_TOO_COMMON, ErrorCode.RATE_LIMITED
    ),
)
async def recover_account(
    resources: ResourcesDependency, address: ClientAddressDependency, body: RecoveryRequest
) -> AuthSession:
    """Spend the recovery code to set a new password. Every earlier session ends."""
    return await service.recover_account(resources, address, body)


@router.post("/refresh", responses=describe_private_errors())
async def refresh_session(
    resources: ResourcesDependency, context: UserContextDependency
) -> AuthSession:
    """Issue a new 90-day token for this session. The old token works until it expires."""
    return await sessions.refresh_session(context, resources.tokens)


@router.post("/signout", status_code=204, responses=describe_private_errors())
async def sign_out(context: UserContextDependency) -> None:
    """End this session, which revokes all of its tokens."""
    await sessions.end_session(context)
