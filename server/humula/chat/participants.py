"""Who takes part in a chat, and which of its messages they can read."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement

from humula.chat.models import ChatMessage, ChatRole
from humula.orders.access import get_customer_order, get_driver_order
from humula.orders.models import Order


@dataclass(frozen=True)
class Participant:
    role: ChatRole
    id: UUID

    def get_order(self, order_id: UUID) -> Order:
        if self.role is ChatRole.CUSTOMER:
            return get_customer_order(self.id, order_id)
        return get_driver_order(self.id, order_id)

    def build_message_filter(self, order: Order) -> ColumnElement[bool]:
        """Select the whole chat for the customer, and only their own part of it for a driver."""
        is_of_order = ChatMessage.order_id == order.id
        if self.role is ChatRole.CUSTOMER:
            return is_of_order
        return is_of_order & (ChatMessage.driver_id == self.id)
