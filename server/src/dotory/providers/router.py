from fastapi import APIRouter, Response

from dotory.auth.dependencies import ClientAddressDependency
from dotory.auth.schemas import AuthSession
from dotory.errors import ErrorCode, describe_public_errors
from dotory.providers import service
from dotory.providers.schemas import AppleNotification, Nonce, ProviderName, ProviderSignInRequest
from dotory.resources import ResourcesDependency

router = APIRouter(prefix="/auth", tags=["auth"])

VERIFICATION_RESPONSES = describe_public_errors(
    ErrorCode.INVALID_ID_TOKEN, ErrorCode.PROVIDER_NOT_CONFIGURED, ErrorCode.PROVIDER_UNAVAILABLE
)


@router.post("/nonce", responses=describe_public_errors(ErrorCode.RATE_LIMITED))
async def create_nonce(resources: ResourcesDependency, address: ClientAddressDependency) -> Nonce:
    """Issue a nonce for one Kakao or Apple sign-in within the next 10 minutes."""
    return await service.create_nonce(resources, address)


@router.post("/apple/notifications", response_class=Response, responses=VERIFICATION_RESPONSES)
async def receive_apple_notification(
    resources: ResourcesDependency, body: AppleNotification
) -> None:
    """Receive Apple's server-to-server notification. It ends sessions and deletes no data."""
    await service.handle_apple_notification(resources, body.payload)


@router.post("/{provider}", responses=VERIFICATION_RESPONSES)
async def sign_in_with_provider(
    resources: ResourcesDependency, provider: ProviderName, body: ProviderSignInRequest
) -> AuthSession:
    """Sign in with a provider's ID token, creating the account on first use."""
    return await service.sign_in(resources, provider, body)
