"""Creates orders, once per idempotency key, and abandons those that are never paid for."""

import json
import secrets
import string
from hashlib import sha256
from uuid import UUID

from sqlalchemy import select

from humula.core.database import db
from humula.customers.locking import lock_undeleted_customer
from humula.orders.errors import ActiveOrderExistsError, PriceChangedError
from humula.orders.funds import release_undecided_payment
from humula.orders.models import Order, OrderPaymentStatus, PaymentMethod
from humula.orders.queries import find_active_order
from humula.orders.schemas import OrderRequest
from humula.orders.status import OrderStatus
from humula.orders.transitions import change_status
from humula.payments.errors import IdempotencyKeyReusedError
from humula.photos.service import attach_photos, detach_photos
from humula.pricing.schemas import PricedTrip
from humula.pricing.service import price_trip
from humula.wallet.service import debit_wallet

DELIVERY_CODE_LENGTH = 4


def confirm_order(customer_id: UUID, idempotency_key: str, request: OrderRequest) -> Order:
    # A retry must get its order back even if the trip can no longer be priced.
    if order := _find_repeated_order(customer_id, idempotency_key, request):
        return order
    trip = price_trip(request.pickup, request.dropoff, request.vehicle_code, request.loader_count)

    lock_undeleted_customer(customer_id)
    order = _find_repeated_order(customer_id, idempotency_key, request)
    if order is None:
        _validate_confirmation(customer_id, request, trip)
        abandon_pending_orders(customer_id)
        order = _create_order(customer_id, idempotency_key, request, trip)
    db.session.commit()
    return order


def abandon_pending_orders(customer_id: UUID) -> None:
    """The caller locks the customer and commits."""
    statement = select(Order).where(
        Order.customer_id == customer_id, Order.status == OrderStatus.PENDING_PAYMENT
    )
    for order in db.session.scalars(statement.execution_options(populate_existing=True)).all():
        abandon_order(order)


def abandon_order(order: Order) -> None:
    """Give up a locked order. A hold that still succeeds for it is released."""
    change_status(order, OrderStatus.ABANDONED)
    release_undecided_payment(order)
    detach_photos(order.id)


def _find_repeated_order(
    customer_id: UUID, idempotency_key: str, request: OrderRequest
) -> Order | None:
    statement = select(Order).where(
        Order.customer_id == customer_id, Order.idempotency_key == idempotency_key
    )
    order = db.session.scalar(statement)
    if order is not None and order.request_hash != _hash_request(request):
        raise IdempotencyKeyReusedError
    return order


def _hash_request(request: OrderRequest) -> str:
    return sha256(json.dumps(request.model_dump(mode="json"), sort_keys=True).encode()).hexdigest()


def _validate_confirmation(customer_id: UUID, request: OrderRequest, trip: PricedTrip) -> None:
    if active_order := find_active_order(customer_id):
        raise ActiveOrderExistsError(order_id=active_order.id)
    if trip.price.total_halalas != request.expected_total_halalas:
        raise PriceChangedError(route=trip.route, price=trip.price)


def _create_order(
    customer_id: UUID, idempotency_key: str, request: OrderRequest, trip: PricedTrip
) -> Order:
    order = _build_order(customer_id, idempotency_key, request, trip)
    db.session.add(order)
    db.session.flush()
    attach_photos(customer_id, request.photo_ids, order.id)
    if request.payment_method is PaymentMethod.WALLET:
        debit_wallet(customer_id, order.total_halalas, order.id)
        order.payment_status = OrderPaymentStatus.HELD
        change_status(order, OrderStatus.SEARCHING)
    return order


def _build_order(
    customer_id: UUID, idempotency_key: str, request: OrderRequest, trip: PricedTrip
) -> Order:
    return Order(
        customer_id=customer_id,
        idempotency_key=idempotency_key,
        request_hash=_hash_request(request),
        vehicle_code=request.vehicle_code,
        pickup_lat=request.pickup.lat,
        pickup_lng=request.pickup.lng,
        pickup_label=request.pickup.label,
        pickup_note=request.pickup.note or None,
        dropoff_lat=request.dropoff.lat,
        dropoff_lng=request.dropoff.lng,
        dropoff_label=request.dropoff.label,
        dropoff_note=request.dropoff.note or None,
        distance_meters=trip.route.distance_meters,
        duration_seconds=trip.route.duration_seconds,
        distance_estimated=trip.route.estimated,
        polyline=trip.route.polyline,
        item_description=request.item_description or None,
        item_counts=request.item_counts,
        loader_count=request.loader_count,
        delivery_code=_generate_delivery_code() if request.delivery_code_required else None,
        payment_method=request.payment_method,
        **trip.price.model_dump(by_alias=False),
    )


def _generate_delivery_code() -> str:
    return "".join(secrets.choice(string.digits) for _ in range(DELIVERY_CODE_LENGTH))
