"""Starts payments, and records what is to become of them.

A caller locks the customer, calls `find_repeated_payment` and otherwise `create_payment`, and
then `submit_payment`. The `request_*` functions join the caller's transaction, in which the
customer is locked and the payment was read after the lock.
"""

import logging
from uuid import UUID

from sqlalchemy import select

from humula.core.clock import get_current_time
from humula.core.database import db, run_after_commit
from humula.core.errors import NotFoundError
from humula.payments.cards import find_card
from humula.payments.errors import (
    CardUnavailableError,
    IdempotencyKeyReusedError,
    OrderAlreadyPaidError,
    PaymentUnconfirmedError,
)
from humula.payments.gateway import (
    GatewayRefusedError,
    GatewaySource,
    GatewaySourceType,
    GatewayUnavailableError,
    get_gateway,
)
from humula.payments.limits import limit_failed_payments
from humula.payments.models import (
    UNDECIDED_STATUSES,
    Payment,
    PaymentStatus,
    RefundStatus,
    SourceType,
)
from humula.payments.schemas import ApplePaySource, NewCardSource, PaymentSource, SavedCardSource
from humula.payments.settlement import (
    SUBMISSION_WINDOW,
    end_hold,
    settle_payment,
    settle_payment_later,
)
from humula.payments.transitions import record_failure, record_gateway_state

logger = logging.getLogger(__name__)


def find_repeated_payment(
    customer_id: UUID,
    idempotency_key: str,
    amount_halalas: int,
    source: PaymentSource,
    order_id: UUID | None = None,
) -> Payment | None:
    """Return the payment that `idempotency_key` created, or refuse a request that differs.

    A card token or Apple Pay data is not compared: the app stores neither, so its retry after a
    restart carries a new one. Refusing that retry would lead to a new key and a second charge.
    """
    payment = db.session.scalar(
        select(Payment)
        .where(Payment.customer_id == customer_id, Payment.idempotency_key == idempotency_key)
        .execution_options(populate_existing=True)
    )
    if payment is None:
        return None
    stored = (payment.amount_halalas, payment.order_id, payment.source_type, payment.saved_card_id)
    if stored != (amount_halalas, order_id, source.type, _get_saved_card_id(source)):
        raise IdempotencyKeyReusedError
    return payment


def create_payment(
    customer_id: UUID,
    idempotency_key: str,
    amount_halalas: int,
    source: PaymentSource,
    order_id: UUID | None = None,
) -> Payment:
    """Add a pending payment, which replaces the order's undecided attempts. No commit."""
    limit_failed_payments(customer_id)
    saved_card_id = _get_saved_card_id(source)
    if saved_card_id is not None and find_card(customer_id, saved_card_id) is None:
        raise CardUnavailableError
    if order_id is not None:
        _replace_earlier_attempts(order_id)
    payment = Payment(
        customer_id=customer_id,
        order_id=order_id,
        idempotency_key=idempotency_key,
        source_type=SourceType(source.type),
        saved_card_id=saved_card_id,
        amount_halalas=amount_halalas,
    )
    db.session.add(payment)
    db.session.flush()
    return payment


def submit_payment(payment: Payment, source: PaymentSource) -> None:
    """Commit, then send a new or repeated payment to the provider and record its answer.

    An order's payment is a hold, and a top-up is captured at once. Raises
    `PaymentUnconfirmedError` if the outcome is unknown.
    """
    gateway_source = _build_gateway_source(payment.customer_id, source)
    db.session.commit()
    if gateway_source is not None and _can_submit(payment):
        _send_payment(payment, gateway_source)
    elif payment.status in UNDECIDED_STATUSES:
        settle_payment(payment.id)
    if payment.status is PaymentStatus.PENDING:
        raise PaymentUnconfirmedError


def request_capture(payment: Payment, amount_halalas: int) -> None:
    """Have `amount_halalas` captured and the remainder released, unless the end is decided."""
    if payment.release_requested or payment.requested_capture_halalas is not None:
        return
    payment.requested_capture_halalas = amount_halalas
    _schedule_settlement(payment)


