import json

import pytest

from tests.support.api import build_record, get_error

QUALIFICATION = {"categoryId": "qualification"}


async def post_raw_record(user, **fields):
    """Send JSON that httpx refuses to encode, such as NaN and lone surrogates."""
    content = json.dumps(build_record(**fields))
    return await user.post(
        "/records", content=content, headers={"Content-Type": "application/json"}
    )


@pytest.mark.parametrize(
    "fields",
    [
        {"title": "가" * 59 + "🎉"},
        {"note": "가" * 500},
        {"date": "1900-01-01"},
        {"distanceKm": 40_000},
        {"distanceKm": 0.001},
        {**QUALIFICATION, "qualificationCode": "0011"},
    ],
)
async def test_boundary_value_is_stored(user, fields):
    record = await user.create_record(**fields)

    assert fields.items() <= record.items()


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({"title": ""}, {"title": "too_short"}),
        ({"title": " \u3000"}, {"title": "required"}),
        ({"title": "가" * 60 + "🎉"}, {"title": "too_long"}),
        ({"title": "a\0b"}, {"title": "invalid_character"}),
        ({"title": "a\ud83c"}, {"title": "invalid_character"}),
        ({"note": "가" * 501}, {"note": "too_long"}),
        ({"note": "\0"}, {"note": "invalid_character"}),
        ({"note": "\udf89"}, {"note": "invalid_character"}),
        ({"date": "1899-12-31"}, {"date": "too_early"}),
        ({"date": "2027-01-11"}, {"date": "in_future"}),
        ({"date": "2026-02-30"}, {"date": "invalid"}),
        ({"date": 0}, {"date": "invalid"}),
        ({"distanceKm": 0}, {"distanceKm": "too_small"}),
        ({"distanceKm": 40_000.1}, {"distanceKm": "too_large"}),
        ({"distanceKm": float("nan")}, {"distanceKm": "invalid"}),
        ({"distanceKm": 10**400}, {"distanceKm": "invalid"}),
        ({"distanceKm": "10"}, {"distanceKm": "invalid"}),
        ({"distanceKm": True}, {"distanceKm": "invalid"}),
        ({"categoryId": "region"}, {"categoryId": "invalid"}),
        (QUALIFICATION, {"qualificationCode": "required"}),
        ({**QUALIFICATION, "qualificationCode": "none"}, {"qualificationCode": "unknown"}),
        ({"qualificationCode": "0011"}, {"qualificationCode": "not_allowed"}),
        ({"eventTypes": ["summit"]}, {"eventTypes": "unknown"}),
        ({"id": "1"}, {"id": "invalid"}),
        ({"writtenAt": "2027-01-10T12:00:00"}, {"writtenAt": "invalid"}),
        ({"userId": "1"}, {"body": "unknown_field"}),
    ],
)
async def test_invalid_field_is_named_and_nothing_is_stored(user, fields, expected_errors):
    response = await post_raw_record(user, **fields)

    assert get_error(response) == (422, "validation_failed")
    assert response.json()["fieldErrors"] == expected_errors
    assert (await user.get_json("/records"))["records"] == []


async def test_repeated_event_type_is_stored_once(user):
    record = await user.create_record(eventTypes=["cooking", "cooking"])

    assert record["eventTypes"] == ["cooking"]
