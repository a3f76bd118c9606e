from uuid import UUID

from sqlalchemy import delete, select

from humula.core.database import db
from humula.orders.models import Order
from humula.sharing.models import ShareLink


def erase_customer_data(customer_id: UUID) -> None:
    order_ids = select(Order.id).where(Order.customer_id == customer_id)
    db.session.execute(delete(ShareLink).where(ShareLink.order_id.in_(order_ids)))
