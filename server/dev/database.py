import asyncio
from contextlib import suppress
from pathlib import Path
from urllib.parse import unquote, urlsplit

import asyncpg
from alembic import command
from alembic.config import Config as AlembicConfig

from dotory.database import CONNECT_TIMEOUT_SECONDS

PYPROJECT_PATH = Path(__file__).parents[1] / "pyproject.toml"


def quote_database_name(database_url: str) -> str:
    name = unquote(urlsplit(database_url).path.removeprefix("/"))
    return '"' + name.replace('"', '""') + '"'


async def execute_statement(database_url: str, statement: str, database: str | None = None) -> None:
    """Execute outside a transaction, on `database` or else on the one in `database_url`."""
    connection = await asyncpg.connect(
        database_url, database=database, timeout=CONNECT_TIMEOUT_SECONDS
    )
    try:
        await connection.execute(statement)
    finally:
        await connection.close()


async def create_database_if_absent(database_url: str) -> None:
    try:
        await execute_statement(database_url, "SELECT 1")
    except asyncpg.InvalidCatalogNameError:
        # Another process may be creating it at the same time.
        with suppress(asyncpg.DuplicateDatabaseError, asyncpg.UniqueViolationError):
            statement = f"CREATE DATABASE {quote_database_name(database_url)}"
            await execute_statement(database_url, statement, database="postgres")


def create_alembic_config(database_url: str) -> AlembicConfig:
    return AlembicConfig(toml_file=PYPROJECT_PATH, attributes={"database_url": database_url})


def prepare_database(database_url: str) -> None:
    asyncio.run(create_database_if_absent(database_url))
    command.upgrade(create_alembic_config(database_url), "head")
