"""Who may see an order. Anyone else gets 404, which does not reveal that it exists."""

from uuid import UUID

from sqlalchemy import Select, bindparam, select

from humula.core.database import db
from humula.core.errors import NotFoundError
from humula.orders.models import Order

_ORDER = select(Order).where(Order.id == bindparam("order_id"))
CUSTOMER_ORDER = _ORDER.where(Order.customer_id == bindparam("party_id"))
DRIVER_ORDER = _ORDER.where(Order.driver_id == bindparam("party_id"))


def get_customer_order(customer_id: UUID, order_id: UUID) -> Order:
    return get_party_order(CUSTOMER_ORDER, customer_id, order_id)


def get_driver_order(driver_id: UUID, order_id: UUID) -> Order:
    return get_party_order(DRIVER_ORDER, driver_id, order_id)


def get_party_order(statement: Select[Order], party_id: UUID, order_id: UUID) -> Order:
    """Run `CUSTOMER_ORDER` or `DRIVER_ORDER`, to which the caller may have added load options."""
    order = db.session.scalar(statement, {"party_id": party_id, "order_id": order_id})
    if order is None:
        raise NotFoundError
    return order
