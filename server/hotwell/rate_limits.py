"""Request counters, shared through Redis when `REDIS_URL` is set."""

from functools import cache

from flask import abort
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from limits import parse
from limits.storage import MemoryStorage
from limits.strategies import FixedWindowRateLimiter
from redis import RedisError

from hotwell.services import get_settings

limiter = Limiter(key_func=get_remote_address)

limit_anonymous_requests = limiter.shared_limit(
    lambda: get_settings().auth_rate_limit, scope="anonymous"
)

_parse_limit = cache(parse)
_fallback_limiter = FixedWindowRateLimiter(MemoryStorage())


def enforce_rate_limit(limit: str, scope: str, key: object) -> None:
    """Count one request for `key`, and answer 429 past `limit`, such as "10/minute"."""
    arguments = (_parse_limit(limit), scope, str(key))
    try:
        is_allowed = limiter.limiter.hit(*arguments)
    except RedisError:
        # Each process counts by itself until Redis returns.
        is_allowed = _fallback_limiter.hit(*arguments)
    if not is_allowed:
        abort(429)


def is_shared_storage_reachable() -> bool:
    return limiter.storage.check()
