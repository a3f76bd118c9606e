from datetime import datetime
from uuid import UUID

from pydantic import Field

from humula.core.schemas import Schema
from humula.payments.models import SourceType
from humula.payments.schemas import PaymentResult, PaymentSource
from humula.vehicles.models import VehicleCode
from humula.wallet.models import TransactionStatus, TransactionType


class WalletSummary(Schema):
    balance_halalas: int
    pending_top_up_halalas: int
    min_top_up_halalas: int
    max_top_up_halalas: int
    cap_halalas: int


class TopUpRequest(Schema):
    # The service applies the limits, so that its refusal can name them.
    amount_halalas: int = Field(ge=0, le=1_000_000_000, strict=True)
    source: PaymentSource


class TopUpResult(Schema):
    payment: PaymentResult
    repeated: bool = Field(description="An earlier request with this key started the top-up.")


class WalletEntry(Schema):
    id: UUID
    type: TransactionType
    status: TransactionStatus
    amount_halalas: int
    order_id: UUID | None
    vehicle_code: VehicleCode | None
    created_at: datetime
    source_type: SourceType | None
    card_brand: str | None
    card_last4: str | None
    failure_message: str | None


class WalletEntryPage(Schema):
    items: list[WalletEntry]
    next_cursor: str | None


class BalanceRefundResult(Schema):
    refunded_halalas: int
    pending_halalas: int = Field(description="Debited, and not confirmed by the provider yet.")
    balance_halalas: int = Field(description="What the provider cannot refund; support pays it.")
