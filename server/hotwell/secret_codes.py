"""Random codes and secrets, stored as hashes."""

import hashlib
import hmac
import secrets

from hotwell.services import get_settings

# Digits and letters that are not mistaken for each other: no 0, 1, I, L or O.
_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"


def generate_code(length: int) -> str:
    return "".join(secrets.choice(_CODE_ALPHABET) for _ in range(length))


def hash_code(code: str) -> str:
    """The hash is keyed, because a code is short enough to search exhaustively."""
    key = get_settings().secret_key.get_secret_value().encode()
    return hmac.new(key, code.encode(), hashlib.sha256).hexdigest()
