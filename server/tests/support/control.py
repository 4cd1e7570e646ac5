"""Reservations and away periods of a `Household`, with times on its wall clock."""

from datetime import UTC, datetime
from zoneinfo import ZoneInfo

import pytest

from hotwell_adapter.reports import NAMESPACE

RESERVATION = {"readyAt": "21:00", "repeatDaily": True, "tempC": 41, "level": 6, "enabled": True}


def parse_local_time(text, timezone="Asia/Tokyo"):
    return datetime.fromisoformat(text).replace(tzinfo=ZoneInfo(timezone)).astimezone(UTC)


@pytest.fixture
def run_jobs_at(household, clock, run_jobs):
    """Move the clock to a time in Tokyo, let a connected adapter report, and run the jobs."""

    def run_at(local_time, **status_changes):
        clock.now = parse_local_time(local_time)
        if household.adapter.socket.is_connected(NAMESPACE):
            household.adapter.report_status(**status_changes)
        run_jobs()

    return run_at


def add_reservation(household, **fields):
    return household.owner.post(f"{household.path}/reservations", RESERVATION | fields)


def update_reservation(household, reservation_id, **fields):
    path = f"{household.path}/reservations/{reservation_id}"
    return household.owner.put(path, RESERVATION | fields)


def list_reservations(household):
    return household.owner.get(f"{household.path}/reservations").json["items"]


def save_away_period(household, start="2027-01-12", end="2027-01-15"):
    return household.owner.put(f"{household.path}/away-period", {"start": start, "end": end})


def cancel_away_period(household):
    return household.owner.delete(f"{household.path}/away-period")


def get_away_period(household):
    return household.owner.get(f"{household.path}/away-period").json["period"]


def list_command_types(household):
    """Oldest first."""
    return [command["type"] for command in reversed(household.list_commands())]


def complete_latest_command(household, **status_changes):
    household.adapter.accept_command(household.list_commands()[0]["id"])
    household.adapter.report_status(**status_changes)


def refuse_latest_command(household, code):
    result = {"id": household.list_commands()[0]["id"], "accepted": False, "code": code}
    household.adapter.send("commandResult", result)
