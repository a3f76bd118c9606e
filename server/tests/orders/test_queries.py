import pytest

from humula.core.database import db
from humula.orders.status import OrderStatus
from humula.orders.transitions import change_status
from tests.support.factories import OLAYA, create_customer, create_driver, create_order
from tests.support.queries import record_queries


@pytest.fixture
def assigned_order(customer):
    order = create_order(customer, status=OrderStatus.PENDING_PAYMENT)
    change_status(order, OrderStatus.SEARCHING)
    change_status(order, OrderStatus.ASSIGNED, create_driver())
    db.session.commit()
    return order


def create_past_orders(customer, clock, order_count):
    """Return the ids, newest first."""
    order_ids = []
    for _ in range(order_count):
        order_ids.insert(0, str(create_order(customer, status=OrderStatus.COMPLETED).id))
        clock.advance(hours=1)
    return order_ids


def list_ids(page):
    return [order["id"] for order in page["items"]]


def test_list_starts_with_the_active_order(client, customer, clock):
    past_ids = create_past_orders(customer, clock, 2)
    active_order = create_order(customer)

    assert list_ids(client.get("/orders").json) == [str(active_order.id), *past_ids]


def test_cursor_continues_the_list(client, customer, clock):
    order_ids = create_past_orders(customer, clock, 3)

    cursor = client.get("/orders?limit=2").json["nextCursor"]
    last_page = client.get("/orders", query_string={"limit": 2, "cursor": cursor}).json

    assert (list_ids(last_page), last_page["nextCursor"]) == (order_ids[2:], None)


@pytest.mark.parametrize("status", [OrderStatus.PENDING_PAYMENT, OrderStatus.ABANDONED])
def test_unpaid_order_is_neither_listed_nor_active(client, customer, status):
    create_order(customer, status=status)

    assert client.get("/orders").json["items"] == []
    assert client.get("/orders/active").json == {"order": None}


def test_another_customers_order_is_invisible(client):
    order = create_order(create_customer())

    assert client.get(f"/orders/{order.id}").status_code == 404
    assert client.get("/orders").json["items"] == []
    assert client.get("/orders/active").json == {"order": None}


def test_detail_has_stops_price_driver_and_timeline(client, assigned_order):
    detail = client.get(f"/orders/{assigned_order.id}").json

    assert detail["pickup"] == OLAYA
    assert detail["price"]["vatHalalas"] == 1_725
    assert detail["driver"]["plate"] == "4821 DSR"
    assert [entry["status"] for entry in detail["timeline"]] == ["searching", "assigned"]


def test_active_order_equals_its_detail(client, assigned_order):
    detail = client.get(f"/orders/{assigned_order.id}").json

    assert client.get("/orders/active").json == {"order": detail}


@pytest.mark.parametrize(
    ("path", "expected_count"), [("/orders", 2), ("/orders/active", 2), ("/orders/{order_id}", 2)]
)
def test_query_count_with_authentication_is_fixed(
    client, customer, clock, assigned_order, path, expected_count
):
    create_past_orders(customer, clock, 5)
    url = path.format(order_id=assigned_order.id)

    with record_queries() as statements:
        client.get(url)

    assert len(statements) == expected_count
