from datetime import timedelta
from uuid import UUID

from celery import shared_task
from sqlalchemy import ColumnElement, exists, select

from humula.chat.service import OPEN_DURATION_AFTER_ORDER
from humula.core.clock import get_current_time
from humula.core.database import db, run_after_commit
from humula.core.realtime import DRIVER_NAMESPACE, disconnect_driver, emit_event
from humula.dispatch.schemas import OfferEvent
from humula.drivers.models import Driver
from humula.drivers.positions import find_nearest_available_drivers
from humula.orders.batches import change_overdue_orders
from humula.orders.models import Order
from humula.orders.status import OrderStatus
from humula.orders.transitions import change_status, order_status_changed
from humula.tracking.models import DriverLocation

POSITION_TIMEOUT = timedelta(minutes=10)
NOTIFIED_DRIVER_COUNT = 20


@order_status_changed.connect
def _enqueue_offer(order: Order, **_: object) -> None:
    if order.status is OrderStatus.SEARCHING:
        order_id = str(order.id)
        run_after_commit(lambda: announce_offer.delay(order_id))


@shared_task
def announce_offer(order_id: str) -> None:
    """Prompt the nearest drivers to read their offers. Drivers also poll, so this may be lost."""
    order = db.session.get(Order, UUID(order_id))
    if order is None or order.status is not OrderStatus.SEARCHING:
        return
    drivers = find_nearest_available_drivers(
        order.pickup, order.vehicle_code, NOTIFIED_DRIVER_COUNT
    )
    for driver in drivers:
        emit_event(OfferEvent(order_id=order.id), DRIVER_NAMESPACE, driver.driver_id)


@shared_task
def release_unreachable_drivers() -> None:
    """Search again for each order whose driver fell silent or was unverified before the pickup."""
    _disconnect_unverified_drivers()
    change_overdue_orders(
        OrderStatus.ASSIGNED,
        _build_unreachable_condition(),
        lambda order: change_status(order, OrderStatus.SEARCHING),
    )


def _build_unreachable_condition() -> ColumnElement[bool]:
    """Read the history, not the latest positions, so that emptying Redis affects no order."""
    cutoff = get_current_time() - POSITION_TIMEOUT
    has_recent_position = exists().where(
        DriverLocation.order_id == Order.id, DriverLocation.recorded_at > cutoff
    )
    is_silent = (Order.assigned_at <= cutoff) & ~has_recent_position
    return is_silent | Order.driver.has(~Driver.verified)


def _disconnect_unverified_drivers() -> None:
    """Close the sockets that could still receive an order's events or messages."""
    cutoff = get_current_time() - OPEN_DURATION_AFTER_ORDER
    has_open_chat = exists().where(
        Order.driver_id == Driver.id, Order.ended_at.is_(None) | (Order.ended_at > cutoff)
    )
    statement = select(Driver.id).where(~Driver.verified, has_open_chat)
    for driver_id in db.session.scalars(statement).all():
        disconnect_driver(driver_id)
