"""The pull side of sync: pages of changes and their cursors."""

import re

from pydantic_core import to_json
from sqlalchemy import func, update
from sqlalchemy.ext.asyncio import AsyncConnection

from dotory.account.models import UserRow
from dotory.auth.context import UserContext
from dotory.errors import ApiError, ErrorCode
from dotory.records.queries import SELECT_CHANGES
from dotory.records.schemas import Record

CURSOR_PATTERN = re.compile(r"(?P<epoch>[0-9a-f]{32})\.(?P<change_number>[0-9]{1,18})")
RECORD_KEYS = [field.alias for field in Record.model_fields.values()]


def format_cursor(context: UserContext, change_number: int) -> str:
    return f"{context.sync_epoch.hex}.{change_number}"


def parse_cursor(context: UserContext, cursor: str) -> int:
    match = CURSOR_PATTERN.fullmatch(cursor)
    if (
        match is None
        or match["epoch"] != context.sync_epoch.hex
        or int(match["change_number"]) > context.change_number
    ):
        raise ApiError(ErrorCode.CURSOR_INVALID)
    return int(match["change_number"])


async def list_changes(context: UserContext, cursor: str | None, limit: int) -> bytes:
    """Return a RecordPage as JSON. It builds no model for each row, because that is slow."""
    after_change_number = parse_cursor(context, cursor) if cursor else 0
    result = await context.connection.execute(
        SELECT_CHANGES,
        {
            "owner_id": context.user_id,
            "after_change_number": after_change_number,
            "row_count": limit + 1,
        },
    )
    rows = result.all()
    page = rows[:limit]
    last_change_number = page[-1].change_number if page else after_change_number
    # Each row starts with the fields of Record, in order; zip drops the columns after them.
    records = [dict(zip(RECORD_KEYS, row, strict=False)) for row in page if not row.is_deleted]
    return to_json(
        {
            "records": records,
            "deletedIds": [row.id for row in page if row.is_deleted],
            "cursor": format_cursor(context, last_change_number),
            "hasMore": len(rows) > limit,
        }
    )


async def invalidate_all_cursors(connection: AsyncConnection) -> int:
    """Force a full pull on every device, and return the number of accounts.

    A restore rewinds change numbers, and later writes reuse them, so an old cursor would
    look valid and skip those writes.
    """
    result = await connection.execute(update(UserRow).values(sync_epoch=func.gen_random_uuid()))
    return result.rowcount
