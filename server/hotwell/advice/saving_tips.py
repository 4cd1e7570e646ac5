"""Savings tips, each chosen by a pattern in the household's recent days."""

from dataclasses import dataclass
from statistics import fmean

from hotwell.advice import saving_texts
from hotwell.advice.content import AdviceContent
from hotwell.advice.estimates import Estimator
from hotwell.advice.heating_mode import MIN_DAY_COUNT
from hotwell.advice.usual_bath import DEFAULT_BATH_LEVEL
from hotwell.localization import Language
from hotwell.usage.queries import DailyUsage
from hotwell_adapter.quantities import calculate_bath_volume_l

MAX_TIP_COUNT = 2
LEAK_HOURS = (1, 2, 3, 4)
MIN_LEAK_HOUR_COUNT = 3
MIN_RISE_PCT = 20
MIN_RISE_L = 20
MIN_REPEAT_DAY_COUNT = 2
MIN_BATH_COUNT = 4
MAX_UNUSED_DAY_L = 5
PEAK_HOUR_COUNT = 3
PEAK_REDUCTION_RATIO = 0.1


@dataclass(frozen=True)
class SavingTipSelector:
    days: list[DailyUsage]
    """The days of the average, oldest first; at least `MIN_DAY_COUNT`."""
    bath_level: int | None
    can_stop_for_away: bool
    estimator: Estimator
    language: Language

    def select_tips(self) -> list[AdviceContent]:
        """Return the first tips that apply, most urgent first."""
        tips = (
            self._check_night_use(),
            self._check_rising_use(),
            self._check_repeated_baths(),
            self._check_unused_days(),
            self._check_bath_level(),
            self._check_peak_hours(),
        )
        return [tip for tip in tips if tip is not None][:MAX_TIP_COUNT]

    def _check_night_use(self) -> AdviceContent | None:
        nights = [[day.hourly_litres[hour] for hour in LEAK_HOURS] for day in self.days]
        leaks = [night for night in nights if sum(map(bool, night)) >= MIN_LEAK_HOUR_COUNT]
        if len(leaks) * 2 < len(nights):
            return None
        return saving_texts.NIGHT_USE.create_content(
            self.language, count=len(leaks), day_count=len(nights)
        )

    def _check_rising_use(self) -> AdviceContent | None:
        daily_l = [sum(day.hourly_litres) for day in self.days]
        earlier, latest = daily_l[:-MIN_DAY_COUNT], daily_l[-MIN_DAY_COUNT:]
        if len(earlier) < MIN_DAY_COUNT:
            return None
        earlier_l, latest_l = fmean(earlier), fmean(latest)
        rise_l = latest_l - earlier_l
        if rise_l < max(earlier_l * MIN_RISE_PCT / 100, MIN_RISE_L):
            return None
        return saving_texts.RISING_USE.create_content(
            self.language,
            self.estimator.estimate_usage_reduction(rise_l),
            earlier_l=round(earlier_l),
            latest_l=round(latest_l),
        )

    def _check_repeated_baths(self) -> AdviceContent | None:
        repeats = [day for day in self.days if day.bath_count > 1]
        if len(repeats) < MIN_REPEAT_DAY_COUNT:
            return None
        refill_l = sum(day.bath_l - day.bath_l / day.bath_count for day in repeats)
        return saving_texts.REPEATED_BATHS.create_content(
            self.language,
            self.estimator.estimate_usage_reduction(refill_l / len(self.days)),
            count=len(repeats),
            day_count=len(self.days),
        )

    def _check_unused_days(self) -> AdviceContent | None:
        count = sum(sum(day.hourly_litres) <= MAX_UNUSED_DAY_L for day in self.days)
        if count < MIN_REPEAT_DAY_COUNT or not self.can_stop_for_away:
            return None
        return saving_texts.UNUSED_DAYS.create_content(
            self.language, count=count, day_count=len(self.days)
        )

    def _check_bath_level(self) -> AdviceContent | None:
        count = sum(day.bath_count for day in self.days)
        level = self.bath_level or DEFAULT_BATH_LEVEL
        if count < MIN_BATH_COUNT or level == 1:
            return None
        bath_l = sum(day.bath_l for day in self.days)
        ratio = 1 - calculate_bath_volume_l(level - 1) / calculate_bath_volume_l(level)
        return saving_texts.BATH_LEVEL.create_content(
            self.language,
            self.estimator.estimate_usage_reduction(bath_l * ratio / len(self.days)),
            count=count,
            day_count=len(self.days),
            bath_l=round(bath_l / count),
        )

    def _check_peak_hours(self) -> AdviceContent | None:
        hourly_l = [fmean(day.hourly_litres[hour] for day in self.days) for hour in range(24)]
        totals_l = [
            sum(hourly_l[hour : hour + PEAK_HOUR_COUNT]) for hour in range(25 - PEAK_HOUR_COUNT)
        ]
        peak_l = max(totals_l)
        if peak_l <= MAX_UNUSED_DAY_L:
            return None
        start_hour = totals_l.index(peak_l)
        return saving_texts.PEAK_HOURS.create_content(
            self.language,
            self.estimator.estimate_usage_reduction(peak_l * PEAK_REDUCTION_RATIO),
            start_hour=start_hour,
            end_hour=start_hour + PEAK_HOUR_COUNT,
            peak_l=round(peak_l),
        )
