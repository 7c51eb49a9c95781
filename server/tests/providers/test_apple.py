import pytest
from joserfc import jwt
from joserfc.jwk import ECKey

from dev.config import APPLE_CONFIG
from dotory.providers import apple
from tests.support.api import get_error
from tests.support.database import dump_tables


@pytest.fixture
async def user(server):
    return await server.sign_in_with("apple")


def build_notification(providers, event_type, **claim_overrides):
    claims = providers.build_notification_claims(event_type, "subject-1") | claim_overrides
    return {"payload": providers.sign_claims(claims)}


async def post_notification(client, body):
    return await client.post("/auth/apple/notifications", json=body)


async def test_code_is_exchanged_with_a_signed_client_secret(user, providers):
    [form] = providers.get_forms_sent_to(apple.TOKEN_URL)

    key = ECKey.import_key(APPLE_CONFIG.private_key.get_secret_value())
    secret = jwt.decode(form.pop("client_secret"), key, ["ES256"])
    assert form == {
        "client_id": APPLE_CONFIG.bundle_id,
        "grant_type": "authorization_code",
        "code": "code-1",
    }
    assert secret.header["kid"] == APPLE_CONFIG.key_id
    assert [secret.claims[name] for name in ("iss", "sub", "aud")] == [
        APPLE_CONFIG.team_id,
        APPLE_CONFIG.bundle_id,
        "https://appleid.apple.com",
    ]


async def test_android_exchange_uses_the_services_id_and_redirect_uri(server, providers):
    await server.sign_in_with("apple", aud=APPLE_CONFIG.services_id)

    [form] = providers.get_forms_sent_to(apple.TOKEN_URL)
    assert form["client_id"] == APPLE_CONFIG.services_id
    assert form["redirect_uri"] == APPLE_CONFIG.redirect_uri


async def test_refresh_token_is_stored_encrypted(user, database):
    [row] = (await dump_tables(database))["users"]

    assert b"refresh-code-1" not in row.encrypted_apple_grant


async def test_failed_exchange_signs_in_and_keeps_the_earlier_grant(
    server, user, providers, database
):
    users_before = (await dump_tables(database))["users"]
    providers.make_unreachable(apple.TOKEN_URL)

    assert (await server.post_provider_sign_in("apple")).status_code == 200
    assert (await dump_tables(database))["users"] == users_before


@pytest.mark.parametrize("event_type", ["consent-revoked", "account-deleted", "account-delete"])
async def test_notification_ends_sessions(user, client, providers, event_type):
    body = build_notification(providers, event_type)

    assert (await post_notification(client, body)).status_code == 200
    assert get_error(await user.get("/book")) == (401, "session_expired")


async def test_notification_event_may_be_an_object(user, client, providers):
    event = {"type": "consent-revoked", "sub": "subject-1"}

    await post_notification(client, build_notification(providers, event["type"], events=event))

    assert (await user.get("/book")).status_code == 401


async def test_notification_keeps_the_book(server, user, client, providers):
    await user.create_record()

    await post_notification(client, build_notification(providers, "account-deleted"))

    assert await (await server.sign_in_with("apple")).get_unlocked_ids() == ["first_record"]


async def test_notification_leaves_other_users(server, client, providers):
    users = [await server.sign_in_with("kakao"), await server.sign_in_with("apple", sub="other")]

    await post_notification(client, build_notification(providers, "consent-revoked"))

    assert [(await user.get("/book")).status_code for user in users] == [200, 200]


async def test_email_notification_leaves_sessions(user, client, providers):
    response = await post_notification(client, build_notification(providers, "email-disabled"))

    assert (response.status_code, (await user.get("/book")).status_code) == (200, 200)


async def test_replayed_notification_leaves_later_sessions(server, client, providers, clock):
    body = build_notification(providers, "consent-revoked")
    clock.advance(minutes=1)
    user = await server.sign_in_with("apple")

    await post_notification(client, body)

    assert (await user.get("/book")).status_code == 200


@pytest.mark.parametrize(
    "overrides", [{"aud": "another-app"}, {"iss": "another"}, {"exp": 1}, {"events": "{}"}], ids=str
)
async def test_notification_with_a_wrong_claim_is_refused(client, providers, overrides):
    body = build_notification(providers, "consent-revoked", **overrides)

    assert get_error(await post_notification(client, body)) == (401, "invalid_id_token")


async def test_notification_with_a_wrong_key_is_refused(user, client, providers, other_signing_key):
    providers.signing_key = other_signing_key

    response = await post_notification(client, build_notification(providers, "consent-revoked"))

    assert (response.status_code, (await user.get("/book")).status_code) == (401, 200)
