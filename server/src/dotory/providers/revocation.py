"""Ends a deleted account's link to Kakao or Apple. The API writes rows; the worker sends them."""

from datetime import datetime, timedelta
from typing import Any

import httpx
import structlog
from cryptography.fernet import InvalidToken
from sqlalchemy import ColumnElement, Row, and_, delete, insert, select, update
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine

from dotory.clock import Clock
from dotory.config import WorkerConfig
from dotory.errors import ApiError, ErrorCode
from dotory.providers import apple, kakao
from dotory.providers.http import describe_provider_error
from dotory.providers.models import RevocationRow

logger = structlog.get_logger()

FIRST_RETRY_DELAY = timedelta(minutes=1)
MAX_RETRY_DELAY = timedelta(hours=6)
MAX_DOUBLING_COUNT = 10
REVOCATION_LIFETIME = timedelta(days=30)


def match_revocation(provider: str, subject: str) -> ColumnElement[bool]:
    return and_(RevocationRow.provider == provider, RevocationRow.subject == subject)


async def schedule_revocation(
    connection: AsyncConnection,
    provider: str,
    subject: str,
    encrypted_apple_grant: bytes | None,
    now: datetime,
) -> None:
    """Queue a revocation, unless the server holds nothing with which to revoke."""
    if provider == "kakao" or encrypted_apple_grant is not None:
        await connection.execute(
            insert(RevocationRow).values(
                provider=provider,
                subject=subject,
                encrypted_apple_grant=encrypted_apple_grant,
                next_attempt_at=now,
                expires_at=now + REVOCATION_LIFETIME,
            )
        )


async def delete_revocation(connection: AsyncConnection, provider: str, subject: str) -> None:
    await connection.execute(delete(RevocationRow).where(match_revocation(provider, subject)))


async def send_revocation(
    client: httpx.AsyncClient, config: WorkerConfig, row: Row[Any], now: datetime
) -> None:
    if row.provider == "kakao" and config.kakao:
        await kakao.unlink_user(client, config.kakao, row.subject)
    elif row.provider == "apple" and config.apple:
        await apple.revoke_grant(client, config.apple, row.encrypted_apple_grant, now)
    else:
        raise ApiError(ErrorCode.PROVIDER_NOT_CONFIGURED)


async def postpone_revocation(connection: AsyncConnection, row: Row[Any], now: datetime) -> None:
    delay = FIRST_RETRY_DELAY * 2 ** min(row.attempt_count, MAX_DOUBLING_COUNT)
    await connection.execute(
        update(RevocationRow)
        .where(match_revocation(row.provider, row.subject))
        .values(
            attempt_count=row.attempt_count + 1, next_attempt_at=now + min(delay, MAX_RETRY_DELAY)
        )
    )


async def send_due_revocations(
    engine: AsyncEngine, client: httpx.AsyncClient, config: WorkerConfig, clock: Clock
) -> None:
    # The row stays locked during the call, so two workers never send the same revocation.
    lock_next_due_row = (
        select(RevocationRow)
        .where(RevocationRow.next_attempt_at <= clock())
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    while True:
        async with engine.begin() as connection:
            row = (await connection.execute(lock_next_due_row)).first()
            if row is None:
                return
            try:
                await send_revocation(client, config, row, clock())
            except (httpx.HTTPError, ApiError, InvalidToken, ValueError) as error:
                logger.warning(
                    "revocation_failed", provider=row.provider, **describe_provider_error(error)
                )
                await postpone_revocation(connection, row, clock())
            else:
                logger.info("revocation_sent", provider=row.provider)
                await delete_revocation(connection, row.provider, row.subject)
