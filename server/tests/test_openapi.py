import json

import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import content_type_conformance, response_schema_conformance

from evenday.config import SERVER_DIRECTORY
from tests.support.records import build_diary

SPEC_PATH = SERVER_DIRECTORY / "openapi.json"
HIGH_LIMIT = "100000 per minute"

schema = schemathesis.openapi.from_path(SPEC_PATH, config=schemathesis.Config(seed=1))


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


@schema.parametrize()
@settings(max_examples=10, deadline=None, database=None, suppress_health_check=list(HealthCheck))
def test_generated_request_gets_a_documented_response(case, app, populated_device):
    response = case.call(app=app, headers=populated_device.headers)

    case.validate_response(
        response, checks=[not_a_server_error, content_type_conformance, response_schema_conformance]
    )
