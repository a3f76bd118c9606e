import json
from uuid import uuid4

import pytest

from humula.core.settings import get_settings
from humula.orders.status import OrderStatus
from tests.support.commands import run_command
from tests.support.factories import create_customer, create_order
from tests.support.photos import create_photo


@pytest.fixture
def order(customer):
    return create_order(customer)


def send_report(client, order, **overrides):
    body = {"clientReportId": uuid4(), "category": "damage", "description": "The sofa is torn"}
    return client.post(f"/orders/{order.id}/reports", json=body | overrides)


def list_reports(client, order):
    return client.get(f"/orders/{order.id}/reports").json["items"]


def test_contact_comes_from_the_settings(client):
    settings = get_settings()

    contact = client.get("/support/contact").json

    assert contact == {"phone": settings.support_phone, "email": settings.support_email}


def test_report_is_listed_with_its_photos(client, customer, order):
    photo_id = str(create_photo(customer).id)

    send_report(client, order, photoIds=[photo_id])

    assert [report["photoIds"] for report in list_reports(client, order)] == [[photo_id]]


def test_repeated_request_makes_one_report(client, order):
    client_report_id = uuid4()

    for _ in range(2):
        send_report(client, order, clientReportId=client_report_id)

    assert len(list_reports(client, order)) == 1


def test_sixth_report_is_refused(client, order):
    for _ in range(5):
        send_report(client, order)

    assert send_report(client, order).json["code"] == "too_many_reports"


def test_another_customers_order_cannot_be_reported(client):
    assert send_report(client, create_order(create_customer())).status_code == 404


def test_operations_see_the_description_as_text(client, order):
    send_report(client, order, description="مكسور\n\x1b[2J")

    [line] = run_command("reports", "list").output.splitlines()

    assert json.loads(line)["description"] == "مكسور\n\x1b[2J"


def test_customer_sees_the_resolution(client, order):
    report_id = send_report(client, order).json["id"]

    run_command("reports", "resolve", report_id, "--resolution", "We will pay for the repair.")

    assert list_reports(client, order)[0]["resolution"] == "We will pay for the repair."


def test_resolved_report_leaves_the_list_of_operations(client, order):
    run_command(
        "reports", "resolve", send_report(client, order).json["id"], "--resolution", "Repaired"
    )

    assert run_command("reports", "list").output == ""


def test_order_that_was_never_paid_for_cannot_be_reported(client, customer):
    order = create_order(customer, status=OrderStatus.ABANDONED)

    assert send_report(client, order).status_code == 404
