"""Sends an SMS for an important status change that the app did not acknowledge.

An open socket does not prove that the app is connected: the socket of a suspended app stays open
until its ping times out. So the app counts as connected only if it acknowledges the change.
"""

from datetime import timedelta
from uuid import UUID

from celery import shared_task
from sqlalchemy import delete, select
from sqlalchemy.orm import make_transient

from humula.auth.errors import SmsUnavailableError
from humula.auth.sms import send_sms
from humula.core.batches import process_batch
from humula.core.clock import get_current_time
from humula.core.database import db
from humula.customers.models import Customer
from humula.notifications.models import PendingAlert
from humula.notifications.permissions import find_alert_phone
from humula.notifications.schemas import OrderReceivedRequest
from humula.notifications.texts import ALERT_TEXTS
from humula.orders.access import get_customer_order
from humula.orders.models import Order
from humula.orders.transitions import order_status_changed

ACKNOWLEDGEMENT_TIMEOUT = timedelta(seconds=10)
RETRY_DELAY = timedelta(minutes=1)
ALERT_LIFETIME = timedelta(minutes=15)


@order_status_changed.connect
def replace_pending_alert(order: Order, **_signal_arguments: object) -> None:
    db.session.execute(delete(PendingAlert).where(PendingAlert.order_id == order.id))
    if order.status in ALERT_TEXTS:
        db.session.add(
            PendingAlert(
                order_id=order.id,
                order_version=order.version,
                status=order.status,
                due_at=get_current_time() + ACKNOWLEDGEMENT_TIMEOUT,
            )
        )


def acknowledge_order(customer_id: UUID, request: OrderReceivedRequest) -> None:
    order = get_customer_order(customer_id, request.order_id)
    db.session.execute(
        delete(PendingAlert).where(
            PendingAlert.order_id == order.id, PendingAlert.order_version <= request.version
        )
    )
    db.session.commit()


@shared_task
def send_due_alerts() -> None:
    """Send each due alert. One that the gateway refuses is tried again after `RETRY_DELAY`."""
    process_batch(iter(_take_due_alert, None), _send_alert)


def _take_due_alert() -> PendingAlert | None:
    """Delete an alert before its SMS is sent, so that no other worker sends it too."""
    alert = db.session.scalar(
        select(PendingAlert)
        .where(PendingAlert.due_at <= get_current_time())
        .order_by(PendingAlert.due_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if alert:
        db.session.delete(alert)
    db.session.commit()
    return alert


def _send_alert(alert: PendingAlert) -> None:
    order = db.session.get_one(Order, alert.order_id, populate_existing=True)
    customer = db.session.get_one(Customer, order.customer_id, populate_existing=True)
    phone = find_alert_phone(customer)
    db.session.commit()
    is_recent = get_current_time() < alert.created_at + ALERT_LIFETIME
    if phone and is_recent and order.status is alert.status:
        try:
            send_sms(phone, ALERT_TEXTS[alert.status].translate(customer.language))
        except SmsUnavailableError:
            _postpone_alert(alert)
            raise


def _postpone_alert(alert: PendingAlert) -> None:
    make_transient(alert)
    alert.due_at = get_current_time() + RETRY_DELAY
    db.session.add(alert)
    db.session.commit()
