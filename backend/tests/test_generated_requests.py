"""Seeded Schemathesis requests to every route: no 5xx, and no response outside the schema."""

import hypothesis
import pytest
import schemathesis
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from gateline.application import create_app

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
EXAMPLES_PER_OPERATION = 15
SEED = 1

schema = schemathesis.openapi.from_dict(create_app().openapi())


@pytest.fixture
def path_parameters(event, ticket_type, gate, ticket, device):
    """Ids that exist, so that the generated bodies and queries reach the services."""
    return {
        "event_id": event.id,
        "ticket_type_id": ticket_type.id,
        "gate_id": gate.id,
        "device_id": device.id,
    }


# The stream never ends, and takes no input other than the token.
@schema.exclude(operation_id="streamChanges").parametrize()
@hypothesis.seed(SEED)
@hypothesis.settings(
    max_examples=EXAMPLES_PER_OPERATION,
    database=None,
    deadline=None,
    suppress_health_check=list(hypothesis.HealthCheck),
)
def test_generated_request_gets_documented_response(
    case, server, path_parameters, organizer_headers, device_headers
):
    case.path_parameters = {
        name: path_parameters.get(name, value) for name, value in case.path_parameters.items()
    }
    headers = organizer_headers if case.path.startswith("/organizer") else device_headers

    case.call_and_validate(base_url=server.url, headers=headers, checks=CHECKS)