def request_release(payment: Payment) -> None:
    """Have the hold released, now or whenever it succeeds, unless its capture has begun."""
    is_held_without_capture = (
        payment.status is PaymentStatus.AUTHORIZED and payment.requested_capture_halalas is None
    )
    if payment.status in UNDECIDED_STATUSES or is_held_without_capture:
        payment.release_requested, payment.requested_capture_halalas = True, None
        _schedule_settlement(payment)


def request_refund(payment: Payment, amount_halalas: int) -> None:
    """Have `amount_halalas` of a captured payment refunded. A payment has one refund."""
    if payment.refund_status is not None:
        raise ValueError(f"Payment {payment.id} already has a {payment.refund_status} refund")
    payment.refund_halalas, payment.refund_status = amount_halalas, RefundStatus.PENDING
    _schedule_settlement(payment)


def list_order_payments(order_id: UUID) -> list[Payment]:
    """Return the order's attempts, oldest first, reread from the database."""
    db.session.flush()
    statement = select(Payment).where(Payment.order_id == order_id).order_by(Payment.created_at)
    return list(db.session.scalars(statement.execution_options(populate_existing=True)))


def find_live_payment(order_id: UUID) -> Payment | None:
    """Return the one attempt that is undecided, held or captured and is not being released."""
    live_statuses = (*UNDECIDED_STATUSES, PaymentStatus.AUTHORIZED, PaymentStatus.CAPTURED)
    for payment in list_order_payments(order_id):
        if payment.status in live_statuses and not payment.release_requested:
            return payment
    return None


def refresh_customer_payment(customer_id: UUID, payment_id: UUID) -> Payment:
    """Return the payment, after asking the provider if it is still undecided."""
    payment = db.session.get(Payment, payment_id)
    if payment is None or payment.customer_id != customer_id:
        raise NotFoundError
    if payment.status in UNDECIDED_STATUSES:
        settle_payment(payment.id)
    return payment


def _get_saved_card_id(source: PaymentSource) -> UUID | None:
    return source.card_id if isinstance(source, SavedCardSource) else None


def _replace_earlier_attempts(order_id: UUID) -> None:
    payment = find_live_payment(order_id)
    if payment is None:
        return
    if payment.status not in UNDECIDED_STATUSES:
        raise OrderAlreadyPaidError
    request_release(payment)
    db.session.flush()


def _build_gateway_source(customer_id: UUID, source: PaymentSource) -> GatewaySource | None:
    """Return None for a saved card that was deleted after the first attempt."""
    if isinstance(source, NewCardSource):
        return GatewaySource(GatewaySourceType.CARD_TOKEN, source.token, save_card=source.save)
    if isinstance(source, ApplePaySource):
        return GatewaySource(GatewaySourceType.APPLE_PAY, source.payment_data)
    card = find_card(customer_id, source.card_id)
    return GatewaySource(GatewaySourceType.SAVED_CARD, card.provider_token) if card else None


def _can_submit(payment: Payment) -> bool:
    return (
        payment.status is PaymentStatus.PENDING
        and not payment.release_requested
        and get_current_time() < payment.created_at + SUBMISSION_WINDOW
    )


def _send_payment(payment: Payment, source: GatewaySource) -> None:
    try:
        state = get_gateway().create_payment(
            payment.id, payment.amount_halalas, source, capture=payment.order_id is None
        )
        record_gateway_state(payment, state)
        end_hold(payment)
    except GatewayRefusedError as refusal:
        record_failure(payment, refusal.code, refusal.message)
    except GatewayUnavailableError as error:
        logger.warning("Payment %s has no answer from the provider: %s", payment.id, error)


def _schedule_settlement(payment: Payment) -> None:
    payment.unsettled_since = get_current_time()
    payment_id = str(payment.id)
    run_after_commit(lambda: settle_payment_later.delay(payment_id))
