from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from humula.core.database import Base, CreationTime, UuidPrimaryKey
from humula.customers.models import Customer


class PaymentStatus(StrEnum):
    PENDING = "pending"
    REQUIRES_ACTION = "requires_action"
    FAILED = "failed"
    AUTHORIZED = "authorized"
    CAPTURED = "captured"
    RELEASED = "released"
    # The provider refused the capture permanently, and the hold has ended.
    CAPTURE_FAILED = "capture_failed"


class RefundStatus(StrEnum):
    PENDING = "pending"
    SUCCEEDED = "succeeded"
    FAILED = "failed"


class SourceType(StrEnum):
    NEW_CARD = "new_card"
    SAVED_CARD = "saved_card"
    APPLE_PAY = "apple_pay"


UNDECIDED_STATUSES = (PaymentStatus.PENDING, PaymentStatus.REQUIRES_ACTION)

# Literal SQL, so that PostgreSQL matches a query with the partial index.
IS_UNSETTLED = text(
    "(status IN ('pending', 'requires_action') OR refund_status = 'pending' OR (status ="
    " 'authorized' AND (release_requested OR requested_capture_halalas IS NOT NULL)))"
)


class Payment(Base):
    """One attempt to take money from a card. Without `order_id` it is a wallet top-up."""

    __tablename__ = "payments"
    __table_args__ = (
        UniqueConstraint("customer_id", "idempotency_key"),
        Index("ix_payments_unsettled", "settlement_attempted_at", postgresql_where=IS_UNSETTLED),
        Index(
            "uq_payments_live_order",
            "order_id",
            unique=True,
            postgresql_where=text(
                "status IN ('pending', 'requires_action', 'authorized', 'captured')"
                " AND NOT release_requested"
            ),
        ),
        CheckConstraint("amount_halalas > 0", name="amount"),
        CheckConstraint("captured_halalas BETWEEN 0 AND amount_halalas", name="captured"),
        CheckConstraint("refund_halalas BETWEEN 0 AND captured_halalas", name="refund"),
        CheckConstraint(
            "requested_capture_halalas BETWEEN 1 AND amount_halalas", name="requested_capture"
        ),
        CheckConstraint(
            "NOT (release_requested AND requested_capture_halalas IS NOT NULL)", name="one_intent"
        ),
    )

    # Also the payment's id at the provider, and so its idempotency key there.
    id: Mapped[UuidPrimaryKey]
    customer_id: Mapped[UUID] = mapped_column(ForeignKey(Customer.id))
    order_id: Mapped[UUID | None] = mapped_column(ForeignKey("orders.id"), index=True)
    idempotency_key: Mapped[str]
    source_type: Mapped[SourceType]
    # No foreign key: the payment outlives the card.
    saved_card_id: Mapped[UUID | None]
    amount_halalas: Mapped[int]

    status: Mapped[PaymentStatus] = mapped_column(default=PaymentStatus.PENDING)
    captured_halalas: Mapped[int] = mapped_column(default=0)
    verification_url: Mapped[str | None]
    failure_code: Mapped[str | None]
    failure_message: Mapped[str | None]
    card_brand: Mapped[str | None]
    card_last4: Mapped[str | None]

    # What settlement still has to ask of the provider.
    requested_capture_halalas: Mapped[int | None]
    release_requested: Mapped[bool] = mapped_column(default=False)
    refund_halalas: Mapped[int] = mapped_column(default=0)
    refund_status: Mapped[RefundStatus | None]

    created_at: Mapped[CreationTime]
    # When the payment was created, or its latest capture, release or refund was requested.
    unsettled_since: Mapped[CreationTime]
    settlement_attempted_at: Mapped[CreationTime]


class SavedCard(Base):
    """A card that the provider stores. The row is removed once the provider has deleted it."""

    __tablename__ = "saved_cards"
    __table_args__ = (
        Index("ix_saved_cards_deleted", "deleted_at", postgresql_where=text("deleted_at NOTNULL")),
    )

    id: Mapped[UuidPrimaryKey]
    customer_id: Mapped[UUID] = mapped_column(ForeignKey(Customer.id), index=True)
    brand: Mapped[str]
    last4: Mapped[str]
    fingerprint: Mapped[str]
    provider_token: Mapped[str]
    created_at: Mapped[CreationTime]
    deleted_at: Mapped[datetime | None]
