import datetime as dt
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, ConfigDict, Field

from hotwell.advice.currencies import MIN_PRICE_PER_KWH, Currency
from hotwell.localization import Language
from hotwell_adapter.camel_model import CamelModel
from hotwell_adapter.quantities import HeatingMode


class RecommendationKind(StrEnum):
    HEAT_SETTING = "heatSetting"
    SAVING = "saving"
    PROPER_USE = "properUse"
    BATH_SALT = "bathSalt"


class TariffValues(CamelModel):
    model_config = ConfigDict(extra="forbid")

    price_per_kwh: Annotated[
        float,
        Field(strict=True, ge=MIN_PRICE_PER_KWH),
        AfterValidator(lambda price: round(price, 4)),
    ]
    currency: Currency


class TariffLimit(CamelModel):
    currency: Currency
    min_price_per_kwh: float
    max_price_per_kwh: float


class TariffResponse(CamelModel):
    tariff: TariffValues | None
    suggested_currency: Currency
    limits: list[TariffLimit]


class MonthlyEffect(CamelModel):
    """A saving or a cost; neither value is negative."""

    is_saving: bool
    minutes: int
    amount: float | None
    """In the tariff's currency; null without a tariff."""


class ModeOption(CamelModel):
    mode: HeatingMode
    title: str
    body: str
    target_l: int
    usable_l: int
    covered_day_count: int
    effect: MonthlyEffect | None
    """Against the current mode; null if that is this mode, or is unknown."""


class EvidenceDay(CamelModel):
    date: dt.date
    hot_water_l: int
    is_covered: bool


class ModeEvidence(CamelModel):
    average_l: int
    days: list[EvidenceDay]
    recommended: ModeOption
    safer: ModeOption | None


class Recommendation(CamelModel):
    id: UUID
    heater_id: UUID
    kind: RecommendationKind
    title: str
    body: str
    suggested_mode: HeatingMode | None
    p95_mode: HeatingMode | None
    est_saving_per_month: float | None
    """Money; null without a tariff, and where the advice saves nothing."""
    effect: MonthlyEffect | None
    evidence: ModeEvidence | None
    created_at: dt.datetime


class RecommendationQuery(CamelModel):
    language: Language | None = None
    """Defaults to the caller's language."""


class RecommendationList(CamelModel):
    items: list[Recommendation]
    """Empty while `history_day_count` is below `required_day_count`."""
    history_day_count: int
    required_day_count: int
    usual_bath_l: int
    tariff: TariffValues | None
