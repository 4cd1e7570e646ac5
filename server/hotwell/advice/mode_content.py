"""Puts the recommended heating setting into words."""

from dataclasses import dataclass
from statistics import fmean

from hotwell.advice.content import AdviceContent, AdviceText, format_text
from hotwell.advice.estimates import Estimator
from hotwell.advice.heating_mode import ModeAdvice, ModeCoverage, add_margin
from hotwell.advice.schemas import EvidenceDay, ModeEvidence, ModeOption, RecommendationKind
from hotwell.localization import Language, LocalizedText
from hotwell_adapter.quantities import HeatingMode, calculate_mode_target_l

_MODE_NAMES = {
    HeatingMode.LOW: LocalizedText("Low", "少なめ"),
    HeatingMode.MEDIUM: LocalizedText("Medium", "ふつう"),
    HeatingMode.HIGH: LocalizedText("High", "多め"),
    HeatingMode.MAX: LocalizedText("Max", "満タン"),
}
_ENOUGH_TITLE = LocalizedText("{mode} is enough for your home", "ご家庭には「{mode}」で十分です")
_SUITABLE_TITLE = LocalizedText("{mode} suits your home", "ご家庭には「{mode}」が合っています")
_BEST_TITLE = LocalizedText("You're already on the best setting", "今の設定がぴったりです")
_PARTIAL_TITLE = LocalizedText("{mode} fits an average day", "平均的な日は「{mode}」で足ります")
_CLOSEST_TITLE = LocalizedText(
    "{mode} comes closest to your use", "使用量にいちばん近いのは「{mode}」です"
)
_SAFER_TITLE = LocalizedText("{mode} is the safer choice", "安心なのは「{mode}」です")
_AVERAGE = LocalizedText(
    "You use about {average_l} L a day. ", "1日に使うお湯は約{average_l} Lです。"
)
_COVERS_ALL = LocalizedText(
    "{mode} heats {target_l} L and would have covered all of your last {day_count} days.",
    "「{mode}」は{target_l} Lを沸かし、直近{day_count}日のすべてで足りる量です。",
)
_COVERS_SOME = LocalizedText(
    "{mode} heats {target_l} L and would have covered {covered_day_count} of your last "
    "{day_count} days.",
    "「{mode}」は{target_l} Lを沸かし、"
    "直近{day_count}日のうち{covered_day_count}日で足りる量です。",
)
_AMOUNT_TITLE = LocalizedText(
    "Heat about {required_l} L a night", "毎晩の沸き上げは約{required_l} Lが目安です"
)
_WALL_PANEL_TEXT = AdviceText(
    RecommendationKind.HEAT_SETTING,
    _AMOUNT_TITLE,
    LocalizedText(
        "You use about {average_l} L a day. This heater's setting can't be changed from the app, "
        "so use the wall panel to choose the lowest one that reaches {required_l} L.",
        "1日に使うお湯は約{average_l} Lです。この給湯機の設定はアプリから変更できません。"
        "リモコンで、{required_l} L以上になるいちばん少ない設定を選んでください。",
    ),
)
_UNKNOWN_CAPACITY_TEXT = AdviceText(
    RecommendationKind.HEAT_SETTING,
    _AMOUNT_TITLE,
    LocalizedText(
        "You use about {average_l} L a day. Once the tank's size is entered in Settings, "
        "Hotwell can name the setting that fits.",
        "1日に使うお湯は約{average_l} Lです。設定でタンクの容量を入力すると、"
        "ぴったりの沸き上げ設定をご案内できます。",
    ),
)


def describe_required_amount(
    recent_l: list[float], can_set_mode: bool, language: Language
) -> AdviceContent:
    """For a heater that has no modes, or whose capacity is unknown."""
    average_l = fmean(recent_l)
    text = _UNKNOWN_CAPACITY_TEXT if can_set_mode else _WALL_PANEL_TEXT
    return text.create_content(
        language, average_l=round(average_l), required_l=round(add_margin(average_l))
    )


@dataclass(frozen=True)
class ModeDescriber:
    advice: ModeAdvice
    current_mode: HeatingMode | None
    capacity_l: int
    estimator: Estimator
    language: Language

    def describe_advice(self) -> AdviceContent:
        advice = self.advice
        recommended = self._describe_option(advice.recommended, self._choose_title())
        evidence = ModeEvidence(
            average_l=round(advice.average_l),
            days=[
                EvidenceDay(
                    date=day,
                    hot_water_l=round(used_l),
                    is_covered=used_l <= advice.recommended.usable_l,
                )
                for day, used_l in advice.recent_days.items()
            ],
            recommended=recommended,
            safer=self._describe_option(advice.safer, _SAFER_TITLE) if advice.safer else None,
        )
        average = format_text(_AVERAGE, self.language, average_l=evidence.average_l)
        return AdviceContent(
            RecommendationKind.HEAT_SETTING,
            recommended.title,
            average + recommended.body,
            recommended.effect,
            evidence,
        )

    def _choose_title(self) -> LocalizedText:
        mode, modes = self.advice.recommended.mode, list(HeatingMode)
        if self.advice.safer is not None:
            return _PARTIAL_TITLE
        if mode is self.current_mode:
            return _BEST_TITLE
        if self.advice.recommended.is_often_short:
            return _CLOSEST_TITLE
        is_lower = self.current_mode and modes.index(mode) < modes.index(self.current_mode)
        return _ENOUGH_TITLE if is_lower else _SUITABLE_TITLE

    def _describe_option(self, coverage: ModeCoverage, title: LocalizedText) -> ModeOption:
        day_count = len(self.advice.recent_days)
        values = {
            "mode": _MODE_NAMES[coverage.mode].format_in(self.language),
            "target_l": round(coverage.target_l),
            "day_count": day_count,
            "covered_day_count": coverage.covered_day_count,
        }
        body = _COVERS_ALL if coverage.covered_day_count == day_count else _COVERS_SOME
        effect = None
        if self.current_mode is not None and self.current_mode is not coverage.mode:
            current_target_l = calculate_mode_target_l(self.current_mode, self.capacity_l)
            effect = self.estimator.estimate_mode_change(current_target_l, coverage.target_l)
        return ModeOption(
            mode=coverage.mode,
            title=format_text(title, self.language, **values),
            body=format_text(body, self.language, **values),
            target_l=round(coverage.target_l),
            usable_l=int(coverage.usable_l),
            covered_day_count=coverage.covered_day_count,
            effect=effect,
        )
