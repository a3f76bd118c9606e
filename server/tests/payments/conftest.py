import pytest

from humula.orders.models import OrderPaymentStatus, PaymentMethod
from humula.orders.status import OrderStatus
from humula.payments.transitions import payment_status_changed
from tests.support.factories import create_order


@pytest.fixture
def order(customer):
    """An order that does not react to its payments, so that a test decides their end."""
    with payment_status_changed.muted():
        yield create_order(
            customer,
            status=OrderStatus.PENDING_PAYMENT,
            payment_method=PaymentMethod.CARD,
            payment_status=OrderPaymentStatus.PENDING,
        )
