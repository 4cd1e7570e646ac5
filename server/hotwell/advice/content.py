from dataclasses import dataclass

from hotwell.advice.schemas import ModeEvidence, MonthlyEffect, RecommendationKind
from hotwell.localization import Language, LocalizedText


@dataclass(frozen=True)
class AdviceContent:
    """The part of a recommendation that differs by kind."""

    kind: RecommendationKind
    title: str
    body: str
    effect: MonthlyEffect | None = None
    evidence: ModeEvidence | None = None


@dataclass(frozen=True)
class AdviceText:
    kind: RecommendationKind
    title: LocalizedText
    body: LocalizedText

    def create_content(
        self, language: Language, effect: MonthlyEffect | None = None, **values: object
    ) -> AdviceContent:
        title, body = (text.format_in(language, **values) for text in (self.title, self.body))
        return AdviceContent(self.kind, title, body, effect)
