"""Applies the deadlines that are stored with the orders."""

import logging
from collections.abc import Callable
from datetime import timedelta

from celery import shared_task
from sqlalchemy import ColumnElement, exists, literal, select

from humula.core.clock import get_current_time
from humula.core.database import db
from humula.orders.cancellation import expire_order
from humula.orders.confirmation import abandon_order
from humula.orders.locking import lock_order
from humula.orders.models import Order
from humula.orders.status import OrderStatus

PAYMENT_TIMEOUT = timedelta(minutes=20)
BATCH_SIZE = 500

logger = logging.getLogger(__name__)


@shared_task
def expire_overdue_searches() -> None:
    is_overdue = Order.search_expires_at <= get_current_time()
    _end_orders(_has_status(OrderStatus.SEARCHING) & is_overdue, expire_order)


@shared_task
def abandon_unpaid_orders() -> None:
    is_overdue = Order.created_at <= get_current_time() - PAYMENT_TIMEOUT
    _end_orders(_has_status(OrderStatus.PENDING_PAYMENT) & is_overdue, abandon_order)


def _has_status(status: OrderStatus) -> ColumnElement[bool]:
    # Inlined, so that a prepared statement can use the partial index.
    return Order.status == literal(status, literal_execute=True)


def _end_orders(condition: ColumnElement[bool], end_order: Callable[[Order], None]) -> None:
    """End each order that meets `condition` under its lock too, one transaction per order."""
    for order_id in db.session.scalars(select(Order.id).where(condition).limit(BATCH_SIZE)).all():
        try:
            order = lock_order(order_id)
            if db.session.scalar(select(exists().where(Order.id == order_id, condition))):
                end_order(order)
            db.session.commit()
        except Exception:
            db.session.rollback()
            logger.exception("%s failed for order %s", end_order.__name__, order_id)
    db.session.commit()
