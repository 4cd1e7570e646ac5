"""A simulated household's past: its routine, evening baths, one trip and one outage."""

from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from dev.simulator.heater import SimulatedHeater
from hotwell.away.models import AwayPeriod, AwayState
from hotwell.database import db
from hotwell.heaters.models import Heater, OfflinePeriod
from hotwell.local_time import convert_to_instant, get_local_date
from hotwell.usage.aggregation import rebuild_usage_days
from hotwell.usage.local_days import Interval, get_days_interval, list_dates
from hotwell.usage.models import Draw, HeatingRun
from hotwell_adapter.quantities import EXTRA_HEAT_L, NIGHT_HEATING_END, ExtraHeatAmount
from hotwell_adapter.reports import DrawReport, UsageReport

BATH_START = time(20, 45)
EXTRA_HEAT_INTERVAL_DAYS = 12
# Both lie before the two weeks on which advice rests.
AWAY_START_DAYS_AGO = 24
AWAY_END_DAYS_AGO = 21
OUTAGE_DAYS_AGO = 17


@dataclass(frozen=True)
class History:
    interval: Interval
    reports: list[UsageReport]
    away_start: date
    away_end: date
    outage: Interval


def simulate_history(simulator: SimulatedHeater, end: datetime) -> History:
    """Advance `simulator` to `end`, and take the reports that its adapter would have sent."""
    start, zone = simulator.now, ZoneInfo(simulator.timezone)
    today = get_local_date(end, zone)
    away_start = today - timedelta(days=AWAY_START_DAYS_AGO)
    away_end = today - timedelta(days=AWAY_END_DAYS_AGO)
    outage_date = today - timedelta(days=OUTAGE_DAYS_AGO)
    outage = get_days_interval(outage_date, outage_date, zone)
    for day in list_dates(get_local_date(start, zone), today):
        if day == away_start:
            simulator.advance_to(convert_to_instant(day, NIGHT_HEATING_END, zone))
            simulator.tank.away_until = convert_to_instant(away_end, time(), zone)
            simulator.has_daily_routine = False
        elif day == away_end:
            simulator.advance_to(convert_to_instant(day, time(17), zone))
            simulator.has_daily_routine = True
        # Today's bath is left out, so that the seeded heater starts idle.
        elif not away_start < day < away_end and day < today:
            _simulate_evening(simulator, day, zone)
    simulator.advance_to(end)
    reports = [
        report
        for report in simulator.unreported_usage
        if not outage.start <= report.started_at < outage.end
    ]
    simulator.unreported_usage = []
    return History(Interval(start, end), reports, away_start, away_end, outage)


def store_history(heater: Heater, history: History) -> None:
    heater.linked_at = history.interval.start
    latest_reports = {report.id: report for report in history.reports}
    for report in latest_reports.values():
        model = Draw if isinstance(report, DrawReport) else HeatingRun
        db.session.add(model(heater_id=heater.id, timezone=heater.timezone, **dict(report)))
    outage = history.outage
    db.session.add(OfflinePeriod(heater_id=heater.id, started_at=outage.start, ended_at=outage.end))
    db.session.add(
        AwayPeriod(
            heater_id=heater.id,
            start=history.away_start,
            end=history.away_end,
            active=False,
            state=AwayState.RESUMED,
        )
    )
    first, last = (get_local_date(instant, heater.zone) for instant in history.interval)
    rebuild_usage_days(heater, first, last)


def _simulate_evening(simulator: SimulatedHeater, day: date, zone: ZoneInfo) -> None:
    if day.toordinal() % EXTRA_HEAT_INTERVAL_DAYS == 0:
        simulator.advance_to(convert_to_instant(day, time(18), zone))
        simulator.tank.start_extra_heating(EXTRA_HEAT_L[ExtraHeatAmount.SMALL])
    simulator.advance_to(convert_to_instant(day, BATH_START, zone))
    simulator.bath.start_filling(simulator.now, command_id=None)
