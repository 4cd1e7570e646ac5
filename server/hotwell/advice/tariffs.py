from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from hotwell.advice.currencies import MAX_PRICE_PER_KWH, MIN_PRICE_PER_KWH
from hotwell.advice.models import Tariff
from hotwell.advice.region import suggest_currency
from hotwell.advice.schemas import TariffLimit, TariffResponse, TariffValues
from hotwell.database import db
from hotwell.errors import InvalidFieldError
from hotwell.heaters.models import Heater
from hotwell.sockets import publish_resource_change

_LIMITS = [
    TariffLimit(currency=currency, min_price_per_kwh=MIN_PRICE_PER_KWH, max_price_per_kwh=maximum)
    for currency, maximum in MAX_PRICE_PER_KWH.items()
]


def find_tariff(heater: Heater) -> TariffValues | None:
    tariff = db.session.get(Tariff, heater.id)
    return TariffValues.model_validate(tariff) if tariff else None


def describe_tariff(heater: Heater) -> TariffResponse:
    return TariffResponse(
        tariff=find_tariff(heater), suggested_currency=suggest_currency(heater), limits=_LIMITS
    )


def save_tariff(heater: Heater, values: TariffValues) -> None:
    maximum = MAX_PRICE_PER_KWH[values.currency]
    if values.price_per_kwh > maximum:
        raise InvalidFieldError(
            "pricePerKwh", f"must be at most {maximum} for currency={values.currency}"
        )
    db.session.execute(
        insert(Tariff)
        .values(heater_id=heater.id, **dict(values))
        .on_conflict_do_update(index_elements=[Tariff.heater_id], set_=dict(values))
    )
    _publish_change(heater)


def delete_tariff(heater: Heater) -> None:
    db.session.execute(delete(Tariff).filter_by(heater_id=heater.id))
    _publish_change(heater)


def _publish_change(heater: Heater) -> None:
    publish_resource_change(heater.id, "tariff")
    publish_resource_change(heater.id, "recommendations")
