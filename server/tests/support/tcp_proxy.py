import asyncio
from contextlib import suppress
from urllib.parse import quote, urlsplit

from sqlalchemy import text


async def copy_stream(reader, writer):
    with suppress(ConnectionError):
        while data := await reader.read(65536):
            writer.write(data)
            await writer.drain()
    writer.close()


class DatabaseProxy:
    """A loopback TCP proxy to the test database, which simulates an outage when stopped."""

    def __init__(self, database_url):
        self._url = urlsplit(database_url)
        self._port = 0
        self._writers = []

    async def start(self, database):
        """Listen, on the same port as before if restarted, and set `database_url`."""
        result = await database.execute(
            text("SELECT current_user, host(inet_client_addr()), current_setting('port')")
        )
        role, client_address, port = result.one()
        # PostgreSQL reports no client address for a Unix socket connection.
        if client_address is None:
            directories = await database.scalar(text("SHOW unix_socket_directories"))
            path = f"{directories.split(',')[0]}/.s.PGSQL.{port}"
            self._connect = lambda: asyncio.open_unix_connection(path)
        else:
            self._connect = lambda: asyncio.open_connection(
                self._url.hostname, self._url.port or port
            )
        self._server = await asyncio.start_server(self._relay, "127.0.0.1", self._port)
        self._port = self._server.sockets[0].getsockname()[1]
        credentials = quote(role) + (f":{self._url.password}" if self._url.password else "")
        self.database_url = f"postgresql://{credentials}@127.0.0.1:{self._port}{self._url.path}"

    async def stop(self):
        self._server.close()
        for writer in self._writers:
            writer.transport.abort()
        await self._server.wait_closed()

    async def _relay(self, client_reader, client_writer):
        database_reader, database_writer = await self._connect()
        self._writers += [client_writer, database_writer]
        await asyncio.gather(
            copy_stream(client_reader, database_writer), copy_stream(database_reader, client_writer)
        )
