"""Usage reports, written in the test household's local time."""

from datetime import datetime
from uuid import uuid4
from zoneinfo import ZoneInfo


def parse_local_time(text, timezone="Asia/Tokyo"):
    return datetime.fromisoformat(text).replace(tzinfo=ZoneInfo(timezone))


def move_clock(clock, text):
    clock.now = parse_local_time(text).astimezone(clock.now.tzinfo)


def create_draw(started_at, volume_l=10, **fields):
    draw = {"id": str(uuid4()), "startedAt": parse_local_time(started_at).isoformat()}
    return draw | {"volumeL": volume_l, "kind": "tap"} | fields


def create_heating_run(started_at, ended_at, kind="night"):
    return {
        "id": str(uuid4()),
        "startedAt": parse_local_time(started_at).isoformat(),
        "endedAt": ended_at and parse_local_time(ended_at).isoformat(),
        "kind": kind,
    }


def get_usage(household, first, last=None):
    return household.owner.get(f"{household.path}/usage?from={first}&to={last or first}").json


def add_away_period(household, start, end):
    response = household.owner.put(f"{household.path}/away-period", {"start": start, "end": end})
    assert response.status_code == 200
