from datetime import date, datetime

import pytest

from dotory.records.write_time import WriteTime, resolve_write_time
from tests.support.clock import NOON_IN_SEOUL, TODAY

STILL_YESTERDAY_IN_HONOLULU = "2027-01-09T17:00:00-10:00"


@pytest.mark.parametrize(
    "text", [STILL_YESTERDAY_IN_HONOLULU, "2027-01-10T12:10:00+09:00", "2025-12-06T12:00:00+09:00"]
)
def test_plausible_device_time_is_used(text):
    written_at = datetime.fromisoformat(text)

    time = resolve_write_time(written_at, NOON_IN_SEOUL, "Asia/Seoul")

    assert time == WriteTime(written_at, date.fromisoformat(text[:10]))


@pytest.mark.parametrize(
    "text",
    [
        "2027-01-10T12:10:01+09:00",
        "2025-12-06T11:59:59+09:00",
        "0001-01-01T00:00:00+23:59",
        "9999-12-31T23:59:59-23:59",
    ],
)
def test_implausible_device_time_is_replaced(text):
    time = resolve_write_time(datetime.fromisoformat(text), NOON_IN_SEOUL, "Asia/Seoul")

    assert time == WriteTime(NOON_IN_SEOUL, TODAY)


def test_absent_device_time_uses_the_account_timezone():
    assert resolve_write_time(None, NOON_IN_SEOUL, "Pacific/Honolulu").today == date(2027, 1, 9)


async def test_record_stays_editable_where_its_date_is_still_ahead(user):
    record = await user.create_record(date="2027-01-10")

    response = await user.put_record(record, title="B", writtenAt=STILL_YESTERDAY_IN_HONOLULU)

    assert response.json()["record"]["date"] == "2027-01-10"


async def test_edit_cannot_move_a_date_into_the_future(user):
    response = await user.put_record(await user.create_record(), date="2027-01-11")

    assert response.json()["fieldErrors"] == {"date": "in_future"}


async def test_replay_succeeds_after_the_account_moves_to_an_earlier_date(user):
    record = await user.create_record(date="2027-01-10")
    await user.put("/settings", json={"timezone": "Pacific/Honolulu"})

    assert (await user.post_record(id=record["id"], date="2027-01-10")).status_code == 200


async def test_record_saved_just_after_midnight_keeps_its_date(user):
    record = await user.create_record(date="2027-01-09", writtenAt="2027-01-10T00:01:00+09:00")

    assert record["date"] == "2027-01-09"
