from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    ForeignKey,
    Index,
    Text,
    UniqueConstraint,
    column,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from humula.core.database import Base, CreationTime, UuidPrimaryKey
from humula.core.geo import Place
from humula.customers.models import Customer
from humula.drivers.models import Driver
from humula.orders.status import (
    CUSTOMER_ACTIVE_STATUSES,
    DRIVER_ACTIVE_STATUSES,
    UNDELIVERED_STATUSES,
    OrderStatus,
)
from humula.ratings.models import Rating
from humula.vehicles.models import VehicleCode, VehicleType


class PaymentMethod(StrEnum):
    WALLET = "wallet"
    CARD = "card"
    APPLE_PAY = "applepay"


class OrderPaymentStatus(StrEnum):
    PENDING = "pending"
    HELD = "held"
    CAPTURED = "captured"
    REFUNDED = "refunded"
    FAILED = "failed"


class Order(Base):
    __tablename__ = "orders"
    __table_args__ = (
        Index(None, "customer_id", "created_at", "id"),
        UniqueConstraint("customer_id", "idempotency_key"),
        Index(
            "ix_orders_pending_payment",
            "created_at",
            postgresql_where=column("status", Text) == OrderStatus.PENDING_PAYMENT,
        ),
        Index(
            "ix_orders_search_deadline",
            "search_expires_at",
            postgresql_where=column("status", Text) == OrderStatus.SEARCHING,
        ),
        Index(
            "uq_orders_active_customer",
            "customer_id",
            unique=True,
            postgresql_where=column("status", Text).in_(CUSTOMER_ACTIVE_STATUSES),
        ),
        Index(
            "uq_orders_active_driver",
            "driver_id",
            unique=True,
            postgresql_where=column("status", Text).in_(DRIVER_ACTIVE_STATUSES),
        ),
        CheckConstraint(
            "quoted_halalas = base_fare_halalas + distance_fare_halalas"
            " + minimum_fare_supplement_halalas + loader_fee_halalas"
            " AND total_halalas = quoted_halalas + vat_halalas",
            name="price_sum",
        ),
        CheckConstraint("cancel_fee_halalas BETWEEN 0 AND total_halalas", name="cancel_fee"),
        CheckConstraint(
            column("status", Text).not_in(DRIVER_ACTIVE_STATUSES)
            | column("driver_id").is_not(None),
            name="driver_assigned",
        ),
    )

    id: Mapped[UuidPrimaryKey]
    customer_id: Mapped[UUID] = mapped_column(ForeignKey(Customer.id))
    driver_id: Mapped[UUID | None] = mapped_column(ForeignKey(Driver.id), index=True)
    vehicle_code: Mapped[VehicleCode] = mapped_column(ForeignKey(VehicleType.code))
    status: Mapped[OrderStatus] = mapped_column(default=OrderStatus.PENDING_PAYMENT)
    # Increases with each change that the customer is told of, so the app can drop older events.
    version: Mapped[int] = mapped_column(default=0)
    # The key and the body of the request that created the order. Erased with the account.
    idempotency_key: Mapped[str | None]
    request_hash: Mapped[str | None]

    pickup_lat: Mapped[float]
    pickup_lng: Mapped[float]
    pickup_label: Mapped[str]
    pickup_note: Mapped[str | None]
    dropoff_lat: Mapped[float]
    dropoff_lng: Mapped[float]
    dropoff_label: Mapped[str]
    dropoff_note: Mapped[str | None]
    distance_meters: Mapped[int]
    duration_seconds: Mapped[int]
    distance_estimated: Mapped[bool]
    polyline: Mapped[str]

    item_description: Mapped[str | None]
    item_counts: Mapped[dict[str, int]] = mapped_column(JSONB, default=dict)
    loader_count: Mapped[int] = mapped_column(default=0)
    delivery_code: Mapped[str | None]
    delivery_code_attempt_count: Mapped[int] = mapped_column(default=0)

    billed_km: Mapped[int]
    base_fare_halalas: Mapped[int]
    distance_fare_halalas: Mapped[int]
    minimum_fare_supplement_halalas: Mapped[int]
    loader_fee_halalas: Mapped[int]
    quoted_halalas: Mapped[int]
    vat_halalas: Mapped[int]
    total_halalas: Mapped[int]
    payment_method: Mapped[PaymentMethod]
    payment_status: Mapped[OrderPaymentStatus] = mapped_column(default=OrderPaymentStatus.PENDING)
    # The hold that pays for the order. No foreign key, because `payments` refers to this table.
    payment_id: Mapped[UUID | None]
    card_brand: Mapped[str | None]
    card_last4: Mapped[str | None]
    cancel_reason: Mapped[str | None]
    cancel_fee_halalas: Mapped[int] = mapped_column(default=0)

    created_at: Mapped[CreationTime]
    search_expires_at: Mapped[datetime | None]
    assigned_at: Mapped[datetime | None]
    completed_at: Mapped[datetime | None]
    ended_at: Mapped[datetime | None]

    rating_prompted: Mapped[bool] = mapped_column(default=False)

    driver: Mapped[Driver | None] = relationship()
    rating: Mapped[Rating | None] = relationship(viewonly=True)
    timeline: Mapped[list["OrderStatusChange"]] = relationship(order_by="OrderStatusChange.id")

    @property
    def refunded_halalas(self) -> int:
        """The amount released or refunded: all but the fee of an order that was not delivered."""
        if self.status in UNDELIVERED_STATUSES:
            return self.total_halalas - self.cancel_fee_halalas
        return 0

    @property
    def pickup(self) -> Place:
        return Place(
            lat=self.pickup_lat, lng=self.pickup_lng, label=self.pickup_label, note=self.pickup_note
        )

    @property
    def dropoff(self) -> Place:
        return Place(
            lat=self.dropoff_lat,
            lng=self.dropoff_lng,
            label=self.dropoff_label,
            note=self.dropoff_note,
        )


class OrderStatusChange(Base):
    """One row of an order's timeline."""

    __tablename__ = "order_status_changes"

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    order_id: Mapped[UUID] = mapped_column(ForeignKey(Order.id), index=True)
    status: Mapped[OrderStatus]
    driver_id: Mapped[UUID | None] = mapped_column(ForeignKey(Driver.id))
    created_at: Mapped[CreationTime]
