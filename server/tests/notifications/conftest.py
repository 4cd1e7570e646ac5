from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
import trustme
from cryptography.hazmat.primitives import serialization

from hotwell.notifications.push_sender import PushMessage
from tests.support.push_server import start_push_server


@pytest.fixture
def push_server(monkeypatch):
    authority = trustme.CA()
    with authority.cert_pem.tempfile() as path, start_push_server(authority) as server:
        monkeypatch.setenv("SSL_CERT_FILE", path)
        monkeypatch.setenv("REQUESTS_CA_BUNDLE", path)
        yield server


@pytest.fixture
def create_message():
    def create_for_platform(platform):
        return PushMessage(
            id=uuid4(),
            user_id=uuid4(),
            platform=platform,
            token="a1b2c3",
            title="お風呂",
            body="Body",
            route="Home?fillBath=1",
            expires_at=datetime.now(UTC) + timedelta(minutes=15),
        )

    return create_for_platform


@pytest.fixture
def encode_private_key():
    return lambda key: key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    )
