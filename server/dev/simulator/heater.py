from datetime import datetime, timedelta
from uuid import uuid4
from zoneinfo import ZoneInfo

from pydantic import BaseModel, Field

from dev.simulator.bath import Bath
from dev.simulator.profiles import REFERENCE_DEVICE
from dev.simulator.routine import plan_draws
from dev.simulator.tank import Tank
from hotwell_adapter.reports import DeviceInfo, DrawKind, DrawReport, UsageReport

_MINUTE = timedelta(minutes=1)


class SimulatedHeater(BaseModel):
    """The physical heater. It knows no clock: `advance_to` moves it through time."""

    now: datetime
    timezone: str = "UTC"
    device_info: DeviceInfo = REFERENCE_DEVICE
    tank: Tank = Field(default_factory=Tank)
    bath: Bath = Field(default_factory=Bath)
    error_code: str | None = None
    is_responding: bool = True
    has_daily_routine: bool = False
    unreported_usage: list[UsageReport] = Field(default_factory=list)

    def advance_to(self, target: datetime) -> None:
        zone = ZoneInfo(self.timezone)
        while self.now < target:
            next_minute = self.now.replace(second=0, microsecond=0) + _MINUTE
            step = min(next_minute, target) - self.now
            self.unreported_usage += self.tank.advance(self.now, step, zone)
            self.unreported_usage += self.bath.advance(self.now, step, self.tank)
            self.now += step
            if self.has_daily_routine and self.now == next_minute:
                local_time = self.now.astimezone(zone)
                if volume_l := plan_draws(local_time.date()).get(local_time.time()):
                    self.open_tap(volume_l)

    def open_tap(self, volume_l: float) -> None:
        supplied_l = self.tank.draw_water(volume_l)
        self.unreported_usage.append(
            DrawReport(id=uuid4(), started_at=self.now, volume_l=supplied_l, kind=DrawKind.TAP)
        )
