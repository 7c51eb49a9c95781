"""Account actions that require the current password."""

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncConnection

from dotory.account.models import UserRow
from dotory.account.schemas import PasswordChange, RecoveryCode
from dotory.auth.context import load_user_context
from dotory.auth.passwords import reject_common_password
from dotory.auth.recovery_codes import generate_recovery_code, hash_recovery_code
from dotory.auth.sessions import end_other_sessions
from dotory.auth.tokens import SessionKey
from dotory.database import open_transaction
from dotory.errors import ApiError, ErrorCode
from dotory.resources import Resources


async def verify_current_password(resources: Resources, session: SessionKey, password: str) -> str:
    """Check the session and `password`, and return the hash that `password` matched."""
    limits = resources.throttler.build_session_limits(session.session_id)
    async with open_transaction(resources.engine) as connection:
        await load_user_context(connection, session, resources.clock(), is_write=False)
        password_hash = await connection.scalar(
            select(UserRow.password_hash).where(UserRow.id == session.user_id)
        )
        if password_hash is None:
            raise ApiError(ErrorCode.PASSWORD_NOT_SET)
        await resources.throttler.count_attempt(connection, limits)
    if not await resources.passwords.verify_password(password, password_hash):
        raise ApiError(ErrorCode.WRONG_PASSWORD)
    async with open_transaction(resources.engine) as connection:
        await resources.throttler.refund_attempt(connection, limits)
    return password_hash


async def update_credentials(
    connection: AsyncConnection, session: SessionKey, verified_hash: str, **values: object
) -> None:
    """Set `values` on the user, unless the password has changed since it was verified."""
    result = await connection.execute(
        update(UserRow)
        .where(UserRow.id == session.user_id, UserRow.password_hash == verified_hash)
        .values(values)
    )
    if result.rowcount == 0:
        raise ApiError(ErrorCode.WRONG_PASSWORD)


async def change_password(resources: Resources, session: SessionKey, body: PasswordChange) -> None:
    verified_hash = await verify_current_password(resources, session, body.current_password)
    reject_common_password(body.new_password)
    new_hash = await resources.passwords.hash_password(body.new_password)
    async with open_transaction(resources.engine) as connection:
        await update_credentials(
            connection, session, verified_hash, password_hash=new_hash, recovery_code_hash=None
        )
        await end_other_sessions(connection, session)


async def create_recovery_code(
    resources: Resources, session: SessionKey, current_password: str
) -> RecoveryCode:
    verified_hash = await verify_current_password(resources, session, current_password)
    code = generate_recovery_code()
    async with open_transaction(resources.engine) as connection:
        await update_credentials(
            connection, session, verified_hash, recovery_code_hash=hash_recovery_code(code)
        )
    return RecoveryCode(recovery_code=code)
