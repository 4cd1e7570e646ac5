"""Only a user with a registered phone receives pushes, and `run_jobs()` delivers them."""

from contextlib import contextmanager
from unittest.mock import patch
from uuid import uuid4


def register_push_token(user, platform="ios", token=None):
    token = token or uuid4().hex
    response = user.post("/me/push-tokens", {"token": token, "platform": platform})
    assert response.status_code == 204
    return token


def mute_notifications(user, *kinds):
    path = "/me/notification-preferences"
    response = user.put(path, user.get(path).json | dict.fromkeys(kinds, False))
    assert response.status_code == 200


def list_pushes(fakes, user=None):
    """Return the delivered PushMessage values (`title`, `body`, `route`), oldest first."""
    messages = fakes.push_sender.sent_messages
    return [message for message in messages if user is None or str(message.user_id) == user.id]


@contextmanager
def fail_pushes(fakes, error):
    """Raise `error`, such as TemporaryDeliveryError("down"), for every attempt in the block."""
    with patch.object(fakes.push_sender, "send_push", side_effect=error):
        yield
