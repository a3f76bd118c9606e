"""The only place where an order's status changes."""

from datetime import timedelta
from uuid import UUID

from blinker import Signal

from humula.core.clock import get_current_time
from humula.core.database import db
from humula.core.realtime import emit_to_customer, emit_to_driver
from humula.drivers.models import Driver
from humula.orders.errors import InvalidTransitionError
from humula.orders.events import OrderStatusEvent
from humula.orders.models import Order, OrderStatusChange
from humula.orders.status import ENDED_STATUSES, INTERNAL_STATUSES, NEXT_STATUSES, OrderStatus

SEARCH_TIMEOUT = timedelta(minutes=10)

# Sent inside the transaction as `(order, previous_status=…, previous_driver_id=…)`, so that
# features that depend on orders can react without this package importing them.
order_status_changed = Signal()


def change_status(order: Order, status: OrderStatus, driver: Driver | None = None) -> None:
    """Move `order` to `status`; `driver` goes with `ASSIGNED`. The caller locks and commits."""
    previous_status, previous_driver_id = order.status, order.driver_id
    if status not in NEXT_STATUSES.get(previous_status, ()):
        raise InvalidTransitionError(status=previous_status, requested_status=status)

    now = get_current_time()
    if status is OrderStatus.SEARCHING:
        order.driver, order.assigned_at = None, None
        order.search_expires_at = now + SEARCH_TIMEOUT
    if status is OrderStatus.ASSIGNED:
        order.driver, order.assigned_at = driver, now
    if status is OrderStatus.COMPLETED:
        order.completed_at = now
    if status in ENDED_STATUSES:
        order.ended_at = now
    order.status = status
    db.session.flush()

    db.session.add(OrderStatusChange(order_id=order.id, status=status, driver_id=order.driver_id))
    db.session.expire(order, ["timeline"])
    _emit_change(order, previous_status, order.driver_id or previous_driver_id)
    order_status_changed.send(
        order, previous_status=previous_status, previous_driver_id=previous_driver_id
    )


def announce_update(order: Order) -> None:
    """Tell the customer of a change to a locked order that leaves its status as it is."""
    _emit_change(order, order.status, driver_id=None)


def _emit_change(order: Order, previous_status: OrderStatus, driver_id: UUID | None) -> None:
    order.version += 1
    if order.status in INTERNAL_STATUSES:
        return
    event = OrderStatusEvent(
        order_id=order.id,
        status=order.status,
        previous_status=previous_status,
        version=order.version,
    )
    emit_to_customer(order.customer_id, event)
    if driver_id is not None:
        emit_to_driver(driver_id, event)
