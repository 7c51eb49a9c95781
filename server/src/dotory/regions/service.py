from datetime import date, datetime, timedelta

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert

from dotory.account.models import UserRow
from dotory.achievements.service import evaluate_rules
from dotory.auth.context import UserContext
from dotory.catalog.service import DISTRICT_NAMES
from dotory.clock import get_local_date
from dotory.database import fetch_dicts, get_response_columns
from dotory.errors import ApiError, ErrorCode, InvalidFieldsError, RateLimitedError
from dotory.regions.models import VisitRow
from dotory.regions.schemas import RegionCheck, RegionCheckResult, Visit, VisitList, VisitSource

MANUAL_CHECK_INTERVAL = timedelta(seconds=60)
# IANA's Etc zones have inverted signs: these are UTC-12 and UTC+14.
EARLIEST_TIMEZONE = "Etc/GMT+12"
LATEST_TIMEZONE = "Etc/GMT-14"

SELECT_VISITS = select(*get_response_columns(VisitRow, Visit))


def is_today_somewhere(day: date, now: datetime) -> bool:
    return get_local_date(now, EARLIEST_TIMEZONE) <= day <= get_local_date(now, LATEST_TIMEZONE)


async def enforce_manual_check_interval(context: UserContext) -> None:
    checked_at = await context.connection.scalar(
        select(UserRow.last_manual_check_at).where(UserRow.id == context.user_id)
    )
    if checked_at is None:
        return
    # The stored time is later than `now` when the request that stored it took the lock first.
    elapsed = abs(context.now - checked_at)
    if elapsed < MANUAL_CHECK_INTERVAL:
        raise RateLimitedError(MANUAL_CHECK_INTERVAL - elapsed)


async def save_check_time(context: UserContext, checked_on: date, source: VisitSource) -> None:
    statement = update(UserRow).where(UserRow.id == context.user_id)
    if source == "auto":
        await context.connection.execute(statement.values(last_auto_check_date=checked_on))
    else:
        await context.connection.execute(statement.values(last_manual_check_at=context.now))


async def check_region(
    context: UserContext, body: RegionCheck, source: VisitSource
) -> RegionCheckResult:
    if (body.province, body.district) not in DISTRICT_NAMES:
        raise ApiError(ErrorCode.UNKNOWN_DISTRICT)
    if not is_today_somewhere(body.checked_on, context.now):
        raise InvalidFieldsError({"checkedOn": "not_today"})

    if source == "manual":
        await enforce_manual_check_interval(context)
    await save_check_time(context, body.checked_on, source)

    key = {"user_id": context.user_id, "province": body.province, "district": body.district}
    inserted = await context.connection.execute(
        insert(VisitRow)
        .values(**key, first_visited_on=body.checked_on, source=source)
        .on_conflict_do_nothing()
    )
    result = await context.connection.execute(SELECT_VISITS.filter_by(**key))
    visit = Visit.model_validate(result.mappings().one())
    new_unlocks = await evaluate_rules(context, visit.id, context.now, body.checked_on)
    return RegionCheckResult(visit=visit, is_new=inserted.rowcount == 1, new_unlocks=new_unlocks)


async def list_visits(context: UserContext) -> VisitList:
    result = await context.connection.execute(
        SELECT_VISITS.where(VisitRow.user_id == context.user_id).order_by(
            VisitRow.first_visited_on, VisitRow.province, VisitRow.district
        )
    )
    return VisitList(visits=fetch_dicts(result))
