import hashlib
import secrets
from datetime import timedelta

import httpx
import structlog
from pydantic import ValidationError
from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert

from dotory.account.models import UserRow
from dotory.auth.models import SessionRow
from dotory.auth.schemas import AuthSession
from dotory.auth.sessions import start_session
from dotory.clock import resolve_timezone
from dotory.database import open_transaction
from dotory.errors import ApiError, ErrorCode
from dotory.providers import apple
from dotory.providers.http import describe_provider_error
from dotory.providers.models import NonceRow
from dotory.providers.revocation import delete_revocation
from dotory.providers.schemas import (
    AppleNotificationClaims,
    Nonce,
    ProviderName,
    ProviderSignInRequest,
)
from dotory.providers.verification import ProviderVerifier
from dotory.resources import Resources

logger = structlog.get_logger()

NONCE_LIFETIME = timedelta(minutes=10)
# Apple's documentation and its developers' reports spell the deletion event differently.
SESSION_ENDING_APPLE_EVENTS = {"consent-revoked", "account-deleted", "account-delete"}
ISSUED_AT_RESOLUTION = timedelta(seconds=1)


def get_verifier(resources: Resources, provider: ProviderName) -> ProviderVerifier:
    if provider not in resources.verifiers:
        raise ApiError(ErrorCode.PROVIDER_NOT_CONFIGURED)
    return resources.verifiers[provider]


def hash_nonce(nonce: str) -> bytes:
    return hashlib.sha256(nonce.encode()).digest()


async def create_nonce(resources: Resources, address: str) -> Nonce:
    nonce = secrets.token_urlsafe(32)
    async with open_transaction(resources.engine) as connection:
        limits = resources.throttler.build_address_limits("nonce", address)
        await resources.throttler.count_attempt(connection, limits)
        await connection.execute(
            insert(NonceRow).values(
                nonce_hash=hash_nonce(nonce), expires_at=resources.clock() + NONCE_LIFETIME
            )
        )
    return Nonce(nonce=nonce)


async def consume_nonce(resources: Resources, nonce: str) -> None:
    async with open_transaction(resources.engine) as connection:
        result = await connection.execute(
            delete(NonceRow).where(
                NonceRow.nonce_hash == hash_nonce(nonce), NonceRow.expires_at > resources.clock()
            )
        )
    if result.rowcount == 0:
        raise ApiError(ErrorCode.INVALID_ID_TOKEN)


async def exchange_apple_code(resources: Resources, client_id: str, code: str) -> bytes | None:
    """Return the encrypted grant. Only revocation needs it, so a failure never blocks sign-in."""
    assert resources.config.apple is not None
    try:
        return await apple.fetch_encrypted_grant(
            resources.provider_client, resources.config.apple, client_id, code, resources.clock()
        )
    except (httpx.HTTPError, ValueError) as error:
        logger.warning("apple_code_exchange_failed", **describe_provider_error(error))
        return None


async def sign_in(
    resources: Resources, provider: ProviderName, body: ProviderSignInRequest
) -> AuthSession:
    verifier = get_verifier(resources, provider)
    claims = await verifier.verify_id_token(body.id_token, body.nonce)
    if verifier.provider.nonce_format is not None:
        await consume_nonce(resources, body.nonce or "")
    encrypted_grant = None
    if provider == "apple" and body.authorization_code:
        encrypted_grant = await exchange_apple_code(
            resources, claims["aud"], body.authorization_code
        )

    new_user = insert(UserRow).values(
        auth_provider=provider,
        provider_subject=claims["sub"],
        encrypted_apple_grant=encrypted_grant,
        timezone=resolve_timezone(body.timezone),
        created_at=resources.clock(),
    )
    latest_grant = func.coalesce(
        new_user.excluded.encrypted_apple_grant, UserRow.encrypted_apple_grant
    )
    async with open_transaction(resources.engine) as connection:
        result = await connection.execute(
            new_user.on_conflict_do_update(
                index_elements=[UserRow.auth_provider, UserRow.provider_subject],
                set_={"encrypted_apple_grant": latest_grant},
            ).returning(UserRow.id)
        )
        # A revocation left by an earlier deletion would unlink this new account.
        await delete_revocation(connection, provider, claims["sub"])
        return await start_session(
            connection, resources.tokens, result.scalar_one(), resources.clock()
        )


async def handle_apple_notification(resources: Resources, payload: str) -> None:
    claims = await get_verifier(resources, "apple").verify_notification(payload)
    try:
        notification = AppleNotificationClaims.model_validate(claims)
    except ValidationError as error:
        raise ApiError(ErrorCode.INVALID_ID_TOKEN) from error
    if notification.events.type not in SESSION_ENDING_APPLE_EVENTS:
        return
    user_id = select(UserRow.id).where(
        UserRow.auth_provider == "apple", UserRow.provider_subject == notification.events.sub
    )
    async with open_transaction(resources.engine) as connection:
        # Later sessions stay, so a delayed or replayed notification cannot end them.
        await connection.execute(
            delete(SessionRow).where(
                SessionRow.user_id == user_id.scalar_subquery(),
                SessionRow.created_at < notification.iat + ISSUED_AT_RESOLUTION,
            )
        )
