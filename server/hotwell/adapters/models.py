from datetime import datetime
from typing import Any

from sqlalchemy import BigInteger, ForeignKey, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from hotwell.database import Model
from hotwell_adapter.quantities import HeatingMode
from hotwell_adapter.reports import BathState, HeatingState


class Adapter(Model):
    """An issued adapter, and what it has reported about its heater."""

    __tablename__ = "adapters"

    id: Mapped[str] = mapped_column(primary_key=True)
    secret_hash: Mapped[str]
    pairing_pressed_at: Mapped[datetime | None]
    model: Mapped[str | None]
    serial: Mapped[str | None]
    tank_capacity_l: Mapped[int | None]
    input_kw: Mapped[float | None]
    capabilities: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)


class HeaterStatus(Model):
    """The adapter's last report. Its row lock serializes all writes that concern one heater."""

    __tablename__ = "heater_statuses"

    adapter_id: Mapped[str] = mapped_column(
        ForeignKey("adapters.id", ondelete="CASCADE"), primary_key=True
    )
    socket_id: Mapped[str | None]
    version: Mapped[int] = mapped_column(BigInteger, default=0)
    """Increases on every change, so that a client can discard an older copy."""
    online: Mapped[bool] = mapped_column(default=False)
    reported_at: Mapped[datetime | None]
    tank_remaining_l: Mapped[int | None]
    tank_temp_c: Mapped[int | None]
    heating_state: Mapped[HeatingState | None]
    heating_mode: Mapped[HeatingMode | None]
    solar_shift: Mapped[dict[str, Any] | None]
    bath_state: Mapped[BathState | None]
    bath_state_since: Mapped[datetime | None]
    bath_temp_c: Mapped[int | None]
    bath_level: Mapped[int | None]
    bath_fill_pct: Mapped[int | None]
    error_code: Mapped[str | None]
