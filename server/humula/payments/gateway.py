"""What Humula needs of a payment provider. docs/payments.md states the contract."""

from collections.abc import Iterator
from dataclasses import dataclass, field
from datetime import datetime
from enum import StrEnum
from typing import Protocol, cast
from uuid import UUID

from flask import current_app
from pydantic import Field
from werkzeug.datastructures import Headers

from humula.core.schemas import Schema

MIN_AMOUNT_HALALAS = 100


class GatewayUnavailableError(Exception):
    """No usable reply arrived, so the provider may or may not have applied the request."""


class GatewayRefusedError(Exception):
    """The provider did not apply the request, and repeating it would not help."""

    def __init__(self, code: str, message: str) -> None:
        super().__init__(f"The payment provider refused the request with code {code}")
        self.code = code
        self.message = message


class InvalidWebhookError(Exception):
    """The webhook's signature or body is invalid."""


class GatewaySourceType(StrEnum):
    CARD_TOKEN = "card_token"
    SAVED_CARD = "saved_card"
    APPLE_PAY = "apple_pay"


@dataclass(frozen=True)
class GatewaySource:
    type: GatewaySourceType
    credential: str = field(repr=False)
    save_card: bool = False


class GatewayStatus(StrEnum):
    REQUIRES_ACTION = "requires_action"
    AUTHORIZED = "authorized"
    CAPTURED = "captured"
    VOIDED = "voided"
    FAILED = "failed"


class GatewayCard(Schema):
    brand: str
    last4: str
    # Equal for all payments with one card number.
    fingerprint: str
    saved_token: str | None = Field(default=None, repr=False)


class GatewayPayment(Schema):
    id: UUID
    status: GatewayStatus
    amount_halalas: int
    captured_halalas: int
    refunded_halalas: int
    card: GatewayCard
    verification_url: str | None = None
    failure_code: str | None = None
    failure_message: str | None = None


class PaymentGateway(Protocol):
    """Each method that calls the provider can raise `GatewayUnavailableError`."""

    def create_payment(
        self, payment_id: UUID, amount_halalas: int, source: GatewaySource, *, capture: bool
    ) -> GatewayPayment:
        """Charge `source`, or only hold the amount. A repeated id returns the first payment."""

    def fetch_payment(self, payment_id: UUID) -> GatewayPayment | None:
        """Return the payment's current state, or None if the provider does not know the id."""

    def list_payments(self, created_since: datetime | None) -> Iterator[GatewayPayment]:
        """Yield the merchant's payments, for the audit."""

    def capture_payment(self, payment_id: UUID, amount_halalas: int) -> GatewayPayment:
        """Take `amount_halalas` from a hold and release the remainder."""

    def void_payment(self, payment_id: UUID) -> GatewayPayment:
        """Release a hold, also an expired one. Never reverses a capture."""

    def refund_payment(self, payment_id: UUID, amount_halalas: int) -> GatewayPayment:
        """Return captured money. A payment can be refunded once."""

    def delete_card(self, saved_token: str) -> None:
        """Make a saved card unusable. Deleting an unknown card succeeds."""

    def read_webhook(self, body: bytes, headers: Headers) -> UUID:
        """Return the id of the payment that changed, or raise `InvalidWebhookError`."""


def get_gateway() -> PaymentGateway:
    return cast(PaymentGateway, current_app.extensions["payment_gateway"])
