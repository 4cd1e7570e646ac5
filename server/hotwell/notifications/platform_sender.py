from collections.abc import Mapping

from hotwell.notifications.push_sender import PushMessage, PushPlatform, PushSender
from hotwell.outbox.errors import PermanentDeliveryError


class PlatformPushSender:
    """Passes each message to the sender of its platform."""

    def __init__(self, senders: Mapping[PushPlatform, PushSender]) -> None:
        self._senders = senders

    def send_push(self, message: PushMessage) -> None:
        sender = self._senders.get(message.platform)
        if sender is None:
            raise PermanentDeliveryError(f"Push is not configured for platform={message.platform}")
        sender.send_push(message)


def create_push_sender() -> PushSender:
    return PlatformPushSender({})
