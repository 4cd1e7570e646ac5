import pytest
from sqlalchemy import event

from hotwell.database import db
from tests.support.push import list_pushes, register_push_token

TODAY_AWAY = {"start": "2027-01-11", "end": "2027-01-14"}


def report_levels(household, *levels_l):
    for level_l in levels_l:
        household.adapter.report_status(tankRemainingL=level_l)


def enable_top_up(household):
    response = household.owner.patch(household.path, {"isAutoExtraHeatEnabled": True})
    assert response.status_code == 200


def list_top_ups(household):
    return [item for item in household.list_commands() if item["origin"] == "autoExtraHeat"]


@pytest.fixture
def list_low_pushes(household, fakes, run_jobs):
    register_push_token(household.owner)

    def deliver_pushes():
        run_jobs()
        return [push for push in list_pushes(fakes) if "extraHeat" in push.route]

    return deliver_pushes


def test_low_tank_notification_opens_extra_heating(household, list_low_pushes):
    report_levels(household, 73)
    [push] = list_low_pushes()
    assert push.route == f"Home?extraHeat=1&heaterId={household.heater_id}"
    assert "73 L left, and a bath needs about 74 L" in push.body


@pytest.mark.parametrize(
    ("levels_l", "expected_count"),
    [
        ([74], 0),
        ([None], 0),
        ([70, 60, 50], 1),
        ([70, 80, 70], 1),
        ([70, None, 70], 1),
        ([70, 80, 200, 70], 2),
        ([70, 200, None, 70], 2),
    ],
)
def test_one_notification_per_episode(household, list_low_pushes, levels_l, expected_count):
    report_levels(household, *levels_l)
    assert len(list_low_pushes()) == expected_count


def test_reconnection_does_not_repeat_the_notification(household, list_low_pushes):
    report_levels(household, 50)
    household.adapter.disconnect()
    household.adapter.connect()
    report_levels(household, 49)
    assert len(list_low_pushes()) == 1


def test_threshold_is_the_usual_bath(household, record_days, list_low_pushes):
    record_days(household, [[(19, 105, "bath")]] * 3)
    report_levels(household, 100)
    assert "about 105 L" in list_low_pushes()[0].body


def test_watcher_who_cannot_operate_is_not_notified(household, list_low_pushes):
    register_push_token(household.add_member("watcher", is_operation_granted=False))
    report_levels(household, 50)
    assert [str(push.user_id) for push in list_low_pushes()] == [household.owner.id]


def test_away_period_stops_notifications_and_top_ups(household, list_low_pushes):
    enable_top_up(household)
    assert household.owner.put(f"{household.path}/away-period", TODAY_AWAY).status_code < 300
    report_levels(household, 50)
    assert (list_low_pushes(), list_top_ups(household)) == ([], [])


def test_away_stop_from_the_wall_panel_stops_notifications(household, list_low_pushes):
    household.adapter.report_status(tankRemainingL=50, heatingState="stoppedAway")
    assert list_low_pushes() == []


def test_top_up_is_off_by_default(household):
    report_levels(household, 10)
    assert household.list_commands() == []


def test_low_tank_is_topped_up_once(household):
    enable_top_up(household)
    report_levels(household, 50, 45, 40)
    [command] = household.adapter.take_commands()
    assert (command["type"], command["params"]) == ("extraHeat", {"amount": "small"})


def test_enabling_tops_up_a_tank_that_is_already_low(household):
    report_levels(household, 50)
    enable_top_up(household)
    assert len(list_top_ups(household)) == 1


def test_enabling_sends_nothing_to_an_offline_heater(household):
    report_levels(household, 50)
    household.adapter.disconnect()
    enable_top_up(household)
    assert list_top_ups(household) == []


def test_top_up_comes_before_the_usual_busy_hours(household, record_days):
    record_days(household, [[(14, 180, "tap")]] * 7)
    enable_top_up(household)
    report_levels(household, 100)
    assert [command["params"] for command in list_top_ups(household)] == [{"amount": "medium"}]


def test_refusing_heater_gets_two_commands_a_day(household, clock):
    enable_top_up(household)
    for level_l in range(70, 24, -1):
        report_levels(household, level_l)
        for command in household.adapter.take_commands():
            household.adapter.send("commandResult", {"id": command["id"], "accepted": False})
        clock.advance(minutes=30)
    assert [command["state"] for command in list_top_ups(household)] == ["failed", "failed"]


def test_heater_with_a_fault_is_not_topped_up(household):
    enable_top_up(household)
    household.adapter.report_status(tankRemainingL=50, errorCode="H54")
    assert list_top_ups(household) == []


def test_unchanged_and_rising_levels_cost_no_query(app, household):
    enable_top_up(household)
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    with app.app_context():
        engine = db.engine
    event.listen(engine, "before_cursor_execute", record_statement)
    report_levels(household, 200, 201, 202)
    event.remove(engine, "before_cursor_execute", record_statement)
    assert statements
    assert not [statement for statement in statements if "tank_monitors" in statement]
