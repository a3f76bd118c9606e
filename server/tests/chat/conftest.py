import pytest

from tests.support.factories import create_token


@pytest.fixture
def order(assigned_order):
    return assigned_order


@pytest.fixture
def customer_socket(connect_socket, customer):
    return connect_socket(create_token(customer))
