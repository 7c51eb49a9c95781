import base64
import json

import httpx
import pytest
from joserfc import jwt
from joserfc.jwk import OctKey

from dotory.providers.verification import PROVIDERS
from tests.support.api import get_error
from tests.support.database import dump_tables

INVALID_TOKEN = (401, "invalid_id_token")
UNAVAILABLE = (503, "provider_unavailable")

for_nonce_providers = pytest.mark.parametrize("provider", ["kakao", "apple"])


@pytest.fixture(params=PROVIDERS)
def provider(request):
    return request.param


@pytest.fixture
async def body(server, provider):
    return await server.build_provider_body(provider)


@pytest.fixture
def post_body(client, provider, body):
    return lambda **overrides: client.post(f"/auth/{provider}", json=body | overrides)


@pytest.fixture
def claims(providers, provider, body):
    return providers.build_claims(provider, "subject-1", body.get("nonce"))


def encode_segment(value):
    return base64.urlsafe_b64encode(json.dumps(value).encode()).decode().rstrip("=")


def count_key_fetches(providers, provider):
    return len(providers.get_forms_sent_to(PROVIDERS[provider].keys_url))


async def test_valid_token_creates_an_account(provider, post_body):
    user = (await post_body(timezone="UTC")).json()["user"]

    assert (user["authProvider"], user["loginId"], user["timezone"]) == (provider, None, "UTC")


async def test_same_subject_returns_to_the_same_account(server, provider):
    first, second = [await server.sign_in_with(provider) for _ in range(2)]

    assert first.user_id == second.user_id


async def test_same_subject_at_each_provider_is_a_different_account(server):
    assert len({(await server.sign_in_with(name)).user_id for name in PROVIDERS}) == 3


async def test_name_and_email_are_discarded(server, provider, database):
    await server.sign_in_with(provider, email="private@dotory.example", name="private name")

    assert "private" not in repr(await dump_tables(database))


async def test_google_issuer_without_scheme_is_accepted(server):
    response = await server.post_provider_sign_in("google", iss="accounts.google.com")

    assert response.status_code == 200


@pytest.mark.parametrize(
    "overrides",
    [{"iss": "https://issuer.example"}, {"aud": "another-app"}]
    + [{claim: None} for claim in ("iss", "aud", "sub", "exp")],
    ids=str,
)
async def test_wrong_or_missing_claim_is_refused(server, provider, overrides):
    assert get_error(await server.post_provider_sign_in(provider, **overrides)) == INVALID_TOKEN


async def test_expired_token_is_refused(server, provider, clock):
    response = await server.post_provider_sign_in(provider, exp=int(clock().timestamp()) - 61)

    assert get_error(response) == INVALID_TOKEN


async def test_wrong_key_is_refused(post_body, claims, signing_key, other_signing_key):
    token = jwt.encode({"alg": "RS256", "kid": signing_key.kid}, claims, other_signing_key)

    assert get_error(await post_body(idToken=token)) == INVALID_TOKEN


@pytest.mark.parametrize("algorithm", ["HS256", "RS512"])
async def test_wrong_algorithm_is_refused(post_body, claims, signing_key, algorithm):
    key = OctKey.generate_key() if algorithm == "HS256" else signing_key
    token = jwt.encode({"alg": algorithm, "kid": signing_key.kid}, claims, key, [algorithm])

    assert get_error(await post_body(idToken=token)) == INVALID_TOKEN


async def test_unsigned_token_is_refused(post_body, claims, signing_key):
    header = {"alg": "none", "kid": signing_key.kid}
    token = f"{encode_segment(header)}.{encode_segment(claims)}."

    assert get_error(await post_body(idToken=token)) == INVALID_TOKEN


