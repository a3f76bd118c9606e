from uuid import UUID

from sqlalchemy import select

from humula.auth.erasure import erase_user
from humula.auth.service import lock_user
from humula.chat import erasure as chat_erasure
from humula.core.database import db, lock_row
from humula.core.money import format_amount
from humula.customers import erasure as customers_erasure
from humula.customers.models import Customer
from humula.deletion.errors import (
    ActiveOrderBlocksDeletionError,
    BalanceBlocksDeletionError,
    PendingPaymentBlocksDeletionError,
)
from humula.deletion.schemas import BlockingOrder, DeletionBlockers
from humula.notifications import erasure as notifications_erasure
from humula.orders import erasure as orders_erasure
from humula.orders.queries import find_active_order
from humula.payments import erasure as payments_erasure
from humula.photos import erasure as photos_erasure
from humula.places import erasure as places_erasure
from humula.ratings import erasure as ratings_erasure
from humula.sharing import erasure as sharing_erasure
from humula.support import erasure as support_erasure
from humula.tracking import erasure as tracking_erasure
from humula.wallet.service import get_balance, has_pending_refund, has_pending_top_up

# One for each feature that stores personal data.
ERASURE_MODULES = (
    chat_erasure,
    places_erasure,
    sharing_erasure,
    tracking_erasure,
    orders_erasure,
    notifications_erasure,
    ratings_erasure,
    support_erasure,
    photos_erasure,
    payments_erasure,
    customers_erasure,
)


def find_blockers(customer_id: UUID) -> DeletionBlockers:
    active_order = find_active_order(customer_id)
    return DeletionBlockers(
        active_order=BlockingOrder.model_validate(active_order) if active_order else None,
        has_pending_payment=has_pending_top_up(customer_id) or has_pending_refund(customer_id),
        balance_halalas=get_balance(customer_id),
    )


def delete_account(user_id: UUID) -> None:
    """Erase the user's personal data in one transaction. Orders and amounts stay, anonymised."""
    user = lock_user(user_id)
    customer_id = db.session.scalar(select(Customer.id).filter_by(auth_user_id=user_id))
    if customer_id is not None:
        # No order or payment can start between the check and the commit.
        lock_row(Customer, customer_id)
        _enforce_blockers(find_blockers(customer_id))
        for module in ERASURE_MODULES:
            module.erase_customer_data(customer_id)
    erase_user(user)
    db.session.commit()


def _enforce_blockers(blockers: DeletionBlockers) -> None:
    if blockers.active_order is not None:
        raise ActiveOrderBlocksDeletionError(order_id=blockers.active_order.id)
    if blockers.has_pending_payment:
        raise PendingPaymentBlocksDeletionError
    if blockers.balance_halalas > 0:
        raise BalanceBlocksDeletionError(balance=format_amount(blockers.balance_halalas))
