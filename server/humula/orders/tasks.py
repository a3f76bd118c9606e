"""Applies the deadlines that are stored with the orders."""

from datetime import timedelta

from celery import shared_task

from humula.core.clock import get_current_time
from humula.orders.batches import change_overdue_orders
from humula.orders.cancellation import expire_order
from humula.orders.confirmation import abandon_order
from humula.orders.models import Order
from humula.orders.status import OrderStatus

PAYMENT_TIMEOUT = timedelta(minutes=20)


@shared_task
def expire_overdue_searches() -> None:
    is_overdue = Order.search_expires_at <= get_current_time()
    change_overdue_orders(OrderStatus.SEARCHING, is_overdue, expire_order)


@shared_task
def abandon_unpaid_orders() -> None:
    is_overdue = Order.created_at <= get_current_time() - PAYMENT_TIMEOUT
    change_overdue_orders(OrderStatus.PENDING_PAYMENT, is_overdue, abandon_order)
