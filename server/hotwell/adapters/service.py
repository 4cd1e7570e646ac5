import hashlib
import secrets
from datetime import timedelta

from sqlalchemy import bindparam, select, update

from hotwell.adapters.models import Adapter, HeaterStatus
from hotwell.adapters.schemas import AdapterCredentials, PairingState
from hotwell.database import db
from hotwell.heaters.models import Heater
from hotwell.services import get_now
from hotwell_adapter.client import PAIRING_WINDOW_SECONDS

# Built once: these run for every report or connection, and building one costs as much as its run.
_SELECT_STATUS = select(HeaterStatus).filter_by(adapter_id=bindparam("adapter_id"))
_LOCK_STATUS = _SELECT_STATUS.with_for_update().execution_options(populate_existing=True)
_SELECT_HEATER = select(Heater).filter_by(adapter_id=bindparam("adapter_id"))
_ASSIGN_SOCKET = (
    update(HeaterStatus)
    .where(
        HeaterStatus.adapter_id == Adapter.id,
        Adapter.id == bindparam("claimed_id"),
        Adapter.secret_hash == bindparam("claimed_hash"),
    )
    .values(socket_id=bindparam("new_socket_id"))
)


def issue_adapter() -> AdapterCredentials:
    credentials = AdapterCredentials(
        adapter_id=secrets.token_hex(6), secret=secrets.token_urlsafe(32)
    )
    db.session.add(Adapter(id=credentials.adapter_id, secret_hash=_hash_secret(credentials.secret)))
    db.session.flush()
    db.session.add(HeaterStatus(adapter_id=credentials.adapter_id))
    return credentials


def assign_socket(credentials: AdapterCredentials, socket_id: str) -> bool:
    """Record `socket_id` as the adapter's socket, or return False for incorrect `credentials`."""
    parameters = {
        "claimed_id": credentials.adapter_id,
        "claimed_hash": _hash_secret(credentials.secret),
        "new_socket_id": socket_id,
    }
    return db.session.connection().execute(_ASSIGN_SOCKET, parameters).rowcount == 1


def _hash_secret(secret: str) -> str:
    """A 256-bit random secret needs no slow hash, which a reconnecting fleet could not afford."""
    return hashlib.sha256(secret.encode()).hexdigest()


def get_adapter_room(adapter_id: str) -> str:
    return f"adapter:{adapter_id}"


def read_status(adapter_id: str) -> HeaterStatus:
    return db.session.scalars(_SELECT_STATUS, {"adapter_id": adapter_id}).one()


def lock_status(adapter_id: str) -> HeaterStatus:
    """Take the heater's lock until the transaction ends, and return its current status."""
    return db.session.scalars(_LOCK_STATUS, {"adapter_id": adapter_id}).one()


def find_linked_heater(adapter_id: str) -> Heater | None:
    return db.session.scalar(_SELECT_HEATER, {"adapter_id": adapter_id})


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
