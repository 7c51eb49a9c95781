from datetime import datetime

import structlog
from sqlalchemy import delete, select, tuple_
from sqlalchemy.ext.asyncio import AsyncEngine

from dotory.models import metadata

logger = structlog.get_logger()

BATCH_SIZE = 10_000
EXPIRING_TABLES = [table for table in metadata.sorted_tables if "expires_at" in table.columns]


async def delete_expired_rows(engine: AsyncEngine, now: datetime) -> None:
    """Delete a batch of the rows past their `expires_at` from each table that has that column."""
    for table in EXPIRING_TABLES:
        # Skipping locked rows keeps this job out of deadlocks with requests.
        expired_keys = (
            select(*table.primary_key)
            .where(table.c.expires_at <= now)
            .limit(BATCH_SIZE)
            .with_for_update(skip_locked=True)
        )
        async with engine.begin() as connection:
            result = await connection.execute(
                delete(table).where(tuple_(*table.primary_key).in_(expired_keys))
            )
        if result.rowcount:
            logger.info("expired_rows_deleted", table=table.name, row_count=result.rowcount)
