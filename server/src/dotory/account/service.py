from datetime import datetime
from uuid import UUID

from sqlalchemy import RowMapping, delete, select, update
from sqlalchemy.ext.asyncio import AsyncConnection

from dotory.account.models import UserRow
from dotory.account.schemas import Settings, SettingsUpdate
from dotory.auth.context import OWNER_ID, UserContext
from dotory.database import get_response_columns
from dotory.errors import ApiError, ErrorCode
from dotory.providers.revocation import schedule_revocation

SETTINGS_COLUMNS = get_response_columns(UserRow, Settings)
IS_OWNER = UserRow.id == OWNER_ID
SELECT_SETTINGS = select(*SETTINGS_COLUMNS).where(IS_OWNER)
UPDATE_SETTINGS = update(UserRow).where(IS_OWNER).returning(*SETTINGS_COLUMNS)


def parse_settings(row: RowMapping | None) -> Settings:
    if row is None:
        raise ApiError(ErrorCode.ACCOUNT_DELETED)
    return Settings.model_validate(row)


async def get_settings(context: UserContext) -> Settings:
    result = await context.connection.execute(SELECT_SETTINGS, {"owner_id": context.user_id})
    return parse_settings(result.mappings().first())


async def update_settings(context: UserContext, body: SettingsUpdate) -> Settings:
    changes = body.model_dump(exclude_none=True)
    if not changes:
        return await get_settings(context)
    result = await context.connection.execute(
        UPDATE_SETTINGS, {"owner_id": context.user_id, **changes}
    )
    return parse_settings(result.mappings().first())


async def delete_account(connection: AsyncConnection, user_id: UUID, now: datetime) -> None:
    """Delete the user, which cascades to every row it owns, and queue the provider revocation."""
    result = await connection.execute(
        delete(UserRow)
        .where(UserRow.id == user_id)
        .returning(UserRow.auth_provider, UserRow.provider_subject, UserRow.encrypted_apple_grant)
    )
    row = result.first()
    if row is None:
        raise ApiError(ErrorCode.ACCOUNT_DELETED)
    provider, subject, encrypted_apple_grant = row
    if subject is not None:
        await schedule_revocation(connection, provider, subject, encrypted_apple_grant, now)
