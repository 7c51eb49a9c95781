from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import RowMapping

from dotory.achievements.queries import SELECT_RECORD_COUNT
from dotory.achievements.service import evaluate_rules
from dotory.auth.context import UserContext
from dotory.errors import ApiError, ErrorCode, InvalidFieldsError, RevisionConflictError
from dotory.records import queries
from dotory.records.schemas import (
    Record,
    RecordCreate,
    RecordUpdate,
    RecordWrite,
    RecordWriteResult,
)
from dotory.records.write_time import WriteTime, resolve_write_time

MAX_RECORD_COUNT = 100_000


def build_record_key(context: UserContext, record_id: UUID) -> dict[str, UUID]:
    return {"owner_id": context.user_id, "record_id": record_id}


def build_column_values(context: UserContext, body: RecordWrite, time: WriteTime) -> dict[str, Any]:
    fields = body.model_dump(exclude={"written_at", "base_revision"})
    return {**fields, "updated_at": time.instant, "change_number": context.change_number}


def reject_future_date(record_date: date, time: WriteTime) -> None:
    if record_date > time.today:
        raise InvalidFieldsError({"date": "in_future"})


async def enforce_record_limit(context: UserContext) -> None:
    # Each record takes a change number, so a lower number proves the count without a query.
    if context.change_number <= MAX_RECORD_COUNT:
        return
    result = await context.connection.execute(SELECT_RECORD_COUNT, {"owner_id": context.user_id})
    if result.scalar_one() > MAX_RECORD_COUNT:
        raise ApiError(ErrorCode.RECORD_LIMIT_REACHED)


async def find_record_row(context: UserContext, record_id: UUID) -> RowMapping | None:
    key = build_record_key(context, record_id)
    return (await context.connection.execute(queries.SELECT_RECORD, key)).mappings().first()


async def get_record(context: UserContext, record_id: UUID) -> Record:
    row = await find_record_row(context, record_id)
    if row is None:
        raise ApiError(ErrorCode.RECORD_NOT_FOUND)
    if row["is_deleted"]:
        raise ApiError(ErrorCode.RECORD_DELETED)
    return Record.model_validate(row)


async def complete_write(
    context: UserContext, row: RowMapping, time: WriteTime
) -> RecordWriteResult:
    record = Record.model_validate(row)
    new_unlocks = await evaluate_rules(context, record.id, time.instant, time.today)
    return RecordWriteResult(record=record, new_unlocks=new_unlocks)


async def create_record(context: UserContext, body: RecordCreate) -> tuple[RecordWriteResult, bool]:
    """Return the result, and whether the record was created rather than already stored."""
    time = resolve_write_time(body.written_at, context.now, context.timezone)
    values = build_column_values(context, body, time)
    result = await context.connection.execute(
        queries.INSERT_RECORD, {**values, "user_id": context.user_id, "created_at": time.instant}
    )
    row = result.mappings().first()
    if row is None:
        return RecordWriteResult(record=await get_record(context, body.id), new_unlocks=[]), False
    # These follow the insert so that they never refuse a replay. A refusal rolls the insert back.
    reject_future_date(body.date, time)
    await enforce_record_limit(context)
    return await complete_write(context, row, time), True


async def update_record(
    context: UserContext, record_id: UUID, body: RecordUpdate
) -> RecordWriteResult:
    time = resolve_write_time(body.written_at, context.now, context.timezone)
    stored = await get_record(context, record_id)
    if stored.revision == body.revision:
        return RecordWriteResult(record=stored, new_unlocks=[])
    if stored.revision != body.base_revision:
        raise RevisionConflictError(stored)
    if body.date != stored.date:
        reject_future_date(body.date, time)
    result = await context.connection.execute(
        queries.UPDATE_RECORD,
        {**build_record_key(context, record_id), **build_column_values(context, body, time)},
    )
    return await complete_write(context, result.mappings().one(), time)


async def delete_record(context: UserContext, record_id: UUID, base_revision: UUID) -> None:
    """No rule is evaluated, because removing a record cannot satisfy one."""
    row = await find_record_row(context, record_id)
    if row is None or row["is_deleted"]:
        return
    if row["revision"] != base_revision:
        raise RevisionConflictError(Record.model_validate(row))
    await context.connection.execute(
        queries.REPLACE_WITH_TOMBSTONE,
        {**build_record_key(context, record_id), "change_number": context.change_number},
    )
