import re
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
        title, body = (format_text(text, language, **values) for text in (self.title, self.body))
        return AdviceContent(self.kind, title, body, effect)


def format_text(text: LocalizedText, language: Language, **values: object) -> str:
    """Keep a number of litres on one line with its unit."""
    return re.sub(r"(?<=\d) L", "\N{NO-BREAK SPACE}L", text.format_in(language, **values))
