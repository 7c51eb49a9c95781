from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import and_, bindparam, select, update
from sqlalchemy.ext.asyncio import AsyncConnection

from dotory.account.models import UserRow
from dotory.auth.models import SessionRow
from dotory.auth.tokens import SessionKey
from dotory.errors import ApiError, ErrorCode

SELECT_USER_WITH_SESSION = (
    select(UserRow.timezone, UserRow.sync_epoch, UserRow.last_change_number, SessionRow.id)
    .outerjoin(
        SessionRow, and_(SessionRow.user_id == UserRow.id, SessionRow.id == bindparam("session_id"))
    )
    .where(UserRow.id == bindparam("owner_id"))
)
INCREMENT_CHANGE_NUMBER = (
    update(UserRow)
    .where(UserRow.id == bindparam("owner_id"))
    .values(last_change_number=UserRow.last_change_number + 1)
    .returning(UserRow.last_change_number)
)


@dataclass(frozen=True)
class UserContext:
    """An authenticated request: its transaction, its user and its time."""

    connection: AsyncConnection
    now: datetime
    user_id: UUID
    session_id: UUID
    timezone: str
    sync_epoch: UUID
    last_change_number: int


async def load_user_context(
    connection: AsyncConnection, session: SessionKey, now: datetime
) -> UserContext:
    result = await connection.execute(
        SELECT_USER_WITH_SESSION, {"owner_id": session.user_id, "session_id": session.session_id}
    )
    row = result.first()
    if row is None:
        raise ApiError(ErrorCode.ACCOUNT_DELETED)
    timezone, sync_epoch, last_change_number, session_id = row
    if session_id is None:
        raise ApiError(ErrorCode.SESSION_EXPIRED)
    return UserContext(
        connection, now, session.user_id, session_id, timezone, sync_epoch, last_change_number
    )


async def lock_user(context: UserContext) -> int:
    """Lock the user's row until commit, and return the number of this change.

    The lock keeps concurrent writes from both missing a count threshold, and makes changes
    commit in the order of their numbers, so a pull never skips one.
    """
    change_number = await context.connection.scalar(
        INCREMENT_CHANGE_NUMBER, {"owner_id": context.user_id}
    )
    if change_number is None:
        raise ApiError(ErrorCode.ACCOUNT_DELETED)
    return change_number
