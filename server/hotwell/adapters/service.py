import hashlib
import secrets
from datetime import timedelta
from hmac import compare_digest

from sqlalchemy import select

from hotwell.adapters.models import Adapter, HeaterStatus
from hotwell.adapters.schemas import AdapterCredentials, PairingState
from hotwell.database import db
from hotwell.heaters.models import Heater
from hotwell.services import get_now
from hotwell_adapter.client import PAIRING_WINDOW_SECONDS


def issue_adapter() -> AdapterCredentials:
    credentials = AdapterCredentials(
        adapter_id=secrets.token_hex(6), secret=secrets.token_urlsafe(32)
    )
    db.session.add(Adapter(id=credentials.adapter_id, secret_hash=_hash_secret(credentials.secret)))
    db.session.flush()
    db.session.add(HeaterStatus(adapter_id=credentials.adapter_id))
    return credentials


def verify_credentials(credentials: AdapterCredentials) -> bool:
    adapter = db.session.get(Adapter, credentials.adapter_id)
    return adapter is not None and compare_digest(
        adapter.secret_hash, _hash_secret(credentials.secret)
    )


def _hash_secret(secret: str) -> str:
    """A 256-bit random secret needs no slow hash, which a reconnecting fleet could not afford."""
    return hashlib.sha256(secret.encode()).hexdigest()


def get_adapter_room(adapter_id: str) -> str:
    return f"adapter:{adapter_id}"


def lock_status(adapter_id: str) -> HeaterStatus:
    """Take the heater's lock until the transaction ends, and return its current status."""
    return db.session.get_one(
        HeaterStatus, adapter_id, with_for_update=True, populate_existing=True
    )


def find_linked_heater(adapter_id: str) -> Heater | None:
    return db.session.scalar(select(Heater).filter_by(adapter_id=adapter_id))


def get_pairing_state(adapter_id: str) -> PairingState:
    window_start = get_now() - timedelta(seconds=PAIRING_WINDOW_SECONDS)
    is_pairing = db.session.scalar(
        select(HeaterStatus.online)
        .join(Adapter)
        .where(Adapter.id == adapter_id, Adapter.pairing_pressed_at > window_start)
    )
    if not is_pairing:
        return PairingState.WAITING
    return PairingState.ALREADY_LINKED if find_linked_heater(adapter_id) else PairingState.READY
