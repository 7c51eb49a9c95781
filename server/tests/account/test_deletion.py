import asyncio

import pytest

from dotory.manage import parse_arguments, run_command
from dotory.providers import kakao
from tests.support.api import generate_id, get_error
from tests.support.database import dump_tables


async def test_deletion_removes_the_rows_of_every_table(user, database):
    await user.create_record()
    await user.delete_record(await user.create_record())
    await user.check_region()

    assert (await user.delete("/account")).status_code == 204

    assert (await dump_tables(database)).keys() == {"attempt_counters"}


async def test_deletion_frees_the_login_id(user, client):
    await user.delete("/account")

    assert (await client.post_signup()).status_code == 201


async def test_new_kakao_account_inherits_nothing_from_a_device_of_the_deleted_one(server):
    first_device, second_device = [await server.sign_in_with("kakao") for _ in range(2)]
    await first_device.create_record()
    await first_device.delete("/account")
    new_account = await server.sign_in_with("kakao")

    upload = await second_device.post_record()

    assert get_error(upload) == (401, "account_deleted")
    assert await new_account.get_json("/book") == {
        "unlocks": [],
        "streakDayCount": 0,
        "recordCount": 0,
    }


async def test_writes_concurrent_with_deletion_leave_no_rows(user, database):
    writes = [user.post_record() for _ in range(8)]

    responses = await asyncio.gather(*writes[:4], user.delete("/account"), *writes[4:])

    assert {response.status_code for response in responses} <= {201, 204, 401}
    assert await dump_tables(database, user.user_id) == {}


async def test_unreachable_provider_does_not_block_deletion(server, providers):
    user = await server.sign_in_with("kakao")
    providers.make_unreachable(kakao.UNLINK_URL)

    assert (await user.delete("/account")).status_code == 204


async def test_operator_command_deletes_and_queues_the_revocation(server, database, database_url):
    user = await server.sign_in_with("kakao")

    await run_command(parse_arguments(["delete-account", user.user_id]), database_url)

    assert (await dump_tables(database)).keys() == {"attempt_counters", "revocations"}


async def test_operator_command_reports_an_unknown_account(database_url):
    with pytest.raises(SystemExit, match="No account has user_id"):
        await run_command(parse_arguments(["delete-account", generate_id()]), database_url)
