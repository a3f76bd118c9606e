from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field

from humula.core.schemas import Schema, Text
from humula.payments.failures import translate_failure
from humula.payments.models import Payment, PaymentStatus


class IdempotencyHeaders(Schema):
    idempotency_key: str = Field(
        alias="Idempotency-Key",
        pattern=r"^[A-Za-z0-9_.:-]{1,100}$",
        description="One per attempt. Repeating it returns the first result and moves no money.",
    )


class NewCardSource(Schema):
    type: Literal["new_card"]
    token: Annotated[Text, Field(min_length=1, max_length=200, repr=False)]
    save: bool = False


class SavedCardSource(Schema):
    type: Literal["saved_card"]
    card_id: UUID


class ApplePaySource(Schema):
    type: Literal["apple_pay"]
    payment_data: Annotated[Text, Field(min_length=1, max_length=16_000, repr=False)]


PaymentSource = NewCardSource | SavedCardSource | ApplePaySource


class PaymentResult(Schema):
    """A decline has the status `failed`; `requires_action` asks for 3-D Secure."""

    id: UUID
    status: PaymentStatus
    amount_halalas: int
    verification_url: str | None
    failure_message: str | None

    @classmethod
    def from_payment(cls, payment: Payment) -> Self:
        # A hold that only awaits its release pays for nothing.
        is_released = payment.status is PaymentStatus.AUTHORIZED and payment.release_requested
        return cls(
            id=payment.id,
            status=PaymentStatus.RELEASED if is_released else payment.status,
            amount_halalas=payment.amount_halalas,
            verification_url=payment.verification_url,
            failure_message=translate_failure(payment.failure_code, payment.failure_message),
        )


class PaymentConfig(Schema):
    """The provider's public settings, with which the app collects a card or Apple Pay data."""

    tokenizer_url: str
    publishable_key: str
    apple_pay_merchant_id: str | None


class SavedCardSummary(Schema):
    id: UUID
    brand: str
    last4: str


class SavedCardList(Schema):
    items: list[SavedCardSummary]
