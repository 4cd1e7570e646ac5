"""Real server processes, sockets and simulated heaters."""

from contextlib import ExitStack
from dataclasses import replace

import pytest

from benchmarks.harness.data_stores import RedisProcess
from dev.databases import create_temporary_database
from tests.support.control import RESERVATION
from tests.support.households import run_concurrently
from tests.support.live_server import start_dev_server, wait_until
from tests.support.restarts import get_future_time, list_outcomes, move_clock, move_stored_clock

ONE_FILL = [("fillBath", "done")]


@pytest.fixture
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture
def redis_url(tmp_path):
    redis = RedisProcess(tmp_path)
    redis.start()
    yield redis.url
    redis.stop()


@pytest.fixture
def servers(database_url, redis_url):
    environment = {"DATABASE_URL": database_url, "REDIS_URL": redis_url}
    with ExitStack() as stack:
        started = [stack.enter_context(start_dev_server(**environment)) for _ in range(2)]
        for server in started:
            move_clock(server, get_future_time(0, "20:30"))
        yield started


def create_reserved_household(server):
    household = server.create_household()
    household.request("POST", "reservations", RESERVATION)
    return household


def wait_for_one_fill(household):
    wait_until(lambda: list_outcomes(household) == ONE_FILL)


def test_reservation_due_during_a_restart_fires_once(database_url):
    with start_dev_server(DATABASE_URL=database_url) as server:
        move_clock(server, get_future_time(0, "20:30"))
        household = create_reserved_household(server)
    move_stored_clock(database_url, get_future_time(0, "20:46"))
    with start_dev_server(DATABASE_URL=database_url) as server:
        move_clock(server, get_future_time(0, "20:50"))
        wait_for_one_fill(replace(household, server=server))
    with start_dev_server(DATABASE_URL=database_url) as server:
        household = replace(household, server=server)
        household.change_adapter(bathState="off")
        move_clock(server, get_future_time(0, "20:59"))
        assert list_outcomes(household) == ONE_FILL


@pytest.mark.cluster
def test_two_processes_fire_each_reservation_once(servers):
    households = [create_reserved_household(server) for server in servers for _ in range(3)]
    for server in servers:
        move_clock(server, get_future_time(0, "20:44"))
    run_concurrently(lambda index: move_clock(servers[index], get_future_time(0, "20:45:01")), 2)
    for household in households:
        wait_for_one_fill(household)
        household.change_adapter(bathState="off")
    for server in servers:
        move_clock(server, get_future_time(0, "20:47"))
    assert [list_outcomes(household) for household in households] == [ONE_FILL] * 6


@pytest.mark.cluster
def test_reservation_reaches_an_adapter_of_the_other_process(servers):
    household = create_reserved_household(servers[0])
    move_clock(servers[0], get_future_time(0, "20:43"))
    move_clock(servers[1], get_future_time(0, "20:45"))
    wait_for_one_fill(household)
    assert household.request("GET", "status")["bathState"] == "filling"
