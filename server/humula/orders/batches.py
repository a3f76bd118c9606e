"""Applies a deadline to the orders that have passed it."""

from collections.abc import Callable
from uuid import UUID

from sqlalchemy import ColumnElement, exists, func, literal, select

from humula.core.batches import process_batch
from humula.core.database import db
from humula.orders.locking import lock_order
from humula.orders.models import Order
from humula.orders.status import OrderStatus

BATCH_SIZE = 500


def change_overdue_orders(
    status: OrderStatus, is_overdue: ColumnElement[bool], change_order: Callable[[Order], None]
) -> None:
    """Call `change_order` for each order in `status` that is still overdue under its lock."""
    # Inlined, so that a prepared statement can use a partial index.
    condition = (Order.status == literal(status, literal_execute=True)) & is_overdue

    def change_overdue_order(order_id: UUID) -> None:
        order = lock_order(order_id)
        if db.session.scalar(select(exists().where(Order.id == order_id, condition))):
            change_order(order)

    statement = select(Order.id).where(condition).order_by(func.random()).limit(BATCH_SIZE)
    process_batch(db.session.scalars(statement).all(), change_overdue_order)
