import json

import pytest
import schemathesis
from hypothesis import HealthCheck, given, settings, strategies
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import content_type_conformance, response_schema_conformance

from evenday.config import SERVER_DIRECTORY
from tests.support.records import build_diary

SPEC_PATH = SERVER_DIRECTORY / "openapi.json"
HIGH_LIMIT = "100000 per minute"

# Schemathesis's own parametrize gives every operation the same test id, so xdist would run one.
OPERATIONS = [
    result.ok() for result in schemathesis.openapi.from_path(SPEC_PATH).get_all_operations()
]


def build_case_strategy(operation):
    """Generate valid requests, and invalid ones too if `operation` has input to invalidate."""
    valid_cases = operation.as_strategy(GenerationMode.POSITIVE)
    if not (operation.body or operation.query):
        return valid_cases
    return valid_cases | operation.as_strategy(GenerationMode.NEGATIVE)


@pytest.fixture
def app(build_app):
    return build_app(
        code_limit_per_address=HIGH_LIMIT,
        code_limit_per_client=HIGH_LIMIT,
        sign_in_limit_per_address=HIGH_LIMIT,
        sign_in_limit_per_client=HIGH_LIMIT,
    )


@pytest.fixture
def populated_device(device):
    device.push_records(**build_diary())
    return device


def test_openapi_file_matches_the_routes(app):
    with app.app_context():
        assert json.loads(SPEC_PATH.read_text()) == app.spec


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
@settings(max_examples=40, derandomize=True, deadline=None, suppress_health_check=list(HealthCheck))
@given(data=strategies.data())
def test_generated_request_gets_a_documented_response(app, populated_device, operation, data):
    case = data.draw(build_case_strategy(operation))

    response = case.call(app=app, headers=populated_device.headers)

    case.validate_response(
        response, checks=[not_a_server_error, content_type_conformance, response_schema_conformance]
    )
