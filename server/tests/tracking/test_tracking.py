from concurrent.futures import ThreadPoolExecutor
from threading import Event

import pytest

from dev.stack.isolation import delete_redis_keys
from humula.orders.status import OrderStatus
from humula.routing.service import find_route
from humula.tracking import estimates
from tests.support.drivers import (
    NEAR_PICKUP,
    build_position_report,
    create_driver_order,
    send_position,
)
from tests.support.factories import (
    AQIQ,
    OLAYA,
    create_driver_token,
    create_token,
    save_driver_position,
)
from tests.support.sockets import EVENT_TIMEOUT_SECONDS


def get_tracking(client, order):
    return client.get(f"/orders/{order.id}/tracking").json


@pytest.mark.parametrize(
    ("status", "stop"), [(OrderStatus.ASSIGNED, OLAYA), (OrderStatus.IN_TRANSIT, AQIQ)]
)
def test_estimate_leads_from_the_driver_to_the_next_stop(
    client, customer, driver, valhalla, status, stop
):
    order = create_driver_order(customer, driver, status)
    send_position(driver)

    assert get_tracking(client, order)["estimate"]["durationSeconds"] == 1_260
    assert valhalla.requests == [[tuple(NEAR_PICKUP.values()), (stop["lat"], stop["lng"])]]


def test_no_estimate_while_loading(client, customer, driver):
    order = create_driver_order(customer, driver, OrderStatus.LOADING)
    send_position(driver)

    assert get_tracking(client, order)["estimate"] is None


@pytest.mark.parametrize(
    ("seconds", "lat_offset", "expected_seconds"),
    [(2, 0.0001, 1_260), (30, 0, 600), (2, 0.001, 600)],
)
def test_estimate_is_renewed_after_30_seconds_or_100_meters(
    client, driver, assigned_order, valhalla, clock, seconds, lat_offset, expected_seconds
):
    send_position(driver)
    get_tracking(client, assigned_order)
    valhalla.duration_seconds = 600
    clock.advance(seconds=seconds)

    send_position(driver, lat=NEAR_PICKUP["lat"] + lat_offset)

    assert get_tracking(client, assigned_order)["estimate"]["durationSeconds"] == expected_seconds


def test_failed_routing_gives_an_approximate_estimate(client, driver, assigned_order, valhalla):
    send_position(driver)
    valhalla.available = False

    assert get_tracking(client, assigned_order)["estimate"]["estimated"]


def test_position_arrives_while_routing_is_blocked(
    client, customer, driver, assigned_order, connect_socket, monkeypatch, clock
):
    routing_started, position_received = Event(), Event()

    def find_route_after_position(*points):
        routing_started.set()
        position_received.wait()
        return find_route(*points)

    monkeypatch.setattr(estimates, "find_route", find_route_after_position)
    save_driver_position(driver, **NEAR_PICKUP)
    clock.advance(seconds=2)
    driver_socket = connect_socket(create_driver_token(driver), "/driver")
    customer_socket = connect_socket(create_token(customer))

    with ThreadPoolExecutor() as executor:
        executor.submit(client.get, f"/orders/{assigned_order.id}/tracking")
        try:
            assert routing_started.wait(EVENT_TIMEOUT_SECONDS)
            driver_socket.send_event("driver:location", build_position_report(heading=180))
            assert customer_socket.receive_event("driver:location")["heading"] == 180
        finally:
            position_received.set()


@pytest.mark.parametrize("device_time", ["2001-01-01T00:00:00Z", "2099-01-01T00:00:00Z"])
def test_position_age_ignores_the_driver_clock(client, driver, assigned_order, clock, device_time):
    send_position(driver, recordedAt=device_time)

    clock.advance(seconds=70)

    assert get_tracking(client, assigned_order)["positionAgeSeconds"] == 70


def test_position_survives_emptying_redis(client, driver, assigned_order, stack):
    send_position(driver)

    delete_redis_keys(stack.redis_namespace)

    assert get_tracking(client, assigned_order)["position"]["lat"] == NEAR_PICKUP["lat"]


def test_position_from_long_before_the_order_is_hidden(client, customer, driver, clock):
    send_position(driver)
    clock.advance(hours=1)

    assert get_tracking(client, create_driver_order(customer, driver))["position"] is None


def test_position_is_hidden_after_delivery(client, customer, driver):
    order = create_driver_order(customer, driver, OrderStatus.COMPLETED)
    send_position(driver)

    assert get_tracking(client, order)["position"] is None
