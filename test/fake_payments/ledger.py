"""The provider's payments and the rules by which they change."""

import secrets
import time
from collections.abc import Callable
from dataclasses import dataclass, field
from datetime import datetime
from typing import Any

from test.fake_payments.cards import APPROVED_MADA, FAILURE_MESSAGES, Card, get_card

MIN_AMOUNT_HALALAS = 100
VERIFICATION_TIMEOUT_SECONDS = 15 * 60
# Test Apple Pay data is this prefix and a test card's number, or the prefix alone.
APPLE_PAY_PREFIX = "test-apple-pay:"


class RefusedError(Exception):
    def __init__(self, code: str, message: str, status_code: int = 400) -> None:
        super().__init__(message)
        self.code, self.message, self.status_code = code, message, status_code


@dataclass
class Payment:
    id: str
    amount_halalas: int
    card: Card
    capture: bool
    save_card: bool
    return_url: str
    status: str = "requires_action"
    captured_halalas: int = 0
    refunded_halalas: int = 0
    failure_code: str | None = None
    saved_token: str | None = None
    hold_expired: bool = False
    created_at: float = field(default_factory=time.time)

    def serialize(self, public_url: str) -> dict[str, Any]:
        requires_action = self.status == "requires_action"
        return {
            "id": self.id,
            "status": self.status,
            "amountHalalas": self.amount_halalas,
            "capturedHalalas": self.captured_halalas,
            "refundedHalalas": self.refunded_halalas,
            "card": {**self.card.serialize(), "savedToken": self.saved_token},
            "verificationUrl": f"{public_url}/verify/{self.id}" if requires_action else None,
            "failureCode": self.failure_code,
            "failureMessage": FAILURE_MESSAGES.get(self.failure_code or ""),
        }


@dataclass
class Ledger:
    on_change: Callable[[str], None]
    payments: dict[str, Payment] = field(default_factory=dict)
    card_tokens: dict[str, Card] = field(default_factory=dict)
    saved_cards: dict[str, Card] = field(default_factory=dict)

    def create_token(self, number: str) -> str:
        token = f"tok_{secrets.token_hex(12)}"
        self.card_tokens[token] = get_card(number)
        return token

    def create_payment(self, body: dict[str, Any]) -> Payment:
        if body["id"] in self.payments:
            return self.get_payment(body["id"])
        _validate_amount(body["amountHalalas"], maximum=10**9)
        source = body["source"]
        payment = self.payments[body["id"]] = Payment(
            id=body["id"],
            amount_halalas=body["amountHalalas"],
            card=self._read_source(source["type"], source["credential"]),
            capture=body["capture"],
            save_card=source["saveCard"],
            return_url=body["returnUrl"],
        )
        if not (payment.card.requires_verification and source["type"] == "card_token"):
            self._decide_payment(payment, payment.card.failure_code)
        return payment

    def get_payment(self, payment_id: str) -> Payment:
        payment = self.payments.get(payment_id)
        if payment is None:
            raise RefusedError("payment_not_found", f"No payment has the id {payment_id}", 404)
        if time.time() > payment.created_at + VERIFICATION_TIMEOUT_SECONDS:
            self.finish_verification(payment, "authentication_expired")
        return payment

    def list_payments(self, created_since: datetime | None) -> list[Payment]:
        start = created_since.timestamp() if created_since else 0
        return [payment for payment in self.payments.values() if payment.created_at >= start]

    def finish_verification(self, payment: Payment, failure_code: str | None) -> None:
        if payment.status == "requires_action":
            self._decide_payment(payment, failure_code or payment.card.failure_code)

    def capture_payment(self, payment: Payment, amount_halalas: int) -> None:
        _require_status(payment, "authorized")
        _validate_amount(amount_halalas, maximum=payment.amount_halalas)
        if payment.hold_expired:
            raise RefusedError("hold_expired", "The hold has expired")
        if payment.card.refuses_capture:
            raise RefusedError("declined", "The issuer refused the capture")
        payment.captured_halalas = amount_halalas
        self._change_status(payment, "captured")

    def void_payment(self, payment: Payment) -> None:
        _require_status(payment, "authorized")
        self._change_status(payment, "voided")

    def refund_payment(self, payment: Payment, amount_halalas: int) -> None:
        _require_status(payment, "captured")
        _validate_amount(amount_halalas, maximum=payment.captured_halalas)
        if payment.refunded_halalas:
            raise RefusedError("already_refunded", "A payment can be refunded once")
        payment.refunded_halalas = amount_halalas
        self.on_change(payment.id)

    def _read_source(self, source_type: str, credential: str) -> Card:
        if source_type == "card_token" and credential in self.card_tokens:
            return self.card_tokens.pop(credential)
        if source_type == "saved_card" and credential in self.saved_cards:
            return self.saved_cards[credential]
        if source_type == "apple_pay" and credential.startswith(APPLE_PAY_PREFIX):
            return get_card(credential.removeprefix(APPLE_PAY_PREFIX) or APPROVED_MADA)
        raise RefusedError("invalid_source", "This card cannot be used. Enter it again.")

    def _decide_payment(self, payment: Payment, failure_code: str | None) -> None:
        if failure_code:
            payment.failure_code = failure_code
            self._change_status(payment, "failed")
            return
        if payment.save_card:
            payment.saved_token = f"card_{secrets.token_hex(12)}"
            self.saved_cards[payment.saved_token] = payment.card
        payment.captured_halalas = payment.amount_halalas if payment.capture else 0
        self._change_status(payment, "captured" if payment.capture else "authorized")

    def _change_status(self, payment: Payment, status: str) -> None:
        payment.status = status
        self.on_change(payment.id)


def _require_status(payment: Payment, status: str) -> None:
    if payment.status != status:
        raise RefusedError("invalid_state", f"The payment is {payment.status}, not {status}")


def _validate_amount(amount_halalas: int, maximum: int) -> None:
    if not MIN_AMOUNT_HALALAS <= amount_halalas <= maximum:
        message = f"amountHalalas must be {MIN_AMOUNT_HALALAS} to {maximum}, got {amount_halalas}"
        raise RefusedError("invalid_amount", message)
