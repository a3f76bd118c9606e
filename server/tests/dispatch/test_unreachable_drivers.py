import pytest

from dev.stack.isolation import delete_redis_keys
from humula.core.database import db
from humula.dispatch.tasks import release_unreachable_drivers
from humula.orders.status import OrderStatus
from humula.orders.transitions import order_status_changed
from tests.support.drivers import create_driver_order, send_position
from tests.support.factories import create_customer, create_driver, create_driver_token


def unverify_driver(driver):
    driver.verified = False
    db.session.commit()


def test_ten_minutes_without_a_position_restart_the_search(assigned_order, driver, clock):
    clock.advance(minutes=1)
    send_position(driver)
    clock.advance(minutes=10)

    release_unreachable_drivers.run()

    assert (assigned_order.status, assigned_order.driver_id) == (OrderStatus.SEARCHING, None)


def test_new_driver_has_ten_minutes_for_the_first_position(assigned_order, clock):
    clock.advance(minutes=9, seconds=59)

    release_unreachable_drivers.run()

    assert assigned_order.status is OrderStatus.ASSIGNED


def test_emptying_redis_keeps_a_healthy_order_assigned(assigned_order, driver, clock, stack):
    clock.advance(minutes=20)
    send_position(driver)
    delete_redis_keys(stack.redis_namespace)

    release_unreachable_drivers.run()

    assert assigned_order.status is OrderStatus.ASSIGNED


def test_silent_driver_keeps_an_order_after_the_pickup(customer, driver, clock):
    order = create_driver_order(customer, driver, OrderStatus.IN_TRANSIT)
    clock.advance(hours=1)

    release_unreachable_drivers.run()

    assert order.status is OrderStatus.IN_TRANSIT


def test_unverifying_a_driver_restarts_the_search(assigned_order, driver):
    unverify_driver(driver)

    release_unreachable_drivers.run()

    assert assigned_order.status is OrderStatus.SEARCHING


def test_unverified_driver_cannot_read_their_order(assigned_order, driver, driver_client):
    unverify_driver(driver)

    assert driver_client.get("/driver/orders/active").status_code == 403


@pytest.mark.parametrize("status", [OrderStatus.IN_TRANSIT, OrderStatus.COMPLETED])
def test_unverified_driver_with_an_open_chat_loses_their_socket(
    customer, driver, connect_socket, clock, status
):
    ended_at = clock() if status is OrderStatus.COMPLETED else None
    create_driver_order(customer, driver, status, ended_at=ended_at)
    socket = connect_socket(create_driver_token(driver), "/driver")
    unverify_driver(driver)

    release_unreachable_drivers.run()

    assert socket.wait_for_disconnect()


def test_order_that_fails_does_not_block_the_others(clock):
    orders = [create_driver_order(create_customer(), create_driver()) for _ in range(2)]
    clock.advance(minutes=10)
    outcomes = iter([RuntimeError("The first order fails"), None])

    def fail_first_change(_order, **_arguments):
        if error := next(outcomes):
            raise error

    with order_status_changed.connected_to(fail_first_change):
        release_unreachable_drivers()

    db.session.expire_all()
    assert {order.status for order in orders} == {OrderStatus.ASSIGNED, OrderStatus.SEARCHING}
