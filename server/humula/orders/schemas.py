from datetime import datetime
from uuid import UUID

from humula.core.geo import Place
from humula.core.schemas import Schema
from humula.orders.models import OrderPaymentStatus, PaymentMethod
from humula.orders.status import OrderStatus
from humula.pricing.schemas import Price
from humula.vehicles.models import VehicleCode


class OrderSummary(Schema):
    id: UUID
    status: OrderStatus
    version: int
    vehicle_code: VehicleCode
    pickup: Place
    dropoff: Place
    item_description: str | None
    item_counts: dict[str, int]
    loader_count: int
    total_halalas: int
    cancel_fee_halalas: int
    payment_status: OrderPaymentStatus
    created_at: datetime
    completed_at: datetime | None


class OrderPage(Schema):
    items: list[OrderSummary]
    next_cursor: str | None


class OrderRoute(Schema):
    distance_meters: int
    duration_seconds: int
    polyline: str
    estimated: bool


class OrderDriver(Schema):
    id: UUID
    full_name: str
    photo_url: str | None
    verified: bool
    plate: str
    vehicle_model: str
    rating_avg: float | None


class TimelineEntry(Schema):
    status: OrderStatus
    created_at: datetime


class CancellationTerms(Schema):
    """Cancelling costs `fee_halalas` now, and `late_fee_halalas` after `free_until`."""

    fee_halalas: int
    late_fee_halalas: int
    free_until: datetime | None


class OrderDetail(OrderSummary):
    """`cancellation` is null when the customer cannot cancel. Deadlines go by `server_time`."""

    route: OrderRoute
    price: Price
    payment_method: PaymentMethod
    card_brand: str | None
    card_last4: str | None
    refunded_halalas: int
    driver: OrderDriver | None
    timeline: list[TimelineEntry]
    photo_ids: list[UUID]
    delivery_code: str | None
    cancellation: CancellationTerms | None
    cancel_reason: str | None
    search_expires_at: datetime | None
    assigned_at: datetime | None
    ended_at: datetime | None
    server_time: datetime


class ActiveOrder(Schema):
    order: OrderDetail | None
