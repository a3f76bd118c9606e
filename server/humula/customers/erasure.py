from uuid import UUID

from humula.core.database import db
from humula.customers.models import Customer


def erase_customer_data(customer_id: UUID) -> None:
    """Empty the profile. The row stays, because orders and payments refer to it."""
    customer = db.session.get_one(Customer, customer_id)
    customer.auth_user_id = None
    customer.full_name = ""
    customer.phone = None
    customer.push_enabled = False
