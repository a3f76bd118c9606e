"""Fixtures of every test: the application on its own database and Redis keys."""

import os
from unittest import mock

import pytest
from flask_migrate import upgrade

from dev.stack.environment import build_environment
from dev.stack.isolation import create_temporary_stack
from dev.stack.serving import serve_in_thread
from humula.app import create_app
from humula.core.settings import load_settings
from tests.support.client import ApiClient
from tests.support.clock import FrozenClock
from tests.support.factories import create_customer
from tests.support.sockets import SocketClient
from tests.support.storage import reset_storage, save_vehicle_types

pytest_plugins = [
    "tests.support.drivers",
    "tests.support.payments",
    "tests.support.routing",
    "tests.support.openid",
    "tests.support.sms",
]


@pytest.fixture(scope="session")
def stack():
    with (
        create_temporary_stack() as temporary_stack,
        mock.patch.dict(os.environ, build_environment(temporary_stack)),
    ):
        yield temporary_stack


@pytest.fixture(scope="session")
def clock():
    return FrozenClock()


@pytest.fixture(scope="session")
def app(stack, clock):
    application = create_app(load_settings(), clock)
    application.testing = True
    application.test_client_class = ApiClient
    with application.app_context():
        upgrade()
        save_vehicle_types()
    return application


@pytest.fixture(autouse=True)
def _run_in_clean_application(app, clock):
    clock.reset()
    with app.app_context():
        reset_storage()
        yield


@pytest.fixture
def anonymous_client(app):
    return app.test_client()


@pytest.fixture
def customer():
    return create_customer()


@pytest.fixture
def client(app, customer):
    """An HTTP client signed in as `customer`."""
    return app.test_client().sign_in(customer)


@pytest.fixture
def other_client(app):
    """An HTTP client signed in as another customer."""
    return app.test_client().sign_in(create_customer())


@pytest.fixture(scope="session")
def server_url(app, stack):
    """The address of the application, served from a thread of the test process."""
    with serve_in_thread(app, "127.0.0.1", stack.ports.api):
        yield f"http://127.0.0.1:{stack.ports.api}"


@pytest.fixture
def connect_socket(server_url):
    """Opens real sockets: `connect_socket(token, namespace="/")`."""
    sockets = []

    def open_socket(token, namespace="/"):
        sockets.append(SocketClient(server_url, token, namespace))
        return sockets[-1]

    yield open_socket
    for socket in sockets:
        socket.disconnect()
