"""Compares the payments in the database with the provider's, in both directions."""

from collections.abc import Iterator
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import exists, select, text
from tqdm import tqdm

from humula.core.database import db
from humula.payments.gateway import GatewayPayment, GatewayStatus, get_gateway
from humula.payments.models import IS_UNSETTLED, Payment, PaymentStatus, RefundStatus

_GATEWAY_STATUSES = {
    PaymentStatus.FAILED: GatewayStatus.FAILED,
    PaymentStatus.AUTHORIZED: GatewayStatus.AUTHORIZED,
    PaymentStatus.CAPTURED: GatewayStatus.CAPTURED,
    PaymentStatus.RELEASED: GatewayStatus.VOIDED,
    PaymentStatus.CAPTURE_FAILED: GatewayStatus.VOIDED,
}


class PaymentFacts(NamedTuple):
    status: GatewayStatus
    amount_halalas: int
    captured_halalas: int
    refunded_halalas: int

    def describe_facts(self) -> str:
        return (
            f"{self.status} (amount {self.amount_halalas}, captured {self.captured_halalas},"
            f" refunded {self.refunded_halalas})"
        )


def check_stored_payments(changed_since: datetime | None) -> Iterator[str]:
    statement = select(Payment.id).order_by(Payment.created_at)
    if changed_since is not None:
        statement = statement.where(Payment.unsettled_since >= changed_since)
    for payment_id in tqdm(db.session.scalars(statement).all(), unit="payment", disable=None):
        stored = _read_stored_facts(payment_id)
        if stored is None:
            continue
        remote = _fetch_provider_facts(payment_id, stored.amount_halalas)
        # The second read rules out a payment that changed during the call.
        if remote != stored and stored == _read_stored_facts(payment_id):
            yield (
                f"Payment {payment_id} is {stored.describe_facts()},"
                f" and at the provider {remote.describe_facts()}"
            )


def check_provider_payments(created_since: datetime | None) -> Iterator[str]:
    """Find money without a row, as a restored backup or a charge made elsewhere leaves it.

    A row is committed before its payment is sent, so a payment in progress has one.
    """
    for state in get_gateway().list_payments(created_since):
        keeps_money = (
            state.status is GatewayStatus.AUTHORIZED
            or state.captured_halalas > state.refunded_halalas
        )
        if keeps_money and not _is_stored(state.id):
            yield (
                f"Payment {state.id} is not in the database,"
                f" and at the provider {_convert_state(state).describe_facts()}"
            )


def _is_stored(payment_id: UUID) -> bool:
    is_stored = db.session.scalar(select(exists().where(Payment.id == payment_id)))
    db.session.commit()
    return bool(is_stored)


def _read_stored_facts(payment_id: UUID) -> PaymentFacts | None:
    """Return None while the payment is unsettled, since the provider can then be ahead."""
    statement = select(Payment).where(Payment.id == payment_id, text(f"{IS_UNSETTLED} IS NOT TRUE"))
    payment = db.session.scalar(statement.execution_options(populate_existing=True))
    db.session.commit()
    if payment is None:
        return None
    is_refunded = payment.refund_status is RefundStatus.SUCCEEDED
    return PaymentFacts(
        _GATEWAY_STATUSES[payment.status],
        payment.amount_halalas,
        payment.captured_halalas,
        payment.refund_halalas if is_refunded else 0,
    )


def _fetch_provider_facts(payment_id: UUID, amount_halalas: int) -> PaymentFacts:
    """A payment that the provider does not know took no money, like one that failed."""
    state = get_gateway().fetch_payment(payment_id)
    if state is None:
        return PaymentFacts(GatewayStatus.FAILED, amount_halalas, 0, 0)
    return _convert_state(state)


def _convert_state(state: GatewayPayment) -> PaymentFacts:
    return PaymentFacts(
        state.status, state.amount_halalas, state.captured_halalas, state.refunded_halalas
    )
