from uuid import uuid4

import pytest
from socketio.exceptions import ConnectionError as SocketConnectionError

from humula.core.errors import InvalidTokenError
from humula.drivers.guards import authenticate_driver
from tests.support.factories import create_driver, create_driver_token, create_token


def run_command(app, *arguments):
    return app.test_cli_runner().invoke(args=["drivers", *map(str, arguments)])


def test_issued_token_authenticates_its_driver(app):
    driver = create_driver()

    token = run_command(app, "issue-token", driver.id).output.strip()

    assert authenticate_driver(token).id == driver.id


def test_revoked_token_is_invalid(app):
    driver = create_driver()
    token = create_driver_token(driver)

    run_command(app, "revoke-tokens", driver.id)

    with pytest.raises(InvalidTokenError):
        authenticate_driver(token)


def test_unknown_driver_id_is_reported(app):
    driver_id = uuid4()

    assert f"No driver has the id {driver_id}" in run_command(app, "issue-token", driver_id).output


def test_unverified_driver_cannot_open_a_socket(connect_socket):
    token = create_driver_token(create_driver(verified=False))

    with pytest.raises(SocketConnectionError):
        connect_socket(token, "/driver")


def test_customer_cannot_open_a_driver_socket(customer, connect_socket):
    with pytest.raises(SocketConnectionError):
        connect_socket(create_token(customer), "/driver")
