"""Converts litres to monthly heating minutes and money."""

from dataclasses import dataclass

from hotwell.advice.schemas import MonthlyEffect
from hotwell_adapter.quantities import HEATING_L_PER_HOUR, STANDING_LOSS_PER_DAY

DAYS_PER_MONTH = 30


@dataclass(frozen=True)
class Estimator:
    input_kw: float
    price_per_kwh: float | None

    def estimate_usage_reduction(self, daily_l: float) -> MonthlyEffect:
        """Return the effect of heating `daily_l` less a day; a negative value is a cost."""
        hours = abs(daily_l) * DAYS_PER_MONTH / HEATING_L_PER_HOUR
        price = self.price_per_kwh
        return MonthlyEffect(
            is_saving=daily_l >= 0,
            minutes=round(hours * 60),
            amount=None if price is None else round(hours * self.input_kw * price, 2),
        )

    def estimate_mode_change(self, current_target_l: float, new_target_l: float) -> MonthlyEffect:
        """Unused water is still there the next day, so only its standing loss counts."""
        difference_l = current_target_l - new_target_l
        return self.estimate_usage_reduction(difference_l * STANDING_LOSS_PER_DAY)
