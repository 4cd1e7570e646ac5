"""What a mode, an amount and a level mean in litres, for the server and every driver."""

from datetime import date, time, timedelta
from enum import StrEnum


class HeatingMode(StrEnum):
    LOW = "low"
    MEDIUM = "medium"
    HIGH = "high"
    MAX = "max"


class ExtraHeatAmount(StrEnum):
    SMALL = "small"
    MEDIUM = "medium"
    LARGE = "large"


MODE_CAPACITY_PCT = {
    HeatingMode.LOW: 40,
    HeatingMode.MEDIUM: 60,
    HeatingMode.HIGH: 80,
    HeatingMode.MAX: 100,
}
EXTRA_HEAT_L = {ExtraHeatAmount.SMALL: 50, ExtraHeatAmount.MEDIUM: 100, ExtraHeatAmount.LARGE: 200}
NIGHT_HEATING_START = time(23)
NIGHT_HEATING_END = time(7)

MIN_BATH_TEMP_C = 35
MAX_BATH_TEMP_C = 48
MIN_BATH_LEVEL = 1
MAX_BATH_LEVEL = 10
BATH_FILL_L_PER_MINUTE = 12
KEEP_WARM_DURATION = timedelta(hours=4)
MAINS_TEMP_C = 15

REFERENCE_CAPACITY_L = 460
REFERENCE_TANK_TEMP_C = 78
REFERENCE_INPUT_KW = 1.33
HEATING_L_PER_HOUR = 80
STANDING_LOSS_PER_DAY = 0.1


def calculate_bath_volume_l(level: int) -> int:
    """Return the mixed litres in a bath filled to `level`."""
    return 60 + 20 * level


def calculate_bath_tank_l(level: int, bath_temp_c: int, tank_temp_c: int) -> float:
    """Return the tank litres that a bath at `level` and `bath_temp_c` takes."""
    tank_share = (bath_temp_c - MAINS_TEMP_C) / (tank_temp_c - MAINS_TEMP_C)
    return calculate_bath_volume_l(level) * tank_share


def calculate_mode_target_l(mode: HeatingMode, capacity_l: int) -> float:
    return capacity_l * MODE_CAPACITY_PCT[mode] / 100


def calculate_resume_date(start: date, end: date) -> date:
    """Return the date at whose 00:00 an away stop ends; a same-day stop ends the next day."""
    return max(end, start + timedelta(days=1))
