import pytest

from humula.orders.status import OrderStatus
from humula.vehicles.models import VehicleCode
from tests.support.drivers import create_driver_order, create_searching_order
from tests.support.factories import create_customer, create_driver, create_token


@pytest.fixture
def order(customer):
    return create_searching_order(customer)


def accept_order(driver_client, order):
    return driver_client.post(f"/driver/orders/{order.id}/accept")


def withdraw_from_order(driver_client, order):
    return driver_client.post(f"/driver/orders/{order.id}/withdraw")


def test_accepting_assigns_the_order(order, driver, driver_client):
    accept_order(driver_client, order)

    assert (order.status, order.driver_id) == (OrderStatus.ASSIGNED, driver.id)


def test_accepting_reveals_the_address(order, driver_client):
    assert accept_order(driver_client, order).json["pickup"]["note"] == "Third floor"


def test_accepting_again_changes_nothing(order, driver_client):
    first_reply = accept_order(driver_client, order).json

    assert accept_order(driver_client, order).json == first_reply


@pytest.mark.parametrize(
    ("overrides", "expected_code"),
    [
        ({"verified": False}, "driver_not_verified"),
        ({"available": False}, "driver_unavailable"),
        ({"vehicle_code": VehicleCode.BOX}, "offer_unavailable"),
    ],
)
def test_ineligible_driver_cannot_accept(order, create_driver_client, overrides, expected_code):
    response = accept_order(create_driver_client(create_driver(**overrides)), order)

    assert (response.json["code"], order.status) == (expected_code, OrderStatus.SEARCHING)


def test_busy_driver_cannot_accept(order, driver, driver_client):
    create_driver_order(create_customer(), driver)

    assert accept_order(driver_client, order).json["code"] == "driver_busy"


def test_order_past_its_search_deadline_cannot_be_accepted(order, driver_client, clock):
    clock.advance(minutes=10)

    assert accept_order(driver_client, order).json["code"] == "offer_unavailable"


def test_unpaid_order_is_not_found(customer, driver_client):
    order = create_searching_order(customer, status=OrderStatus.PENDING_PAYMENT)

    assert accept_order(driver_client, order).status_code == 404


def test_customer_token_is_refused(client):
    assert client.get("/driver/offers").status_code == 403


def test_withdrawal_tells_the_customer_of_the_new_search(
    customer, assigned_order, driver_client, connect_socket
):
    socket = connect_socket(create_token(customer))

    withdraw_from_order(driver_client, assigned_order)

    event = socket.receive_event("order:status")
    assert (event["previousStatus"], event["status"]) == ("assigned", "searching")


def test_driver_who_withdrew_cannot_take_the_order_back(order, driver_client):
    accept_order(driver_client, order)
    withdraw_from_order(driver_client, order)

    assert accept_order(driver_client, order).json["code"] == "offer_unavailable"


def test_another_driver_can_take_a_withdrawn_order(order, driver_client, create_driver_client):
    accept_order(driver_client, order)
    withdraw_from_order(driver_client, order)

    assert accept_order(create_driver_client(create_driver()), order).status_code == 200


def test_driver_cannot_withdraw_after_arriving(customer, driver, driver_client):
    order = create_driver_order(customer, driver, OrderStatus.ARRIVED_PICKUP)

    assert withdraw_from_order(driver_client, order).json["code"] == "invalid_transition"
