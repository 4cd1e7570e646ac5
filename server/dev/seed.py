"""The sample household. dev/README.md lists its logins."""

from datetime import timedelta

from sqlalchemy import select
from tzlocal import get_localzone_name

from dev.fleet import Fleet
from dev.history import simulate_history, store_history
from dev.sample_manual import add_sample_manual
from dev.simulator.heater import SimulatedHeater
from dev.simulator.tank import Tank
from hotwell.accounts.models import User
from hotwell.accounts.schemas import SignUpRequest
from hotwell.accounts.service import create_user, find_user
from hotwell.database import db
from hotwell.heaters.models import Membership, Role
from hotwell.heaters.schemas import LinkRequest
from hotwell.heaters.service import link_heater
from hotwell.reservations.schemas import ReservationRequest
from hotwell.reservations.service import add_reservation
from hotwell.services import get_now
from hotwell.watch_over.schemas import WatchSettingRequest
from hotwell.watch_over.service import save_setting
from hotwell_adapter.quantities import HeatingMode

PASSWORD = "hotwell-dev"
OWNER_EMAIL = "owner@example.com"
HISTORY_DURATION = timedelta(days=90)


def seed_household(fleet: Fleet) -> None:
    if find_user(OWNER_EMAIL) is not None:
        return
    timezone = get_localzone_name() or "UTC"
    simulator = SimulatedHeater(
        now=get_now() - HISTORY_DURATION,
        timezone=timezone,
        tank=Tank(mode=HeatingMode.HIGH),
        has_daily_routine=True,
    )
    history = simulate_history(simulator, get_now())
    adapter = fleet.create_adapter(simulator)
    spare_adapter = fleet.create_adapter(SimulatedHeater(now=get_now()))
    spare_adapter.state.is_pairing = True
    request = LinkRequest(
        adapter_id=adapter.state.credentials.adapter_id,
        name="Maple Street",
        timezone=timezone,
        home_lat=35.6467,
        home_lon=139.6533,
    )
    owner = link_heater(_create_user(OWNER_EMAIL, "Aiko").id, request)
    heater = owner.heater
    for email, name, role in (
        ("member@example.com", "Ren", Role.MEMBER),
        ("watcher@example.com", "Mum", Role.WATCHER),
    ):
        membership = Membership(
            heater=heater,
            user=_create_user(email, name),
            role=role,
            is_operation_granted=role is Role.MEMBER,
            invited_at=get_now(),
        )
        db.session.add(membership)
    store_history(heater, history)
    add_reservation(
        heater, ReservationRequest(ready_at="21:00", repeat_daily=True, temp_c=41, level=6)
    )
    _turn_on_watch_over(owner)
    add_sample_manual(heater)
    db.session.commit()


def _turn_on_watch_over(owner: Membership) -> None:
    others = select(Membership.user_id).where(
        Membership.heater_id == owner.heater_id, Membership.role != Role.OWNER
    )
    recipients = list(db.session.scalars(others))
    save_setting(owner, WatchSettingRequest(enabled=True, time="20:00", recipients=recipients))


def _create_user(email: str, name: str) -> User:
    return create_user(SignUpRequest(email=email, password=PASSWORD, display_name=name))
