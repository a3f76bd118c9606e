from uuid import UUID

from pydantic import Field

from humula.core.schemas import Schema
from humula.orders.status import OrderStatus


class BlockingOrder(Schema):
    id: UUID
    status: OrderStatus


class DeletionBlockers(Schema):
    active_order: BlockingOrder | None
    has_pending_payment: bool = Field(description="A top-up or a refund is unconfirmed.")
    balance_halalas: int
