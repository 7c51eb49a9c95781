from datetime import datetime

import pytest

from tests.support.api import get_error, get_unlock_ids
from tests.support.database import dump_tables


async def get_last_auto_check_date(user):
    return (await user.get_json("/settings"))["lastAutoCheckDate"]


async def test_new_district_is_listed(user):
    result = (await user.check_region("manual")).json()

    expected_visit = {
        "id": result["visit"]["id"],
        "province": "서울특별시",
        "district": "종로구",
        "firstVisitedOn": "2027-01-10",
        "source": "manual",
    }
    assert (result["isNew"], result["visit"]) == (True, expected_visit)
    assert await user.get_json("/regions") == {"visits": [expected_visit]}


async def test_first_district_unlocks_with_the_visit_as_trigger(user):
    result = (await user.check_region()).json()

    [unlock] = result["newUnlocks"]
    assert (unlock["achievementId"], unlock["triggerType"]) == ("districts_1", "region")
    assert unlock["triggerId"] == result["visit"]["id"]


async def test_visited_district_is_unchanged(user, clock):
    visit = (await user.check_region("auto")).json()["visit"]
    clock.advance(days=1)

    response = await user.check_region("manual", checkedOn="2027-01-11")

    assert response.json() == {"visit": visit, "isNew": False, "newUnlocks": []}


async def test_districts_of_the_same_name_in_two_provinces_are_distinct(user):
    await user.check_region(province="서울특별시", district="중구")

    assert (await user.check_region(province="부산광역시", district="중구")).json()["isNew"]


async def test_last_district_of_a_province_unlocks_it(user):
    await user.check_region(province="제주특별자치도", district="제주시")

    response = await user.check_region(province="제주특별자치도", district="서귀포시")

    assert get_unlock_ids(response.json()["newUnlocks"]) == ["province_complete_jeju"]


@pytest.mark.parametrize(("source", "expected_date"), [("auto", "2027-01-10"), ("manual", None)])
async def test_only_automatic_check_marks_the_day(user, source, expected_date):
    await user.check_region(source)

    assert await get_last_auto_check_date(user) == expected_date


async def test_second_manual_check_within_a_minute_is_refused(user, clock):
    await user.check_region("manual")
    clock.advance(seconds=15)

    response = await user.check_region("manual")

    assert get_error(response) == (429, "rate_limited")
    assert response.headers["Retry-After"] == "45"


async def test_refused_manual_check_does_not_extend_the_interval(user, clock):
    await user.check_region("manual")
    clock.advance(seconds=59)
    await user.check_region("manual")
    clock.advance(seconds=1)

    assert (await user.check_region("manual")).status_code == 200


async def test_manual_check_does_not_block_automatic_check(user):
    await user.check_region("manual")

    assert (await user.check_region("auto")).status_code == 200


@pytest.mark.parametrize(
    ("checked_on", "expected_status"),
    [("2027-01-08", 422), ("2027-01-09", 200), ("2027-01-11", 200), ("2027-01-12", 422)],
)
async def test_date_must_be_today_somewhere(user, clock, checked_on, expected_status):
    clock.now = datetime.fromisoformat("2027-01-10T11:00:00Z")

    assert (await user.check_region(checkedOn=checked_on)).status_code == expected_status


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"district": "해운대구"}, "unknown_district"),
        ({"province": "Seoul"}, "unknown_district"),
        ({"latitude": 37.5729}, "validation_failed"),
        ({"checkedOn": "2026-12-25"}, "validation_failed"),
    ],
)
async def test_refused_check_is_not_stored_echoed_or_logged(
    user, database, capsys, fields, expected_code
):
    rows_before = await dump_tables(database)

    response = await user.check_region(**fields)

    assert get_error(response) == (422, expected_code)
    assert await dump_tables(database) == rows_before
    [value] = fields.values()
    output = response.text + capsys.readouterr().out
    assert str(value) not in output
    assert "latitude" not in output
