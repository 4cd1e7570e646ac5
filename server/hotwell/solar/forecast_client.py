from hotwell.solar.forecast import ForecastSource


def create_forecast_source() -> ForecastSource:
    return object()
