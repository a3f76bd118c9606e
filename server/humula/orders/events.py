from uuid import UUID

from humula.core.realtime import ServerEvent
from humula.orders.status import OrderStatus


class OrderStatusEvent(ServerEvent):
    """An order changed. `status` equals `previous_status` if only its payment did."""

    event_name = "order:status"

    order_id: UUID
    status: OrderStatus
    previous_status: OrderStatus
    version: int
