"""Recommendations are derived on each request, so they never lag behind the mode or the tariff."""

from datetime import date, datetime
from uuid import uuid5

from hotwell.adapters.models import HeaterStatus
from hotwell.advice.care_tips import select_care_tips
from hotwell.advice.content import AdviceContent
from hotwell.advice.estimates import Estimator
from hotwell.advice.heating_mode import MIN_DAY_COUNT, advise_mode, select_recent_days
from hotwell.advice.history import list_history_days, query_daily_bath_l
from hotwell.advice.mode_content import ModeDescriber, describe_required_amount
from hotwell.advice.region import get_season
from hotwell.advice.saving_tips import SavingTipSelector
from hotwell.advice.schemas import Recommendation, RecommendationList
from hotwell.advice.tariffs import find_tariff
from hotwell.advice.usual_bath import calculate_usual_bath_l
from hotwell.database import db
from hotwell.heaters.models import Heater
from hotwell.heaters.signals import StatusChange
from hotwell.localization import Language
from hotwell.services import get_now
from hotwell.sockets import publish_resource_change
from hotwell.usage.queries import DailyUsage
from hotwell_adapter.quantities import REFERENCE_INPUT_KW
from hotwell_adapter.reports import Capability


def list_recommendations(heater: Heater, language: Language) -> RecommendationList:
    now = get_now()
    today = now.astimezone(heater.zone).date()
    days = list_history_days(heater, today)
    status = db.session.get_one(HeaterStatus, heater.adapter_id)
    tariff = find_tariff(heater)
    estimator = Estimator(
        heater.adapter.input_kw or REFERENCE_INPUT_KW, tariff.price_per_kwh if tariff else None
    )
    contents = _list_contents(heater, status, days, today, estimator, language)
    return RecommendationList(
        items=[
            _create_recommendation(heater, content, f"{today}/{index}", now)
            for index, content in enumerate(contents)
        ],
        history_day_count=len(days),
        required_day_count=MIN_DAY_COUNT,
        usual_bath_l=calculate_usual_bath_l(query_daily_bath_l(heater, today), status.bath_level),
        tariff=tariff,
    )


def publish_mode_change(heater: Heater, change: StatusChange) -> None:
    if change.previous.heating_mode is not change.status.heating_mode:
        publish_resource_change(heater.id, "recommendations")


def _list_contents(
    heater: Heater,
    status: HeaterStatus,
    days: list[DailyUsage],
    today: date,
    estimator: Estimator,
    language: Language,
) -> list[AdviceContent]:
    if len(days) < MIN_DAY_COUNT:
        return []
    daily_l = {day.date: day.hot_water_l or 0 for day in days}
    recent_days = select_recent_days(daily_l, today)
    capacity_l = heater.tank_capacity_l
    can_set_mode = heater.has_capability(Capability.SET_HEATING_MODE)
    if can_set_mode and capacity_l and (advice := advise_mode(daily_l, today, capacity_l)):
        describer = ModeDescriber(advice, status.heating_mode, capacity_l, estimator, language)
        setting = describer.describe_advice()
    else:
        setting = describe_required_amount(list(recent_days.values()), can_set_mode, language)
    selector = SavingTipSelector(
        days=[day for day in days if day.date in recent_days],
        bath_level=status.bath_level,
        can_stop_for_away=heater.has_capability(Capability.AWAY_STOP),
        estimator=estimator,
        language=language,
    )
    care_tips = select_care_tips(today, get_season(heater, today))
    return [setting, *selector.select_tips(), *(tip.create_content(language) for tip in care_tips)]


def _create_recommendation(
    heater: Heater, content: AdviceContent, key: str, now: datetime
) -> Recommendation:
    effect, evidence = content.effect, content.evidence
    return Recommendation(
        id=uuid5(heater.id, key),
        heater_id=heater.id,
        kind=content.kind,
        title=content.title,
        body=content.body,
        suggested_mode=evidence.recommended.mode if evidence else None,
        p95_mode=evidence.safer.mode if evidence and evidence.safer else None,
        est_saving_per_month=effect.amount if effect and effect.is_saving else None,
        effect=effect,
        evidence=evidence,
        created_at=now,
    )
