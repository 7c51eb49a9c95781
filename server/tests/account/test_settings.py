import pytest

DEFAULTS = {
    "autoLocation": True,
    "notifications": True,
    "timezone": "Asia/Seoul",
    "lastAutoCheckDate": None,
}


async def test_new_account_has_default_settings(user):
    assert await user.get_json("/settings") == DEFAULTS


@pytest.mark.parametrize(
    "changes", [{}, {"autoLocation": False}, {"notifications": False}, {"timezone": "UTC"}]
)
async def test_update_changes_only_the_named_settings(user, changes):
    response = await user.put("/settings", json=changes)

    assert response.json() == await user.get_json("/settings") == DEFAULTS | changes


@pytest.mark.parametrize(
    ("changes", "expected_errors"),
    [
        ({"timezone": "Asia/Nowhere"}, {"timezone": "unknown"}),
        ({"notifications": "no"}, {"notifications": "invalid"}),
        ({"lastAutoCheckDate": "2027-01-10"}, {"body": "unknown_field"}),
    ],
)
async def test_invalid_setting_is_named(user, changes, expected_errors):
    assert (await user.put("/settings", json=changes)).json()["fieldErrors"] == expected_errors
