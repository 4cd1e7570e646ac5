"""Decides on automatic extra heating. Pure, so that the benchmark replays it."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

from hotwell.advice.heating_mode import calculate_percentile
from hotwell_adapter.quantities import EXTRA_HEAT_L, ExtraHeatAmount
from hotwell_adapter.reports import HeatingState

LOOKAHEAD_HOURS = 3
RESERVE_PERCENTILE = 95
MAX_RESERVE_CAPACITY_RATIO = 0.8
ATTEMPT_WINDOW = timedelta(hours=24)
MAX_ATTEMPT_COUNT = 6
MAX_FAILURE_COUNT = 2
MIN_ATTEMPT_INTERVAL = timedelta(minutes=30)
FAILURE_BACKOFF = timedelta(hours=2)


@dataclass(frozen=True)
class TankReading:
    remaining_l: int | None
    heating_state: HeatingState | None


@dataclass(frozen=True)
class TopUpAttempt:
    sent_at: datetime
    is_confirmed: bool


def is_check_due(previous: TankReading, current: TankReading) -> bool:
    """Return False for the frequent reports that repeat the last one or show a rising level."""
    if previous.heating_state is not current.heating_state:
        return True
    if previous.remaining_l is None or current.remaining_l is None:
        return previous.remaining_l != current.remaining_l
    return current.remaining_l < previous.remaining_l


def calculate_hourly_demand_l(days: Collection[Sequence[float]]) -> list[int]:
    """Return, by local hour, the litres that a heavy day draws in the next `LOOKAHEAD_HOURS`.

    Each of `days` has 24 values, the litres by local hour.
    """
    if not days:
        return [0] * 24
    return [
        round(calculate_percentile((_sum_lookahead(day, hour) for day in days), RESERVE_PERCENTILE))
        for hour in range(24)
    ]


def _sum_lookahead(day: Sequence[float], hour: int) -> float:
    return sum(day[(hour + offset) % 24] for offset in range(1, LOOKAHEAD_HOURS + 1))


def choose_top_up(
    reading: TankReading, demand_l: int, usual_bath_l: int, capacity_l: int | None
) -> ExtraHeatAmount | None:
    """Return the smallest amount that restores the reserve, or None if none is needed."""
    if reading.remaining_l is None or reading.heating_state is not HeatingState.IDLE:
        return None
    reserve_l: float = max(demand_l, usual_bath_l)
    if capacity_l is not None:
        reserve_l = min(reserve_l, capacity_l * MAX_RESERVE_CAPACITY_RATIO)
    missing_l = reserve_l - reading.remaining_l
    if missing_l <= 0:
        return None
    amounts = (amount for amount, added_l in EXTRA_HEAT_L.items() if added_l >= missing_l)
    return next(amounts, ExtraHeatAmount.LARGE)


def is_attempt_allowed(attempts: Sequence[TopUpAttempt], now: datetime) -> bool:
    """Bound the commands that a refusing heater or an open tap causes. Newest attempt first."""
    recent = [attempt for attempt in attempts if now - attempt.sent_at < ATTEMPT_WINDOW]
    if not recent:
        return True
    failure_count = sum(not attempt.is_confirmed for attempt in recent)
    if len(recent) >= MAX_ATTEMPT_COUNT or failure_count >= MAX_FAILURE_COUNT:
        return False
    latest = recent[0]
    return now - latest.sent_at >= (
        MIN_ATTEMPT_INTERVAL if latest.is_confirmed else FAILURE_BACKOFF
    )
