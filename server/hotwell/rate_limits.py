from flask import abort
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from limits import parse

from hotwell.services import get_settings

limiter = Limiter(key_func=get_remote_address)

limit_anonymous_requests = limiter.shared_limit(
    lambda: get_settings().auth_rate_limit, scope="anonymous"
)


def enforce_rate_limit(limit: str, scope: str, key: object) -> None:
    """Count one request for `key`, and answer 429 past `limit`, such as "10/minute"."""
    if not limiter.limiter.hit(parse(limit), scope, str(key)):
        abort(429)
