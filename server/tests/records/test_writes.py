import asyncio

import pytest

from dotory.records import service
from tests.support.api import build_record, generate_id, get_error
from tests.support.database import dump_tables


async def get_titles(user):
    return [record["title"] for record in (await user.get_json("/records"))["records"]]


async def test_create_returns_every_field_unchanged(user):
    body = build_record(
        categoryId="travel",
        title=" 제주'); DROP TABLE records; -- ",
        note="<b>둘째 날</b>\n🎉",
        distanceKm=452.123456789,
        qualificationCode=None,
        eventTypes=["soloTrip", "camping"],
    )

    response = await user.post("/records", json=body)

    timestamps = {"createdAt": "2027-01-10T03:00:00Z", "updatedAt": "2027-01-10T03:00:00Z"}
    assert (response.status_code, response.json()["record"]) == (201, body | timestamps)


async def test_replayed_create_counts_once(user):
    for _ in range(8):
        await user.create_record()
    body = build_record()

    responses = [await user.post("/records", json=body) for _ in range(3)]

    assert [response.status_code for response in responses] == [201, 200, 200]
    assert (await user.get_json("/book"))["recordCount"] == 9
    assert "records_10" not in await user.get_unlocked_ids()


async def test_replayed_create_does_not_undo_an_edit(user):
    record = await user.create_record(title="A")
    await user.put_record(record, title="B")

    response = await user.post_record(id=record["id"], revision=record["revision"], title="A")

    assert (response.status_code, response.json()["record"]["title"]) == (200, "B")


async def test_replayed_create_does_not_restore_a_deleted_record(user):
    record = await user.create_record()
    await user.delete_record(record)

    assert get_error(await user.post_record(id=record["id"])) == (409, "record_deleted")


async def test_update_replaces_fields_and_keeps_creation_time(user, clock):
    record = await user.create_record(note="Old note")
    clock.advance(minutes=1)
    revision = generate_id()

    response = await user.put_record(record, title="B", revision=revision)

    changes = {"title": "B", "note": None, "revision": revision}
    assert response.json()["record"] == record | changes | {"updatedAt": "2027-01-10T03:01:00Z"}


async def test_replayed_update_changes_nothing(user, clock):
    record = await user.create_record()
    revision = generate_id()
    first = await user.put_record(record, title="B", revision=revision)
    clock.advance(minutes=1)

    replay = await user.put_record(record, title="B", revision=revision)

    assert replay.json()["record"] == first.json()["record"]


@pytest.mark.parametrize("method_name", ["put_record", "delete_record"])
async def test_stale_write_returns_the_stored_record(user, method_name):
    record = await user.create_record()
    stored = (await user.put_record(record, title="B")).json()["record"]

    response = await getattr(user, method_name)(record)

    assert get_error(response) == (409, "revision_conflict")
    assert response.json()["record"] == stored


async def test_one_of_two_concurrent_updates_conflicts(user):
    record = await user.create_record()

    responses = await asyncio.gather(user.put_record(record), user.put_record(record))

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_update_of_unknown_record_is_not_found(user):
    assert get_error(await user.put_record(build_record())) == (404, "record_not_found")


async def test_update_does_not_restore_a_deleted_record(user):
    record = await user.create_record()
    await user.delete_record(record)

    assert get_error(await user.put_record(record)) == (409, "record_deleted")


async def test_delete_of_unknown_record_succeeds(user):
    assert (await user.delete_record(build_record())).status_code == 204


async def test_replayed_delete_succeeds(user):
    record = await user.create_record()
    await user.delete_record(record)

    assert (await user.delete_record(record)).status_code == 204


async def test_tombstone_keeps_no_content(user, database):
    await user.delete_record(await user.create_record(note="Private", distanceKm=3))

    [row] = (await dump_tables(database))["records"]

    stored_columns = {name for name, value in row._mapping.items() if value is not None}
    assert stored_columns == {"user_id", "id", "change_number", "is_deleted"}


async def test_create_past_the_record_limit_stores_nothing(user, monkeypatch):
    monkeypatch.setattr(service, "MAX_RECORD_COUNT", 1)
    await user.create_record(title="A")

    assert get_error(await user.post_record(title="B")) == (422, "record_limit_reached")
    assert await get_titles(user) == ["A"]


async def test_deleted_records_do_not_count_towards_the_limit(user, monkeypatch):
    monkeypatch.setattr(service, "MAX_RECORD_COUNT", 1)
    await user.delete_record(await user.create_record())

    assert (await user.post_record()).status_code == 201
