from functools import partial

import pytest
from sqlalchemy import select, text
from sqlalchemy.exc import IntegrityError

from humula.core.database import db
from humula.core.settings import get_settings, load_settings
from humula.invoices.models import Invoice
from humula.orders.locking import lock_order
from humula.orders.status import OrderStatus
from humula.orders.transitions import change_status
from tests.support.concurrency import run_concurrently
from tests.support.factories import create_customer, create_order


def create_delivered_order(customer=None, **overrides):
    return create_order(customer or create_customer(), status=OrderStatus.DELIVERED, **overrides).id


def complete_order(order_id):
    change_status(lock_order(order_id), OrderStatus.COMPLETED)
    db.session.commit()
    return order_id


def list_numbers():
    return sorted(db.session.scalars(select(Invoice.number)))


def test_completed_order_has_an_invoice_with_its_amounts(client, customer):
    order_id = complete_order(create_delivered_order(customer))

    invoice = client.get(f"/orders/{order_id}/invoice").json

    amounts = [invoice[name] for name in ("taxableHalalas", "vatHalalas", "totalHalalas")]
    assert amounts == [11_500, 1_725, 13_225]


def test_loaders_are_a_line_of_their_own(client, customer):
    price = {"loader_fee_halalas": 8_000, "quoted_halalas": 19_500, "total_halalas": 21_225}
    order_id = complete_order(create_delivered_order(customer, loader_count=2, **price))

    lines = client.get(f"/orders/{order_id}/invoice").json["lines"]

    assert [(line["descriptionEn"], line["amountHalalas"]) for line in lines] == [
        ("Moving service: Van, 13 km", 11_500),
        ("Loaders × 2", 8_000),
    ]


def test_order_has_no_invoice_before_completion(client, customer):
    assert client.get(f"/orders/{create_delivered_order(customer)}/invoice").status_code == 404


def test_another_customers_invoice_is_not_found(client):
    order_id = complete_order(create_delivered_order())

    assert client.get(f"/orders/{order_id}/invoice").status_code == 404


def test_rolled_back_completion_leaves_no_gap():
    change_status(lock_order(create_delivered_order()), OrderStatus.COMPLETED)
    db.session.rollback()

    complete_order(create_delivered_order())

    assert list_numbers() == [1]


def test_concurrent_completions_get_consecutive_numbers():
    run_concurrently(*[partial(complete_order, create_delivered_order()) for _ in range(5)])

    assert list_numbers() == [1, 2, 3, 4, 5]


@pytest.mark.parametrize(
    "statement", ["UPDATE invoices SET vat_halalas = 0", "DELETE FROM invoices"]
)
def test_database_refuses_to_change_an_invoice(statement):
    complete_order(create_delivered_order())

    with pytest.raises(IntegrityError, match="An issued invoice cannot change"):
        db.session.execute(text(statement))


def test_invoice_keeps_the_seller_of_its_day(client, customer, monkeypatch):
    order_id = complete_order(create_delivered_order(customer))
    original_name = get_settings().seller_name_en

    monkeypatch.setattr(get_settings(), "seller_name_en", "Renamed Company")

    assert client.get(f"/orders/{order_id}/invoice").json["sellerNameEn"] == original_name


@pytest.mark.parametrize(
    ("variable", "value"), [("SELLER_NAME_AR", "ن" * 64), ("SELLER_VAT_NUMBER", "123456789012345")]
)
def test_invalid_seller_setting_stops_start_up(monkeypatch, variable, value):
    monkeypatch.setenv(variable, value)

    with pytest.raises(SystemExit, match=variable):
        load_settings()
