import asyncio

import pytest

from tests.support.api import CLIENT_ADDRESS, LOGIN_ID, get_error
from tests.support.database import dump_tables

RATE_LIMITED = (429, "rate_limited")
OTHER_ADDRESS = "192.0.2.2"
PROXY_ADDRESS = "192.0.2.200"


async def fail_sign_ins(client, count, login_id=LOGIN_ID):
    responses = [await client.post_password(login_id, "wrong-2027") for _ in range(count)]
    return [response.status_code for response in responses]


async def request_nonce(server, address, forwarded_for=None):
    headers = {"X-Forwarded-For": forwarded_for} if forwarded_for else None
    return (await server.create_client(address, headers).post("/auth/nonce")).status_code


@pytest.mark.parametrize("login_id", [LOGIN_ID, "nobody_here"])
async def test_eleventh_failure_is_throttled_whether_or_not_the_id_exists(user, client, login_id):
    assert await fail_sign_ins(client, 11, login_id) == [401] * 10 + [429]


async def test_throttled_sign_in_says_when_to_retry(user, client, clock):
    await fail_sign_ins(client, 10)
    clock.advance(minutes=5)

    response = await client.post_password(LOGIN_ID.upper())

    assert (get_error(response), response.headers["Retry-After"]) == (RATE_LIMITED, "600")


async def test_throttle_ends_after_15_minutes(user, client, clock):
    await fail_sign_ins(client, 11)
    clock.advance(minutes=15)

    assert (await client.post_password()).status_code == 200


async def test_successful_sign_ins_are_not_counted(user, client):
    assert {(await client.post_password()).status_code for _ in range(12)} == {200}


async def test_concurrent_failures_across_servers_cannot_exceed_the_limit(user, start_server):
    clients = [start_server().create_client() for _ in range(2)]

    results = await asyncio.gather(*(fail_sign_ins(client, 1) for client in clients * 10))

    assert sorted(results) == [[401]] * 10 + [[429]] * 10


async def test_failures_from_one_address_do_not_block_another(server, user, client):
    await fail_sign_ins(client, 60)

    assert (await server.create_client(OTHER_ADDRESS).post_password()).status_code == 200


async def test_per_login_limit_spares_only_addresses_that_signed_in_before(start_server, user):
    server = start_server(max_attempts_per_login=3)
    for index in range(3):
        await fail_sign_ins(server.create_client(f"198.51.100.{index}"), 1)

    assert get_error(await server.create_client(OTHER_ADDRESS).post_password()) == RATE_LIMITED
    assert (await server.create_client(CLIENT_ADDRESS).post_password()).status_code == 200


@pytest.mark.parametrize(
    "send_attempt",
    [
        pytest.param(lambda client, login_id: client.post_password(login_id), id="sign-in"),
        pytest.param(lambda client, login_id: client.post_signup(login_id), id="sign-up"),
        pytest.param(lambda client, login_id: client.post_recovery("1", login_id), id="recovery"),
        pytest.param(lambda client, _login_id: client.post("/auth/nonce"), id="nonce"),
    ],
)
async def test_per_address_limit_spans_login_ids(start_server, send_attempt):
    client = start_server(max_attempts_per_address=2).create_client()

    responses = [await send_attempt(client, f"user_{index}") for index in range(3)]

    assert [response.status_code == 429 for response in responses] == [False, False, True]


async def test_eleventh_wrong_recovery_code_is_throttled(user, client):
    responses = [await client.post_recovery("wrong") for _ in range(11)]

    assert [response.status_code for response in responses] == [401] * 10 + [429]


async def test_eleventh_wrong_current_password_is_throttled(user):
    responses = [await user.put_password("wrong-2027") for _ in range(11)]

    assert [response.status_code for response in responses] == [403] * 10 + [429]


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("2001:db8::1", "2001:db8::ffff:2", 429),
        ("2001:db8::1", "2001:db8:0:1::1", 200),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 200),
    ],
)
async def test_ipv6_addresses_share_a_limit_by_prefix(
    start_server, first_address, second_address, expected_status
):
    server = start_server(max_attempts_per_address=1)
    await request_nonce(server, first_address)

    assert await request_nonce(server, second_address) == expected_status


@pytest.mark.parametrize(
    ("trusted_proxies", "peer_address", "expected_status"),
    [("", "127.0.0.1", 429), (PROXY_ADDRESS, OTHER_ADDRESS, 429), (PROXY_ADDRESS,) * 2 + (200,)],
)
async def test_forwarded_address_counts_only_from_a_trusted_proxy(
    start_server, trusted_proxies, peer_address, expected_status
):
    server = start_server(max_attempts_per_address=1, trusted_proxies=trusted_proxies)
    await request_nonce(server, peer_address, "198.51.100.1")

    assert await request_nonce(server, peer_address, "198.51.100.2") == expected_status


async def test_addresses_are_stored_only_as_hashes(user, database):
    assert CLIENT_ADDRESS not in repr(await dump_tables(database))