@pytest.mark.parametrize(
    "header",
    [
        1,
        "alg",
        ["alg"],
        {},
        {"alg": ["RS256"]},
        {"alg": "RS256", "kid": {}},
        {"alg": "RS256", "crit": 1},
        {"alg": "RS256", "crit": [[]]},
        {"alg": "RS256", "b64": False},
    ],
    ids=str,
)
async def test_malformed_header_is_refused(client, header):
    body = {"idToken": f"{encode_segment(header)}.{encode_segment({})}.AAAA"}

    assert get_error(await client.post("/auth/google", json=body)) == INVALID_TOKEN


@for_nonce_providers
async def test_reused_nonce_is_refused(post_body):
    (await post_body()).raise_for_status()

    assert get_error(await post_body()) == INVALID_TOKEN


@for_nonce_providers
@pytest.mark.parametrize("nonce", [None, ""])
async def test_absent_nonce_is_refused(post_body, nonce):
    assert get_error(await post_body(nonce=nonce)) == INVALID_TOKEN


@for_nonce_providers
async def test_nonce_that_differs_from_the_claim_is_refused(client, post_body):
    other_nonce = (await client.post("/auth/nonce")).json()["nonce"]

    assert get_error(await post_body(nonce=other_nonce)) == INVALID_TOKEN


@for_nonce_providers
async def test_nonce_that_the_server_did_not_issue_is_refused(providers, provider, post_body):
    token = providers.sign_claims(providers.build_claims(provider, "subject-1", "invented"))

    assert get_error(await post_body(idToken=token, nonce="invented")) == INVALID_TOKEN


@for_nonce_providers
async def test_expired_nonce_is_refused(post_body, clock):
    clock.advance(minutes=10)

    assert get_error(await post_body()) == INVALID_TOKEN


async def test_keys_are_cached(server, providers, provider, clock):
    await server.sign_in_with(provider)
    clock.advance(minutes=59)
    await server.sign_in_with(provider)

    assert count_key_fetches(providers, provider) == 1


async def test_keys_are_fetched_again_after_their_max_age(server, providers, provider, clock):
    providers.overrides[PROVIDERS[provider].keys_url] = httpx.Response(
        200,
        json={"keys": [providers.signing_key.as_dict(private=False)]},
        headers={"Cache-Control": "public, max-age=120"},
    )
    await server.sign_in_with(provider)
    clock.advance(seconds=120)
    await server.sign_in_with(provider)

    assert count_key_fetches(providers, provider) == 2


async def test_rotated_key_is_accepted(server, providers, provider, clock, other_signing_key):
    await server.sign_in_with(provider)
    providers.signing_key = other_signing_key
    clock.advance(seconds=60)

    assert (await server.post_provider_sign_in(provider)).status_code == 200


async def test_unknown_key_ids_cause_one_fetch_a_minute(
    providers, provider, post_body, claims, other_signing_key
):
    token = jwt.encode({"alg": "RS256", "kid": "unknown"}, claims, other_signing_key)

    assert {get_error(await post_body(idToken=token)) for _ in range(3)} == {INVALID_TOKEN}
    assert count_key_fetches(providers, provider) == 1


@pytest.mark.parametrize(
    "failure",
    [
        httpx.ConnectTimeout("Timed out"),
        httpx.Response(500),
        httpx.Response(200, text="<html>"),
        httpx.Response(200, json=[]),
    ],
    ids=["timeout", "status-500", "not-json", "not-a-key-set"],
)
async def test_unreachable_keys_give_503(providers, provider, post_body, failure):
    providers.overrides[PROVIDERS[provider].keys_url] = failure

    assert get_error(await post_body()) == UNAVAILABLE


async def test_same_token_works_once_keys_are_reachable(providers, provider, post_body, clock):
    providers.make_unreachable(PROVIDERS[provider].keys_url)
    await post_body()
    providers.overrides.clear()
    clock.advance(seconds=5)

    assert (await post_body()).status_code == 200


async def test_unconfigured_provider_is_refused(start_server, provider):
    server = start_server(kakao=None, google_web_client_id=None, apple=None)

    response = await server.post_provider_sign_in(provider)

    assert get_error(response) == (422, "provider_not_configured")
