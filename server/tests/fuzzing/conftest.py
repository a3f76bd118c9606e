import pytest

from tests.support.factories import create_driver_token, create_token


@pytest.fixture
def customer_token(customer):
    return create_token(customer)


@pytest.fixture
def driver_token(driver):
    return create_driver_token(driver)
