"""JSON log lines. gunicorn's master imports this module, so it uses only the standard library."""

import json
import logging
import traceback
from contextvars import ContextVar
from datetime import UTC, datetime

current_request_id: ContextVar[str | None] = ContextVar("request_id", default=None)

# Flask and gunicorn follow these words with a raw path or a client's address.
_LIBRARY_PREFIXES = ("Exception on", "Invalid request", "Error handling request")


class JsonFormatter(logging.Formatter):
    """Writes one object per record. `extra={"fields": {...}}` adds keys to it."""

    def format(self, record: logging.LogRecord) -> str:
        entry: dict[str, object] = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname,
            "logger": record.name,
            "message": _remove_request_details(record.getMessage()),
            **getattr(record, "fields", {}),
        }
        if (request_id := current_request_id.get()) is not None:
            entry["requestId"] = request_id
        if record.exc_info and (error := record.exc_info[1]) is not None:
            entry["exception"] = _describe_exception(error)
        return json.dumps(entry)


def _remove_request_details(message: str) -> str:
    prefix = next((prefix for prefix in _LIBRARY_PREFIXES if message.startswith(prefix)), None)
    return message if prefix is None else f"{prefix} [details omitted]"


def _describe_exception(error: BaseException) -> dict[str, object]:
    """Omit the exception's message, in which drivers and validators quote users' data."""
    return {
        "type": f"{type(error).__module__}.{type(error).__qualname__}",
        "cause": type(error.__cause__).__qualname__ if error.__cause__ else None,
        "stack": [
            f"{frame.f_code.co_filename}:{line_number} {frame.f_code.co_name}"
            for frame, line_number in traceback.walk_tb(error.__traceback__)
        ],
    }


LOGGING_CONFIG = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"json": {"()": JsonFormatter}},
    "handlers": {
        "stdout": {
            "class": "logging.StreamHandler",
            "formatter": "json",
            "stream": "ext://sys.stdout",
        }
    },
    # Below WARNING, libraries log addresses, push tokens and socket payloads.
    "root": {"level": "WARNING", "handlers": ["stdout"]},
    "loggers": {
        "hotwell": {"level": "INFO"},
        "gunicorn.error": {"level": "INFO", "handlers": [], "propagate": True},
        "gunicorn.access": {"level": "WARNING", "handlers": [], "propagate": False},
        # Warns on every tick that finds its job still running, which is normal in a burst.
        "apscheduler": {"level": "ERROR"},
        "engineio.server": {"level": "ERROR"},
        "socketio.server": {"level": "ERROR"},
    },
}
