import asyncio

import pytest
from sqlalchemy import delete, update

from dotory.account.models import UserRow
from dotory.manage import parse_arguments, run_command
from dotory.records.models import RecordRow
from tests.support.api import get_error
from tests.support.clock import TODAY
from tests.support.database import insert_daily_records


async def get_cursor(user):
    return (await user.get_json("/records"))["cursor"]


@pytest.fixture
async def cursor_from_before_restore(user, database):
    """Pull two records, then rewind the account to a backup that has neither."""
    await user.create_record()
    await user.create_record()
    cursor = await get_cursor(user)
    await database.execute(delete(RecordRow))
    await database.execute(update(UserRow).values(last_change_number=0))
    return cursor


async def test_pages_list_every_record_once_oldest_change_first(user):
    records = [await user.create_record() for _ in range(4)]

    first = await user.get_json("/records", limit=2)
    second = await user.get_json("/records", limit=2, cursor=first["cursor"])

    assert first["records"] + second["records"] == records
    assert (first["hasMore"], second["hasMore"]) == (True, False)


async def test_pull_without_changes_returns_the_same_cursor(user):
    await user.create_record()
    cursor = await get_cursor(user)

    page = await user.get_json("/records", cursor=cursor)

    assert page == {"records": [], "deletedIds": [], "cursor": cursor, "hasMore": False}


async def test_pull_returns_only_later_edits_and_deletions(user):
    edited, deleted, _unchanged = [await user.create_record() for _ in range(3)]
    cursor = await get_cursor(user)
    edited = (await user.put_record(edited, title="B")).json()["record"]
    await user.delete_record(deleted)

    page = await user.get_json("/records", cursor=cursor)

    assert (page["records"], page["deletedIds"]) == ([edited], [deleted["id"]])


async def test_pulls_during_concurrent_writes_skip_no_record(user):
    writes = asyncio.gather(*(user.create_record() for _ in range(8)))
    pulled_ids, cursor, is_last_pull = [], "", False
    while not is_last_pull:
        is_last_pull = writes.done()
        page = await user.get_json("/records", cursor=cursor)
        pulled_ids += [record["id"] for record in page["records"]]
        cursor = page["cursor"]

    assert sorted(pulled_ids) == sorted(record["id"] for record in await writes)


async def test_default_page_has_500_records(user, database):
    await insert_daily_records(database, user.user_id, TODAY, count=501)

    page = await user.get_json("/records")

    assert (len(page["records"]), page["hasMore"]) == (500, True)


@pytest.mark.parametrize("limit", [0, 1001, "ten"])
async def test_limit_out_of_range_is_refused(user, limit):
    assert get_error(await user.get(f"/records?limit={limit}")) == (422, "validation_failed")


@pytest.mark.parametrize("cursor", ["1", "%00", "0" * 32 + ".0", "0" * 32 + "." + "9" * 5000])
async def test_malformed_cursor_is_refused(user, cursor):
    assert get_error(await user.get(f"/records?cursor={cursor}")) == (410, "cursor_invalid")


async def test_cursor_of_another_account_is_refused(server, user):
    cursor = await get_cursor(await server.sign_up("other_user"))

    assert get_error(await user.get(f"/records?cursor={cursor}")) == (410, "cursor_invalid")


async def test_cursor_ahead_of_a_restored_database_is_refused(user, cursor_from_before_restore):
    response = await user.get(f"/records?cursor={cursor_from_before_restore}")

    assert get_error(response) == (410, "cursor_invalid")


async def test_reset_refuses_old_cursor_even_after_new_writes(
    user, cursor_from_before_restore, database_url
):
    await run_command(parse_arguments(["reset-cursors"]), database_url)
    records = [await user.create_record() for _ in range(3)]

    response = await user.get(f"/records?cursor={cursor_from_before_restore}")

    assert get_error(response) == (410, "cursor_invalid")
    assert (await user.get_json("/records"))["records"] == records
