import pytest
from pydantic import SecretStr

from tests.support.api import build_record, get_error
from tests.support.clock import format_days_ago
from tests.support.database import dump_tables
from tests.support.routes import OPERATIONS, PRIVATE_ROUTES, call_private_route


def test_only_the_intended_routes_are_public():
    assert OPERATIONS.keys() - PRIVATE_ROUTES == {
        "POST /auth/signup",
        "POST /auth/password",
        "POST /auth/recover",
        "POST /auth/nonce",
        "POST /auth/{provider}",
        "POST /auth/apple/notifications",
        "GET /banner",
        "GET /banner/images/{name}",
        "GET /health",
    }


@pytest.mark.parametrize(
    "token_state", ["missing", "malformed", "wrong_secret", "expired", "revoked", "account_deleted"]
)
async def test_every_private_route_refuses_an_unusable_token(
    user, start_server, clock, token_state
):
    match token_state:
        case "missing":
            del user.headers["Authorization"]
        case "malformed":
            user.headers["Authorization"] = "Bearer a.b.c"
        case "wrong_secret":
            other_server = start_server(session_secret=SecretStr("fedcba9876543210" * 4))
            user.use_session(await other_server.create_client().post_password())
        case "expired":
            clock.advance(days=90)
        case "revoked":
            await user.post("/auth/signout")
        case "account_deleted":
            await user.delete("/account")

    errors = {
        route: get_error(await call_private_route(user, route, build_record()))
        for route in PRIVATE_ROUTES
    }

    code = "account_deleted" if token_state == "account_deleted" else "session_expired"
    assert errors == dict.fromkeys(PRIVATE_ROUTES, (401, code))


@pytest.mark.parametrize("route", PRIVATE_ROUTES)
async def test_route_neither_reveals_nor_changes_another_users_data(server, user, database, route):
    owner = await server.sign_up("other_user", timezone="Asia/Tokyo")
    record = await owner.create_record(title="Private title", eventTypes=["reunion"])
    visit = (await owner.check_region(district="마포구")).json()["visit"]
    rows_before = await dump_tables(database, owner.user_id)

    response = await call_private_route(user, route, record)

    assert response.is_success or get_error(response) == (404, "record_not_found")
    assert await dump_tables(database, owner.user_id) == rows_before
    for private_text in (owner.user_id, visit["id"], "Private", "reunion", "마포구", "Tokyo"):
        assert private_text not in response.text


async def test_other_users_activity_does_not_count_towards_the_book(server, user):
    owner = await server.sign_up("other_user")
    for day_count in range(1, 10):
        await owner.create_record(date=format_days_ago(day_count))
    await owner.check_region()

    await user.create_record()

    book = await user.get_json("/book")
    assert (len(book["unlocks"]), book["streakDayCount"], book["recordCount"]) == (1, 1, 1)
