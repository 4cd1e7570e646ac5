"""Sends to iPhones through the Apple Push Notification service."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from threading import Lock

import httpx
import jwt
from pydantic import BaseModel, ValidationError

from hotwell.notifications.push_sender import (
    PushMessage,
    RejectedTokenError,
    UnregisteredTokenError,
)
from hotwell.notifications.service_requests import post_json, read_retry_after
from hotwell.outbox.errors import PermanentDeliveryError, TemporaryDeliveryError

# APNs refuses a provider token older than 60 minutes, and renewals less than 20 minutes apart.
PROVIDER_TOKEN_LIFETIME = timedelta(minutes=40)
_EXPIRED_PROVIDER_TOKEN = "ExpiredProviderToken"


@dataclass(frozen=True)
class ApnsCredentials:
    private_key_pem: bytes
    key_id: str
    team_id: str
    topic: str


class _ErrorReply(BaseModel):
    reason: str | None = None
    timestamp: int | None = None
    """Epoch milliseconds at which the device token stopped being valid."""


class ApnsSender:
    def __init__(
        self, client: httpx.Client, credentials: ApnsCredentials, get_now: Callable[[], datetime]
    ) -> None:
        self._client = client
        self._credentials = credentials
        self._get_now = get_now
        self._lock = Lock()
        # Signing now makes an unusable key fail at startup.
        self._sign_provider_token()

    def send_push(self, message: PushMessage) -> None:
        provider_token = self._get_provider_token()
        response = self._post_message(message, provider_token)
        if _parse_error(response).reason == _EXPIRED_PROVIDER_TOKEN:
            response = self._post_message(message, self._get_provider_token(provider_token))
        if not response.is_success:
            raise _convert_to_delivery_error(response)

    def _get_provider_token(self, refused_token: str | None = None) -> str:
        with self._lock:
            is_old = self._get_now() - self._signed_at >= PROVIDER_TOKEN_LIFETIME
            if is_old or self._provider_token == refused_token:
                self._sign_provider_token()
            return self._provider_token

    def _sign_provider_token(self) -> None:
        self._signed_at = self._get_now()
        self._provider_token = jwt.encode(
            {"iss": self._credentials.team_id, "iat": self._signed_at},
            jwt.Key.load(self._credentials.private_key_pem, "ES256"),
            algorithm="ES256",
            headers={"kid": self._credentials.key_id},
        )

    def _post_message(self, message: PushMessage, provider_token: str) -> httpx.Response:
        body = {
            "aps": {"alert": {"title": message.title, "body": message.body}, "sound": "default"},
            # expo-notifications reads custom data only from an object under the key `body`.
            "body": {"route": message.route},
        }
        headers = {
            "authorization": f"bearer {provider_token}",
            "apns-topic": self._credentials.topic,
            "apns-push-type": "alert",
            "apns-priority": "10",
            "apns-expiration": str(int(message.expires_at.timestamp())),
            "apns-collapse-id": str(message.id),
        }
        return post_json(self._client, f"/3/device/{message.token}", body, headers)


def _parse_error(response: httpx.Response) -> _ErrorReply:
    try:
        return _ErrorReply.model_validate_json(response.content)
    except ValidationError:
        return _ErrorReply()


def _convert_to_delivery_error(response: httpx.Response) -> Exception:
    reply = _parse_error(response)
    description = f"APNs answered status={response.status_code} reason={reply.reason}"
    if reply.reason in ("Unregistered", "ExpiredToken"):
        since = datetime.fromtimestamp(reply.timestamp / 1000, UTC) if reply.timestamp else None
        return UnregisteredTokenError(description, since)
    if reply.reason in ("BadDeviceToken", "DeviceTokenNotForTopic"):
        return RejectedTokenError(description)
    is_temporary = reply.reason in (None, _EXPIRED_PROVIDER_TOKEN, "IdleTimeout")
    if is_temporary or response.is_server_error or response.status_code == 429:
        return TemporaryDeliveryError(description, read_retry_after(response))
    return PermanentDeliveryError(description)
