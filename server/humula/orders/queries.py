"""A customer's orders as the app shows them. Each read is at most two indexed queries."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import joinedload, load_only

from humula.core.clock import get_current_time
from humula.core.database import db
from humula.core.errors import NotFoundError
from humula.core.pagination import PageQuery, fetch_page
from humula.orders import cancellation_fee
from humula.orders.models import Order
from humula.orders.schemas import (
    CancellationTerms,
    OrderDetail,
    OrderPage,
    OrderSummary,
)
from humula.orders.status import CUSTOMER_ACTIVE_STATUSES, INTERNAL_STATUSES
from humula.photos.service import list_photo_ids
from humula.pricing.catalog import describe_items
from humula.pricing.schemas import Price
from humula.routing.schemas import Route

_CUSTOMER_ORDERS = (
    select(Order)
    .where(Order.customer_id == bindparam("customer_id"))
    .options(joinedload(Order.driver), joinedload(Order.rating), joinedload(Order.timeline))
    .execution_options(populate_existing=True)
)
_ORDER_BY_ID = _CUSTOMER_ORDERS.where(Order.id == bindparam("order_id"))
# A prepared statement can use the partial index only if the statuses are literals.
_ACTIVE_ORDER = _CUSTOMER_ORDERS.where(
    Order.status.in_(bindparam("statuses", CUSTOMER_ACTIVE_STATUSES, literal_execute=True))
)
# More than half of the columns, among them the long polyline, serve only the detail.
_SUMMARY_COLUMNS = [
    getattr(Order, column.name)
    for column in Order.__table__.columns
    if column.name in OrderSummary.model_fields or column.name.startswith(("pickup_", "dropoff_"))
]
_SUMMARIES = (
    select(Order)
    .where(Order.status.not_in(INTERNAL_STATUSES))
    .options(load_only(*_SUMMARY_COLUMNS), joinedload(Order.rating))
)


def list_orders(customer_id: UUID, query: PageQuery) -> OrderPage:
    """List newest first. No order is created while one is active, so that one comes first."""
    statement = _SUMMARIES.where(Order.customer_id == customer_id)
    orders, next_cursor = fetch_page(statement, Order.created_at, Order.id, query)
    return OrderPage(items=list(map(OrderSummary.model_validate, orders)), next_cursor=next_cursor)


def find_active_order(customer_id: UUID) -> Order | None:
    return db.session.scalars(_ACTIVE_ORDER, {"customer_id": customer_id}).unique().one_or_none()


def get_order_detail(customer_id: UUID, order_id: UUID) -> OrderDetail:
    parameters = {"customer_id": customer_id, "order_id": order_id}
    order = db.session.scalars(_ORDER_BY_ID, parameters).unique().one_or_none()
    if order is None:
        raise NotFoundError
    return build_order_detail(order)


def build_order_detail(order: Order) -> OrderDetail:
    now = get_current_time()
    derived_fields = {
        "route": Route(
            distance_meters=order.distance_meters,
            duration_seconds=order.duration_seconds,
            polyline=order.polyline,
            estimated=order.distance_estimated,
        ),
        "price": Price.model_validate(order),
        "items": describe_items(order.item_counts),
        "photo_ids": list_photo_ids(order.id),
        "cancellation": _build_cancellation_terms(order, now),
        "server_time": now,
    }
    stored_names = OrderDetail.model_fields.keys() - derived_fields.keys()
    return OrderDetail.model_validate(
        derived_fields | {name: getattr(order, name) for name in stored_names}
    )


def _build_cancellation_terms(order: Order, now: datetime) -> CancellationTerms | None:
    if order.status not in cancellation_fee.CUSTOMER_CANCELLABLE_STATUSES:
        return None
    return CancellationTerms(
        fee_halalas=cancellation_fee.calculate_cancellation_fee(order, now),
        late_fee_halalas=cancellation_fee.calculate_late_fee(order),
        free_until=cancellation_fee.calculate_fee_deadline(order),
    )
