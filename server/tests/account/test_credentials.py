from tests.support.api import NEW_PASSWORD, get_error


async def test_password_change_replaces_the_password(user, client):
    await user.put_password()

    assert (await client.post_password()).status_code == 401
    assert (await client.post_password(password=NEW_PASSWORD)).status_code == 200


async def test_password_change_ends_only_the_other_sessions(server, user):
    other_device = await server.sign_in()

    await user.put_password()

    assert get_error(await other_device.get("/book")) == (401, "session_expired")
    assert (await user.get("/book")).status_code == 200


async def test_password_change_requires_the_current_password(user):
    assert get_error(await user.put_password("wrong-2027")) == (403, "wrong_password")


async def test_password_change_refuses_a_common_password(user):
    response = await user.put_password(new_password="password1")

    assert get_error(response) == (422, "password_too_common")


async def test_recovery_code_requires_the_current_password(user):
    response = await user.post("/account/recovery-code", json={"currentPassword": "wrong-2027"})

    assert get_error(response) == (403, "wrong_password")


async def test_provider_account_has_no_password_to_change(server):
    user = await server.sign_in_with("google")

    assert get_error(await user.put_password()) == (403, "password_not_set")
