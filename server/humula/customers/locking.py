from uuid import UUID

from humula.core.database import lock_row
from humula.core.errors import InvalidTokenError
from humula.customers.models import Customer


def lock_undeleted_customer(customer_id: UUID) -> Customer:
    """Lock the customer, and refuse a request whose account was deleted while it waited."""
    customer = lock_row(Customer, customer_id)
    if customer.auth_user_id is None:
        raise InvalidTokenError
    return customer
