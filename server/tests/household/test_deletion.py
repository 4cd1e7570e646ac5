from uuid import uuid4

import pytest
from sqlalchemy import inspect, text

from hotwell.database import db
from hotwell.support.settings import SupportSettings, set_support_settings
from tests.support.households import FILL_BATH, create_household, run_concurrently
from tests.support.push import mute_notifications, register_push_token

AWAY_PERIOD = {"start": "2027-01-11", "end": "2027-01-15"}
HOME = {"homeLat": 35.6, "homeLon": 139.7}
RESERVATION = {"readyAt": "21:00", "tempC": 41, "level": 6}


def find_tables_containing(app, *values):
    """Search every column of every table in the live schema, as text."""
    with app.app_context():
        return {
            table_name
            for table_name in inspect(db.engine).get_table_names()
            for row in db.session.scalars(text(f'SELECT t::text FROM "{table_name}" AS t'))
            if any(value in row for value in values)
        }


def create_user_data(user, household, client):
    register_push_token(user)
    mute_notifications(user, "tankLow")
    user.open_socket()
    watch_setting = {"enabled": True, "time": "20:00", "recipients": [user.id]}
    ticket = {"heaterId": household.heater_id, "category": "app", "message": "A question"}
    responses = [
        household.owner.patch(household.path, HOME),
        user.put(f"{household.path}/geo-setting", {"enabled": True, "radiusM": 1000}),
        user.put(f"{household.path}/watch-setting", watch_setting),
        user.post(f"{household.path}/reservations", RESERVATION),
        user.post("/support/tickets", ticket),
        user.post(f"{household.path}/commands", FILL_BATH),
        client.post("/auth/reset", json={"email": user.email}),
    ]
    assert [response.json for response in responses if response.status_code >= 300] == []


def report_draw(household, started_at):
    draw = {"id": str(uuid4()), "startedAt": started_at.isoformat(), "volumeL": 30, "kind": "tap"}
    household.adapter.send("draw", draw)


@pytest.fixture(autouse=True)
def support_mailbox(app):
    set_support_settings(app, SupportSettings(support_email="support@example.com"))


@pytest.fixture(params=["owner", "member"])
def departing_user(request, app, client, household):
    user = household.owner if request.param == "owner" else household.add_member()
    create_user_data(user, household, client)
    other = create_household(app)
    other.owner.post(f"{other.path}/invitations", {"email": user.email, "role": "member"})
    return user


def test_no_table_holds_the_id_or_address_after_deletion(app, departing_user):
    identifiers = (departing_user.id, departing_user.email)
    assert {"users", "invitations", "outbox_messages"} <= find_tables_containing(app, *identifiers)
    assert departing_user.delete("/me").status_code == 204
    assert find_tables_containing(app, *identifiers) == set()


def test_every_reference_to_a_user_or_heater_is_deleted_with_it(app):
    """Covers the tables in which the scan has no rows."""
    with app.app_context():
        inspector = inspect(db.engine)
        references = {
            (table_name, column["name"])
            for (_, table_name), columns in inspector.get_multi_columns().items()
            for column in columns
            if column["name"].endswith(("user_id", "owner_id", "heater_id"))
        }
        cascading_columns = {
            (table_name, column_name)
            for (_, table_name), keys in inspector.get_multi_foreign_keys().items()
            for key in keys
            if key["options"].get("ondelete") in ("CASCADE", "SET NULL")
            for column_name in key["constrained_columns"]
        }
    assert references - cascading_columns == set()


def test_deletion_ends_the_session_and_its_socket(user):
    socket = user.open_socket()
    user.delete("/me")
    assert (user.get("/me").status_code, socket.is_connected()) == (401, False)


def test_members_lose_the_heater_when_its_owner_is_deleted(household):
    member = household.add_member()
    socket = member.open_socket()
    household.owner.delete("/me")
    assert (member.get("/heaters").json["items"], socket.is_connected()) == ([], False)


def test_household_remains_when_a_member_is_deleted(household):
    household.add_member().delete("/me")
    assert len(household.owner.get(f"{household.path}/members").json["items"]) == 1


@pytest.mark.parametrize("deleted_resource", ["heater", "account"])
def test_unlinking_first_cancels_an_away_stop(household, deleted_resource):
    household.owner.put(f"{household.path}/away-period", AWAY_PERIOD)
    (stop,) = household.adapter.take_commands()
    household.adapter.accept_command(stop["id"])
    household.adapter.report_status(heatingState="stoppedAway")
    household.owner.delete(household.path if deleted_resource == "heater" else "/me")
    assert [command["type"] for command in household.adapter.take_commands()] == ["cancelAway"]


@pytest.mark.parametrize("deleted_resource", ["heater", "account"])
def test_concurrent_deletions_cause_no_server_error(household, deleted_resource):
    household.add_member()
    path = household.path if deleted_resource == "heater" else "/me"
    statuses = run_concurrently(lambda _: household.owner.delete(path).status_code, 4)
    assert {204} <= set(statuses) <= {204, 401, 404}


def test_offline_heater_can_be_unlinked(household):
    household.owner.put(f"{household.path}/away-period", AWAY_PERIOD)
    household.adapter.disconnect()
    assert household.owner.delete(household.path).status_code == 204


def test_unlinking_deletes_the_households_data(app, client, household, invite, clock):
    create_user_data(household.add_member(), household, client)
    report_draw(household, clock.now)
    invite()
    household.owner.delete(household.path)
    assert find_tables_containing(app, household.heater_id, "Maple Street") == set()


def test_relinking_needs_a_new_press_of_the_button(household, user):
    household.adapter.press_pairing_button()
    household.owner.delete(household.path)
    assert user.link_heater(household.adapter.id).json["code"] == "adapterNotPairing"


def test_relinked_adapter_shows_nothing_of_its_previous_household(app, client, user, clock):
    previous = create_household(app)
    create_user_data(previous.add_member(), previous, client)
    previous.owner.put(f"{previous.path}/away-period", AWAY_PERIOD)
    drawn_at = clock.now
    report_draw(previous, drawn_at)
    previous.owner.delete(previous.path)
    clock.advance(minutes=1)
    previous.adapter.press_pairing_button()

    heater = user.link_heater(previous.adapter.id, name="Cedar Lane").json
    # The adapter replays what the server had not acknowledged.
    report_draw(previous, drawn_at)

    path = f"/heaters/{heater['id']}"
    assert heater["homeLat"] is None
    assert user.get(f"{path}/commands").json["items"] == []
    assert user.get(f"{path}/reservations").json["items"] == []
    assert user.get(f"{path}/watch-setting").json["enabled"] is False
    assert user.get(f"{path}/away-period").json["period"] is None
    assert [item["userId"] for item in user.get(f"{path}/members").json["items"]] == [user.id]
    assert "draws" not in find_tables_containing(app, heater["id"])
