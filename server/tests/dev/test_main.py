import asyncio
import os
import re
import sys
from contextlib import AsyncExitStack

import pytest

from tests.support.api import Client
from tests.support.database import build_temporary_database_url, drop_database
from tools.generate import SERVER_DIRECTORY

STARTUP_TIMEOUT_SECONDS = 60


async def stop_process(process):
    if process.returncode is None:
        process.terminate()
    await process.communicate()


@pytest.fixture
async def start_process():
    async with AsyncExitStack() as stack:

        async def start(database_url):
            process = await asyncio.create_subprocess_exec(
                *(sys.executable, "-m", "dev"),
                cwd=SERVER_DIRECTORY,
                env=os.environ | {"DATABASE_URL": database_url, "PORT": "0", "BCRYPT_ROUNDS": "4"},
                stdout=asyncio.subprocess.PIPE,
                stderr=asyncio.subprocess.STDOUT,
            )
            stack.push_async_callback(stop_process, process)
            return process

        yield start


@pytest.fixture
async def absent_database_url():
    url = build_temporary_database_url()
    yield url
    await drop_database(url)


async def read_base_url(process):
    output = ""
    async with asyncio.timeout(STARTUP_TIMEOUT_SECONDS):
        async for line in process.stdout:
            output += line.decode()
            if match := re.search(r"http://127\.0\.0\.1:[0-9]+", output):
                return match[0]
    pytest.fail(f"The process exited before listening:\n{output}")


async def test_two_processes_create_one_database_and_accept_each_others_tokens(
    absent_database_url, start_process
):
    processes = [await start_process(absent_database_url) for _ in range(2)]
    first_url, second_url = [await read_base_url(process) for process in processes]

    async with Client(base_url=first_url) as first, Client(base_url=second_url) as second:
        second.use_session(await first.post_signup())

        assert (await second.get("/book")).status_code == 200


async def test_unreachable_postgresql_is_reported_in_one_line(start_process, tmp_path):
    process = await start_process(f"postgresql:///dotory?host={tmp_path}")

    output, _ = await process.communicate()

    [line] = output.decode().splitlines()
    assert process.returncode == 1
    assert line.startswith("PostgreSQL refused")
    assert "DATABASE_URL" in line
