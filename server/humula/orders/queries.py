"""A customer's orders as the app shows them. Each read is one indexed query."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, func, select, text
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.orm import joinedload

from humula.core.clock import get_current_time
from humula.core.database import db
from humula.core.errors import NotFoundError
from humula.core.geo import Place
from humula.core.pagination import PageQuery, Paginator
from humula.orders import cancellation_fee
from humula.orders.models import Order, OrderStatusChange
from humula.orders.schemas import CancellationTerms, OrderDetail, OrderPage, OrderSummary
from humula.orders.status import CUSTOMER_ACTIVE_STATUSES, INTERNAL_STATUSES
from humula.photos.service import select_photo_ids
from humula.pricing.catalog import describe_items
from humula.pricing.schemas import Price
from humula.ratings.models import Rating
from humula.routing.schemas import Route

_IS_OF_CUSTOMER = Order.customer_id == bindparam("customer_id")
# A prepared statement can use the partial index only if the statuses are literals.
_IS_ACTIVE = Order.status.in_(bindparam("statuses", CUSTOMER_ACTIVE_STATUSES, literal_execute=True))
_ACTIVE_ORDER = select(Order).where(_IS_OF_CUSTOMER, _IS_ACTIVE)

# A join would repeat the whole order, with its polyline, for each row of the timeline.
_TIMELINE_ENTRY = func.json_build_object(
    text("'status'"), OrderStatusChange.status, text("'created_at'"), OrderStatusChange.created_at
)
_TIMELINE = select(func.json_agg(aggregate_order_by(_TIMELINE_ENTRY, OrderStatusChange.id))).where(
    OrderStatusChange.order_id == Order.id
)
_PHOTO_IDS = func.array(select_photo_ids(Order.id).scalar_subquery())
_DETAILS = (
    select(Order, _TIMELINE.scalar_subquery(), _PHOTO_IDS)
    .where(_IS_OF_CUSTOMER)
    .options(joinedload(Order.driver), joinedload(Order.rating))
    .execution_options(populate_existing=True)
)
_DETAIL_BY_ID = _DETAILS.where(Order.id == bindparam("order_id"))
_ACTIVE_DETAIL = _DETAILS.where(_IS_ACTIVE)

# The fields of `Place`, by the name of the column that holds each for a stop.
_STOP_COLUMNS = {
    stop: {field: f"{stop}_{field}" for field in Place.model_fields}
    for stop in ("pickup", "dropoff")
}
_SUMMARY_COLUMNS = [
    column
    for column in Order.__table__.columns
    if column.name in OrderSummary.model_fields or column.name.startswith(tuple(_STOP_COLUMNS))
]
_SUMMARIES = Paginator(
    select(*_SUMMARY_COLUMNS, Rating)
    .outerjoin_from(Order, Rating)
    .where(_IS_OF_CUSTOMER, *(Order.status != status for status in INTERNAL_STATUSES)),
    Order.created_at,
    Order.id,
)


def list_orders(customer_id: UUID, query: PageQuery) -> OrderPage:
    """List newest first. No order is created while one is active, so that one comes first."""
    rows, next_cursor = _SUMMARIES.fetch_page(query, customer_id=customer_id)
    for row in rows:
        row["rating"] = row["Rating"]
        for stop, columns in _STOP_COLUMNS.items():
            row[stop] = {field: row[column] for field, column in columns.items()}
    return OrderPage.model_validate({"items": rows, "next_cursor": next_cursor})


def find_active_order(customer_id: UUID) -> Order | None:
    return db.session.scalar(_ACTIVE_ORDER, {"customer_id": customer_id})


def find_active_order_detail(customer_id: UUID) -> OrderDetail | None:
    row = db.session.execute(_ACTIVE_DETAIL, {"customer_id": customer_id}).one_or_none()
    return _build_order_detail(*row) if row else None


def get_order_detail(customer_id: UUID, order_id: UUID) -> OrderDetail:
    parameters = {"customer_id": customer_id, "order_id": order_id}
    row = db.session.execute(_DETAIL_BY_ID, parameters).one_or_none()
    if row is None:
        raise NotFoundError
    return _build_order_detail(*row)


def _build_order_detail(
    order: Order, timeline: list[dict[str, Any]] | None, photo_ids: list[UUID]
) -> OrderDetail:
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
        "timeline": timeline or [],
        "photo_ids": photo_ids,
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
