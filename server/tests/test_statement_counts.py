import pytest
from sqlalchemy import event

from tests.support.api import build_record
from tests.support.clock import TODAY
from tests.support.database import insert_daily_records
from tests.support.routes import PRIVATE_ROUTES, call_private_route

# Each count includes the session check. A write that unlocks anything has one more.
EXPECTED_STATEMENT_COUNTS = {
    "GET /records": 2,
    "POST /records": 3,
    "PUT /records/{id}": 4,
    "DELETE /records/{id}": 3,
    "GET /book": 3,
    "POST /unlocks/seen": 2,
    "POST /regions/check": 6,
    "GET /regions": 2,
    "GET /settings": 2,
    "PUT /settings": 2,
    "PUT /account/password": 6,
    "POST /account/recovery-code": 5,
    "DELETE /account": 2,
    "POST /auth/refresh": 3,
    "POST /auth/signout": 2,
}


def record_statements(server):
    statements = []

    @event.listens_for(server.resources.engine.sync_engine, "before_cursor_execute", named=True)
    def append_statement(statement, **_arguments):
        statements.append(statement)

    return statements


@pytest.mark.parametrize("record_count", [1, 2000])
@pytest.mark.parametrize("route", PRIVATE_ROUTES)
async def test_statement_count_does_not_depend_on_record_count(
    server, user, database, route, record_count
):
    await insert_daily_records(database, user.user_id, TODAY, record_count)
    record = await user.create_record()
    await user.check_region()
    statements = record_statements(server)

    target = build_record() if route == "POST /records" else record
    (await call_private_route(user, route, target)).raise_for_status()

    assert len(statements) == EXPECTED_STATEMENT_COUNTS[route]


async def test_many_unlocks_take_one_more_statement(server, user):
    statements = record_statements(server)

    response = await user.post_record(categoryId="exercise", distanceKm=42.195)

    assert len(response.json()["newUnlocks"]) == 6
    assert len(statements) == EXPECTED_STATEMENT_COUNTS["POST /records"] + 1
