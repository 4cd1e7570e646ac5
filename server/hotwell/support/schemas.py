from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from hotwell.input_types import reject_control_characters
from hotwell.localization import Language
from hotwell.support.models import ManualFormat, TicketCategory, TicketStatus
from hotwell_adapter.camel_model import CamelModel

MAX_MESSAGE_LENGTH = 4000


def _check_multiline_text(text: str) -> str:
    reject_control_characters("".join(text.split()))
    return "\n".join(text.splitlines())


class LanguageQuery(CamelModel):
    language: Language = Language.EN


class FaqCategory(StrEnum):
    CONNECTION = "connection"
    BATH = "bath"
    HEATING = "heating"
    AUTOMATION = "automation"
    HOUSEHOLD = "household"
    CARE = "care"
    FAULTS = "faults"


class FaqEntry(CamelModel):
    id: str
    category: FaqCategory
    question: str
    answer: str
    error_codes: list[str]


class FaqList(CamelModel):
    items: list[FaqEntry]


class SupportContacts(CamelModel):
    """What the operator has configured; without `email` no ticket can be sent."""

    email: str | None
    phone: str | None
    hours: str | None
    url: str | None
    max_message_length: int


class ManualResponse(CamelModel):
    kind: Literal["model", "guide"]
    format: ManualFormat
    checksum: str


class ManualList(CamelModel):
    items: list[ManualResponse]


class TicketRequest(CamelModel):
    id: UUID | None = Field(default=None, description="Repeating an ID returns the first ticket.")
    heater_id: UUID
    category: TicketCategory
    message: Annotated[
        str,
        StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_MESSAGE_LENGTH),
        AfterValidator(_check_multiline_text),
    ]


class TicketResponse(CamelModel):
    id: UUID
    heater_id: UUID | None
    category: TicketCategory
    message: str
    status: TicketStatus
    created_at: datetime


class TicketList(CamelModel):
    items: list[TicketResponse]
