"""Product constants that the app displays or checks early."""

from hotwell_adapter import quantities
from hotwell_adapter.camel_model import CamelModel
from hotwell_adapter.reports import MAX_TANK_L

MIN_TANK_L_FOR_BATH = 60
MIN_TANK_CAPACITY_L = 50
SCALD_TEMP_C = 44
MAX_RESERVATION_COUNT = 3
RESERVATION_STEP_MINUTES = 15
LATE_RESERVATION_WARNING_MINUTES = 30
MAX_AWAY_DAYS = 14
MIN_SOLAR_KW = 0.5
MAX_SOLAR_KW = 50
MIN_HOMECOMING_RADIUS_M = 300
MAX_HOMECOMING_RADIUS_M = 10000


class HeaterRules(CamelModel):
    min_tank_l_for_bath: int
    min_tank_capacity_l: int
    max_tank_capacity_l: int
    scald_temp_c: int
    min_bath_temp_c: int
    max_bath_temp_c: int
    bath_volumes_l: list[int]
    """Mixed litres by level, starting at level 1."""
    bath_fill_l_per_minute: int
    keep_warm_minutes: int
    mains_temp_c: int
    reference_tank_temp_c: int
    heating_l_per_hour: int
    extra_heat_l: dict[quantities.ExtraHeatAmount, int]
    mode_capacity_pct: dict[quantities.HeatingMode, int]
    max_reservation_count: int
    reservation_step_minutes: int
    late_reservation_warning_minutes: int
    max_away_days: int
    min_solar_kw: float
    max_solar_kw: float
    min_homecoming_radius_m: int
    max_homecoming_radius_m: int


HEATER_RULES = HeaterRules(
    min_tank_l_for_bath=MIN_TANK_L_FOR_BATH,
    min_tank_capacity_l=MIN_TANK_CAPACITY_L,
    max_tank_capacity_l=MAX_TANK_L,
    scald_temp_c=SCALD_TEMP_C,
    min_bath_temp_c=quantities.MIN_BATH_TEMP_C,
    max_bath_temp_c=quantities.MAX_BATH_TEMP_C,
    bath_volumes_l=[
        quantities.calculate_bath_volume_l(level)
        for level in range(quantities.MIN_BATH_LEVEL, quantities.MAX_BATH_LEVEL + 1)
    ],
    bath_fill_l_per_minute=quantities.BATH_FILL_L_PER_MINUTE,
    keep_warm_minutes=int(quantities.KEEP_WARM_DURATION.total_seconds() / 60),
    mains_temp_c=quantities.MAINS_TEMP_C,
    reference_tank_temp_c=quantities.REFERENCE_TANK_TEMP_C,
    heating_l_per_hour=quantities.HEATING_L_PER_HOUR,
    extra_heat_l=quantities.EXTRA_HEAT_L,
    mode_capacity_pct=quantities.MODE_CAPACITY_PCT,
    max_reservation_count=MAX_RESERVATION_COUNT,
    reservation_step_minutes=RESERVATION_STEP_MINUTES,
    late_reservation_warning_minutes=LATE_RESERVATION_WARNING_MINUTES,
    max_away_days=MAX_AWAY_DAYS,
    min_solar_kw=MIN_SOLAR_KW,
    max_solar_kw=MAX_SOLAR_KW,
    min_homecoming_radius_m=MIN_HOMECOMING_RADIUS_M,
    max_homecoming_radius_m=MAX_HOMECOMING_RADIUS_M,
)
