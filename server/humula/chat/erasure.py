from uuid import UUID

from sqlalchemy import delete, select

from humula.chat.models import ChatMessage
from humula.core.database import db
from humula.orders.models import Order


def erase_customer_data(customer_id: UUID) -> None:
    """Delete both sides of the customer's chats. The caller commits."""
    order_ids = select(Order.id).where(Order.customer_id == customer_id)
    db.session.execute(delete(ChatMessage).where(ChatMessage.order_id.in_(order_ids)))
