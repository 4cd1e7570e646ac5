from enum import StrEnum
from typing import Annotated

from pydantic import BeforeValidator, Field

from hotwell.input_types import remove_separators
from hotwell_adapter.camel_model import CamelModel

AdapterId = Annotated[str, Field(pattern=r"^[0-9A-F]{12}$"), BeforeValidator(remove_separators)]


class AdapterCredentials(CamelModel):
    adapter_id: AdapterId
    secret: str = Field(max_length=128, repr=False)


class PairingState(StrEnum):
    WAITING = "waiting"
    READY = "ready"
    ALREADY_LINKED = "alreadyLinked"


class PairingResponse(CamelModel):
    """Until its button is pressed, an adapter cannot be told from one that does not exist."""

    state: PairingState
