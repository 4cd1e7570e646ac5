"""A loopback HTTP server that answers in Open-Meteo's format."""

import json
from contextlib import contextmanager, suppress
from datetime import UTC, datetime, timedelta
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Event, Thread
from urllib.parse import parse_qsl, urlsplit


class ForecastServer(ThreadingHTTPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), _Handler)
        self.url = f"http://127.0.0.1:{self.server_port}/v1/forecast"
        self.queries = []
        self.status_code = 200
        self.encode_body = json.dumps
        self.extra_content_length = 0
        self.may_answer = Event()
        self.may_answer.set()
        # Each variable's value as a function of the row's UTC time.
        self.variables = {
            "shortwave_radiation": lambda _row: 650,
            "cloud_cover": lambda _row: 20,
            "wind_gusts_10m": lambda _row: 15,
            "precipitation": lambda _row: 0,
        }

    def build_reply(self, query):
        start, end = (
            datetime.fromisoformat(query[name]).replace(tzinfo=UTC)
            for name in ("start_date", "end_date")
        )
        rows = [start + timedelta(hours=hour) for hour in range(((end - start).days + 1) * 24)]
        hourly = {"time": [int(row.timestamp()) for row in rows]} | {
            name: [get_value(row) for row in rows]
            for name, get_value in self.variables.items()
            if name in query["hourly"].split(",")
        }
        locations = [
            {"latitude": float(latitude), "utc_offset_seconds": 0, "hourly": dict(hourly)}
            for latitude in query["latitude"].split(",")
        ]
        return locations if len(locations) > 1 else locations[0]


class _Handler(BaseHTTPRequestHandler):
    def do_GET(self):
        query = dict(parse_qsl(urlsplit(self.path).query))
        self.server.queries.append(query)
        self.server.may_answer.wait()
        body = self.server.encode_body(self.server.build_reply(query)).encode()
        with suppress(ConnectionError):
            self.send_response(self.server.status_code)
            self.send_header("Content-Length", str(len(body) + self.server.extra_content_length))
            self.end_headers()
            self.wfile.write(body)


@contextmanager
def start_forecast_server():
    with ForecastServer() as server:
        Thread(target=server.serve_forever, args=(0.01,), daemon=True).start()
        yield server
        server.may_answer.set()
        server.shutdown()
