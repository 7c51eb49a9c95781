from dotory.cleanup import delete_expired_rows
from tests.support.database import dump_tables


async def test_cleanup_keeps_unexpired_rows(server, user, client, database, clock):
    await client.post("/auth/nonce")
    rows_before = await dump_tables(database)
    clock.advance(minutes=9)

    await delete_expired_rows(server.resources.engine, clock())

    assert await dump_tables(database) == rows_before


async def test_cleanup_deletes_everything_that_expires_and_keeps_the_book(
    server, user, client, database, clock
):
    await user.create_record()
    await client.post("/auth/nonce")
    await (await server.sign_in_with("kakao")).delete("/account")
    clock.advance(days=365)

    await delete_expired_rows(server.resources.engine, clock())

    assert (await dump_tables(database)).keys() == {"users", "records", "unlocks"}


async def test_cleanup_keeps_a_refreshed_session(server, user, clock):
    clock.advance(days=80)
    user.use_session(await user.post("/auth/refresh"))
    clock.advance(days=80)

    await delete_expired_rows(server.resources.engine, clock())

    assert (await user.get("/book")).status_code == 200
