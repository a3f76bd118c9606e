import pytest

from humula.core import socket_auth
from tests.support.factories import create_driver_token, create_token

EVENT_LIMIT = 2


@pytest.fixture(params=["/", "/driver"])
def send_event(request, monkeypatch, connect_socket, customer, driver, assigned_order):
    """Sends on a socket that has used up its limit."""
    monkeypatch.setattr(socket_auth, "MAX_EVENTS_PER_WINDOW", EVENT_LIMIT)
    token = create_token(customer) if request.param == "/" else create_driver_token(driver)
    socket = connect_socket(token, request.param)
    payload = {"orderId": str(assigned_order.id)}
    for _ in range(EVENT_LIMIT):
        assert socket.send_event("chat:read", payload) == {}
    return lambda: socket.send_event("chat:read", payload)


def test_event_over_the_limit_is_refused(send_event):
    assert send_event()["error"]["code"] == "rate_limited"


def test_limit_ends_with_its_window(send_event, clock):
    clock.advance(minutes=1)

    assert send_event() == {}
