"""Field types that clean input as people type it."""

import unicodedata
from typing import Annotated
from zoneinfo import available_timezones

from pydantic import AfterValidator, BeforeValidator, EmailStr, Field

_TIMEZONES = available_timezones()


def normalize_width(value: object) -> object:
    """Convert full-width characters (NFKC) and trim."""
    return unicodedata.normalize("NFKC", value).strip() if isinstance(value, str) else value


def remove_separators(value: object) -> object:
    """Reduce a typed identifier or code to its letters and digits, in upper case."""
    text = normalize_width(value)
    if not isinstance(text, str):
        return text
    return "".join(character for character in text.upper() if not _is_separator(character))


def _is_separator(character: str) -> bool:
    # A Japanese keyboard types "ー" for a dash.
    return character.isspace() or character in ":ー−" or unicodedata.category(character) == "Pd"


def _collapse_whitespace(value: object) -> object:
    return " ".join(value.split()) if isinstance(value, str) else value


def reject_control_characters(value: str) -> str:
    if any(unicodedata.category(character) in ("Cc", "Cs") for character in value):
        raise ValueError("must not contain control characters")
    return value


def _check_timezone(value: str) -> str:
    if value not in _TIMEZONES:
        raise ValueError("must be an IANA time zone such as Asia/Tokyo")
    return value


Email = Annotated[EmailStr, BeforeValidator(normalize_width), AfterValidator(str.lower)]
Name = Annotated[
    str,
    Field(min_length=1, max_length=60),
    BeforeValidator(_collapse_whitespace),
    AfterValidator(reject_control_characters),
]
Timezone = Annotated[str, Field(max_length=64), AfterValidator(_check_timezone)]
TypedCode = Annotated[str, Field(min_length=1, max_length=32), BeforeValidator(remove_separators)]
