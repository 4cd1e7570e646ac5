import pytest

from hotwell.notifications.heater_alerts import notify_long_offline_periods
from tests.support.households import run_concurrently
from tests.support.push import list_pushes, register_push_token


@pytest.fixture
def deliver_pushes(household, fakes, run_jobs):
    register_push_token(household.owner)

    def deliver_and_list_pushes():
        run_jobs()
        return list_pushes(fakes)

    return deliver_and_list_pushes


def test_bath_ready_is_sent_once_when_filling_ends(household, deliver_pushes):
    for state in ("filling", "keepingWarm", "keepingWarm", "reheating", "keepingWarm"):
        household.adapter.report_status(bathState=state)
    assert [push.title for push in deliver_pushes()] == ["Your bath is ready"]


def test_stopped_bath_is_not_announced_as_ready(household, deliver_pushes):
    for state in ("filling", "off"):
        household.adapter.report_status(bathState=state)
    assert deliver_pushes() == []


def test_fault_is_sent_once_with_its_code(household, deliver_pushes):
    for _ in range(2):
        household.adapter.report_status(bathState="error", errorCode="U22")
    (push,) = deliver_pushes()
    assert "Maple Street reports error U22" in push.body


def test_fault_without_a_code_is_sent_once(household, deliver_pushes):
    for _ in range(2):
        household.adapter.report_status(bathState="error")
    assert [push.title for push in deliver_pushes()] == ["The heater has a fault"]


def test_offline_alert_is_sent_once_after_an_hour(household, deliver_pushes, clock):
    household.adapter.disconnect()
    push_counts = []
    for minutes in (59, 1, 60):
        clock.advance(minutes=minutes)
        push_counts.append(len(deliver_pushes()))
    assert push_counts == [0, 1, 1]


def test_heater_that_reconnects_gives_no_offline_alert(household, deliver_pushes, clock):
    household.adapter.disconnect()
    clock.advance(minutes=61)
    household.adapter.connect()
    household.adapter.report_status()
    assert deliver_pushes() == []


def test_concurrent_jobs_send_one_offline_alert(app, household, deliver_pushes, clock):
    household.adapter.disconnect()
    clock.advance(hours=1)

    def run_job(_index):
        with app.app_context():
            notify_long_offline_periods(clock.now)

    run_concurrently(run_job, 4)
    assert [push.title for push in deliver_pushes()] == ["The heater is offline"]
