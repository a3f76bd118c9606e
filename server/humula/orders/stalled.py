"""Active orders that have stopped advancing, for operations to follow up."""

from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import Row, func, select

from humula.core.clock import get_current_time
from humula.core.database import db
from humula.orders.models import Order, OrderStatusChange
from humula.orders.status import CUSTOMER_ACTIVE_STATUSES


def list_stalled_orders(minimum_duration: timedelta) -> Sequence[Row[Order, datetime]]:
    """Return each order with the time of its last status change."""
    changed_at = func.max(OrderStatusChange.created_at)
    statement = (
        select(Order, changed_at)
        .join(Order.timeline)
        .where(Order.status.in_(CUSTOMER_ACTIVE_STATUSES))
        .group_by(Order.id)
        .having(changed_at <= get_current_time() - minimum_duration)
        .order_by(changed_at)
    )
    return db.session.execute(statement).all()
