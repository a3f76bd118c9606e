import pytest

from humula.orders.status import OrderStatus
from tests.support.factories import create_driver, create_driver_token, create_order, create_token


@pytest.fixture
def driver():
    return create_driver()


@pytest.fixture
def order(customer, driver):
    return create_order(customer, status=OrderStatus.ASSIGNED, driver_id=driver.id)


@pytest.fixture
def customer_socket(connect_socket, customer):
    return connect_socket(create_token(customer))


@pytest.fixture
def driver_socket(connect_socket, driver):
    return connect_socket(create_driver_token(driver), "/driver")
