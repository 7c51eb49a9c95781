import asyncio

import pytest

from dotory.auth.recovery_codes import hash_recovery_code
from tests.support.api import NEW_PASSWORD, get_error
from tests.support.database import dump_tables

INVALID_CODE = (401, "invalid_recovery_code")


@pytest.fixture
async def code(user):
    return await user.create_recovery_code()


async def test_recovery_signs_in_to_the_same_book(user, client, code):
    await user.create_record()

    client.use_session(await client.post_recovery(code))

    assert await client.get_unlocked_ids() == ["first_record"]


async def test_recovery_replaces_the_password(client, code):
    await client.post_recovery(code)

    assert (await client.post_password()).status_code == 401
    assert (await client.post_password(password=NEW_PASSWORD)).status_code == 200


async def test_recovery_ends_earlier_sessions(user, client, code):
    await client.post_recovery(code)

    assert get_error(await user.get("/book")) == (401, "session_expired")


async def test_code_works_once_even_when_sent_concurrently(client, code):
    responses = await asyncio.gather(*(client.post_recovery(code) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 401, 401]


async def test_new_code_replaces_the_earlier_one(user, client, code):
    await user.create_recovery_code()

    assert get_error(await client.post_recovery(code)) == INVALID_CODE


async def test_password_change_invalidates_the_code(user, client, code):
    await user.put_password()

    assert get_error(await client.post_recovery(code)) == INVALID_CODE


@pytest.mark.parametrize("login_id", ["other_user", "nobody_here"])
async def test_code_is_refused_for_another_login_id(server, client, code, login_id):
    await server.sign_up("other_user")

    assert get_error(await client.post_recovery(code, login_id)) == INVALID_CODE


async def test_common_new_password_does_not_spend_the_code(client, code):
    refusal = await client.post_recovery(code, new_password="password1")

    assert get_error(refusal) == (422, "password_too_common")
    assert (await client.post_recovery(code)).status_code == 200


async def test_code_is_stored_only_as_a_hash(database, code):
    assert code.replace("-", "") not in repr(await dump_tables(database)).replace("-", "")


@pytest.mark.parametrize("typed", [" ab01 cd10\n", "AB01CD10", "ABOl-CDIo", "\uff21B01\u2013CD10"])
def test_code_matches_as_people_type_it(typed):
    assert hash_recovery_code(typed) == hash_recovery_code("AB01-CD10")
