import pytest

from humula.core.database import db
from humula.orders.errors import InvalidTransitionError
from humula.orders.status import OrderStatus
from humula.orders.transitions import change_status
from tests.support.factories import create_driver, create_order, create_token


def test_skipping_a_status_is_refused(customer):
    order = create_order(customer)

    with pytest.raises(InvalidTransitionError):
        change_status(order, OrderStatus.DELIVERED)


def test_each_change_is_a_timeline_row(customer):
    order = create_order(customer)

    change_status(order, OrderStatus.ASSIGNED, create_driver())
    change_status(order, OrderStatus.SEARCHING)

    assert [change.status for change in order.timeline] == ["assigned", "searching"]


def test_only_a_committed_change_reaches_the_customer(customer, connect_socket):
    order = create_order(customer)
    socket = connect_socket(create_token(customer))

    change_status(order, OrderStatus.EXPIRED)
    db.session.rollback()
    change_status(order, OrderStatus.CANCELLED)
    db.session.commit()

    assert socket.receive_event("order:status")["status"] == "cancelled"
