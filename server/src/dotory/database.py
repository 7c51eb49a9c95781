from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import datetime
from typing import Any, ClassVar
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import ColumnElement, DateTime, ForeignKey, MetaData, Result, Text, exc
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine, create_async_engine
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

# Both are below the app's 15 s request timeout, so an outage reaches it as a 503.
CONNECT_TIMEOUT_SECONDS = 5
STATEMENT_TIMEOUT_SECONDS = 10


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar = {str: Text, datetime: DateTime(timezone=True)}


class UserOwned:
    """Leads the table's primary key with `user_id`, and deletes its rows with the user."""

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, sort_order=-1
    )


def get_response_columns(model: type[Base], schema: type[BaseModel]) -> list[ColumnElement[Any]]:
    """Get the columns of `model` that have the names of the fields of `schema`."""
    return [model.__table__.columns[name] for name in schema.model_fields]


def fetch_dicts(result: Result[*tuple[Any, ...]]) -> list[dict[str, Any]]:
    """Fetch all rows. Pydantic validates a dict several times faster than a RowMapping."""
    column_names = tuple(result.keys())
    return [dict(zip(column_names, row, strict=True)) for row in result.all()]


class DatabaseUnavailableError(Exception):
    pass


def create_engine(
    database_url: str,
    statement_timeout_seconds: float | None = STATEMENT_TIMEOUT_SECONDS,
    **pool_options: Any,
) -> AsyncEngine:
    # asyncpg parses the URL itself, because SQLAlchemy's dialect refuses libpq's `sslmode`.
    return create_async_engine(
        "postgresql+asyncpg://",
        connect_args={
            "dsn": database_url,
            "timeout": CONNECT_TIMEOUT_SECONDS,
            "command_timeout": statement_timeout_seconds,
        },
        hide_parameters=True,
        **pool_options,
    )


@asynccontextmanager
async def open_transaction(engine: AsyncEngine) -> AsyncIterator[AsyncConnection]:
    """Commit on exit or roll back on error. An outage raises DatabaseUnavailableError."""
    is_connected = False
    try:
        async with engine.begin() as connection:
            is_connected = True
            yield connection
    except (OSError, exc.TimeoutError, exc.OperationalError) as error:
        raise DatabaseUnavailableError from error
    except exc.DBAPIError as error:
        if error.connection_invalidated or not is_connected:
            raise DatabaseUnavailableError from error
        raise
