import asyncio

from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from dev.database import create_alembic_config
from dotory.models import metadata


def find_schema_differences(connection):
    context = MigrationContext.configure(connection, opts={"compare_server_default": True})
    return compare_metadata(context, metadata)


async def test_migrations_match_the_models(database):
    assert await database.run_sync(find_schema_differences) == []


async def test_migrations_can_be_reverted_and_applied_again(database, database_url):
    config = create_alembic_config(database_url)

    await asyncio.to_thread(command.downgrade, config, "base")
    differences = await database.run_sync(find_schema_differences)
    await asyncio.to_thread(command.upgrade, config, "head")

    assert {entry[1].name for entry in differences if entry[0] == "add_table"} == {*metadata.tables}
    assert await database.run_sync(find_schema_differences) == []
