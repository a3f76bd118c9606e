from unittest import mock

import pytest

from humula.auth.errors import SmsUnavailableError
from humula.core.database import db
from humula.core.language import Language
from humula.notifications.alerts import send_due_alerts
from humula.notifications.erasure import erase_customer_data
from humula.notifications.permissions import save_permission
from humula.notifications.texts import ALERT_TEXTS
from humula.orders.status import OrderStatus
from humula.orders.transitions import change_status
from tests.support.concurrency import run_concurrently
from tests.support.factories import create_customer, create_driver, create_order, create_token

ASSIGNED_TEXT = ALERT_TEXTS[OrderStatus.ASSIGNED].en


@pytest.fixture
def order(customer):
    """A searching order of a customer who has permitted notifications."""
    save_permission(customer.id, granted=True)
    return create_order(customer)


@pytest.fixture
def collect_sms(clock, sms_inbox, customer):
    """Lets time pass, runs the periodic task, and returns the customer's texts, newest first."""

    def run_task(seconds=10):
        clock.advance(seconds=seconds)
        send_due_alerts()
        return sms_inbox.list_messages(customer.phone)

    return run_task


def advance_order(order, *statuses):
    for status in statuses:
        change_status(order, status, create_driver())
    db.session.commit()


def acknowledge_version(socket, order, version):
    return socket.send_event("order:received", {"orderId": str(order.id), "version": version})


@pytest.mark.parametrize(
    "statuses",
    [
        [OrderStatus.ASSIGNED],
        [OrderStatus.ASSIGNED, OrderStatus.ARRIVED_PICKUP],
        [OrderStatus.EXPIRED],
    ],
    ids=lambda statuses: statuses[-1],
)
def test_unacknowledged_change_sends_one_sms(order, collect_sms, statuses):
    advance_order(order, *statuses)
    collect_sms()

    assert collect_sms() == [ALERT_TEXTS[statuses[-1]].en]


def test_other_changes_send_no_sms(order, collect_sms):
    advance_order(order, OrderStatus.CANCELLED)

    assert collect_sms() == []


def test_replacement_driver_sends_another_sms(order, collect_sms):
    advance_order(order, OrderStatus.ASSIGNED)
    collect_sms()

    advance_order(order, OrderStatus.SEARCHING, OrderStatus.ASSIGNED)

    assert collect_sms() == [ASSIGNED_TEXT, ASSIGNED_TEXT]


def test_sms_waits_for_the_acknowledgement_timeout(order, collect_sms):
    advance_order(order, OrderStatus.ASSIGNED)

    assert collect_sms(seconds=9) == []


def test_connected_app_gets_no_sms(customer, order, connect_socket, collect_sms):
    socket = connect_socket(create_token(customer))
    advance_order(order, OrderStatus.ASSIGNED)

    acknowledge_version(socket, order, socket.receive_event("order:status")["version"])

    assert collect_sms() == []


def test_suspended_app_with_an_open_socket_gets_the_sms(
    customer, order, connect_socket, collect_sms
):
    connect_socket(create_token(customer))

    advance_order(order, OrderStatus.ASSIGNED)

    assert collect_sms() == [ASSIGNED_TEXT]


def test_acknowledging_an_older_version_keeps_the_sms(customer, order, connect_socket, collect_sms):
    advance_order(order, OrderStatus.ASSIGNED)

    acknowledge_version(connect_socket(create_token(customer)), order, order.version - 1)

    assert collect_sms() == [ASSIGNED_TEXT]


def test_another_customer_cannot_acknowledge(order, connect_socket):
    socket = connect_socket(create_token(create_customer()))

    assert acknowledge_version(socket, order, 1)["error"]["code"] == "not_found"


def test_concurrent_workers_send_one_sms(order, clock, collect_sms):
    advance_order(order, OrderStatus.ASSIGNED)
    clock.advance(seconds=10)

    run_concurrently(send_due_alerts, send_due_alerts, send_due_alerts)

    assert collect_sms() == [ASSIGNED_TEXT]


def test_notifications_switched_off_send_no_sms(customer, order, collect_sms):
    customer.push_enabled = False

    advance_order(order, OrderStatus.ASSIGNED)

    assert collect_sms() == []


def test_withdrawn_permission_sends_no_sms(client, order, collect_sms):
    client.put("/me/notification-permission", json={"granted": False})

    advance_order(order, OrderStatus.ASSIGNED)

    assert collect_sms() == []


def test_unreported_permission_sends_no_sms(customer, collect_sms):
    advance_order(create_order(customer), OrderStatus.ASSIGNED)

    assert collect_sms() == []


def test_erased_customer_gets_no_sms(customer, order, collect_sms):
    advance_order(order, OrderStatus.EXPIRED)

    erase_customer_data(customer.id)
    db.session.commit()

    assert collect_sms() == []


def test_customer_without_a_phone_gets_no_sms(customer, order, collect_sms):
    customer.phone = None
    advance_order(order, OrderStatus.ASSIGNED)

    with mock.patch("humula.notifications.alerts.send_sms") as send_sms:
        collect_sms()

    send_sms.assert_not_called()


def test_sms_is_in_the_customers_language(customer, order, collect_sms):
    customer.language = Language.AR

    advance_order(order, OrderStatus.ASSIGNED)

    assert collect_sms() == [ALERT_TEXTS[OrderStatus.ASSIGNED].ar]


def test_sms_is_retried_after_a_gateway_failure(order, collect_sms):
    advance_order(order, OrderStatus.ASSIGNED)
    with mock.patch("humula.notifications.alerts.send_sms", side_effect=SmsUnavailableError):
        collect_sms()

    assert collect_sms(seconds=60) == [ASSIGNED_TEXT]


def test_alert_older_than_15_minutes_is_dropped(order, collect_sms):
    advance_order(order, OrderStatus.EXPIRED)

    assert collect_sms(seconds=15 * 60) == []


@pytest.mark.parametrize("text", ALERT_TEXTS.values(), ids=ALERT_TEXTS)
def test_alert_fits_in_one_sms(text):
    assert len(text.ar) <= 70
    assert len(text.en) <= 160


def test_hanging_gateway_occupies_a_worker_for_one_timeout(clock):
    for customer in (create_customer(), create_customer()):
        save_permission(customer.id, granted=True)
        advance_order(create_order(customer), OrderStatus.ASSIGNED)
    clock.advance(seconds=10)

    def time_out(*_arguments):
        clock.advance(seconds=5)
        raise SmsUnavailableError

    with mock.patch("humula.notifications.alerts.send_sms", side_effect=time_out) as send_sms:
        send_due_alerts()

    assert send_sms.call_count == 1
