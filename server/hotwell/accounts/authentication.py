from typing import cast

from apiflask import HTTPTokenAuth

from hotwell.accounts.models import UserSession
from hotwell.accounts.sessions import find_session
from hotwell.rate_limits import enforce_rate_limit
from hotwell.services import get_settings


def _verify_token(token: str) -> UserSession | None:
    session = find_session(token)
    if session is not None:
        enforce_rate_limit(get_settings().user_rate_limit, "user", session.user_id)
    return session


token_auth = HTTPTokenAuth(scheme="Bearer")
token_auth.verify_token(_verify_token)


def get_current_session() -> UserSession:
    return cast(UserSession, token_auth.current_user)
