"""Gives an order to a driver, and takes it back. Locks go customer, order, driver."""

from uuid import UUID

from humula.core.database import db, lock_row
from humula.core.errors import NotFoundError
from humula.dispatch.errors import DriverBusyError, DriverUnavailableError, OfferUnavailableError
from humula.dispatch.offers import find_active_order, select_acceptable_orders
from humula.drivers.errors import DriverNotVerifiedError
from humula.drivers.models import Driver
from humula.drivers.positions import delete_position
from humula.orders.access import get_driver_order
from humula.orders.locking import lock_order
from humula.orders.models import Order
from humula.orders.status import DRIVER_ACTIVE_STATUSES, INTERNAL_STATUSES, OrderStatus
from humula.orders.transitions import change_status


def set_availability(driver: Driver, available: bool) -> None:
    """An unavailable driver gets no offers, and still finishes the order that they have."""
    driver.available = available
    is_idle = find_active_order(driver) is None
    db.session.commit()
    if is_idle and not available:
        delete_position(driver.id)


def accept_order(driver_id: UUID, order_id: UUID) -> Order:
    """Assign the order to the driver. Repeating a successful call changes nothing."""
    order = lock_order(order_id)
    if order.status in INTERNAL_STATUSES:
        raise NotFoundError
    if order.driver_id != driver_id or order.status not in DRIVER_ACTIVE_STATUSES:
        driver = lock_row(Driver, driver_id)
        _check_assignment(driver, order)
        change_status(order, OrderStatus.ASSIGNED, driver)
    db.session.commit()
    return order


def withdraw_from_order(driver_id: UUID, order_id: UUID) -> Order:
    order = lock_driver_order(driver_id, order_id)
    change_status(order, OrderStatus.SEARCHING)
    db.session.commit()
    return order


def lock_driver_order(driver_id: UUID, order_id: UUID) -> Order:
    """Check ownership under the lock, since the order can go to another driver until then."""
    order = lock_order(order_id)
    return get_driver_order(driver_id, order.id)


def _check_assignment(driver: Driver, order: Order) -> None:
    if not driver.verified:
        raise DriverNotVerifiedError
    if not driver.available:
        raise DriverUnavailableError
    if find_active_order(driver):
        raise DriverBusyError
    if db.session.scalar(select_acceptable_orders(driver).where(Order.id == order.id)) is None:
        raise OfferUnavailableError
