"""What a heater's time zone and latitude imply."""

from datetime import date
from enum import StrEnum

from babel.core import get_global
from babel.numbers import get_territory_currencies

from hotwell.advice.currencies import Currency
from hotwell.heaters.models import Heater

_SOUTHERN_TERRITORIES = {"AR", "AU", "BR", "CL", "NZ", "PY", "UY", "ZA"}


class Season(StrEnum):
    WINTER = "winter"
    SPRING = "spring"
    SUMMER = "summer"
    AUTUMN = "autumn"


def get_season(heater: Heater, local_date: date) -> Season:
    if heater.home_lat is None:
        is_southern = _get_territory(heater) in _SOUTHERN_TERRITORIES
    else:
        is_southern = heater.home_lat < 0
    month = local_date.month + (6 if is_southern else 0)
    return list(Season)[month % 12 // 3]


def suggest_currency(heater: Heater) -> Currency:
    codes = get_territory_currencies(_get_territory(heater))
    return next((currency for currency in Currency if currency in codes), Currency.USD)


def _get_territory(heater: Heater) -> str:
    """Return an ISO 3166 code, or "ZZ" for a zone without one."""
    timezone = get_global("zone_aliases").get(heater.timezone, heater.timezone)
    territories = get_global("zone_territories")
    return str(territories.get(heater.timezone) or territories.get(timezone, "ZZ"))
