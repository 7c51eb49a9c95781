import os
import re
import secrets
from urllib.parse import urlsplit

from sqlalchemy import func, select, text, update

from dev.database import execute_statement, quote_database_name
from dotory.account.models import UserRow
from dotory.models import metadata


def build_temporary_database_url():
    """Name a new database on the PostgreSQL server of DATABASE_URL."""
    base_url = os.environ.get("DATABASE_URL", "postgresql:///dotory")
    suffix = f"_test_{secrets.token_hex(4)}"
    path = urlsplit(base_url).path or "/dotory"
    return re.sub(r"^([^/]*//[^/?]*)[^?]*", lambda match: match[1] + path + suffix, base_url)


async def drop_database(database_url):
    statement = f"DROP DATABASE IF EXISTS {quote_database_name(database_url)} WITH (FORCE)"
    await execute_statement(database_url, statement, database="postgres")


async def count_rows(database, model):
    return await database.scalar(select(func.count()).select_from(model))


async def dump_tables(database, user_id=None):
    """Get the rows of each non-empty table, or only the rows that `user_id` owns."""
    dump = {}
    for table in metadata.sorted_tables:
        statement = select(table).order_by(*table.primary_key)
        if user_id is not None:
            owner_column = table.c.get("id" if table.name == "users" else "user_id")
            if owner_column is None:
                continue
            statement = statement.where(owner_column == user_id)
        if rows := (await database.execute(statement)).all():
            dump[table.name] = rows
    return dump


async def insert_daily_records(database, user_id, last_date, count):
    """Insert one record a day, bypassing the API and its rules. The account must have none yet."""
    await database.execute(
        text(
            "INSERT INTO records (user_id, id, revision, change_number, category_id, title, date,"
            " event_types, created_at, updated_at)"
            " SELECT :user_id, gen_random_uuid(), gen_random_uuid(), n, 'everyday', 'Walk',"
            " CAST(:last_date AS date) - (n - 1) % 36500, '{}', now(), now()"
            " FROM generate_series(1, :count) AS n"
        ),
        {"user_id": user_id, "last_date": last_date, "count": count},
    )
    await database.execute(
        update(UserRow).where(UserRow.id == user_id).values(last_change_number=count)
    )
