"""Keeps an account from being used to try out stolen card numbers."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select

from humula.core.clock import get_current_time
from humula.core.database import db
from humula.payments.errors import TooManyFailedPaymentsError
from humula.payments.failures import NOT_RECEIVED_CODE
from humula.payments.models import UNDECIDED_STATUSES, Payment, PaymentStatus

MAX_FAILED_PAYMENT_COUNT = 20
FAILURE_WINDOW = timedelta(hours=1)


def limit_failed_payments(customer_id: UUID) -> None:
    """Undecided payments count too: each may yet fail, and each takes a turn in settlement."""
    statement = select(func.count()).where(
        Payment.customer_id == customer_id,
        Payment.status.in_((PaymentStatus.FAILED, *UNDECIDED_STATUSES)),
        Payment.failure_code.is_distinct_from(NOT_RECEIVED_CODE),
        Payment.created_at > get_current_time() - FAILURE_WINDOW,
    )
    if db.session.scalars(statement).one() >= MAX_FAILED_PAYMENT_COUNT:
        raise TooManyFailedPaymentsError(retry_after_seconds=int(FAILURE_WINDOW.total_seconds()))
