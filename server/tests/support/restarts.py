"""Development servers that share one database, with times on the wall clock of Tokyo."""

from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import create_engine

from dev.clock import MovableClock
from dev.settings import create_dev_settings
from dev.state import StateStore

ZONE = ZoneInfo("Asia/Tokyo")
# In the future, because a development clock only moves forward.
FIRST_DATE = datetime.now(ZONE).date() + timedelta(days=2)


def get_future_time(day_offset, time_of_day):
    local_date = FIRST_DATE + timedelta(days=day_offset)
    return datetime.combine(local_date, time.fromisoformat(time_of_day), ZONE)


def move_clock(server, instant):
    server.request("PUT", "/dev/clock", {"now": instant.isoformat()})


def move_stored_clock(database_url, instant):
    """Let time pass while no server runs."""
    engine = create_engine(create_dev_settings(database_url).database_url)
    MovableClock(StateStore(engine)).move_to(instant)
    engine.dispose()


def list_outcomes(household):
    commands = household.request("GET", "commands")["items"]
    return [(command["type"], command["state"]) for command in reversed(commands)]
