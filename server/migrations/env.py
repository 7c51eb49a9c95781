import asyncio

from alembic import context
from sqlalchemy import Connection, NullPool, func, select

from dotory.config import DatabaseConfig
from dotory.database import create_engine
from dotory.models import metadata

MIGRATION_LOCK_ID = 1


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=metadata, compare_server_default=True)
    with context.begin_transaction():
        # Processes that migrate at the same time take turns.
        connection.execute(select(func.pg_advisory_xact_lock(MIGRATION_LOCK_ID)))
        context.run_migrations()


async def connect_and_migrate() -> None:
    database_url = context.config.attributes.get("database_url") or DatabaseConfig().database_url
    engine = create_engine(database_url, statement_timeout_seconds=None, poolclass=NullPool)
    async with engine.connect() as connection:
        await connection.run_sync(run_migrations)


asyncio.run(connect_and_migrate())
