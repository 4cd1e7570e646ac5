"""Hashing runs on a native thread, because it would block every socket for its duration."""

from functools import cache

from gevent import get_hub
from werkzeug.security import check_password_hash, generate_password_hash


def hash_password(password: str) -> str:
    return get_hub().threadpool.apply(generate_password_hash, (password,))


def verify_password(password_hash: str | None, password: str) -> bool:
    """Takes the same time without a `password_hash`, so that timing reveals no account."""
    arguments = (password_hash or _get_placeholder_hash(), password)
    return get_hub().threadpool.apply(check_password_hash, arguments) and password_hash is not None


@cache
def _get_placeholder_hash() -> str:
    return hash_password("placeholder")
