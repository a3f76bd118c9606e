from uuid import UUID

from sqlalchemy import select

from humula.auth.models import AuthUser
from humula.core.database import db, lock_row
from humula.customers.models import Customer
from humula.customers.schemas import ProfileRequest


def save_profile(auth_user_id: UUID, profile: ProfileRequest) -> Customer:
    """Create or update the user's Customer."""
    user = lock_row(AuthUser, auth_user_id)
    customer = db.session.scalar(select(Customer).where(Customer.auth_user_id == user.id))
    if customer is None:
        customer = Customer(auth_user_id=user.id, phone=user.phone)
    customer.full_name = " ".join(profile.full_name.split())
    customer.language = profile.language
    if profile.push_enabled is not None:
        customer.push_enabled = profile.push_enabled
    db.session.add(customer)
    db.session.commit()
    return customer
