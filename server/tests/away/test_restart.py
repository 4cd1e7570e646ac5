from dataclasses import replace

from dev.databases import create_temporary_database
from tests.support.live_server import start_dev_server, wait_until
from tests.support.restarts import get_future_time, move_clock, move_stored_clock


def get_period_state(household):
    return household.request("GET", "away-period")["period"]["state"]


def test_return_date_that_passes_during_a_restart_resumes_the_previous_mode():
    start_time, return_time = get_future_time(0, "12:00"), get_future_time(2, "12:00")
    dates = {"start": str(start_time.date()), "end": str(return_time.date())}
    with create_temporary_database() as database_url:
        with start_dev_server(DATABASE_URL=database_url) as server:
            move_clock(server, start_time)
            household = server.create_household()
            household.change_adapter(heatingMode="high", tankRemainingL=100)
            household.request("PUT", "away-period", dates)
            wait_until(lambda: get_period_state(household) == "stopped")
        move_stored_clock(database_url, return_time)
        with start_dev_server(DATABASE_URL=database_url) as server:
            household = replace(household, server=server)
            wait_until(lambda: get_period_state(household) == "resumed")
            status = household.request("GET", "status")
    assert (status["heatingState"], status["heatingMode"]) == ("idle", "high")
    assert status["tankRemainingL"] > 300
