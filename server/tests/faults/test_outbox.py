from unittest import mock

import pytest
import redis
from sqlalchemy import func, select

from humula.core.database import db
from humula.core.outbox import PUBLISH_TIMEOUT, OutboxEvent, publish_overdue_events
from humula.core.redis_client import get_redis
from humula.orders.status import OrderStatus
from humula.orders.transitions import change_status
from tests.support.chat import send_as_driver
from tests.support.factories import create_driver, create_order, create_token


@pytest.fixture
def order(customer):
    return create_order(customer, status=OrderStatus.ASSIGNED, driver_id=create_driver().id)


@pytest.fixture
def unpublished_message(order):
    with fail_publishing():
        return send_as_driver(order)


def fail_publishing():
    return mock.patch.object(get_redis(), "publish", side_effect=redis.TimeoutError)


def count_outbox_events():
    return db.session.scalar(select(func.count()).select_from(OutboxEvent))


def test_published_events_are_deleted(order):
    send_as_driver(order)

    assert count_outbox_events() == 0


def test_event_whose_publishing_failed_arrives_later(
    customer, unpublished_message, connect_socket, clock
):
    socket = connect_socket(create_token(customer))
    clock.advance(seconds=PUBLISH_TIMEOUT.seconds)

    publish_overdue_events()

    assert socket.receive_event("chat:message")["id"] == str(unpublished_message.id)


@pytest.mark.usefixtures("unpublished_message")
def test_overdue_events_are_deleted_once_published(clock):
    clock.advance(seconds=PUBLISH_TIMEOUT.seconds)

    publish_overdue_events()

    assert count_outbox_events() == 0


@pytest.mark.usefixtures("unpublished_message")
def test_recent_events_are_left_to_the_process_that_committed_them():
    publish_overdue_events()

    assert count_outbox_events() == 2


def test_transaction_stops_publishing_at_the_first_timeout(order):
    with fail_publishing() as publish:
        send_as_driver(order)

    assert publish.call_count == 1


def test_event_of_a_rolled_back_transaction_is_never_published(order):
    change_status(order, OrderStatus.ARRIVED_PICKUP)

    with fail_publishing() as publish:
        db.session.rollback()
        db.session.commit()

    assert (publish.call_count, count_outbox_events()) == (0, 0)
