from apiflask import APIFlask

from hotwell.away.signals import away_changed
from hotwell.commands.lifecycle import command_finished
from hotwell.feature import Feature, Job
from hotwell.heaters.signals import heater_updated
from hotwell.solar.forecast_checks import check_forecasts
from hotwell.solar.plan_delivery import deliver_solar_plans, record_applied_plan
from hotwell.solar.routes import blueprint
from hotwell.solar.setting_changes import apply_heater_update, schedule_forecast_check
from hotwell.solar.storm_reserve import advance_storm_reserves, record_command_outcome


def _connect_receivers(_app: APIFlask) -> None:
    heater_updated.connect(apply_heater_update)
    away_changed.connect(schedule_forecast_check)
    command_finished.connect(record_applied_plan)
    command_finished.connect(record_command_outcome)


# The intervals are short because a user who changes a setting in the evening waits for the result.
SOLAR = Feature(
    blueprint=blueprint,
    jobs=[
        Job(check_forecasts, interval_seconds=2),
        Job(deliver_solar_plans, interval_seconds=2),
        Job(advance_storm_reserves, interval_seconds=2),
    ],
    initialize=_connect_receivers,
)
