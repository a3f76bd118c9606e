"""A driver, their client and their order."""

from datetime import timedelta

import pytest

from humula.core.clock import get_current_time
from humula.drivers.models import DriverToken
from humula.orders.status import OrderStatus
from humula.tracking.relay import Submission, relay_positions
from humula.tracking.schemas import PositionReport
from tests.support.factories import (
    create_driver,
    create_driver_token,
    create_order,
    save_row,
)

NEAR_PICKUP = {"lat": 24.71, "lng": 46.69}


def build_position_report(**overrides):
    time = get_current_time().isoformat()
    return {**NEAR_PICKUP, "heading": 90, "recordedAt": time, "ageSeconds": 0} | overrides


def send_position(driver, **overrides):
    """Pass one position to the relay, as the driver's socket does, and return its outcome."""
    token = save_row(DriverToken(driver_id=driver.id))
    report = PositionReport.model_validate(build_position_report(**overrides))
    [outcome] = relay_positions([Submission(token.id, report)])
    return outcome


def create_searching_order(customer, **overrides):
    deadline = get_current_time() + timedelta(minutes=10)
    return create_order(customer, search_expires_at=deadline, **overrides)


def create_driver_order(customer, driver, status=OrderStatus.ASSIGNED, **overrides):
    now = get_current_time()
    return create_order(customer, driver=driver, status=status, assigned_at=now, **overrides)


@pytest.fixture
def driver():
    return create_driver()


@pytest.fixture
def create_driver_client(app):
    return lambda driver: app.test_client().use_token(create_driver_token(driver))


@pytest.fixture
def driver_client(create_driver_client, driver):
    return create_driver_client(driver)


@pytest.fixture
def driver_socket(connect_socket, driver):
    return connect_socket(create_driver_token(driver), "/driver")


@pytest.fixture
def assigned_order(customer, driver):
    return create_driver_order(customer, driver)
