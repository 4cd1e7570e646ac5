import logging
from collections.abc import Sequence
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

import requests
from pydantic import Field, HttpUrl

from hotwell.settings import EnvironmentSettings
from hotwell.solar.forecast import Cell, DayForecast, ForecastSource
from hotwell.solar.open_meteo import HOURLY_VARIABLES, parse_day_forecast

logger = logging.getLogger(__name__)


class ForecastSettings(EnvironmentSettings):
    forecast_url: HttpUrl | None = Field(default=None, repr=False)
    """The whole address of the endpoint. Its query, such as an API key, is kept."""
    forecast_timeout_seconds: float = Field(default=10, gt=0)


class ForecastClient:
    """The `ForecastSource` for an endpoint in Open-Meteo's format."""

    def __init__(self, settings: ForecastSettings) -> None:
        self._settings = settings

    @property
    def is_configured(self) -> bool:
        return self._settings.forecast_url is not None

    def fetch_forecasts(
        self, cells: Sequence[Cell], day: date, zone: ZoneInfo
    ) -> dict[Cell, DayForecast]:
        forecasts = {}
        for cell, payload in self._request_payloads(cells, day, zone).items():
            try:
                forecasts[cell] = parse_day_forecast(payload, day, zone)
            except ValueError as error:
                # The error's text can quote the reply's coordinates.
                logger.warning("The forecast for day=%s is unusable: %s", day, type(error).__name__)
        return forecasts

    def _request_payloads(
        self, cells: Sequence[Cell], day: date, zone: ZoneInfo
    ) -> dict[Cell, object]:
        if not self.is_configured:
            return {}
        try:
            response = requests.get(
                str(self._settings.forecast_url),
                params=_build_query(cells, day, zone),
                timeout=self._settings.forecast_timeout_seconds,
            )
            if not response.ok:
                logger.warning("FORECAST_URL answered with status=%s", response.status_code)
                return {}
            body = response.json()
            # One location gives an object, and several give an array.
            return dict(zip(cells, body if isinstance(body, list) else [body], strict=True))
        except (requests.RequestException, ValueError) as error:
            # The error's text can contain the URL, with its API key.
            logger.warning("The request to FORECAST_URL failed with %s", type(error).__name__)
            return {}


def _build_query(cells: Sequence[Cell], day: date, zone: ZoneInfo) -> dict[str, str]:
    """Ask in UTC: a reply in local time has one offset, which is wrong across a clock change."""
    first_row = datetime.combine(day, time(), zone).astimezone(UTC)
    last_row = datetime.combine(day + timedelta(days=1), time(0, 59), zone).astimezone(UTC)
    return {
        "latitude": ",".join(str(cell.latitude) for cell in cells),
        "longitude": ",".join(str(cell.longitude) for cell in cells),
        "hourly": ",".join(HOURLY_VARIABLES),
        "timezone": "GMT",
        "timeformat": "unixtime",
        "start_date": first_row.date().isoformat(),
        "end_date": last_row.date().isoformat(),
    }


def create_forecast_source() -> ForecastSource:
    return ForecastClient(ForecastSettings())
