import os
import subprocess
import sys

import pytest

from hotwell.settings import EnvironmentSettings
from tests.support.live_server import SERVER_DIRECTORY

SETTINGS = {"SECRET_KEY": "k" * 32, "DATABASE_URL": "postgresql:///unused"}


def list_production_routes(**overrides):
    return subprocess.run(
        [sys.executable, "-m", "flask", "--app", "hotwell.production", "routes"],
        cwd=SERVER_DIRECTORY,
        env=os.environ | SETTINGS | overrides,
        capture_output=True,
        text=True,
    )


@pytest.mark.parametrize("name", SETTINGS)
def test_production_refuses_to_start_without_a_required_setting(name):
    result = list_production_routes(**{name: ""})
    assert result.returncode == 1
    assert f"{name}: Field required" in result.stderr


def test_production_has_no_dev_route():
    routes = list_production_routes().stdout
    assert "/auth/login" in routes
    assert "/dev" not in routes


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", "too-short"),
        ("DATABASE_URL", "mysql://user:hidden@localhost/hotwell"),
        ("REDIS_URL", "localhost:6379"),
        ("AUTH_RATE_LIMIT", "often"),
    ],
)
def test_invalid_setting_is_named_without_its_value(name, value):
    result = list_production_routes(**{name: value})
    assert f"Invalid settings. {name}:" in result.stderr
    assert value not in result.stderr


def test_example_file_lists_every_setting():
    lines = (SERVER_DIRECTORY / ".env.example").read_text().splitlines()
    listed_names = {line.partition("=")[0] for line in lines if line and not line.startswith("#")}
    assert listed_names == {
        name.upper()
        for settings_class in EnvironmentSettings.__subclasses__()
        for name in settings_class.model_fields
    }
