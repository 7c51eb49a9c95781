from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import update

from dotory.achievements import queries
from dotory.achievements.models import UnlockRow
from dotory.achievements.rules import find_new_unlocks
from dotory.achievements.schemas import Book, Unlock
from dotory.achievements.streak import count_current_streak
from dotory.achievements.summary import summarize_activity
from dotory.auth.context import UserContext
from dotory.catalog.service import ACHIEVEMENTS
from dotory.clock import get_local_date
from dotory.database import fetch_dicts

CATALOG_INDEX_BY_ID = {achievement.id: index for index, achievement in enumerate(ACHIEVEMENTS)}
# Record dates older than the longest streak rule cannot affect an evaluation.
STREAK_WINDOW = timedelta(
    days=max(entry.rule.min_day_count for entry in ACHIEVEMENTS if entry.rule.kind == "streak")
)


async def evaluate_rules(
    context: UserContext, trigger_id: UUID, written_at: datetime, today: date
) -> list[Unlock]:
    """Store and return the unlocks that are now due. The caller must hold the user's lock."""
    result = await context.connection.execute(
        queries.SELECT_ACTIVITY,
        {"owner_id": context.user_id, "earliest_date": today - STREAK_WINDOW},
    )
    unlocked_ids, record_groups, record_dates, visit_provinces = result.one()
    summary = summarize_activity(record_groups, record_dates, visit_provinces, today)
    unlocks = [
        Unlock(
            achievement_id=achievement.id,
            unlocked_at=written_at,
            trigger_type=achievement.type,
            trigger_id=trigger_id,
            seen=False,
        )
        for achievement in find_new_unlocks(summary, set(unlocked_ids))
    ]
    if unlocks:
        rows = [{"user_id": context.user_id, **unlock.model_dump()} for unlock in unlocks]
        await context.connection.execute(queries.INSERT_UNLOCK, rows)
    return unlocks


def get_unlock_sort_key(unlock: Unlock) -> tuple[datetime, int]:
    # During a deployment, a newer process can store an ID that this catalog lacks.
    return unlock.unlocked_at, CATALOG_INDEX_BY_ID.get(unlock.achievement_id, len(ACHIEVEMENTS))


async def get_book(context: UserContext) -> Book:
    connection, owner = context.connection, {"owner_id": context.user_id}
    unlock_rows = fetch_dicts(await connection.execute(queries.SELECT_UNLOCKS, owner))
    result = await connection.execute(queries.SELECT_RECORD_COUNT_AND_DATES, owner)
    record_count, record_dates = result.one()
    today = get_local_date(context.now, context.timezone)
    return Book(
        unlocks=sorted(map(Unlock.model_validate, unlock_rows), key=get_unlock_sort_key),
        streak_day_count=count_current_streak(set(record_dates), today),
        record_count=record_count,
    )


async def mark_unlocks_seen(context: UserContext, achievement_ids: list[str]) -> None:
    await context.connection.execute(
        update(UnlockRow)
        .where(UnlockRow.user_id == context.user_id, UnlockRow.achievement_id.in_(achievement_ids))
        .values(seen=True)
    )
