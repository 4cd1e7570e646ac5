from datetime import datetime, timedelta
from uuid import UUID, uuid4

from pydantic import BaseModel

from dev.simulator.tank import Tank
from hotwell_adapter import quantities
from hotwell_adapter.reports import BathState, DrawKind, DrawReport

ROOM_TEMP_C = 19
REHEAT_DURATION = timedelta(minutes=10)


class Bath(BaseModel):
    state: BathState = BathState.OFF
    temp_setting_c: int = 41
    level: int = 6
    fill_ratio: float = 0
    state_ends_at: datetime | None = None
    draw: DrawReport | None = None

    @property
    def measured_temp_c(self) -> int:
        has_water = self.state not in (BathState.OFF, BathState.ERROR)
        return self.temp_setting_c if has_water else ROOM_TEMP_C

    def start_filling(self, now: datetime, command_id: UUID | None) -> None:
        self.state = BathState.FILLING
        self.fill_ratio = 0
        self.state_ends_at = None
        self.draw = DrawReport(
            id=uuid4(), started_at=now, volume_l=0, kind=DrawKind.BATH, command_id=command_id
        )

    def keep_warm(self, now: datetime) -> None:
        self.state = BathState.KEEPING_WARM
        self.fill_ratio = 1
        self.state_ends_at = now + quantities.KEEP_WARM_DURATION

    def start_reheating(self, now: datetime) -> None:
        self.state = BathState.REHEATING
        self.fill_ratio = 1
        self.state_ends_at = now + REHEAT_DURATION

    def stop(self) -> None:
        self.state = BathState.OFF
        self.fill_ratio = 0
        self.state_ends_at = None

    def advance(self, start: datetime, step: timedelta, tank: Tank) -> list[DrawReport]:
        """Simulate one `step`, and return the bath's draw once filling has ended."""
        end = start + step
        if self.state is BathState.FILLING:
            self._fill(end, step, tank)
        elif self.state_ends_at is not None and end >= self.state_ends_at:
            if self.state is BathState.REHEATING:
                self.keep_warm(end)
            else:
                self.stop()
        if self.draw is None or self.state is BathState.FILLING:
            return []
        finished_draw, self.draw = self.draw, None
        return [finished_draw]

    def _fill(self, end: datetime, step: timedelta, tank: Tank) -> None:
        mixed_l = quantities.BATH_FILL_L_PER_MINUTE * (step / timedelta(minutes=1))
        added_ratio = min(
            mixed_l / quantities.calculate_bath_volume_l(self.level), 1 - self.fill_ratio
        )
        tank_l = quantities.calculate_bath_tank_l(self.level, self.temp_setting_c, tank.temp_c)
        supplied_l = tank.draw_water(tank_l * added_ratio)
        self.fill_ratio += added_ratio
        if self.draw is not None:
            self.draw.volume_l += supplied_l
        if round(self.fill_ratio, 6) >= 1:
            self.keep_warm(end)
        elif tank.remaining_l <= 0:
            self.stop()
