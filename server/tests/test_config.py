import os
import subprocess
import sys

import pytest
from pydantic import ValidationError

from dev.config import DevelopmentConfig
from dotory.config import ProductionConfig

REQUIRED_VARIABLES = {
    "DATABASE_URL": "postgresql:///unused",
    "SESSION_SECRET": "0123456789abcdef" * 4,
    "OPERATOR_NAME": "Test operator",
    "OPERATOR_EMAIL": "privacy@dotory.example",
}


@pytest.fixture(autouse=True)
def environment(monkeypatch):
    monkeypatch.setattr(os, "environ", dict(REQUIRED_VARIABLES))
    return os.environ


def test_providers_and_banner_are_off_by_default():
    config = ProductionConfig()

    assert [config.kakao, config.google_web_client_id, config.apple, config.banner] == [None] * 4


def test_provider_is_read_from_prefixed_variables(environment):
    environment.update(KAKAO_NATIVE_APP_KEY="app-key", KAKAO_ADMIN_KEY="admin-key")

    assert ProductionConfig().kakao.native_app_key == "app-key"


def test_partly_configured_provider_is_refused(environment):
    environment["KAKAO_NATIVE_APP_KEY"] = "app-key"

    with pytest.raises(ValidationError, match="admin_key"):
        ProductionConfig()


@pytest.mark.parametrize(
    "secret",
    [
        "",
        "0123456789abcdef",
        "x" * 64,
        "please-CHANGE-this-value-before-you-deploy",
        DevelopmentConfig.model_fields["session_secret"].default.get_secret_value(),
    ],
)
def test_missing_or_placeholder_secret_is_refused(environment, secret):
    environment["SESSION_SECRET"] = secret

    with pytest.raises(ValidationError, match="session_secret"):
        ProductionConfig()


def test_production_entry_names_the_bad_setting_without_printing_it():
    result = subprocess.run(
        [sys.executable, "-m", "dotory"],
        env=REQUIRED_VARIABLES | {"SESSION_SECRET": "hunter2"},
        capture_output=True,
        text=True,
        timeout=60,
    )

    assert result.returncode == 1
    assert result.stderr.startswith("SESSION_SECRET: ")
    assert "hunter2" not in result.stderr
