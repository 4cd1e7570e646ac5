import pytest

from dev.simulator.profiles import LIMITED_DEVICE
from tests.support.households import create_household


@pytest.fixture
def offsets_by_timezone(user):
    items = user.get("/timezones").json["items"]
    return {item["name"]: item["utcOffsetMinutes"] for item in items}


def test_timezones_carry_their_current_offset(offsets_by_timezone):
    names = ["Asia/Kathmandu", "America/New_York", "UTC"]
    assert [offsets_by_timezone[name] for name in names] == [345, -300, 0]


def test_timezones_leave_out_legacy_aliases(offsets_by_timezone):
    assert not {"EST", "US/Eastern", "Etc/GMT+9"} & offsets_by_timezone.keys()


def test_owner_enters_the_capacity_that_the_heater_does_not_report(app):
    household = create_household(app, LIMITED_DEVICE)
    heater = household.owner.patch(household.path, {"tankCapacityL": 370}).json
    assert (heater["tankCapacityL"], heater["isCapacityReported"]) == (370, False)


def test_null_coordinates_clear_the_home_location(app):
    household = create_household(app, homeLat=35.6, homeLon=139.7)
    heater = household.owner.patch(household.path, {"homeLat": None, "homeLon": None}).json
    assert heater["hasHomeLocation"] is False
