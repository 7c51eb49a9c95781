"""Sign-up, sign-in and recovery. Each hashes between two transactions, holding no connection."""

import hmac
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from dotory.account.models import UserRow
from dotory.auth.passwords import reject_common_password
from dotory.auth.recovery_codes import hash_recovery_code
from dotory.auth.schemas import AuthSession, PasswordSignInRequest, RecoveryRequest, SignUpRequest
from dotory.auth.sessions import end_all_sessions, start_session
from dotory.auth.throttling import Limits
from dotory.clock import resolve_timezone
from dotory.database import open_transaction
from dotory.errors import ApiError, ErrorCode
from dotory.resources import Resources


@dataclass(frozen=True)
class LoginAttempt:
    """A counted attempt. For an unknown login ID, every field but `limits` is None."""

    limits: Limits
    user_id: UUID | None
    password_hash: str | None
    recovery_code_hash: bytes | None


async def begin_login_attempt(
    resources: Resources, action: str, address: str, login_id: str
) -> LoginAttempt:
    async with open_transaction(resources.engine) as connection:
        result = await connection.execute(
            select(UserRow.id, UserRow.password_hash, UserRow.recovery_code_hash).where(
                func.lower(UserRow.login_id) == login_id.lower()
            )
        )
        user_id, password_hash, recovery_code_hash = result.first() or (None, None, None)
        limits = await resources.throttler.build_login_limits(
            connection, action, address, login_id, user_id
        )
        await resources.throttler.count_attempt(connection, limits)
    return LoginAttempt(limits, user_id, password_hash, recovery_code_hash)


async def start_password_session(
    resources: Resources, connection: AsyncConnection, user_id: UUID, address: str
) -> AuthSession:
    await resources.throttler.save_known_address(connection, user_id, address)
    return await start_session(connection, resources.tokens, user_id, resources.clock())


async def sign_up(resources: Resources, address: str, body: SignUpRequest) -> AuthSession:
    reject_common_password(body.password)
    async with open_transaction(resources.engine) as connection:
        limits = resources.throttler.build_address_limits("sign_up", address)
        await resources.throttler.count_attempt(connection, limits)
    password_hash = await resources.passwords.hash_password(body.password)
    async with open_transaction(resources.engine) as connection:
        user_id = await connection.scalar(
            insert(UserRow)
            .values(
                auth_provider="password",
                login_id=body.login_id,
                password_hash=password_hash,
                timezone=resolve_timezone(body.timezone),
                created_at=resources.clock(),
            )
            .on_conflict_do_nothing()
            .returning(UserRow.id)
        )
        if user_id is None:
            raise ApiError(ErrorCode.LOGIN_ID_TAKEN)
        return await start_password_session(resources, connection, user_id, address)


async def sign_in(resources: Resources, address: str, body: PasswordSignInRequest) -> AuthSession:
    attempt = await begin_login_attempt(resources, "sign_in", address, body.login_id)
    if not await resources.passwords.verify_password(body.password, attempt.password_hash):
        raise ApiError(ErrorCode.INVALID_CREDENTIALS)
    async with open_transaction(resources.engine) as connection:
        await resources.throttler.refund_attempt(connection, attempt.limits)
        # The password may have changed during verification, and must not change before commit.
        user_id = await connection.scalar(
            select(UserRow.id)
            .where(UserRow.id == attempt.user_id, UserRow.password_hash == attempt.password_hash)
            .with_for_update(read=True)
        )
        if user_id is None:
            raise ApiError(ErrorCode.INVALID_CREDENTIALS)
        return await start_password_session(resources, connection, user_id, address)


async def recover_account(resources: Resources, address: str, body: RecoveryRequest) -> AuthSession:
    reject_common_password(body.new_password)
    attempt = await begin_login_attempt(resources, "recovery", address, body.login_id)
    code_hash = hash_recovery_code(body.recovery_code)
    if not hmac.compare_digest(code_hash, attempt.recovery_code_hash or b""):
        raise ApiError(ErrorCode.INVALID_RECOVERY_CODE)
    password_hash = await resources.passwords.hash_password(body.new_password)
    async with open_transaction(resources.engine) as connection:
        await resources.throttler.refund_attempt(connection, attempt.limits)
        # Matching the code again makes it single-use under concurrent requests.
        user_id = await connection.scalar(
            update(UserRow)
            .where(UserRow.id == attempt.user_id, UserRow.recovery_code_hash == code_hash)
            .values(password_hash=password_hash, recovery_code_hash=None)
            .returning(UserRow.id)
        )
        if user_id is None:
            raise ApiError(ErrorCode.INVALID_RECOVERY_CODE)
        await end_all_sessions(connection, user_id)
        return await start_password_session(resources, connection, user_id, address)
