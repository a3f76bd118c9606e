"""No customer or driver receives another order's events, chat or photos."""

from dataclasses import dataclass
from uuid import uuid4

import pytest

from humula.core.database import db
from humula.photos.service import attach_photos
from tests.support.drivers import build_position_report, create_driver_order
from tests.support.factories import (
    create_customer,
    create_driver,
    create_driver_token,
    create_token,
)
from tests.support.photos import create_photo


@dataclass
class Move:
    order_id: str
    photo_id: str
    tokens: dict[str, str]


def create_move():
    customer, driver = create_customer(), create_driver()
    order, photo = create_driver_order(customer, driver), create_photo(customer)
    attach_photos(customer.id, [photo.id], order.id)
    db.session.commit()
    tokens = {"customer": create_token(customer), "driver": create_driver_token(driver)}
    return Move(str(order.id), str(photo.id), tokens)


@pytest.fixture
def send_request(app):
    def send_as(token, method, path, move):
        url = path.format(order=move.order_id, photo=move.photo_id)
        client = app.test_client().use_token(token)
        return client.open(url, method=method, json={"status": "arrived_pickup"})

    return send_as


@pytest.fixture
def connect_move(connect_socket):
    return lambda move: {
        "customer": connect_socket(move.tokens["customer"]),
        "driver": connect_socket(move.tokens["driver"], "/driver"),
    }


def build_message(move):
    return {"orderId": move.order_id, "clientMessageId": str(uuid4()), "body": "Third floor"}


def cause_every_event(move, sockets, send_request):
    sockets["driver"].send_event("driver:location", build_position_report())
    for socket in sockets.values():
        socket.send_event("chat:send", build_message(move))
    for socket in sockets.values():
        socket.send_event("chat:read", {"orderId": move.order_id})
    send_request(move.tokens["driver"], "POST", "/driver/orders/{order}/status", move)


@pytest.mark.parametrize(
    ("role", "event_names"),
    [
        ("customer", ["driver:location", "chat:message", "chat:read", "order:status"]),
        ("driver", ["chat:message", "chat:read", "order:status"]),
    ],
)
def test_events_of_another_order_are_not_received(connect_move, send_request, role, event_names):
    own_move, other_move = create_move(), create_move()
    own_sockets = connect_move(own_move)

    cause_every_event(other_move, connect_move(other_move), send_request)
    cause_every_event(own_move, own_sockets, send_request)

    # A socket's events arrive in order, so a leaked event would be the first of its name.
    order_ids = {own_sockets[role].receive_event(name)["orderId"] for name in event_names}
    assert order_ids == {own_move.order_id}


@pytest.mark.parametrize("role", ["customer", "driver"])
@pytest.mark.parametrize("event_name", ["chat:send", "chat:read"])
def test_chat_of_another_order_is_not_found(connect_move, role, event_name):
    socket = connect_move(create_move())[role]

    reply = socket.send_event(event_name, build_message(create_move()))

    assert reply["error"]["code"] == "not_found"


@pytest.mark.parametrize(
    ("role", "method", "path"),
    [
        ("customer", "GET", "/orders/{order}"),
        ("customer", "GET", "/orders/{order}/tracking"),
        ("customer", "GET", "/orders/{order}/messages"),
        ("customer", "GET", "/photos/{photo}"),
        ("customer", "GET", "/orders/{order}/share-link"),
        ("customer", "PUT", "/orders/{order}/share-link"),
        ("customer", "DELETE", "/orders/{order}/share-link"),
        ("driver", "GET", "/driver/orders/{order}/tracking"),
        ("driver", "GET", "/driver/orders/{order}/messages"),
        ("driver", "GET", "/driver/orders/{order}/photos/{photo}"),
        ("driver", "POST", "/driver/orders/{order}/status"),
        ("driver", "POST", "/driver/orders/{order}/withdraw"),
    ],
)
def test_resource_is_found_only_by_its_owner(send_request, role, method, path):
    move, other_move = create_move(), create_move()

    responses = [
        send_request(sender.tokens[role], method, path, move) for sender in (other_move, move)
    ]

    assert [response.status_code for response in responses] == [404, 200]


def test_photo_of_another_order_is_not_found_under_the_own_order(send_request):
    move = create_move()
    move.photo_id = create_move().photo_id

    response = send_request(
        move.tokens["driver"], "GET", "/driver/orders/{order}/photos/{photo}", move
    )

    assert response.status_code == 404


def test_photo_is_not_found_after_withdrawing(send_request):
    move = create_move()
    send_request(move.tokens["driver"], "POST", "/driver/orders/{order}/withdraw", move)

    response = send_request(
        move.tokens["driver"], "GET", "/driver/orders/{order}/photos/{photo}", move
    )

    assert response.status_code == 404
