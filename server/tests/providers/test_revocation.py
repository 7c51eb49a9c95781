import asyncio

import httpx
import pytest
from sqlalchemy import select

from dev.config import APPLE_CONFIG
from dotory.providers import apple, kakao
from dotory.providers.models import RevocationRow
from dotory.providers.revocation import send_due_revocations
from tests.support.database import count_rows


async def create_and_delete_account(server, provider, **claim_overrides):
    user = await server.sign_in_with(provider, **claim_overrides)
    (await user.delete("/account")).raise_for_status()


async def run_job(server):
    resources = server.resources
    await send_due_revocations(
        resources.engine, resources.provider_client, resources.config, resources.clock
    )


async def test_kakao_user_is_unlinked_with_the_admin_key(server, providers, database):
    await create_and_delete_account(server, "kakao")

    await run_job(server)

    assert providers.get_forms_sent_to(kakao.UNLINK_URL) == [
        {"target_id_type": "user_id", "target_id": "subject-1"}
    ]
    assert providers.requests[-1].headers["Authorization"] == "KakaoAK dev-kakao-admin"
    assert await count_rows(database, RevocationRow) == 0


@pytest.mark.parametrize("client_id", [APPLE_CONFIG.bundle_id, APPLE_CONFIG.services_id])
async def test_apple_token_is_revoked_by_the_client_that_obtained_it(server, providers, client_id):
    await create_and_delete_account(server, "apple", aud=client_id)

    await run_job(server)

    [form] = providers.get_forms_sent_to(apple.REVOKE_URL)
    assert (form["client_id"], form["token"]) == (client_id, "refresh-code-1")
    assert form["token_type_hint"] == "refresh_token"


@pytest.mark.parametrize("provider", ["google", "apple"])
async def test_account_without_a_grant_queues_nothing(server, providers, database, provider):
    providers.make_unreachable(apple.TOKEN_URL)

    await create_and_delete_account(server, provider)

    assert await count_rows(database, RevocationRow) == 0


async def test_failure_is_retried_with_a_doubling_delay(server, providers, clock):
    await create_and_delete_account(server, "kakao")
    providers.make_unreachable(kakao.UNLINK_URL)

    attempt_counts = []
    for _minute in range(8):
        await run_job(server)
        attempt_counts.append(len(providers.get_forms_sent_to(kakao.UNLINK_URL)))
        clock.advance(minutes=1)

    assert attempt_counts == [1, 2, 2, 3, 3, 3, 3, 4]


@pytest.mark.parametrize(("error_code", "expected_row_count"), [(-101, 0), (-1, 1)])
async def test_only_kakaos_not_linked_error_ends_the_retries(
    server, providers, database, error_code, expected_row_count
):
    await create_and_delete_account(server, "kakao")
    providers.overrides[kakao.UNLINK_URL] = httpx.Response(400, json={"code": error_code})

    await run_job(server)

    assert await count_rows(database, RevocationRow) == expected_row_count


async def test_unconfigured_provider_does_not_hold_up_the_other(server, start_server, database):
    await create_and_delete_account(server, "kakao")
    await create_and_delete_account(server, "apple")

    await run_job(start_server(kakao=None))

    assert [row.provider for row in await database.execute(select(RevocationRow))] == ["kakao"]


@pytest.mark.parametrize("provider", ["kakao", "apple"])
async def test_sign_in_cancels_the_pending_revocation(server, database, provider):
    await create_and_delete_account(server, provider)

    await server.sign_in_with(provider)

    assert await count_rows(database, RevocationRow) == 0


async def test_concurrent_jobs_send_a_revocation_once(server, providers):
    await create_and_delete_account(server, "kakao")

    await asyncio.gather(*(run_job(server) for _ in range(3)))

    assert len(providers.get_forms_sent_to(kakao.UNLINK_URL)) == 1
