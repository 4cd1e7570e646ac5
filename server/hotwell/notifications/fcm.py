"""Sends to Android phones through the Firebase Cloud Messaging HTTP v1 API."""

import json
from collections.abc import Callable
from datetime import datetime, timedelta
from functools import partial
from pathlib import Path
from threading import Lock

import httpx
from google.auth.exceptions import GoogleAuthError
from google.auth.transport.requests import Request
from google.oauth2.service_account import Credentials
from pydantic import ValidationError

from hotwell.notifications.push_sender import PushMessage, UnregisteredTokenError
from hotwell.notifications.service_requests import post_json, read_retry_after
from hotwell.outbox.errors import PermanentDeliveryError, TemporaryDeliveryError
from hotwell_adapter.camel_model import CamelModel

OAUTH_SCOPE = "https://www.googleapis.com/auth/firebase.messaging"
# The app creates this channel before it asks for a token.
ANDROID_CHANNEL_ID = "alerts"
MIN_QUOTA_RETRY_DELAY = timedelta(seconds=60)
_THIRD_PARTY_AUTH_ERROR = "THIRD_PARTY_AUTH_ERROR"


class _ErrorDetail(CamelModel):
    error_code: str | None = None


class _Error(CamelModel):
    details: tuple[_ErrorDetail, ...] = ()


class _ErrorReply(CamelModel):
    error: _Error


class FcmSender:
    def __init__(
        self,
        client: httpx.Client,
        credentials_path: Path,
        timeout_seconds: float,
        get_now: Callable[[], datetime],
    ) -> None:
        self._client = client
        self._credentials = Credentials.from_service_account_file(  # type: ignore[no-untyped-call]
            credentials_path, scopes=[OAUTH_SCOPE]
        )
        self._timeout_seconds = timeout_seconds
        self._get_now = get_now
        self._lock = Lock()

    def send_push(self, message: PushMessage) -> None:
        access_token = self._get_access_token()
        response = self._post_message(message, access_token)
        if _is_access_token_refused(response):
            response = self._post_message(message, self._get_access_token(access_token))
        if not response.is_success:
            raise _convert_to_delivery_error(response)

    def _get_access_token(self, refused_token: str | None = None) -> str:
        # The timeout keeps workers from queueing, one timeout each, behind a stalled OAuth server.
        if not self._lock.acquire(timeout=self._timeout_seconds):
            raise TemporaryDeliveryError("Timed out waiting for an OAuth access token")
        try:
            if not self._credentials.valid or self._credentials.token == refused_token:
                self._credentials.refresh(partial(Request(), timeout=self._timeout_seconds))
            return str(self._credentials.token)
        except GoogleAuthError as error:
            raise TemporaryDeliveryError(f"OAuth failed with {type(error).__name__}") from error
        finally:
            self._lock.release()

    def _post_message(self, message: PushMessage, access_token: str) -> httpx.Response:
        ttl_seconds = max(0, int((message.expires_at - self._get_now()).total_seconds()))
        body = {
            "token": message.token,
            "notification": {"title": message.title, "body": message.body},
            # expo-notifications parses custom data from a JSON string under the key `body`.
            "data": {"body": json.dumps({"route": message.route})},
            "android": {
                "priority": "high",
                "ttl": f"{ttl_seconds}s",
                "notification": {"channel_id": ANDROID_CHANNEL_ID, "tag": str(message.id)},
            },
        }
        return post_json(
            self._client,
            f"/v1/projects/{self._credentials.project_id}/messages:send",
            {"message": body},
            {"authorization": f"Bearer {access_token}"},
        )


def _read_error_code(response: httpx.Response) -> str | None:
    try:
        details = _ErrorReply.model_validate_json(response.content).error.details
    except ValidationError:
        return None
    return next((detail.error_code for detail in details if detail.error_code), None)


def _is_access_token_refused(response: httpx.Response) -> bool:
    return response.status_code == 401 and _read_error_code(response) != _THIRD_PARTY_AUTH_ERROR


def _convert_to_delivery_error(response: httpx.Response) -> Exception:
    error_code = _read_error_code(response)
    description = f"FCM answered status={response.status_code} errorCode={error_code}"
    if error_code == "UNREGISTERED":
        return UnregisteredTokenError(description)
    if response.status_code == 429:
        delay = max(MIN_QUOTA_RETRY_DELAY, read_retry_after(response))
        return TemporaryDeliveryError(description, delay)
    if response.is_server_error or _is_access_token_refused(response):
        return TemporaryDeliveryError(description, read_retry_after(response))
    return PermanentDeliveryError(description)
