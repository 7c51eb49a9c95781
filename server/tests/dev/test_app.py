from datetime import UTC, datetime, timedelta

import pytest

from dev.app import create_development_app
from tests.support.api import Server


@pytest.fixture
async def server(config, database):
    app = create_development_app(config)
    yield Server(app, providers=None)
    await app.state.resources.close()


async def test_clock_offset_moves_server_time(client):
    await client.put("/dev/clock", json={"offsetMs": 2 * 86_400_000})

    created_at = (await client.post_signup()).json()["user"]["createdAt"]

    assert datetime.fromisoformat(created_at) > datetime.now(UTC) + timedelta(days=1)


@pytest.mark.parametrize("provider", ["kakao", "google", "apple"])
async def test_issued_id_token_passes_the_real_verifier(client, provider):
    nonce = (await client.post("/auth/nonce")).json()
    issued = await client.post("/dev/id-token", json={"provider": provider, "subject": "1"} | nonce)

    response = await client.post(f"/auth/{provider}", json=issued.json() | nonce)

    assert response.json()["user"]["authProvider"] == provider


@pytest.mark.parametrize(
    ("origin", "is_allowed"),
    [("http://localhost:8081", True), ("http://localhost.dotory.example", False)],
)
async def test_cors_allows_only_loopback_origins(client, origin, is_allowed):
    response = await client.get("/book", headers={"Origin": origin})

    assert ("Access-Control-Allow-Origin" in response.headers) is is_allowed
