from datetime import time

import pytest
from sqlalchemy import event

from hotwell.database import db
from hotwell.local_time import find_next_occurrence
from hotwell.solar.forecast_checks import check_forecasts
from hotwell.solar.plan_delivery import deliver_solar_plans
from hotwell.solar.storm_reserve import advance_storm_reserves
from hotwell_adapter.quantities import HeatingMode
from tests.solar.solar_home import SOLAR_ON, ZONE, SolarHome


def count_evening_selects(app, fakes, homes):
    fakes.clock.now = find_next_occurrence(time(18), ZONE, fakes.clock.now)
    for home in homes:
        home.update_heater(SOLAR_ON | {"isStormReserveEnabled": True})
        home.report_status()
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    with app.app_context():
        event.listen(db.engine, "before_cursor_execute", record_statement)
        for job in (check_forecasts, deliver_solar_plans, advance_storm_reserves):
            job(fakes.clock.now)
        event.remove(db.engine, "before_cursor_execute", record_statement)
    for home in homes:
        home.execute_commands()
        home.update_heater({"hasSolar": False, "isStormReserveEnabled": False})
        home.execute_commands()
    return sum(statement.startswith("SELECT") for statement in statements)


@pytest.mark.parametrize("mode", [HeatingMode.MEDIUM, HeatingMode.MAX])
def test_storm_evening_query_count_is_independent_of_the_heater_count(app, fakes, mode):
    homes = [SolarHome(app, fakes) for _index in range(4)]
    for home in homes:
        home.set_forecast(is_storm=True)
        home.simulator.tank.mode = mode
    single_heater_count = count_evening_selects(app, fakes, homes[:1])
    assert count_evening_selects(app, fakes, homes[1:]) == single_heater_count
