import pytest

from tests.support.push import list_pushes, register_push_token
from tests.support.usage import move_clock


@pytest.fixture
def save_setting(household):
    def save(recipients, **fields):
        body = {"enabled": True, "time": "20:00", "recipients": [user.id for user in recipients]}
        return household.owner.put(f"{household.path}/watch-setting", body | fields)

    return save


@pytest.fixture
def watcher(household, save_setting):
    """The only recipient of a check at 20:00, with a registered phone."""
    user = household.add_member("watcher", is_operation_granted=False)
    register_push_token(user)
    save_setting([user])
    return user


@pytest.fixture
def run_jobs_at(household, clock, run_jobs, fakes):
    """Moves the clock with the heater reporting, and returns the new watch-over pushes."""

    def run(local_time, is_reporting=True):
        previous_count = len(list_pushes(fakes))
        move_clock(clock, local_time)
        if is_reporting:
            household.adapter.report_status()
        run_jobs()
        pushes = list_pushes(fakes)[previous_count:]
        return [push for push in pushes if push.route.startswith(("Usage", "Automation"))]

    return run
