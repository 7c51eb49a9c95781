from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, insert, select, update
from sqlalchemy.ext.asyncio import AsyncConnection

from dotory.account.models import UserRow
from dotory.auth.context import UserContext
from dotory.auth.models import SessionRow
from dotory.auth.schemas import AuthSession, User
from dotory.auth.tokens import SessionKey, TokenCodec
from dotory.database import get_response_columns

SESSION_LIFETIME = timedelta(days=90)


async def issue_token(
    connection: AsyncConnection, tokens: TokenCodec, session: SessionKey, expires_at: datetime
) -> AuthSession:
    result = await connection.execute(
        select(*get_response_columns(UserRow, User)).where(UserRow.id == session.user_id)
    )
    user = User.model_validate(result.mappings().one())
    return AuthSession(token=tokens.encode_token(session, expires_at), user=user)


async def start_session(
    connection: AsyncConnection, tokens: TokenCodec, user_id: UUID, now: datetime
) -> AuthSession:
    session = SessionKey(user_id, uuid4())
    expires_at = now + SESSION_LIFETIME
    await connection.execute(
        insert(SessionRow).values(
            user_id=user_id, id=session.session_id, created_at=now, expires_at=expires_at
        )
    )
    return await issue_token(connection, tokens, session, expires_at)


async def refresh_session(context: UserContext, tokens: TokenCodec) -> AuthSession:
    expires_at = context.now + SESSION_LIFETIME
    await context.connection.execute(
        update(SessionRow)
        .where(SessionRow.user_id == context.user_id, SessionRow.id == context.session_id)
        .values(expires_at=expires_at)
    )
    session = SessionKey(context.user_id, context.session_id)
    return await issue_token(context.connection, tokens, session, expires_at)


async def end_session(context: UserContext) -> None:
    await context.connection.execute(
        delete(SessionRow).where(
            SessionRow.user_id == context.user_id, SessionRow.id == context.session_id
        )
    )


async def end_other_sessions(connection: AsyncConnection, session: SessionKey) -> None:
    await connection.execute(
        delete(SessionRow).where(
            SessionRow.user_id == session.user_id, SessionRow.id != session.session_id
        )
    )


async def end_all_sessions(connection: AsyncConnection, user_id: UUID) -> None:
    await connection.execute(delete(SessionRow).where(SessionRow.user_id == user_id))
