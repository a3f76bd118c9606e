from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import func, select

from humula.core.database import db
from humula.core.geo import Coordinates
from humula.drivers.models import DriverToken
from humula.drivers.positions import find_nearest_available_drivers
from humula.tracking.erasure import erase_customer_data
from humula.tracking.models import DriverLocation
from humula.tracking.relay import Submission, relay_positions
from humula.tracking.schemas import PositionReport
from humula.tracking.tasks import delete_expired_locations
from tests.support.drivers import (
    NEAR_PICKUP,
    build_position_report,
    create_driver_order,
    send_position,
)
from tests.support.factories import (
    create_customer,
    create_driver,
    create_token,
    save_row,
)


def count_locations():
    return db.session.scalar(select(func.count(DriverLocation.id)))


def test_position_reaches_the_customer_with_the_server_time(
    customer, driver, assigned_order, driver_socket, connect_socket, clock
):
    customer_socket = connect_socket(create_token(customer))
    report = build_position_report(
        orderId=str(assigned_order.id), recordedAt="2001-01-01T00:00:00Z"
    )

    driver_socket.send_event("driver:location", report)

    assert customer_socket.receive_event("driver:location") == {
        "driverId": str(driver.id),
        "orderId": str(assigned_order.id),
        **NEAR_PICKUP,
        "heading": 90,
        "recordedAt": clock().isoformat().replace("+00:00", "Z"),
    }


def test_position_is_kept_in_the_history(driver, assigned_order, clock):
    send_position(driver, ageSeconds=3)

    location = db.session.scalars(select(DriverLocation)).one()
    assert (location.order_id, location.lat, location.recorded_at) == (
        assigned_order.id,
        NEAR_PICKUP["lat"],
        clock() - timedelta(seconds=3),
    )


def test_idle_position_makes_the_driver_findable(driver):
    send_position(driver)

    [nearest] = find_nearest_available_drivers(Coordinates(**NEAR_PICKUP), driver.vehicle_code, 1)
    assert nearest.driver_id == driver.id


def test_idle_position_leaves_no_history(driver):
    send_position(driver)

    assert count_locations() == 0


def test_position_of_an_unavailable_idle_driver_is_dropped():
    assert send_position(create_driver(available=False)) == "unavailable"


def test_stale_position_is_dropped(driver, assigned_order):
    assert (send_position(driver, ageSeconds=31), count_locations()) == ("stale", 0)


def test_repeated_position_is_dropped_however_late(driver, assigned_order, clock):
    send_position(driver, recordedAt="2027-01-01T10:00:00Z")
    clock.advance(minutes=5)

    outcome = send_position(driver, recordedAt="2027-01-01T10:00:00Z")

    assert (outcome, count_locations()) == ("repeated", 1)


def test_out_of_order_position_is_dropped(driver, assigned_order):
    send_position(driver, recordedAt="2027-01-01T10:00:02Z")

    outcome = send_position(driver, recordedAt="2027-01-01T10:00:00Z")

    assert (outcome, count_locations()) == ("out_of_order", 1)


def test_positions_resume_after_the_driver_clock_is_set_back(driver, assigned_order, clock):
    send_position(driver, recordedAt="2099-01-01T00:00:00Z")
    clock.advance(seconds=31)

    assert send_position(driver, recordedAt="2027-01-01T10:00:00Z") == "accepted"


def test_position_for_another_order_is_dropped(assigned_order):
    outcome = send_position(create_driver(), orderId=str(assigned_order.id))

    assert (outcome, count_locations()) == ("wrong_order", 0)


def test_each_position_of_a_batch_has_its_own_outcome():
    drivers = [create_driver(), create_driver(verified=False), create_driver()]
    for driver in drivers:
        create_driver_order(create_customer(), driver)
    token_ids = [save_row(DriverToken(driver_id=driver.id)).id for driver in drivers]
    report = PositionReport.model_validate(build_position_report())

    outcomes = relay_positions([Submission(token_id, report) for token_id in [*token_ids, uuid4()]])

    assert outcomes == ["accepted", "unauthorized", "accepted", "unauthorized"]


def test_unverified_driver_is_disconnected_at_their_next_position(driver, driver_socket):
    driver.verified = False
    db.session.commit()

    driver_socket.client.emit("driver:location", build_position_report(), "/driver")

    assert driver_socket.wait_for_disconnect()


@pytest.mark.parametrize(
    "overrides", [{"lat": 89}, {"heading": -1}, {"recordedAt": "today"}, {"ageSeconds": None}]
)
def test_malformed_position_is_refused(driver_socket, overrides):
    reply = driver_socket.send_event("driver:location", build_position_report(**overrides))

    assert reply["error"]["code"] == "invalid_input"


def test_only_positions_past_the_retention_period_are_deleted(driver, assigned_order, clock):
    send_position(driver)
    clock.advance(days=1)
    send_position(driver, lat=24.8)
    clock.advance(days=29, seconds=1)

    delete_expired_locations()

    assert db.session.scalars(select(DriverLocation.lat)).all() == [24.8]


def test_erasure_deletes_the_positions_of_the_customer_orders(customer, driver, assigned_order):
    send_position(driver)

    erase_customer_data(customer.id)

    assert count_locations() == 0
