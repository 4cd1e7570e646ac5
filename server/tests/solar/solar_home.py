"""A household whose scripted adapter is backed by the simulated heater."""

from datetime import time
from zoneinfo import ZoneInfo

from dev.forecast import FakeForecast
from dev.simulator.driver import SimulatedDriver
from dev.simulator.heater import SimulatedHeater
from dev.simulator.profiles import REFERENCE_DEVICE
from dev.simulator.tank import Tank
from hotwell.local_time import find_next_occurrence
from hotwell.scheduler import run_all_jobs
from hotwell_adapter.commands import CommandMessage
from hotwell_adapter.driver import CommandRefusedError
from hotwell_adapter.reports import DrawReport
from tests.support.households import create_household

ZONE = ZoneInfo("Asia/Tokyo")
HOME_LOCATION = {"homeLat": 35.6467, "homeLon": 139.6533}
SOLAR_ON = {"hasSolar": True, "solarKw": 4.2}
# The clock starts at noon on the day before.
TOMORROW = "2027-01-12"


class SolarHome:
    def __init__(self, app, fakes, device_info=REFERENCE_DEVICE, **link_fields):
        self.app = app
        self.fakes = fakes
        self.household = create_household(app, device_info, **HOME_LOCATION | link_fields)
        self.owner, self.adapter = self.household.owner, self.household.adapter
        self.simulator = SimulatedHeater(
            now=fakes.clock.now,
            timezone=ZONE.key,
            device_info=device_info,
            tank=Tank(remaining_l=100),
        )
        self.driver = SimulatedDriver(self.simulator, fakes.clock.get_now)
        self.heating_runs = {}
        self.report_status()

    def update_heater(self, changes):
        return self.owner.patch(self.household.path, changes)

    def set_forecast(self, **values):
        self.fakes.forecast_source.forecast = FakeForecast(**values)

    def get_plan(self):
        return self.owner.get(f"{self.household.path}/solar-plan").json

    def get_reserve(self):
        return self.owner.get(f"{self.household.path}/storm-reserve").json

    def save_away_period(self, start, end):
        body = {"start": start, "end": end}
        assert self.owner.put(f"{self.household.path}/away-period", body).status_code == 200

    def list_commands(self, origin):
        return [item for item in self.household.list_commands() if item["origin"] == origin]

    def report_status(self):
        self.adapter.report_status(**self.driver.read_status().model_dump(mode="json"))
        for report in self.driver.take_usage_reports():
            if isinstance(report, DrawReport):
                self.adapter.send("draw", report.model_dump(mode="json"))
            else:
                self.heating_runs[report.id] = report

    def move_clock_to(self, hour, minute=0):
        """Move to the next such local time, report the status and run the jobs."""
        clock = self.fakes.clock
        clock.now = find_next_occurrence(time(hour, minute), ZONE, clock.now)
        self.report_status()
        run_all_jobs(self.app)

    def run_until(self, hour, minute=0):
        self.move_clock_to(hour, minute)
        self.execute_commands()

    def execute_commands(self):
        """Run the jobs and execute their commands, until they send no more."""
        run_all_jobs(self.app)
        while commands := self.adapter.take_commands():
            for command in commands:
                self._execute_command(command)
            run_all_jobs(self.app)

    def _execute_command(self, command):
        result = {"id": command["id"], "accepted": True}
        try:
            self.driver.execute_command(CommandMessage.model_validate(command))
        except CommandRefusedError as error:
            result |= {"accepted": False, "code": error.code}
        self.adapter.send("commandResult", result)
        self.report_status()

    def sum_heating_minutes(self, kind):
        runs = [run for run in self.heating_runs.values() if run.kind == kind]
        return sum((run.ended_at - run.started_at).total_seconds() / 60 for run in runs)
