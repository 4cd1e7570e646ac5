"""Estimates what the planner needs to know about a household."""

from datetime import datetime, timedelta
from statistics import fmean

from hotwell.adapters.models import HeaterStatus
from hotwell.away.queries import list_away_dates
from hotwell.heaters.models import Heater
from hotwell.heaters.rules import MIN_SOLAR_KW
from hotwell.local_time import get_local_date
from hotwell.solar.forecast import DAYTIME_END_HOUR
from hotwell.solar.planner import HomeProfile
from hotwell.usage.queries import list_hourly_litres
from hotwell_adapter import quantities

HISTORY_DAYS = 14
# A mean would let idle or partly recorded days hide a household's busy mornings.
MORNING_USE_QUANTILE = 0.75
# From the evening's plan to the end of night heating.
_NIGHT_LENGTH_DAYS = 0.5


def estimate_home_profile(heater: Heater, status: HeaterStatus, now: datetime) -> HomeProfile:
    """The reference heater in medium mode stands in for whatever the heater does not report."""
    target_l = quantities.calculate_mode_target_l(
        status.heating_mode or quantities.HeatingMode.MEDIUM,
        heater.tank_capacity_l or quantities.REFERENCE_CAPACITY_L,
    )
    days = _list_recent_days(heater, now) or [[0] * 24]
    hourly_use_l = [fmean(hour_litres) for hour_litres in zip(*days, strict=True)]
    morning_uses_l = sorted(sum(litres[:DAYTIME_END_HOUR]) for litres in days)
    current_hour = now.astimezone(heater.zone).hour
    remaining_l = (
        target_l - sum(hourly_use_l[:current_hour])
        if status.tank_remaining_l is None
        else status.tank_remaining_l
    )
    retained_share = 1 - quantities.STANDING_LOSS_PER_DAY * _NIGHT_LENGTH_DAYS
    unheated_morning_l = max(0, remaining_l - sum(hourly_use_l[current_hour:])) * retained_share
    return HomeProfile(
        solar_kw=heater.solar_kw or MIN_SOLAR_KW,
        input_kw=heater.adapter.input_kw or quantities.REFERENCE_INPUT_KW,
        target_l=target_l,
        night_heating_l=max(0, target_l - unheated_morning_l),
        morning_use_l=morning_uses_l[int(len(days) * MORNING_USE_QUANTILE)],
    )


def _list_recent_days(heater: Heater, now: datetime) -> list[list[int]]:
    """Return litres by local hour for each recent day that is neither a gap nor away."""
    today = get_local_date(now, heater.zone)
    first, last = today - timedelta(days=HISTORY_DAYS), today - timedelta(days=1)
    away_dates = list_away_dates(heater, first, last)
    return [
        litres
        for local_date, litres in list_hourly_litres(heater, first, last).items()
        if local_date not in away_dates
    ]
