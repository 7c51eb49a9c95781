"""Seeded fuzzing of every operation in openapi.json, against the app on a loopback port."""

import asyncio
import socket
import sys

import pytest
import uvicorn

from tools.generate import OPENAPI_PATH

SEED = 20270110
CHECKS = (
    "not_a_server_error",
    "status_code_conformance",
    "content_type_conformance",
    "response_headers_conformance",
    "response_schema_conformance",
)
# These invalidate the token, which would leave every other operation testing only its 401.
SESSION_ENDING_OPERATIONS = "^(signOut|deleteAccount)$"
WIDE_LIMIT = 1_000_000


@pytest.fixture
async def base_url(start_server):
    app = start_server(
        max_attempts_per_address=WIDE_LIMIT,
        max_attempts_per_login=WIDE_LIMIT,
        max_attempts_per_login_and_address=WIDE_LIMIT,
    ).app
    http_server = uvicorn.Server(uvicorn.Config(app, log_config=None, lifespan="off", ws="none"))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        serving = asyncio.create_task(http_server.serve([listener]))
        yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        http_server.should_exit = True
        await serving


@pytest.mark.parametrize("selection", ["exclude", "include"])
async def test_generated_requests_get_only_documented_responses(
    user, base_url, selection, tmp_path
):
    await user.create_record()
    await user.check_region()

    process = await asyncio.create_subprocess_exec(
        *(sys.executable, "-m", "schemathesis.cli", "run", OPENAPI_PATH),
        f"--url={base_url}",
        f"--header=Authorization: {user.headers['Authorization']}",
        f"--{selection}-operation-id-regex={SESSION_ENDING_OPERATIONS}",
        f"--checks={','.join(CHECKS)}",
        f"--seed={SEED}",
        "--phases=examples,coverage,fuzzing",
        "--max-examples=25",
        "--generation-database=none",
        "--suppress-health-check=all",
        cwd=tmp_path,
        stdout=asyncio.subprocess.PIPE,
        stderr=asyncio.subprocess.STDOUT,
    )
    output, _ = await process.communicate()

    assert process.returncode == 0, output.decode()
    assert b" passed" in output
