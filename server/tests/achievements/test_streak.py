from datetime import datetime, timedelta

import pytest

from tests.support.api import get_unlock_ids
from tests.support.clock import TODAY, format_days_ago
from tests.support.database import insert_daily_records


async def create_records_on_days_ago(user, day_counts):
    return [await user.create_record(date=format_days_ago(count)) for count in day_counts]


async def get_streak(user):
    return (await user.get_json("/book"))["streakDayCount"]


@pytest.mark.parametrize(
    ("day_counts", "expected_streak"),
    [([0], 1), ([1, 2], 2), ([2, 3], 0), ([0, 0, 1], 2), ([0, 1, 3, 4, 5], 2)],
)
async def test_streak_counts_days_ending_today_or_yesterday(user, day_counts, expected_streak):
    await create_records_on_days_ago(user, day_counts)

    assert await get_streak(user) == expected_streak


async def test_thirtieth_consecutive_day_unlocks(user):
    await create_records_on_days_ago(user, range(1, 30))

    response = await user.post_record()

    assert get_unlock_ids(response.json()["newUnlocks"]) == ["streak_30"]


async def test_longest_streak_rule_unlocks_for_a_run_ending_yesterday(user, database):
    await insert_daily_records(database, user.user_id, last_date=TODAY - timedelta(2), count=364)

    response = await user.post_record(date=format_days_ago(1))

    assert "streak_365" in get_unlock_ids(response.json()["newUnlocks"])


async def test_run_that_ended_before_yesterday_does_not_unlock(user):
    await create_records_on_days_ago(user, [2, 3, 4])

    assert "streak_3" not in await user.get_unlocked_ids()


async def test_streak_returns_when_the_date_catches_up_after_westward_travel(user, clock):
    await create_records_on_days_ago(user, [0, 1, 2])
    await user.put("/settings", json={"timezone": "Pacific/Honolulu"})
    streak_on_previous_day = await get_streak(user)

    clock.advance(hours=12)

    assert (streak_on_previous_day, await get_streak(user)) == (2, 3)


async def test_streak_survives_a_daylight_saving_change(server, clock):
    clock.now = datetime.fromisoformat("2027-03-15T00:30:00-04:00")
    user = await server.sign_up(timezone="America/New_York")
    await user.create_record(date="2027-03-13")
    await user.create_record(date="2027-03-14")

    assert await get_streak(user) == 2


async def test_streak_ends_at_local_midnight_after_a_missed_day(user, clock):
    await create_records_on_days_ago(user, range(1, 11))
    clock.now = datetime.fromisoformat("2027-01-10T23:59:59+09:00")
    streak_before_midnight = await get_streak(user)

    clock.advance(seconds=1)

    assert (streak_before_midnight, await get_streak(user)) == (10, 0)


async def test_week_uploaded_late_unlocks_at_the_time_of_its_last_write(user):
    for day in range(1, 8):
        record_date = f"2027-01-0{day}"
        response = await user.post_record(
            date=record_date, writtenAt=f"{record_date}T21:00:00+09:00"
        )

    [unlock] = response.json()["newUnlocks"]
    assert (unlock["achievementId"], unlock["unlockedAt"]) == ("streak_7", "2027-01-07T12:00:00Z")
