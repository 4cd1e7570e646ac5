from datetime import UTC, datetime, time, timedelta
from zoneinfo import ZoneInfo

from hypothesis import given, strategies

from hotwell.local_time import find_next_occurrence

# These zones have 30-minute changes, changes at midnight, and none.
TIMEZONES = ["Europe/London", "Australia/Lord_Howe", "America/Nuuk", "America/Havana", "Asia/Tokyo"]
YEAR_START = datetime(2027, 1, 1, tzinfo=UTC)


@given(strategies.sampled_from(TIMEZONES), strategies.integers(0, 95))
def test_time_of_day_occurs_once_on_each_day_of_a_year(timezone, quarter_hour):
    zone, time_of_day = ZoneInfo(timezone), time(quarter_hour // 4, quarter_hour % 4 * 15)
    first = instant = find_next_occurrence(time_of_day, zone, YEAR_START)
    for _ in range(365):
        previous, instant = instant, find_next_occurrence(time_of_day, zone, instant)
        assert timedelta(hours=23) <= instant - previous <= timedelta(hours=25)
    assert instant - first == timedelta(days=365)
