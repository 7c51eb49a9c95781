"""Statements over one user's activity. Each takes `owner_id`."""

from typing import Any

from sqlalchemy import ColumnElement, Select, and_, bindparam, func, insert, select

from dotory.achievements.models import UnlockRow
from dotory.achievements.schemas import Unlock
from dotory.database import get_response_columns
from dotory.records.models import RecordRow
from dotory.regions.models import VisitRow


def collect_array(statement: Select[Any]) -> ColumnElement[Any]:
    return func.array(statement.scalar_subquery())


OWNER_ID = bindparam("owner_id", type_=RecordRow.user_id.type)
IS_OWN_RECORD = and_(RecordRow.user_id == OWNER_ID, ~RecordRow.is_deleted)
RECORD_DATES = select(RecordRow.date).where(IS_OWN_RECORD).distinct()
GROUP_COLUMNS = (RecordRow.category_id, RecordRow.qualification_code, RecordRow.event_types)

SELECT_UNLOCKED_IDS_PROVINCES_AND_DATES = select(
    collect_array(select(UnlockRow.achievement_id).where(UnlockRow.user_id == OWNER_ID)),
    collect_array(select(VisitRow.province).where(VisitRow.user_id == OWNER_ID)),
    collect_array(RECORD_DATES.where(RecordRow.date >= bindparam("earliest_date"))),
)
SELECT_RECORD_GROUPS: Select[*tuple[Any, ...]] = (
    select(*GROUP_COLUMNS, func.count(), func.max(RecordRow.distance_km))
    .where(IS_OWN_RECORD)
    .group_by(*GROUP_COLUMNS)
)
SELECT_RECORD_COUNT = select(func.count()).select_from(RecordRow).where(IS_OWN_RECORD)
SELECT_RECORD_COUNT_AND_DATES = select(
    SELECT_RECORD_COUNT.scalar_subquery(), collect_array(RECORD_DATES)
)
SELECT_UNLOCKS = select(*get_response_columns(UnlockRow, Unlock)).where(
    UnlockRow.user_id == OWNER_ID
)
INSERT_UNLOCK = insert(UnlockRow)
