import asyncio
import threading
import unicodedata

import pytest
from passlib.context import CryptContext
from sqlalchemy import update

from dotory.account.models import UserRow
from tests.support.api import LOGIN_ID, PASSWORD, get_error
from tests.support.database import dump_tables


@pytest.fixture
def paused_verification(user, monkeypatch):
    """Block password verification; yield events for "it has started" and "let it continue"."""
    has_started, may_continue = threading.Event(), threading.Event()
    verify = CryptContext.verify

    def verify_when_released(*arguments):
        has_started.set()
        may_continue.wait(timeout=30)
        return verify(*arguments)

    monkeypatch.setattr(CryptContext, "verify", verify_when_released)
    yield has_started, may_continue
    may_continue.set()


async def test_sign_up_returns_the_user(client):
    response = await client.post_signup("Acorn_7", timezone="Europe/Paris")

    user = response.json()["user"]
    assert response.status_code == 201
    assert user == {
        "id": user["id"],
        "authProvider": "password",
        "loginId": "Acorn_7",
        "createdAt": "2027-01-10T03:00:00Z",
        "timezone": "Europe/Paris",
    }


@pytest.mark.parametrize("timezone", [None, "GMT+09:00", "../UTC"])
async def test_sign_up_defaults_an_unknown_timezone(client, timezone):
    response = await client.post_signup(timezone=timezone)

    assert response.json()["user"]["timezone"] == "Asia/Seoul"


async def test_login_id_is_taken_in_any_case(user, client):
    assert get_error(await client.post_signup(LOGIN_ID.upper())) == (409, "login_id_taken")


async def test_sign_in_ignores_login_id_case(user, client):
    response = await client.post_password(LOGIN_ID.upper())

    assert response.json()["user"]["id"] == user.user_id


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({"login_id": "abc"}, {"loginId": "too_short"}),
        ({"login_id": "a" * 21}, {"loginId": "too_long"}),
        ({"login_id": "도토리도토리"}, {"loginId": "invalid_character"}),
        ({"login_id": "acorn\n"}, {"loginId": "invalid_character"}),
        ({"password": "oak2027"}, {"password": "too_short"}),
        ({"password": "a1" * 64 + "a"}, {"password": "too_long"}),
        ({"password": "only-letters"}, {"password": "letter_and_digit_required"}),
        ({"password": "20270110-1"}, {"password": "letter_and_digit_required"}),
    ],
)
async def test_sign_up_names_the_invalid_field(client, fields, expected_errors):
    assert (await client.post_signup(**fields)).json()["fieldErrors"] == expected_errors


@pytest.mark.parametrize("password", ["password1", "Qwerty123", "1q2w3e4r"])
async def test_sign_up_refuses_a_common_password(client, password):
    assert get_error(await client.post_signup(password=password)) == (422, "password_too_common")


async def test_unknown_id_and_wrong_password_get_the_same_response(user, client):
    unknown_id = await client.post_password(login_id="nobody_here")
    wrong_password = await client.post_password(password="wrong-2027")

    assert get_error(unknown_id) == (401, "invalid_credentials")
    assert (wrong_password.status_code, wrong_password.json()) == (401, unknown_id.json())


async def test_korean_passwords_sharing_24_syllables_are_different(client):
    prefix = "도토리" * 8
    await client.post_signup(password=f"{prefix}가을1")

    assert (await client.post_password(password=f"{prefix}겨울1")).status_code == 401
    assert (await client.post_password(password=f"{prefix}가을1")).status_code == 200


async def test_decomposed_hangul_is_the_same_password(client):
    password = "참나무숲" * 30 + "1"
    await client.post_signup(password=password)

    response = await client.post_password(password=unicodedata.normalize("NFD", password))

    assert response.status_code == 200


async def test_password_is_stored_only_as_a_salted_hash(server, user, database):
    await server.sign_up("same_password")

    dump = await dump_tables(database)

    assert PASSWORD not in repr(dump)
    assert len({row.password_hash for row in dump["users"]}) == 2


async def test_sign_ins_hold_neither_connections_nor_the_event_loop_while_hashing(
    start_server, user, paused_verification
):
    has_started, may_continue = paused_verification
    server = start_server(database_pool_size=1, max_attempts_per_login_and_address=20)
    sign_ins = asyncio.gather(*(server.create_client().post_password() for _ in range(20)))
    await asyncio.to_thread(has_started.wait, 30)

    response = await server.create_client(headers=user.headers).get("/book")

    assert (response.status_code, sign_ins.done()) == (200, False)
    may_continue.set()
    assert {sign_in.status_code for sign_in in await sign_ins} == {200}


async def test_sign_in_fails_if_the_password_changes_during_verification(
    client, user, database, paused_verification
):
    has_started, may_continue = paused_verification
    sign_in = asyncio.create_task(client.post_password())
    await asyncio.to_thread(has_started.wait, 30)

    await database.execute(update(UserRow).values(password_hash="changed"))
    may_continue.set()

    assert get_error(await sign_in) == (401, "invalid_credentials")
