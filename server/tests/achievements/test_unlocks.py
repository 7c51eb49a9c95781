import asyncio

import pytest

from tests.support.api import get_unlock_ids
from tests.support.clock import format_days_ago


async def test_new_account_has_empty_book(user):
    assert await user.get_json("/book") == {"unlocks": [], "streakDayCount": 0, "recordCount": 0}


async def test_first_record_unlocks_with_its_trigger(user):
    result = (await user.post_record()).json()

    assert result["newUnlocks"] == [
        {
            "achievementId": "first_record",
            "unlockedAt": "2027-01-10T03:00:00Z",
            "triggerType": "record",
            "triggerId": result["record"]["id"],
            "seen": False,
        }
    ]


@pytest.mark.parametrize(("distance_km", "is_unlocked"), [(10, True), (9.9999, False)])
async def test_distance_rule_does_not_round(user, distance_km, is_unlocked):
    await user.create_record(categoryId="exercise", distanceKm=distance_km)

    assert ("exercise_10km" in await user.get_unlocked_ids()) is is_unlocked


async def test_qualification_unlocks_by_its_grade(user):
    await user.create_record(categoryId="qualification", qualificationCode="0011")

    assert "qualification_master" in await user.get_unlocked_ids()


async def test_edit_unlocks(user):
    record = await user.create_record()

    response = await user.put_record(record, eventTypes=["cooking"])

    assert get_unlock_ids(response.json()["newUnlocks"]) == ["everyday_cooking"]


async def test_book_orders_simultaneous_unlocks_as_the_catalog_does(user):
    await user.create_record(categoryId="exercise", distanceKm=10)

    expected_ids = ["exercise_1", "exercise_5km", "exercise_10km", "first_record"]
    assert await user.get_unlocked_ids() == expected_ids


async def test_delete_record_keeps_unlock(user):
    await user.delete_record(await user.create_record())

    book = await user.get_json("/book")
    assert (get_unlock_ids(book["unlocks"]), book["recordCount"]) == (["first_record"], 0)


async def test_deleted_record_does_not_count_towards_a_rule(user):
    await user.delete_record(await user.create_record())
    for _ in range(9):
        await user.create_record()

    assert "records_10" not in await user.get_unlocked_ids()


async def test_seen_marks_listed_unlocks_and_ignores_locked_ids(user):
    await user.create_record(categoryId="exercise")

    await user.post("/unlocks/seen", json={"achievementIds": ["first_record", "streak_7"]})

    unlocks = (await user.get_json("/book"))["unlocks"]
    assert {unlock["achievementId"]: unlock["seen"] for unlock in unlocks} == {
        "exercise_1": False,
        "first_record": True,
    }


async def test_concurrent_writes_through_two_servers_give_each_unlock_once(user, start_server):
    clients = [user, start_server().create_client(headers=user.headers)]

    responses = await asyncio.gather(
        *(clients[index % 2].post_record(date=format_days_ago(index)) for index in range(50))
    )

    unlocks = [unlock for response in responses for unlock in response.json()["newUnlocks"]]
    expected_ids = ["first_record", "records_10", "records_50", "streak_3", "streak_30", "streak_7"]
    assert sorted(get_unlock_ids(unlocks)) == expected_ids
    assert sorted(await user.get_unlocked_ids()) == expected_ids
