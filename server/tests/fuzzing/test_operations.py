"""Schemathesis sends valid and invalid requests to every operation of openapi.json."""

import re

import pytest
import schemathesis
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
)

from dev.stack.environment import REPOSITORY_DIRECTORY
from tests.support.fuzzing import EXAMPLE_COUNT, FUZZ_SETTINGS

UUID_PATTERN = re.compile(r"[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}")

CONFIG = schemathesis.Config.from_dict(
    {"seed": 1, "generation": {"mode": "all", "max-examples": EXAMPLE_COUNT}}
)

schema = schemathesis.openapi.from_path(
    REPOSITORY_DIRECTORY / "server" / "openapi.json", config=CONFIG
).exclude(path="/socket.io/")


def use_existing_order(case, order):
    """Replace a generated order id, with which every request would end at the 404."""
    for container, key in ((case.path_parameters, "order_id"), (case.body, "orderId")):
        if isinstance(container, dict) and UUID_PATTERN.fullmatch(str(container.get(key))):
            container[key] = str(order.id)


@schema.parametrize()
@FUZZ_SETTINGS
@pytest.mark.usefixtures("provider", "sms_inbox", "token_issuer")
def test_operation_answers_within_its_schema(
    case, app, assigned_order, customer_token, driver_token
):
    use_existing_order(case, assigned_order)
    token = driver_token if case.path.startswith("/driver/") else customer_token

    with app.app_context():
        response = case.call(app=app, headers={"Authorization": f"Bearer {token}"})

    case.validate_response(
        response,
        checks=[not_a_server_error, content_type_conformance, response_schema_conformance],
    )
