from uuid import UUID

from sqlalchemy import delete, select

from humula.core.database import db
from humula.orders.models import Order
from humula.tracking.models import DriverLocation


def erase_customer_data(customer_id: UUID) -> None:
    """Delete the drivers' tracks, which lead to the customer's addresses."""
    order_ids = select(Order.id).where(Order.customer_id == customer_id)
    db.session.execute(delete(DriverLocation).where(DriverLocation.order_id.in_(order_ids)))
