from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Protocol
from uuid import UUID

from hotwell.outbox.errors import PermanentDeliveryError


class PushPlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


@dataclass(frozen=True)
class PushMessage:
    """One notification for one phone."""

    id: UUID
    """The same in every attempt, so that a repeated delivery replaces the first on the phone."""
    user_id: UUID
    platform: PushPlatform
    token: str
    title: str
    body: str
    route: str
    expires_at: datetime


class UnregisteredTokenError(PermanentDeliveryError):
    """The app was uninstalled, or the token was replaced."""

    def __init__(self, message: str, unregistered_at: datetime | None = None) -> None:
        super().__init__(message)
        self.unregistered_at = unregistered_at


class RejectedTokenError(PermanentDeliveryError):
    """The token is malformed, or does not belong to the operator's app or environment."""


class PushSender(Protocol):
    def send_push(self, message: PushMessage) -> None:
        """Raise TemporaryDeliveryError or PermanentDeliveryError unless the service accepts it."""
