"""Gives every failure the body `{code, message, fields?}`."""

import logging
from typing import Any

from apiflask import APIFlask, HTTPError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from hotwell.errors import ApiError, CommonErrorCode, ErrorResponse

logger = logging.getLogger(__name__)

_CODE_BY_STATUS = {
    401: CommonErrorCode.UNAUTHORIZED,
    403: CommonErrorCode.FORBIDDEN,
    404: CommonErrorCode.NOT_FOUND,
    405: CommonErrorCode.NOT_FOUND,
    413: CommonErrorCode.PAYLOAD_TOO_LARGE,
    429: CommonErrorCode.RATE_LIMITED,
}


def register_error_handlers(app: APIFlask) -> None:
    app.error_processor(_render_http_error)
    app.register_error_handler(ApiError, _render_api_error)
    app.register_error_handler(OperationalError, _render_database_outage)
    app.register_error_handler(PoolTimeoutError, _render_database_outage)


def _render_api_error(error: ApiError) -> tuple[dict[str, Any], int]:
    body = ErrorResponse(code=error.code, message=str(error), fields=error.fields)
    return body.model_dump(exclude_none=True), error.status_code


def _render_database_outage(error: Exception) -> tuple[dict[str, Any], int]:
    logger.error("The database is unavailable: %s", type(error).__name__)
    return _render_api_error(
        ApiError(503, CommonErrorCode.SERVER_ERROR, "The database is unavailable")
    )


def _render_http_error(error: HTTPError) -> tuple[dict[str, Any], int, Any]:
    if error.status_code >= 500:
        code = CommonErrorCode.SERVER_ERROR
    else:
        code = _CODE_BY_STATUS.get(error.status_code, CommonErrorCode.INVALID_INPUT)
    # APIFlask groups validation messages by request location, then by field.
    fields = {
        field: messages[0]
        for location_errors in error.detail.values()
        for field, messages in location_errors.items()
    }
    status_code = 422 if error.status_code == 400 else error.status_code
    message = "; ".join(f"{field}: {text}" for field, text in fields.items()) or error.message
    body, _ = _render_api_error(ApiError(status_code, code, message or code, fields or None))
    return body, status_code, error.headers
