"""What the APNs and FCM senders share. No error quotes a URL or body, which can hold a token."""

import logging
from datetime import timedelta
from typing import Any

import httpx

from hotwell.outbox.errors import TemporaryDeliveryError


def create_http_client(base_url: str, timeout_seconds: float) -> httpx.Client:
    # httpx logs each request's URL at the INFO level.
    logging.getLogger("httpx").setLevel(logging.WARNING)
    return httpx.Client(base_url=base_url, http2=True, timeout=timeout_seconds)


def post_json(
    client: httpx.Client, path: str, body: dict[str, Any], headers: dict[str, str]
) -> httpx.Response:
    try:
        return client.post(path, json=body, headers=headers)
    except httpx.HTTPError as error:
        raise TemporaryDeliveryError(type(error).__name__) from error


def read_retry_after(response: httpx.Response) -> timedelta:
    """Return zero unless the Retry-After header is a number of seconds."""
    value = response.headers.get("retry-after", "")
    return timedelta(seconds=int(value)) if value.isdecimal() else timedelta()
