from uuid import uuid4

from tests.support.usage import create_heating_run, move_clock


def get_page(household, query=""):
    return household.owner.get(f"{household.path}/heating-runs?{query}").json


def test_pages_list_every_run_once_newest_first(household, clock):
    move_clock(clock, "2027-01-15 12:00")
    for day in (13, 12, 13, 14):
        run = create_heating_run(f"2027-01-{day} 03:00", f"2027-01-{day} 05:00")
        household.adapter.send("heatingRun", run)
    first_page = get_page(household, "limit=2")
    last_page = get_page(household, f"limit=2&before={first_page['nextCursor']}")
    runs = first_page["items"] + last_page["items"]
    assert [run["date"][-2:] for run in runs] == ["14", "13", "13", "12"]
    assert len({run["id"] for run in runs}) == 4
    assert last_page["nextCursor"] is None


def test_unfinished_run_has_no_duration(household):
    household.adapter.send("heatingRun", create_heating_run("2027-01-11 12:00", None, "extra"))
    (run,) = get_page(household)["items"]
    assert (run["startTime"], run["endTime"], run["minutes"]) == ("12:00", None, None)


def test_unknown_cursor_is_refused_by_name(household):
    assert list(get_page(household, f"before={uuid4()}")["fields"]) == ["before"]
