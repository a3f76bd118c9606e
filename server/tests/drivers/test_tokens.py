from uuid import uuid4

import pytest

from humula.core.errors import InvalidTokenError
from humula.drivers.guards import authenticate_driver
from tests.support.commands import run_command
from tests.support.factories import create_driver, create_driver_token, create_token
from tests.support.raw_socket import read_refusal_code


def test_issued_token_authenticates_its_driver():
    driver = create_driver()

    token = run_command("drivers", "issue-token", driver.id).output.strip()

    assert authenticate_driver(token).id == driver.id


def test_revoked_token_is_invalid():
    driver = create_driver()
    token = create_driver_token(driver)

    run_command("drivers", "revoke-tokens", driver.id)

    with pytest.raises(InvalidTokenError):
        authenticate_driver(token)


def test_unknown_driver_id_is_reported():
    driver_id = uuid4()

    assert (
        f"No driver has the id {driver_id}"
        in run_command("drivers", "issue-token", driver_id).output
    )


def test_revoking_closes_the_socket(driver, connect_socket):
    socket = connect_socket(create_driver_token(driver), "/driver")

    run_command("drivers", "revoke-tokens", driver.id)

    assert socket.wait_for_disconnect()


def test_unverified_driver_cannot_open_a_socket(server_url):
    token = create_driver_token(create_driver(verified=False))

    assert read_refusal_code(server_url, token, "/driver") == "driver_not_verified"


def test_customer_cannot_open_a_driver_socket(customer, server_url):
    assert read_refusal_code(server_url, create_token(customer), "/driver") == "forbidden"
