async def test_sign_out_leaves_other_sessions(server, user):
    other_device = await server.sign_in()

    await user.post("/auth/signout")

    assert (await other_device.get("/book")).status_code == 200


async def test_token_works_until_its_90_days_end(user, clock):
    clock.advance(days=90, seconds=-1)

    assert (await user.get("/book")).status_code == 200


async def test_refreshed_token_outlasts_the_old_one(user, clock):
    clock.advance(days=89)
    user.use_session(await user.post("/auth/refresh"))
    clock.advance(days=89)

    assert (await user.get("/book")).status_code == 200


async def test_old_token_works_after_a_refresh(user, clock):
    clock.advance(days=1)
    await user.post("/auth/refresh")

    assert (await user.get("/book")).status_code == 200


async def test_sign_out_revokes_every_token_of_the_session(user, client, clock):
    clock.advance(days=1)
    client.use_session(await user.post("/auth/refresh"))

    await client.post("/auth/signout")

    assert (await user.get("/book")).status_code == 401
