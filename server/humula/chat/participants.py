"""Who takes part in a chat, and which of its messages they can read."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement
from sqlalchemy.orm import load_only

from humula.chat.models import ChatMessage, ChatRole
from humula.orders.access import CUSTOMER_ORDER, DRIVER_ORDER, get_party_order
from humula.orders.models import Order

_ORDER_COLUMNS = load_only(Order.customer_id, Order.driver_id, Order.ended_at)
_ORDER_BY_ROLE = {
    ChatRole.CUSTOMER: CUSTOMER_ORDER.options(_ORDER_COLUMNS),
    ChatRole.DRIVER: DRIVER_ORDER.options(_ORDER_COLUMNS),
}


@dataclass(frozen=True)
class Participant:
    role: ChatRole
    id: UUID

    def get_order(self, order_id: UUID) -> Order:
        return get_party_order(_ORDER_BY_ROLE[self.role], self.id, order_id)

    def build_message_filter(self, order: Order) -> ColumnElement[bool]:
        return build_readable_filter(self.role, self.id, order.id)


def build_readable_filter(
    role: ChatRole, reader_id: UUID | BindParameter[UUID], order_id: UUID | BindParameter[UUID]
) -> ColumnElement[bool]:
    """Select the whole chat for the customer, and only their own part of it for a driver."""
    is_of_order = ChatMessage.order_id == order_id
    if role is ChatRole.CUSTOMER:
        return is_of_order
    return is_of_order & (ChatMessage.driver_id == reader_id)
