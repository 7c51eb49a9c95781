"""Prebuilt statements. Each takes `owner_id`, or `user_id` for the insert."""

from sqlalchemy import Text, Uuid, and_, bindparam, cast, select, update
from sqlalchemy.dialects.postgresql import insert

from dotory.auth.context import OWNER_ID
from dotory.database import get_response_columns
from dotory.records.models import RecordRow
from dotory.records.schemas import Record

RECORD_COLUMNS = get_response_columns(RecordRow, Record)
# A page only copies its UUIDs into JSON, and text is cheaper to decode and to encode.
PAGE_COLUMNS = [
    cast(column, Text) if isinstance(column.type, Uuid) else column for column in RECORD_COLUMNS
]
IS_OWNED = RecordRow.user_id == OWNER_ID
IS_REQUESTED = and_(IS_OWNED, RecordRow.id == bindparam("record_id"))

SELECT_RECORD = select(*RECORD_COLUMNS, RecordRow.is_deleted).where(IS_REQUESTED)
SELECT_CHANGES = (
    select(*PAGE_COLUMNS, RecordRow.is_deleted, RecordRow.change_number)
    .where(IS_OWNED, RecordRow.change_number > bindparam("after_change_number"))
    .order_by(RecordRow.change_number)
    .limit(bindparam("row_count"))
)
INSERT_RECORD = (
    insert(RecordRow).on_conflict_do_nothing(constraint="pk_records").returning(*RECORD_COLUMNS)
)
UPDATE_RECORD = update(RecordRow).where(IS_REQUESTED).returning(*RECORD_COLUMNS)
REPLACE_WITH_TOMBSTONE = (
    update(RecordRow)
    .where(IS_REQUESTED)
    .values({"is_deleted": True, **{name: None for name in Record.model_fields if name != "id"}})
)
