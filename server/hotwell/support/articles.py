"""The FAQ and the guide, read from the `content` directory."""

import tomllib
from functools import cache
from pathlib import Path
from typing import Any

from flask import render_template

from hotwell.localization import Language
from hotwell.support.schemas import FaqEntry


def _load_content(name: str) -> dict[str, Any]:
    return tomllib.loads((Path(__file__).parent / "content" / name).read_text(encoding="utf-8"))


@cache
def list_faq_entries(language: Language) -> list[FaqEntry]:
    return [
        FaqEntry.model_validate(
            entry | {"question": entry["question"][language], "answer": entry["answer"][language]}
        )
        for entry in _load_content("faq.toml")["entries"]
    ]


@cache
def render_guide(language: Language) -> bytes:
    guide = _load_content("guide.toml")
    return render_template("guide.html", guide=guide, language=language).encode()
