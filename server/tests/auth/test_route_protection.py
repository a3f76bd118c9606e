"""Walks every operation of the OpenAPI file."""

import json
import re
from pathlib import Path
from uuid import uuid4

from tests.support.factories import create_driver, create_driver_token

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"

PUBLIC_OPERATIONS = {
    "POST /auth/phone/start",
    "POST /auth/phone/verify",
    "GET /auth/client",
    "POST /auth/callback",
    "POST /auth/apple",
    "POST /auth/google",
    "GET /health/live",
    "GET /health/ready",
    # The body carries the provider's secret.
    "POST /webhooks/payments",
    # The handshake carries the token.
    "GET /socket.io/",
}

OPERATIONS = [
    f"{method.upper()} {path}"
    for path, methods in json.loads(OPENAPI_PATH.read_text())["paths"].items()
    for method in methods
]
PROTECTED_OPERATIONS = [name for name in OPERATIONS if name not in PUBLIC_OPERATIONS]
DRIVER_OPERATIONS = [name for name in PROTECTED_OPERATIONS if " /driver/" in name]
CUSTOMER_OPERATIONS = [name for name in PROTECTED_OPERATIONS if name not in DRIVER_OPERATIONS]


def collect_status_codes(client, operations):
    status_codes = {}
    for operation in operations:
        method, path = re.sub(r"\{\w+\}", str(uuid4()), operation).split()
        status_codes[operation] = client.open(path, method=method).status_code
    return status_codes


def test_every_public_operation_exists():
    assert PUBLIC_OPERATIONS.issubset(OPERATIONS)


def test_missing_token_is_refused(anonymous_client):
    status_codes = collect_status_codes(anonymous_client, PROTECTED_OPERATIONS)

    assert status_codes == dict.fromkeys(PROTECTED_OPERATIONS, 401)


def test_customer_token_opens_no_driver_route(client):
    status_codes = collect_status_codes(client, DRIVER_OPERATIONS)

    assert status_codes == dict.fromkeys(DRIVER_OPERATIONS, 403)


def test_driver_token_opens_no_customer_route(anonymous_client):
    driver_client = anonymous_client.use_token(create_driver_token(create_driver()))

    status_codes = collect_status_codes(driver_client, CUSTOMER_OPERATIONS)

    assert status_codes == dict.fromkeys(CUSTOMER_OPERATIONS, 403)
