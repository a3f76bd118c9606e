"""Changes one field of a request that the server accepts.

A generated request seldom passes the business rules, so it never reaches the database.
"""

from uuid import uuid4

import pytest

from humula.orders.status import OrderStatus
from tests.support.drivers import create_driver_order, create_searching_order
from tests.support.factories import AQIQ, OLAYA, create_customer, create_driver
from tests.support.fuzzing import iterate_mutations
from tests.support.payments import build_apple_pay_source, build_idempotency_headers

ORDER_BODY = {
    "pickup": OLAYA,
    "dropoff": AQIQ,
    "vehicleCode": "van",
    "paymentMethod": "card",
    "expectedTotalHalalas": 13_225,
    "itemDescription": "A sofa",
}
VALID_BODIES = {
    "POST /auth/phone/start": {"phone": "0512345678"},
    "PUT /me": {"fullName": "Sara", "language": "en"},
    "PUT /saved-places/{new_id}": {"kind": "other", "name": "Store", **OLAYA},
    "POST /wallet/topup": {"amountHalalas": 10_000, "source": build_apple_pay_source()},
    "POST /orders": ORDER_BODY,
    "POST /orders/{searching_id}/cancel": {"expectedFeeHalalas": 0, "reason": "Plans changed"},
    "PUT /orders/{completed_id}/rating": {"stars": 4, "review": "Careful"},
    "POST /orders/{completed_id}/reports": {
        "category": "other",
        "clientReportId": str(uuid4()),
        "description": "The sofa arrived with a scratch",
    },
}

pytestmark = [
    pytest.mark.usefixtures("provider", "sms_inbox"),
    pytest.mark.parametrize("operation", VALID_BODIES),
]


def send_as_new_customer(app, clock, operation, body):
    """A new customer keeps an accepted request from deciding the answer to the next one."""
    method, path = operation.split()
    customer, ids = create_customer(), {"new_id": uuid4()}
    if "searching_id" in path:
        ids["searching_id"] = create_searching_order(customer).id
    if "completed_id" in path:
        status = OrderStatus.COMPLETED
        order = create_driver_order(customer, create_driver(), status, ended_at=clock())
        ids["completed_id"] = order.id
    client = app.test_client().sign_in(customer)
    return client.open(
        path.format(**ids), method=method, json=body, headers=build_idempotency_headers()
    )


def test_unchanged_body_is_accepted(app, clock, operation):
    response = send_as_new_customer(app, clock, operation, VALID_BODIES[operation])

    assert response.status_code in (200, 201), response.json


def test_boundary_value_causes_no_server_error(app, clock, operation):
    for body in iterate_mutations(VALID_BODIES[operation]):
        response = send_as_new_customer(app, clock, operation, body)

        assert response.status_code < 500, ascii(body)
