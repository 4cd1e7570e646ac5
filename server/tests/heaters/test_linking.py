import json
from pathlib import Path

import pytest

from tests.support.households import (
    FILL_BATH,
    ScriptedAdapter,
    run_concurrently,
    sign_up,
    take_events,
)


@pytest.fixture
def adapter(app):
    adapter = ScriptedAdapter(app)
    adapter.press_pairing_button()
    return adapter


def test_linking_makes_the_user_the_owner(user, adapter):
    user.link_heater(adapter.id)
    (heater,) = user.get("/heaters").json["items"]
    assert (heater["role"], heater["tankCapacityL"]) == ("owner", 460)


@pytest.mark.parametrize("separator", [" ", ":", "-", "ー"])
def test_adapter_id_accepts_separators_in_lower_case(user, adapter, separator):
    typed_id = separator.join(adapter.id.lower())
    assert user.link_heater(typed_id).json["adapterId"] == adapter.id


def test_adapter_id_accepts_full_width_characters(user, adapter):
    typed_id = "".join(chr(ord(character) + 0xFEE0) for character in adapter.id)
    assert user.get(f"/adapters/{typed_id}/pairing").json == {"state": "ready"}


def test_adapter_id_alone_gives_nothing(app, user):
    assert user.link_heater(ScriptedAdapter(app).id).json["code"] == "adapterNotPairing"


def test_linked_and_unknown_adapters_answer_alike(user, household):
    linked = user.get(f"/adapters/{household.adapter.id}/pairing").json
    assert linked == user.get("/adapters/000000000000/pairing").json


def test_pairing_ends_after_10_minutes(user, adapter, clock):
    clock.advance(minutes=10)
    adapter.report_status()
    assert user.link_heater(adapter.id).json["code"] == "adapterNotPairing"


def test_offline_adapter_cannot_be_linked(user, adapter):
    adapter.disconnect()
    assert user.link_heater(adapter.id).json["code"] == "adapterNotPairing"


def test_linked_adapter_cannot_be_taken_over(user, household):
    household.adapter.press_pairing_button()
    assert user.link_heater(household.adapter.id).json["code"] == "adapterAlreadyLinked"


def test_concurrent_links_give_one_owner(app, adapter):
    users = [sign_up(app) for _ in range(4)]
    statuses = run_concurrently(lambda index: users[index].link_heater(adapter.id).status_code, 4)
    assert sorted(statuses) == [201, 409, 409, 409]


@pytest.mark.parametrize(
    "fields", [{"timezone": "Mars/Base"}, {"homeLat": 35}, {"homeLat": 91, "homeLon": 0}]
)
def test_link_refuses_invalid_fields(user, adapter, fields):
    assert user.link_heater(adapter.id, **fields).status_code == 422


@pytest.mark.parametrize("resource", ["", "/status", "/commands"])
def test_outsider_cannot_read_a_heater(user, household, resource):
    assert user.get(household.path + resource).status_code == 404


def test_outsider_cannot_command_a_heater(user, household):
    assert user.post(f"{household.path}/commands", FILL_BATH).status_code == 404


def test_outsider_receives_no_events(user, household):
    sockets = [household.owner.open_socket(), user.open_socket()]
    household.adapter.report_status()
    assert [len(take_events(socket, "status")) for socket in sockets] == [1, 0]


def test_adapters_create_writes_a_qr_label(app, tmp_path):
    arguments = ["adapters", "create", "--label-directory", str(tmp_path)]
    output = json.loads(app.test_cli_runner().invoke(args=arguments, catch_exceptions=False).output)
    assert "<svg" in Path(output["label"]).read_text()
