from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, exists, select, update
from sqlalchemy.ext.asyncio import AsyncConnection

from dotory.account.models import UserRow
from dotory.auth.models import SessionRow
from dotory.auth.tokens import SessionKey
from dotory.errors import ApiError, ErrorCode

OWNER_ID = bindparam("owner_id", type_=UserRow.id.type)
HAS_SESSION = exists().where(
    SessionRow.user_id == OWNER_ID, SessionRow.id == bindparam("session_id")
)
CONTEXT_COLUMNS = (HAS_SESSION, UserRow.timezone, UserRow.sync_epoch, UserRow.last_change_number)

SELECT_USER = select(*CONTEXT_COLUMNS).where(UserRow.id == OWNER_ID)
LOCK_USER = (
    update(UserRow)
    .where(UserRow.id == OWNER_ID)
    .values(last_change_number=UserRow.last_change_number + 1)
    .returning(*CONTEXT_COLUMNS)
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
    change_number: int


async def load_user_context(
    connection: AsyncConnection, session: SessionKey, now: datetime, *, is_write: bool
) -> UserContext:
    """Check the session. A write also locks the user's row and takes the next change number.

    The lock keeps concurrent writes from both missing a count threshold, and makes changes
    commit in the order of their numbers, so a pull never skips one.
    """
    result = await connection.execute(
        LOCK_USER if is_write else SELECT_USER,
        {"owner_id": session.user_id, "session_id": session.session_id},
    )
    row = result.first()
    if row is None:
        raise ApiError(ErrorCode.ACCOUNT_DELETED)
    has_session, timezone, sync_epoch, change_number = row
    if not has_session:
        raise ApiError(ErrorCode.SESSION_EXPIRED)
    return UserContext(
        connection, now, session.user_id, session.session_id, timezone, sync_epoch, change_number
    )
