"""Product constants that the app displays or checks early."""

from hotwell_adapter import quantities
from hotwell_adapter.camel_model import CamelModel

MIN_TANK_L_FOR_BATH = 60
SCALD_TEMP_C = 44


class HeaterRules(CamelModel):
    min_tank_l_for_bath: int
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


HEATER_RULES = HeaterRules(
    min_tank_l_for_bath=MIN_TANK_L_FOR_BATH,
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
)
