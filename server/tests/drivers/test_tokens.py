from queue import Queue
from uuid import uuid4

import pytest
import socketio

from humula.core.errors import InvalidTokenError
from humula.drivers.guards import authenticate_driver
from tests.support.factories import create_driver, create_driver_token, create_token
from tests.support.sockets import EVENT_TIMEOUT_SECONDS


def run_command(app, *arguments):
    return app.test_cli_runner().invoke(args=["drivers", *map(str, arguments)])


def get_handshake_refusal(server_url, token):
    client, refusals = socketio.Client(reconnection=False), Queue()
    client.on("connect_error", refusals.put, "/driver")
    client.connect(server_url, auth={"token": token}, transports=["websocket"], wait=False)
    refusal = refusals.get(timeout=EVENT_TIMEOUT_SECONDS)
    client.eio.ws.abort()
    return refusal["data"]["code"]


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


def test_revoking_closes_the_socket(app, driver, connect_socket):
    socket = connect_socket(create_driver_token(driver), "/driver")

    run_command(app, "revoke-tokens", driver.id)

    assert socket.wait_for_disconnect()


def test_unverified_driver_cannot_open_a_socket(server_url):
    token = create_driver_token(create_driver(verified=False))

    assert get_handshake_refusal(server_url, token) == "driver_not_verified"


def test_customer_cannot_open_a_driver_socket(customer, server_url):
    assert get_handshake_refusal(server_url, create_token(customer)) == "forbidden"
