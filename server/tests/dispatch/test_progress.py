import pytest

from humula.orders.status import OrderStatus
from tests.support.commands import run_command
from tests.support.drivers import create_driver_order

STEPS = ["arrived_pickup", "loading", "in_transit", "delivered"]


@pytest.fixture
def order_with_code(customer, driver):
    return create_driver_order(customer, driver, OrderStatus.IN_TRANSIT, delivery_code="7391")


@pytest.fixture
def enter_code(driver_client, order_with_code):
    return lambda code: send_status(driver_client, order_with_code, "delivered", deliveryCode=code)


def send_status(driver_client, order, status, **fields):
    return driver_client.post(
        f"/driver/orders/{order.id}/status", json={"status": status, **fields}
    )


def override_code(order):
    return run_command("dispatch", "override-delivery-code", order.id)


def test_steps_in_order_complete_the_order(assigned_order, driver_client):
    for status in STEPS:
        send_status(driver_client, assigned_order, status)

    assert [change.status for change in assigned_order.timeline] == [*STEPS, "completed"]


@pytest.mark.parametrize("status", STEPS[1:])
def test_skipping_a_step_is_refused(assigned_order, driver_client, status):
    assert send_status(driver_client, assigned_order, status).json["code"] == "invalid_transition"


@pytest.mark.parametrize("status", ["cancelled", "completed", "searching"])
def test_driver_cannot_set_any_other_status(assigned_order, driver_client, status):
    assert send_status(driver_client, assigned_order, status).status_code == 422


@pytest.mark.parametrize(
    ("previous_status", "status"),
    [(OrderStatus.ASSIGNED, "arrived_pickup"), (OrderStatus.IN_TRANSIT, "delivered")],
)
def test_repeating_a_step_changes_nothing(customer, driver, driver_client, previous_status, status):
    order = create_driver_order(customer, driver, previous_status)
    first_reply = send_status(driver_client, order, status).json

    assert send_status(driver_client, order, status).json == first_reply


def test_driver_never_receives_the_code(order_with_code, driver_client):
    order = driver_client.get("/driver/orders/active").json["order"]

    assert order["requiresDeliveryCode"]
    assert "7391" not in order.values()


@pytest.mark.parametrize("code", ["7391", "٧٣٩١", " 73 91 "])
def test_right_code_completes_the_order(order_with_code, enter_code, code):
    enter_code(code)

    assert order_with_code.status is OrderStatus.COMPLETED


@pytest.mark.parametrize("code", [None, "", "739"])
def test_incomplete_code_is_refused_without_using_an_attempt(order_with_code, enter_code, code):
    assert enter_code(code).json["code"] == "delivery_code_required"
    assert order_with_code.delivery_code_attempt_count == 0


def test_wrong_code_captures_nothing(order_with_code, enter_code):
    enter_code("0000")

    assert (order_with_code.status, order_with_code.payment_status) == ("in_transit", "held")


def test_wrong_code_reports_the_remaining_attempts(enter_code):
    assert enter_code("0000").json["details"] == {"remainingAttemptCount": 4}


def test_right_code_is_refused_after_five_wrong_ones(enter_code):
    for _ in range(5):
        enter_code("0000")

    assert enter_code("7391").json["code"] == "delivery_code_locked"


def test_operations_can_override_a_locked_code(order_with_code, enter_code):
    for _ in range(5):
        enter_code("0000")

    override_code(order_with_code)

    assert (order_with_code.status, order_with_code.payment_status) == ("completed", "captured")


def test_override_needs_an_order_in_transit(assigned_order):
    assert "is assigned, expected in_transit" in override_code(assigned_order).output
