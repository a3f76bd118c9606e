from uuid import UUID

from humula.core.schemas import Schema


class DeletionBlockers(Schema):
    active_order_id: UUID | None
    has_pending_top_up: bool
    has_pending_refund: bool
    balance_halalas: int
