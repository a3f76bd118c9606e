import pytest

from humula.core.geo import Coordinates
from humula.drivers import positions
from humula.drivers.positions import find_nearest_available_drivers
from humula.orders.status import DRIVER_ACTIVE_STATUSES, OrderStatus
from humula.vehicles.models import VehicleCode
from tests.support.factories import create_driver, create_order, save_driver_position

PICKUP = Coordinates(lat=24.7, lng=46.7)


def create_van_driver(lat=24.701, **overrides):
    return save_driver_position(create_driver(**overrides), lat, PICKUP.lng)


def find_driver_ids(limit=5):
    drivers = find_nearest_available_drivers(PICKUP, VehicleCode.VAN, limit)
    return [driver.driver_id for driver in drivers]


def test_nearest_drivers_come_first_up_to_the_limit():
    second, _third, first = (create_van_driver(lat) for lat in (24.72, 24.73, 24.71))

    assert find_driver_ids(limit=2) == [first.id, second.id]


@pytest.mark.parametrize(
    "overrides",
    [{"verified": False}, {"available": False}, {"vehicle_code": VehicleCode.BOX}, {"lat": 25.5}],
)
def test_ineligible_driver_is_left_out(overrides):
    create_van_driver(**overrides)

    assert find_driver_ids() == []


def test_driver_with_a_position_older_than_60_seconds_is_left_out(clock):
    create_van_driver()

    clock.advance(seconds=61)

    assert find_driver_ids() == []


@pytest.mark.parametrize("status", list(OrderStatus))
def test_only_an_active_order_hides_a_driver(customer, status):
    driver = create_van_driver()
    create_order(customer, status=status, driver=driver)

    assert find_driver_ids() == ([] if status in DRIVER_ACTIVE_STATUSES else [driver.id])


def test_many_silent_drivers_do_not_hide_a_farther_one(clock, monkeypatch):
    monkeypatch.setattr(positions, "EXTRA_CANDIDATE_COUNT", 1)
    for _ in range(5):
        create_van_driver()
    clock.advance(seconds=61)
    farther_driver = create_van_driver(lat=24.75)

    assert find_driver_ids(limit=1) == [farther_driver.id]
