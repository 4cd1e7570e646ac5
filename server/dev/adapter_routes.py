from typing import Any

from apiflask import APIBlueprint
from flask import request
from pydantic import Field

from dev.environment import get_dev_environment
from dev.simulator.adapter import SimulatedAdapter
from dev.simulator.heater import SimulatedHeater
from dev.simulator.profiles import DEVICE_PROFILES
from dev.simulator.wall_panel import HeaterChange, apply_heater_change
from hotwell.adapters.models import Adapter
from hotwell.adapters.service import find_linked_heater, lock_status
from hotwell.adapters.status import mark_offline
from hotwell.database import db
from hotwell.errors import InvalidFieldError
from hotwell.services import get_now
from hotwell_adapter.camel_model import CamelModel

blueprint = APIBlueprint("dev_adapters", __name__, url_prefix="/dev/adapters")


class AdapterChange(HeaterChange):
    is_connected: bool | None = None
    is_acknowledging: bool | None = None
    is_pairing: bool | None = None


class DrawRequest(CamelModel):
    volume_l: float = Field(gt=0, le=1000)


@blueprint.get("")
def list_adapters() -> dict[str, Any]:
    adapters = get_dev_environment().fleet.adapters.values()
    return {"items": [_describe_adapter(adapter) for adapter in adapters]}


@blueprint.post("")
def create_adapter() -> tuple[dict[str, Any], int]:
    profile = (request.get_json(silent=True) or {}).get("profile", "reference")
    if profile not in DEVICE_PROFILES:
        raise InvalidFieldError("profile", f"must be one of {', '.join(DEVICE_PROFILES)}")
    heater = SimulatedHeater(now=get_now(), device_info=DEVICE_PROFILES[profile])
    adapter = get_dev_environment().fleet.create_adapter(heater)
    return _describe_adapter(adapter), 201


@blueprint.patch("/<adapter_id>")
@blueprint.input(AdapterChange, arg_name="change")
def change_adapter(adapter_id: str, change: AdapterChange) -> dict[str, Any]:
    fleet = get_dev_environment().fleet
    adapter = fleet.get_adapter(adapter_id)
    adapter.state.heater.advance_to(get_now())
    apply_heater_change(adapter.driver, change)
    for name in ("is_connected", "is_acknowledging", "is_pairing"):
        if (value := getattr(change, name)) is not None:
            setattr(adapter.state, name, value)
    if change.is_pairing:
        adapter.press_pairing_button()
    fleet.synchronize_adapter(adapter)
    if change.is_pairing is False:
        db.session.get_one(Adapter, adapter_id).pairing_pressed_at = None
    if change.is_connected is False:
        # The socket's close arrives later; the caller expects its effect with this response.
        mark_offline(lock_status(adapter_id), find_linked_heater(adapter_id), get_now())
    db.session.commit()
    return _describe_adapter(adapter)


@blueprint.post("/<adapter_id>/draws")
@blueprint.input(DrawRequest, arg_name="body")
def open_tap(adapter_id: str, body: DrawRequest) -> tuple[dict[str, Any], int]:
    fleet = get_dev_environment().fleet
    adapter = fleet.get_adapter(adapter_id)
    adapter.state.heater.advance_to(get_now())
    adapter.state.heater.open_tap(body.volume_l)
    fleet.synchronize_adapter(adapter)
    return _describe_adapter(adapter), 201


def _describe_adapter(adapter: SimulatedAdapter) -> dict[str, Any]:
    state = adapter.state
    heater = find_linked_heater(state.credentials.adapter_id)
    return {
        "adapterId": state.credentials.adapter_id,
        "heaterName": heater.name if heater else None,
        "isConnected": state.is_connected,
        "isAcknowledging": state.is_acknowledging,
        "isHeaterResponding": state.heater.is_responding,
        "isPairing": state.is_pairing,
        "errorCode": state.heater.error_code,
    }
