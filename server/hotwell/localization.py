from dataclasses import dataclass
from enum import StrEnum


class Language(StrEnum):
    EN = "en"
    JA = "ja"


@dataclass(frozen=True)
class LocalizedText:
    """Text for users, with `str.format` placeholders."""

    en: str
    ja: str

    def format_in(self, language: Language, **values: object) -> str:
        return {Language.EN: self.en, Language.JA: self.ja}[language].format(**values)
