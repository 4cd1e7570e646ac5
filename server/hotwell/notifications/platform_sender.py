from collections.abc import Mapping

from hotwell.notifications.apns import ApnsCredentials, ApnsSender
from hotwell.notifications.fcm import FcmSender
from hotwell.notifications.push_sender import PushMessage, PushPlatform, PushSender
from hotwell.notifications.service_requests import create_http_client
from hotwell.notifications.settings import PushSettings
from hotwell.outbox.errors import PermanentDeliveryError
from hotwell.services import read_system_clock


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
    settings = PushSettings()
    timeout_seconds = settings.push_timeout_seconds
    senders: dict[PushPlatform, PushSender] = {}
    if settings.apns_key_path is not None:
        credentials = ApnsCredentials(
            settings.apns_key_path.read_bytes(),
            str(settings.apns_key_id),
            str(settings.apns_team_id),
            str(settings.apns_topic),
        )
        client = create_http_client(str(settings.apns_url), timeout_seconds)
        senders[PushPlatform.IOS] = ApnsSender(client, credentials, read_system_clock)
    if settings.fcm_credentials_path is not None:
        client = create_http_client(str(settings.fcm_url), timeout_seconds)
        senders[PushPlatform.ANDROID] = FcmSender(
            client, settings.fcm_credentials_path, timeout_seconds, read_system_clock
        )
    return PlatformPushSender(senders)
