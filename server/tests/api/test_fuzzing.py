"""Sends valid and invalid requests, generated from openapi.json, to the in-process app."""

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode, checks

from dev.write_openapi import OPENAPI_PATH
from hayloft.extensions import limiter
from tests.support.records import COLLECTIONS_BY_KEY

SCHEMA = schemathesis.openapi.from_path(OPENAPI_PATH)
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]
CHECKS = [checks.not_a_server_error, checks.response_schema_conformance]
SETTINGS = settings(
    max_examples=20,
    derandomize=True,
    deadline=None,
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)


@pytest.fixture
def stored_ids(operation, owner_records, rabbit, caregiver):
    """Values that replace generated ids, so that requests get past the access checks."""
    (tag,) = operation.tags
    return {
        "household_id": str(rabbit.household_id),
        "user_id": str(caregiver.id),
        "record_id": owner_records.create(tag if tag in COLLECTIONS_BY_KEY else "logs")["id"],
        "householdId": str(rabbit.household_id),
        "rabbitId": str(rabbit.id),
        "rabbitIds": [str(rabbit.id)],
        "assigneeId": str(caregiver.id),
        "reminderId": owner_records.create("reminders")["id"],
        "updatedAt": "2200-01-01T00:00:00Z",
    }


def replace_values(container, replacements):
    if isinstance(container, dict):
        container.update({key: replacements[key] for key in container.keys() & replacements.keys()})


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_generated_requests_get_documented_responses(app, owner_client, operation, stored_ids):
    # The WSGI transport does not decompress responses.
    headers = {"Authorization": f"Bearer {owner_client.token}", "Accept-Encoding": "identity"}

    @SETTINGS
    @given(st.one_of([operation.as_strategy(generation_mode=mode) for mode in GenerationMode]))
    def send_case(case):
        replace_values(case.path_parameters, stored_ids)
        replace_values(case.body, stored_ids)
        limiter.reset()

        with app.app_context():
            response = case.call(app=app, headers=headers)

        case.validate_response(response, checks=CHECKS)

    send_case()
