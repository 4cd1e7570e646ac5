import json
from datetime import UTC, date, datetime, timedelta
from zoneinfo import ZoneInfo

import pytest

from hotwell.solar.forecast import Cell
from hotwell.solar.forecast_client import ForecastClient, ForecastSettings, create_forecast_source
from tests.solar.forecast_server import start_forecast_server

CELL = Cell(35.6, 139.7)
DAY = date(2027, 1, 12)
TOKYO = ZoneInfo("Asia/Tokyo")
HOUR = timedelta(hours=1)


@pytest.fixture
def server(monkeypatch):
    monkeypatch.setenv("no_proxy", "127.0.0.1")
    with start_forecast_server() as server:
        yield server


def fetch_forecast(server, day=DAY, zone=TOKYO, **settings):
    client = ForecastClient(ForecastSettings(**{"forecast_url": server.url} | settings))
    return client.fetch_forecasts([CELL], day, zone).get(CELL)


def test_client_without_forecast_url_has_no_default_host(monkeypatch):
    monkeypatch.delenv("FORECAST_URL", raising=False)
    source = create_forecast_source()
    assert (source.is_configured, source.fetch_forecasts([CELL], DAY, TOKYO)) == (False, {})


def test_request_asks_in_utc_and_keeps_the_api_key(server):
    fetch_forecast(server, forecast_url=f"{server.url}?apikey=key-1")
    assert server.queries == [
        {
            "apikey": "key-1",
            "latitude": "35.6",
            "longitude": "139.7",
            "hourly": "shortwave_radiation,cloud_cover,wind_gusts_10m,precipitation",
            "timezone": "GMT",
            "timeformat": "unixtime",
            "start_date": "2027-01-11",
            "end_date": "2027-01-12",
        }
    ]


@pytest.mark.parametrize(
    ("zone", "day", "utc_start"),
    [
        ("Asia/Tokyo", DAY, datetime(2027, 1, 12, 1, tzinfo=UTC)),
        ("America/Denver", date(2027, 3, 14), datetime(2027, 3, 14, 16, tzinfo=UTC)),
        ("Europe/London", date(2027, 10, 31), datetime(2027, 10, 31, 10, tzinfo=UTC)),
    ],
    ids=["ordinary day", "clocks go forward", "clocks go back"],
)
def test_daytime_radiation_is_the_rows_stamped_11_to_15_local(server, zone, day, utc_start):
    server.variables["shortwave_radiation"] = lambda row: (
        500 if utc_start < row <= utc_start + 5 * HOUR else 0
    )
    assert fetch_forecast(server, day, ZoneInfo(zone)).solar_wm2 == 500


def test_half_hour_zone_splits_a_row_between_two_local_hours(server):
    # The row stamped 06:00 UTC covers 10:30 to 11:30 in India.
    server.variables["shortwave_radiation"] = lambda row: 800 if row.hour == 6 else 0
    forecast = fetch_forecast(server, zone=ZoneInfo("Asia/Kolkata"))
    assert forecast.hourly_solar_wm2[9:13] == [0, 400, 400, 0]


def test_cloud_cover_outside_the_daytime_is_ignored(server):
    server.variables["cloud_cover"] = lambda row: 30 if 1 <= row.hour <= 6 else 100
    assert fetch_forecast(server).cloud_pct == 30


def test_storm_values_cover_the_whole_local_day_only(server):
    day_end = datetime(2027, 1, 12, 15, tzinfo=UTC)
    server.variables["wind_gusts_10m"] = lambda row: {day_end: 90, day_end + HOUR: 150}.get(row, 5)
    server.variables["precipitation"] = lambda _row: 2
    forecast = fetch_forecast(server)
    assert (forecast.max_gust_kmh, forecast.precipitation_mm) == (90, 48)


def test_local_timestamps_are_read_with_the_offset_of_the_reply(server):
    hourly = {
        "time": [f"2027-01-12T{hour:02}:00" for hour in range(24)],
        "shortwave_radiation": [500 if 11 <= hour <= 15 else 0 for hour in range(24)],
        "cloud_cover": [20] * 24,
    }
    server.encode_body = lambda _reply: json.dumps({"utc_offset_seconds": 32400, "hourly": hourly})
    assert fetch_forecast(server).solar_wm2 == 500


def test_one_request_serves_several_cells_and_an_unusable_one_is_left_out(server):
    server.encode_body = lambda replies: json.dumps([{"hourly": {}}, replies[1]])
    client = ForecastClient(ForecastSettings(forecast_url=server.url))
    assert list(client.fetch_forecasts([Cell(43.1, 141.3), CELL], DAY, TOKYO)) == [CELL]
    assert len(server.queries) == 1


def test_null_at_night_leaves_the_forecast_usable(server):
    server.variables["shortwave_radiation"] = lambda row: None if row.hour == 17 else 650
    assert fetch_forecast(server).solar_wm2 == 650


@pytest.mark.parametrize("variable", ["shortwave_radiation", "cloud_cover"])
@pytest.mark.parametrize("value", [None, -1, 1e9, float("nan"), "sunny"])
def test_null_or_impossible_daytime_value_is_unavailable(server, variable, value):
    server.variables[variable] = lambda row: value if row.hour == 3 else 40
    assert fetch_forecast(server) is None


def test_reply_without_cloud_cover_is_unavailable(server):
    del server.variables["cloud_cover"]
    assert fetch_forecast(server) is None


@pytest.mark.parametrize("body", ['{"hourly": {"time": [17', "", "null", "[]", "<html>"])
def test_broken_json_is_unavailable(server, body):
    server.encode_body = lambda _reply: body
    assert fetch_forecast(server) is None


def test_aborted_stream_is_unavailable(server):
    server.extra_content_length = 100
    assert fetch_forecast(server) is None


@pytest.mark.parametrize("status_code", [400, 429, 503])
def test_error_status_is_unavailable(server, status_code):
    server.status_code = status_code
    assert fetch_forecast(server) is None


def test_timeout_is_unavailable_and_does_not_log_the_api_key(server, caplog):
    server.may_answer.clear()
    url = f"{server.url}?apikey=key-1"
    assert fetch_forecast(server, forecast_url=url, forecast_timeout_seconds=0.1) is None
    assert "Timeout" in caplog.text
    assert "key-1" not in caplog.text
