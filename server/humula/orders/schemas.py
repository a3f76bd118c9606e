from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from humula.core.geo import Place
from humula.core.schemas import Schema, Text
from humula.drivers.plates import PlateParts
from humula.orders.models import OrderPaymentStatus, PaymentMethod
from humula.orders.status import OrderStatus
from humula.payments.schemas import PaymentResult, PaymentSource
from humula.photos.schemas import PhotoIds
from humula.pricing.schemas import CountedItem, ItemCounts, LoaderCount, Price
from humula.ratings.schemas import OrderRating
from humula.routing.schemas import Route
from humula.vehicles.models import VehicleCode

ExpectedAmount = Annotated[int, Field(ge=0, le=1_000_000_000)]


class OrderRequest(Schema):
    pickup: Place
    dropoff: Place
    vehicle_code: VehicleCode
    payment_method: PaymentMethod
    expected_total_halalas: ExpectedAmount = Field(description="The total that the customer saw.")
    item_description: Annotated[Text, Field(max_length=500)] | None = None
    item_counts: ItemCounts = Field(default_factory=dict)
    photo_ids: PhotoIds = Field(default_factory=list)
    loader_count: LoaderCount = 0
    delivery_code_required: bool = False


class CancellationRequest(Schema):
    expected_fee_halalas: ExpectedAmount = Field(description="The fee that the customer saw.")
    reason: Annotated[Text, Field(max_length=200)] | None = None


class OrderReference(Schema):
    order_id: UUID


class WalletSource(Schema):
    """Only for a delivered order whose capture was refused."""

    type: Literal["wallet"]


class AuthorizationRequest(OrderReference):
    source: PaymentSource | WalletSource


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
    rating: OrderRating | None
    rating_prompted: bool


class OrderPage(Schema):
    items: list[OrderSummary]
    next_cursor: str | None


class OrderDriver(Schema):
    id: UUID
    full_name: str
    photo_url: str | None
    verified: bool
    plate: str
    plate_parts: PlateParts | None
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

    idempotency_key: str | None = Field(description="The key that created the order.")
    route: Route
    price: Price
    payment_method: PaymentMethod
    card_brand: str | None
    card_last4: str | None
    refunded_halalas: int
    driver: OrderDriver | None
    timeline: list[TimelineEntry]
    items: list[CountedItem]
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


class AuthorizationResult(Schema):
    order: OrderDetail
    payment: PaymentResult | None = Field(description="Null when the wallet paid.")
