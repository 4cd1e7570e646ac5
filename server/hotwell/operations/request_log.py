"""Gives each request an ID, and logs one line for it."""

import logging
import re
import secrets
import time

from flask import Flask, Response, g, request

from hotwell.operations.log_format import current_request_id

REQUEST_ID_HEADER = "X-Request-ID"
_REQUEST_ID_PATTERN = re.compile(r"[A-Za-z0-9-]{8,64}")

logger = logging.getLogger(__name__)


def register_request_log(app: Flask) -> None:
    app.before_request(_start_request)
    app.after_request(_log_response)


def _start_request() -> None:
    """Keep the proxy's ID, so that its log and this one can be joined."""
    request_id = request.headers.get(REQUEST_ID_HEADER, "")
    if not _REQUEST_ID_PATTERN.fullmatch(request_id):
        request_id = secrets.token_hex(16)
    current_request_id.set(request_id)
    g.started_at_seconds = time.perf_counter()


def _log_response(response: Response) -> Response:
    """Log the route's pattern, because its path and query can identify a household."""
    fields = {
        "method": request.method,
        "route": request.url_rule.rule if request.url_rule else None,
        "status": response.status_code,
        "durationMs": round((time.perf_counter() - g.started_at_seconds) * 1000, 1),
    }
    logger.info("Request handled", extra={"fields": fields})
    response.headers[REQUEST_ID_HEADER] = current_request_id.get() or ""
    return response
