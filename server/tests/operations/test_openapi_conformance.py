"""Schemathesis calls every operation of `openapi.json` as the owner of an online heater."""

import json

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.schema_files import OPENAPI_PATH
from hotwell.rate_limits import limiter
from tests.support.populated_household import populate_household

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
SPECIFICATION = json.loads(OPENAPI_PATH.read_text())
OPERATIONS = [
    (method.upper(), path) for path, methods in SPECIFICATION["paths"].items() for method in methods
]


@pytest.fixture(scope="module")
def schema():
    return schemathesis.openapi.from_dict(SPECIFICATION)


@pytest.mark.parametrize(("method", "path"), OPERATIONS)
def test_operation_answers_within_its_schema(app, household, clock, run_jobs, schema, method, path):
    path_parameters = populate_household(household, clock.now)
    schema.app = app
    operation = schema[path][method]
    operation.app = app
    cases = st.one_of(operation.as_strategy(generation_mode=mode) for mode in GenerationMode)
    statuses = []

    @settings(max_examples=20, suppress_health_check=list(HealthCheck), phases=[Phase.generate])
    @given(case=cases)
    def call_operation(case):
        limiter.reset()
        case.path_parameters = {name: path_parameters[name] for name in case.path_parameters or {}}
        response = case.call(headers={"Authorization": f"Bearer {household.owner.token}"})
        case.validate_response(response, checks=CHECKS)
        statuses.append(response.status_code)

    call_operation()
    run_jobs()
    assert set(statuses) - {401, 403, 404, 429}, "No request reached the handler"
