import os
import subprocess
import sys

import pytest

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
