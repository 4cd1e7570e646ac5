"""Runs the rows of every `tests/*/access_rows.py`: (method, Flask rule, least permission)."""

import re
import runpy
from pathlib import Path
from uuid import uuid4

import pytest

from hotwell.database import db
from tests.support.households import sign_up

HEATER_RULE = "/heaters/<uuid:heater_id>"
ROWS = [
    row
    for path in sorted(Path(__file__).parents[1].glob("*/access_rows.py"))
    for row in runpy.run_path(str(path))["ROWS"]
]

# Caller: (the permissions that it has, the answer when it lacks one).
CALLERS = {
    "owner": ({"view", "operate", "viewHomeLocation", "configure", "administer"}, 403),
    "member": ({"view", "operate", "viewHomeLocation", "configure"}, 403),
    "watcher with operation": ({"view", "operate", "viewHomeLocation"}, 403),
    "watcher without operation": ({"view"}, 403),
    "outsider": (set(), 404),
    "no token": (set(), 401),
}


def create_headers(app, household, caller):
    create_token = {
        "owner": lambda: household.owner.token,
        "member": lambda: household.add_member().token,
        "watcher with operation": lambda: household.add_member("watcher", True).token,
        "watcher without operation": lambda: household.add_member("watcher", False).token,
        "outsider": lambda: sign_up(app).token,
    }.get(caller)
    return {"Authorization": f"Bearer {create_token()}"} if create_token else {}


def build_path(rule, household):
    path = re.sub(r"<uuid:\w+>", str(uuid4()), rule.replace(HEATER_RULE, household.path))
    return re.sub(r"<[^>]+>", "1", path)


def classify_response(response, household):
    """A request that passes the access check may still be refused for its empty body or its IDs."""
    status = response.status_code
    is_heater_hidden = (
        status == 404 and response.json["message"] == f"No heater with id={household.heater_id}"
    )
    is_passed = status < 500 and status not in (401, 403, 405, 429) and not is_heater_hidden
    return "allowed" if is_passed else status


def test_every_heater_route_has_a_row(app):
    routes = {
        (method, rule.rule)
        for rule in app.url_map.iter_rules()
        if rule.rule.startswith("/heaters/")
        for method in rule.methods - {"HEAD", "OPTIONS"}
    }
    assert {(method, rule) for method, rule, _ in ROWS} == routes


@pytest.mark.parametrize("caller", CALLERS)
def test_every_row_allows_exactly_the_callers_with_its_permission(
    app, client, household, caller, monkeypatch
):
    permissions, refusal_status = CALLERS[caller]
    headers = create_headers(app, household, caller)
    # Each request is rolled back, so one household serves every row, deletions included.
    monkeypatch.setattr(db.session, "commit", db.session.flush)

    outcomes = {
        (method, rule): classify_response(
            client.open(build_path(rule, household), method=method, json={}, headers=headers),
            household,
        )
        for method, rule, _ in ROWS
    }

    assert outcomes == {
        (method, rule): "allowed" if permission in permissions else refusal_status
        for method, rule, permission in ROWS
    }
