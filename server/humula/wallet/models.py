from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from humula.core.database import Base, CreationTime, UuidPrimaryKey
from humula.customers.models import Customer
from humula.payments.models import Payment


class TransactionType(StrEnum):
    TOP_UP = "topup"
    PAYMENT = "payment"
    REFUND = "refund"


class TransactionStatus(StrEnum):
    PENDING = "pending"
    SUCCEEDED = "succeeded"
    FAILED = "failed"


class Wallet(Base):
    """Created by the first movement of money. The balance is the sum of succeeded transactions."""

    __tablename__ = "wallets"
    __table_args__ = (CheckConstraint("balance_halalas >= 0", name="balance"),)

    customer_id: Mapped[UUID] = mapped_column(ForeignKey(Customer.id), primary_key=True)
    balance_halalas: Mapped[int]


class WalletTransaction(Base):
    """A positive refund returns money to the wallet; a negative one pays the balance out."""

    __tablename__ = "wallet_transactions"
    __table_args__ = (
        Index(None, "customer_id", "created_at", "id"),
        Index(
            "ix_wallet_transactions_pending",
            "customer_id",
            postgresql_where=text("status = 'pending'"),
        ),
        # An order is paid once and refunded once.
        UniqueConstraint("order_id", "type"),
        # A payment has one top-up, one refund of it, and one reversal of that refund.
        Index(
            "uq_wallet_transactions_payment",
            "payment_id",
            "type",
            text("(amount_halalas > 0)"),
            unique=True,
        ),
        CheckConstraint(
            "CASE type WHEN 'topup' THEN amount_halalas > 0"
            " WHEN 'payment' THEN amount_halalas < 0 ELSE amount_halalas <> 0 END",
            name="amount_sign",
        ),
    )

    id: Mapped[UuidPrimaryKey]
    customer_id: Mapped[UUID] = mapped_column(ForeignKey(Customer.id))
    type: Mapped[TransactionType]
    amount_halalas: Mapped[int]
    status: Mapped[TransactionStatus]
    order_id: Mapped[UUID | None] = mapped_column(ForeignKey("orders.id"))
    # Also the reference at the provider.
    payment_id: Mapped[UUID | None] = mapped_column(ForeignKey(Payment.id))
    # The reference of a payout that support made outside the provider.
    manual_reference: Mapped[str | None]
    created_at: Mapped[CreationTime]
