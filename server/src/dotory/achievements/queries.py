"""Statements over one user's activity. Each takes `owner_id`."""

from typing import Any

from sqlalchemy import ColumnElement, Select, and_, bindparam, func, insert, select

from dotory.achievements.models import UnlockRow
from dotory.achievements.schemas import Unlock
from dotory.auth.context import OWNER_ID
from dotory.database import get_response_columns
from dotory.records.models import RecordRow
from dotory.regions.models import VisitRow


def collect_array(statement: Select[Any]) -> ColumnElement[Any]:
    return func.array(statement.scalar_subquery())


IS_OWN_RECORD = and_(RecordRow.user_id == OWNER_ID, ~RecordRow.is_deleted)
RECORD_DATES = select(RecordRow.date).where(IS_OWN_RECORD).distinct()
GROUP_COLUMNS = (RecordRow.category_id, RecordRow.qualification_code, RecordRow.event_types)
RECORD_GROUP = func.row(*GROUP_COLUMNS, func.count(), func.max(RecordRow.distance_km))

# Everything that an evaluation reads, in one round trip.
SELECT_ACTIVITY = select(
    collect_array(select(UnlockRow.achievement_id).where(UnlockRow.user_id == OWNER_ID)),
    collect_array(select(RECORD_GROUP).where(IS_OWN_RECORD).group_by(*GROUP_COLUMNS)),
    collect_array(RECORD_DATES.where(RecordRow.date >= bindparam("earliest_date"))),
    collect_array(select(VisitRow.province).where(VisitRow.user_id == OWNER_ID)),
)
SELECT_RECORD_COUNT = select(func.count()).select_from(RecordRow).where(IS_OWN_RECORD)
SELECT_RECORD_COUNT_AND_DATES = select(
    SELECT_RECORD_COUNT.scalar_subquery(), collect_array(RECORD_DATES)
)
SELECT_UNLOCKS = select(*get_response_columns(UnlockRow, Unlock)).where(
    UnlockRow.user_id == OWNER_ID
)
INSERT_UNLOCK = insert(UnlockRow)
