"""Who may see an order. Anyone else gets 404, which does not reveal that it exists."""

from uuid import UUID

from humula.core.database import db
from humula.core.errors import NotFoundError
from humula.orders.models import Order


def get_customer_order(customer_id: UUID, order_id: UUID) -> Order:
    order = db.session.get(Order, order_id)
    if order is None or order.customer_id != customer_id:
        raise NotFoundError
    return order


def get_driver_order(driver_id: UUID, order_id: UUID) -> Order:
    order = db.session.get(Order, order_id)
    if order is None or order.driver_id != driver_id:
        raise NotFoundError
    return order
