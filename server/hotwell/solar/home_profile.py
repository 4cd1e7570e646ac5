"""Estimates what the planner needs to know about a household."""

from collections import defaultdict
from collections.abc import Iterable
from datetime import date, datetime, timedelta
from statistics import fmean
from uuid import UUID

from sqlalchemy import select

from hotwell.adapters.models import HeaterStatus
from hotwell.database import db
from hotwell.heaters.models import Heater
from hotwell.heaters.rules import MIN_SOLAR_KW
from hotwell.solar.forecast import DAYTIME_END_HOUR
from hotwell.solar.planner import HomeProfile
from hotwell.usage.models import UsageDay
from hotwell_adapter import quantities

HISTORY_DAYS = 14
# A mean would let idle or partly recorded days hide a household's busy mornings.
MORNING_USE_QUANTILE = 0.75
# From the evening's plan to the end of night heating.
_NIGHT_LENGTH_DAYS = 0.5


UsageHistory = list[list[int]]
"""Litres by local hour, for each recent day."""


def load_usage_histories(heater_ids: Iterable[UUID], today: date) -> dict[UUID, UsageHistory]:
    """Days without any use, such as gaps and away days, are left out."""
    rows = db.session.execute(
        select(UsageDay.heater_id, UsageDay.hourly_litres).where(
            UsageDay.heater_id.in_(list(heater_ids)),
            UsageDay.date.between(today - timedelta(days=HISTORY_DAYS), today - timedelta(days=1)),
        )
    )
    histories: dict[UUID, UsageHistory] = defaultdict(list)
    for heater_id, hourly_litres in rows:
        if any(hourly_litres):
            histories[heater_id].append(hourly_litres)
    return histories


def estimate_home_profile(
    heater: Heater, status: HeaterStatus, history: UsageHistory, now: datetime
) -> HomeProfile:
    """The reference heater in medium mode stands in for whatever the heater does not report."""
    target_l = quantities.calculate_mode_target_l(
        status.heating_mode or quantities.HeatingMode.MEDIUM,
        heater.tank_capacity_l or quantities.REFERENCE_CAPACITY_L,
    )
    days = history or [[0] * 24]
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
