"""Locks on orders.

Every transaction that changes an order, a payment or a wallet first locks the customer's row.
One lock order for all of them rules out deadlocks.
"""

from uuid import UUID

from humula.core.database import db, lock_row
from humula.core.errors import NotFoundError
from humula.customers.models import Customer
from humula.orders.access import get_customer_order
from humula.orders.models import Order


def lock_order(order_id: UUID) -> Order:
    order = db.session.get(Order, order_id)
    if order is None:
        raise NotFoundError
    lock_row(Customer, order.customer_id)
    return lock_row(Order, order_id)


def lock_customer_order(customer_id: UUID, order_id: UUID) -> Order:
    return lock_order(get_customer_order(customer_id, order_id).id)
