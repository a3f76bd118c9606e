"""Books and advances orders through the product's own code, with real payments behind them."""

from uuid import UUID

from humula.core.database import db
from humula.drivers.models import Driver
from humula.orders.delivery import deliver_order
from humula.orders.locking import lock_order
from humula.orders.status import OrderStatus
from humula.orders.transitions import change_status
from humula.payments.settlement import settle_open_payments
from test.fake_payments import cards
from tests.support.factories import AQIQ, OLAYA, create_driver
from tests.support.payments import build_card_source, build_idempotency_headers

TOTAL_HALALAS = 13_225


def post_order(client, key=None, **overrides):
    body = {
        "pickup": OLAYA,
        "dropoff": AQIQ,
        "vehicleCode": "van",
        "paymentMethod": "wallet",
        "expectedTotalHalalas": TOTAL_HALALAS,
    }
    return client.post("/orders", json=body | overrides, headers=build_idempotency_headers(key))


def post_authorization(client, order_id, source, key=None):
    body = {"orderId": order_id, "source": source}
    return client.post("/payments/authorize", json=body, headers=build_idempotency_headers(key))


def post_cancellation(client, order_id, fee_halalas=0, **fields):
    body = {"expectedFeeHalalas": fee_halalas, **fields}
    return client.post(f"/orders/{order_id}/cancel", json=body)


def create_pending_order(client):
    """Return the id of a card order that has no payment yet."""
    return post_order(client, paymentMethod="card").json["id"]


def book_by_card(client, provider, number=cards.APPROVED_VISA):
    """Return the order's id."""
    order_id = create_pending_order(client)
    post_authorization(client, order_id, build_card_source(provider, number))
    return order_id


def assign_driver(order_id, driver_id=None):
    driver = db.session.get(Driver, driver_id) if driver_id else create_driver()
    change_status(lock_order(UUID(order_id)), OrderStatus.ASSIGNED, driver)
    db.session.commit()


def advance_order(order_id, *statuses):
    order = lock_order(UUID(order_id))
    for status in statuses:
        change_status(order, status)
    db.session.commit()


def deliver_assigned_order(order_id):
    advance_order(order_id, OrderStatus.ARRIVED_PICKUP, OrderStatus.LOADING, OrderStatus.IN_TRANSIT)
    deliver_order(lock_order(UUID(order_id)))
    db.session.commit()


def deliver_searching_order(order_id):
    assign_driver(order_id)
    deliver_assigned_order(order_id)


def create_unpaid_order(client, provider):
    """Return the id of a delivered order whose capture was refused."""
    order_id = book_by_card(client, provider, cards.CAPTURE_REFUSED)
    deliver_searching_order(order_id)
    settle_open_payments()
    return order_id


def read_order(client, order_id):
    return client.get(f"/orders/{order_id}").json


def read_statuses(client, order_id):
    """Return the order's status and its payment status."""
    order = read_order(client, order_id)
    return order["status"], order["paymentStatus"]


def read_balance(client):
    return client.get("/wallet").json["balanceHalalas"]


def list_holds(provider):
    """Return the provider's status and captured amount of each order payment, oldest first."""
    payments = provider.ledger.payments.values()
    return [(row.status, row.captured_halalas) for row in payments if not row.capture]
