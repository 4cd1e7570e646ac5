import json

import pytest

from benchmarks.routes.history import HistorySize
from benchmarks.routes.run import list_routes_with_growing_query_count, measure_routes
from benchmarks.usage_history import NOW
from dev.schema_files import OPENAPI_PATH

SIZES = (HistorySize(day_count=8, list_length=2), HistorySize(day_count=40, list_length=4))


@pytest.fixture
def samples(app, clock):
    clock.now = NOW
    return measure_routes(app, SIZES, round_count=1)


def test_benchmark_calls_every_route(samples):
    paths = json.loads(OPENAPI_PATH.read_text())["paths"]
    routes = {f"{method.upper()} {path}" for path, methods in paths.items() for method in methods}
    assert samples.keys() == routes


def test_only_account_deletion_makes_more_queries_for_more_rows(samples):
    """It unlinks or leaves each of the account's heaters in turn."""
    assert list_routes_with_growing_query_count(samples) == ["DELETE /me"]
