from uuid import UUID

from sqlalchemy import update

from humula.core.database import db
from humula.orders.confirmation import abandon_pending_orders
from humula.orders.models import Order


def erase_customer_data(customer_id: UUID) -> None:
    """Anonymise the customer's orders. Statuses, times, distances and amounts stay."""
    abandon_pending_orders(customer_id)
    db.session.execute(
        update(Order)
        .where(Order.customer_id == customer_id)
        .values(
            idempotency_key=None,
            request_hash=None,
            pickup_lat=0,
            pickup_lng=0,
            pickup_label="",
            pickup_note=None,
            dropoff_lat=0,
            dropoff_lng=0,
            dropoff_label="",
            dropoff_note=None,
            polyline="",
            item_description=None,
            item_counts={},
            delivery_code=None,
            card_brand=None,
            card_last4=None,
            cancel_reason=None,
        )
    )
