import json

import pytest

from dotory.achievements import service
from tests.support.api import CLIENT_ADDRESS, LOGIN_ID, PASSWORD, build_record, get_error

JSON_HEADERS = {"Content-Type": "application/json"}


def read_log_events(capsys):
    return [json.loads(line) for line in capsys.readouterr().out.splitlines()]


@pytest.mark.parametrize(("byte_count", "expected_status"), [(65_536, 201), (65_537, 413)])
async def test_body_limit_is_64_kb(user, byte_count, expected_status):
    content = json.dumps(build_record()).ljust(byte_count)

    response = await user.post("/records", content=content, headers=JSON_HEADERS)

    assert response.status_code == expected_status


async def test_oversized_chunked_body_is_not_read_to_its_end(client):
    chunks = iter([b" " * 1024] * 1000)

    async def stream_chunks():
        for chunk in chunks:
            yield chunk

    response = await client.post("/auth/signup", content=stream_chunks(), headers=JSON_HEADERS)

    assert get_error(response) == (413, "body_too_large")
    assert len(list(chunks)) == 1000 - 65


@pytest.mark.parametrize(
    "content",
    [b"", b"{", b"[]", b"\xff\xfe\xfd", b"[" * 30_000, b"1" * 5000, b'{"\\ud800": 1}'],
    ids=["empty", "truncated", "array", "not-utf-8", "deep", "long-number", "surrogate-key"],
)
async def test_malformed_body_is_a_validation_error(client, content):
    response = await client.post("/auth/signup", content=content, headers=JSON_HEADERS)

    assert get_error(response) == (422, "validation_failed")


async def test_validation_error_does_not_echo_the_password(client):
    assert "hunter" not in (await client.post_signup(password="hunter")).text


@pytest.mark.parametrize("path", ["/unknown", "/dev/clock", "/dev/id-token", "/docs"])
async def test_unknown_path_has_an_error_code(client, path):
    assert get_error(await client.post(path)) == (404, "not_found")


async def test_unsupported_method_has_an_error_code(client):
    assert get_error(await client.put("/book")) == (405, "method_not_allowed")


async def test_private_response_is_not_cacheable(user):
    assert (await user.get("/book")).headers["Cache-Control"] == "no-store"


async def test_request_is_logged_by_route_template_with_its_request_id(user, capsys):
    response = await user.delete_record(build_record())

    event = read_log_events(capsys)[-1]
    assert (event["method"], event["route"], event["status"]) == ("DELETE", "/records/{id}", 204)
    assert event["request_id"] == response.headers["X-Request-ID"]


async def test_logs_hold_no_personal_data(server, capsys, caplog):
    user = await server.sign_up()
    code = await user.create_recovery_code()
    record = await user.create_record(title="PrivateTitle", note="PrivateNote")
    await user.put_record(record, title="PrivateTitle" * 10)
    await user.check_region()
    await user.get("/PrivatePath?note=PrivateQuery")
    await server.sign_in_with("apple", sub="PrivateSubject")

    events = read_log_events(capsys)

    assert len(events) == 8
    logs = json.dumps(events, ensure_ascii=False) + caplog.text
    token = user.headers["Authorization"].removeprefix("Bearer ")
    identifiers = (LOGIN_ID, user.user_id, record["id"], CLIENT_ADDRESS)
    for private_text in ("Private", "종로구", PASSWORD, code, token, *identifiers):
        assert private_text not in logs


async def test_unhandled_exception_is_logged_without_its_message(user, capsys, monkeypatch):
    async def raise_error(_context):
        raise ValueError("PrivateTitle")

    monkeypatch.setattr(service, "get_book", raise_error)

    response = await user.get("/book")

    assert get_error(response) == (500, "internal_error")
    logs = capsys.readouterr().out
    assert '"error_type": "ValueError"' in logs
    assert "PrivateTitle" not in logs + response.text
