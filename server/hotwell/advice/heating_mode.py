"""Chooses a heating mode from daily usage. Pure, so that the benchmark replays it."""

import math
from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from datetime import date, timedelta
from statistics import fmean

from hotwell_adapter.quantities import STANDING_LOSS_PER_DAY, HeatingMode, calculate_mode_target_l

MIN_DAY_COUNT = 7
AVERAGE_DAY_COUNT = 14
HISTORY_DAY_COUNT = 56
MARGIN_PCT = 15
SAFER_MODE_MISSED_DAY_COUNT = 2
SAFER_MODE_PERCENTILE = 95
# Standing loss runs for 16 hours, from the end of one night's heating to the start of the next.
USABLE_RATIO = (1 - STANDING_LOSS_PER_DAY) ** (16 / 24)


@dataclass(frozen=True)
class ModeCoverage:
    mode: HeatingMode
    target_l: float
    usable_l: float
    """`target_l` less the day's standing loss: the most that a covered day can use."""
    covered_day_count: int
    is_often_short: bool


@dataclass(frozen=True)
class ModeAdvice:
    recent_days: dict[date, float]
    average_l: float
    recommended: ModeCoverage
    safer: ModeCoverage | None


def advise_mode(daily_l: Mapping[date, float], today: date, capacity_l: int) -> ModeAdvice | None:
    """Return None below `MIN_DAY_COUNT` days.

    `daily_l` holds the complete days of the last `HISTORY_DAY_COUNT`, without gaps and away days.
    """
    if len(daily_l) < MIN_DAY_COUNT:
        return None
    recent_days = select_recent_days(daily_l, today)
    average_l = fmean(recent_days.values())
    mode = find_lowest_mode(add_margin(average_l), capacity_l)
    recommended = _measure_coverage(mode, recent_days, capacity_l)
    safer = None
    if recommended.is_often_short and mode is not HeatingMode.MAX:
        percentile_l = calculate_percentile(daily_l.values(), SAFER_MODE_PERCENTILE)
        # A day on which the tank ran out is recorded at what the tank held, not at what was
        # needed, so the percentile alone can return the mode that missed.
        safer_mode = find_lowest_mode(max(percentile_l, recommended.target_l + 1), capacity_l)
        safer = _measure_coverage(safer_mode, recent_days, capacity_l)
    return ModeAdvice(recent_days, average_l, recommended, safer)


def add_margin(average_l: float) -> float:
    return average_l * (100 + MARGIN_PCT) / 100


def find_lowest_mode(required_l: float, capacity_l: int) -> HeatingMode:
    """Return the lowest mode whose target reaches `required_l`, or `max` if none does."""
    modes = (
        mode
        for mode in HeatingMode
        if calculate_mode_target_l(mode, capacity_l) >= round(required_l, 6)
    )
    return next(modes, HeatingMode.MAX)


def calculate_percentile(values: Iterable[float], percentile: int) -> float:
    """Use the nearest-rank method; `values` must not be empty."""
    ordered = sorted(values)
    return ordered[math.ceil(len(ordered) * percentile / 100) - 1]


def select_recent_days(daily_l: Mapping[date, float], today: date) -> dict[date, float]:
    """After a long gap or away period, reach further back for `MIN_DAY_COUNT` days."""
    first_date = today - timedelta(days=AVERAGE_DAY_COUNT)
    day_count = max(sum(day >= first_date for day in daily_l), MIN_DAY_COUNT)
    return dict(sorted(daily_l.items())[-day_count:])


def _measure_coverage(mode: HeatingMode, days: dict[date, float], capacity_l: int) -> ModeCoverage:
    target_l = calculate_mode_target_l(mode, capacity_l)
    usable_l = target_l * USABLE_RATIO
    covered_day_count = sum(used_l <= usable_l for used_l in days.values())
    is_often_short = len(days) - covered_day_count >= SAFER_MODE_MISSED_DAY_COUNT
    return ModeCoverage(mode, target_l, usable_l, covered_day_count, is_often_short)
