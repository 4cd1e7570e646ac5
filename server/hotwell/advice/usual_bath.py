from collections.abc import Sequence
from statistics import median

from hotwell.heaters.rules import MIN_TANK_L_FOR_BATH
from hotwell_adapter.quantities import REFERENCE_TANK_TEMP_C, calculate_bath_tank_l

MIN_BATH_DAY_COUNT = 3
DEFAULT_BATH_LEVEL = 6
DEFAULT_BATH_TEMP_C = 41


def calculate_usual_bath_l(daily_bath_l: Sequence[float], bath_level: int | None) -> int:
    """Return the tank litres of the median bath; with too few baths, of one at `bath_level`."""
    if len(daily_bath_l) >= MIN_BATH_DAY_COUNT:
        bath_l = median(daily_bath_l)
    else:
        level = bath_level or DEFAULT_BATH_LEVEL
        bath_l = calculate_bath_tank_l(level, DEFAULT_BATH_TEMP_C, REFERENCE_TANK_TEMP_C)
    return max(round(bath_l), MIN_TANK_L_FOR_BATH)
