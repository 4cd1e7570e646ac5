import hashlib

from hotwell.database import db
from hotwell.heaters.models import Heater
from hotwell.input_types import normalize_width
from hotwell.localization import Language
from hotwell.support.articles import render_guide
from hotwell.support.models import Manual, ManualFormat
from hotwell.support.schemas import ManualResponse

MAX_MANUAL_BYTES = 30_000_000


def store_manual(model: str, content: bytes) -> Manual:
    """Add or replace the manual of `model`, or raise `ValueError`."""
    if not _normalize_model(model):
        raise ValueError("MODEL is empty")
    if len(content) > MAX_MANUAL_BYTES:
        raise ValueError(f"FILE is larger than {MAX_MANUAL_BYTES // 1_000_000} MB")
    manual = Manual(
        model=_normalize_model(model),
        format=_identify_format(content),
        checksum=_calculate_checksum(content),
        content=content,
    )
    return db.session.merge(manual)


def find_manual(heater: Heater) -> Manual | None:
    return db.session.get(Manual, _normalize_model(heater.adapter.model or ""))


def list_manuals(heater: Heater, language: Language) -> list[ManualResponse]:
    """Return the model's own manual, if there is one, and then the guide."""
    guide_checksum = _calculate_checksum(render_guide(language))
    guide = ManualResponse(kind="guide", format=ManualFormat.HTML, checksum=guide_checksum)
    if (manual := find_manual(heater)) is None:
        return [guide]
    return [ManualResponse(kind="model", format=manual.format, checksum=manual.checksum), guide]


def _normalize_model(model: str) -> str:
    return str(normalize_width(model)).upper()


def _calculate_checksum(content: bytes) -> str:
    return hashlib.sha256(content).hexdigest()


def _identify_format(content: bytes) -> ManualFormat:
    if content.startswith(b"%PDF-"):
        return ManualFormat.PDF
    try:
        text = content.decode("utf-8-sig").lower()
    except UnicodeDecodeError:
        text = ""
    if not (text.lstrip().startswith("<") and ("<!doctype html" in text or "<html" in text)):
        raise ValueError("FILE is neither a PDF nor an HTML document in UTF-8")
    return ManualFormat.HTML
