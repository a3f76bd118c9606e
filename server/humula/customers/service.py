from uuid import UUID

from sqlalchemy import exists, select

from humula.auth.models import AuthUser
from humula.auth.phone_codes import consume_code
from humula.auth.service import lock_user
from humula.core.database import db
from humula.customers.errors import PhoneAlreadySetError, PhoneTakenError
from humula.customers.models import Customer
from humula.customers.schemas import ProfileRequest


def save_profile(auth_user_id: UUID, profile: ProfileRequest) -> Customer:
    """Create or update the user's Customer."""
    user = lock_user(auth_user_id)
    customer = db.session.scalar(select(Customer).where(Customer.auth_user_id == user.id))
    if customer is None:
        customer = Customer(auth_user_id=user.id, phone=user.phone)
    customer.full_name = profile.full_name
    customer.language = profile.language
    if profile.push_enabled is not None:
        customer.push_enabled = profile.push_enabled
    db.session.add(customer)
    db.session.commit()
    return customer


def add_phone(customer: Customer, phone: str, code: str) -> Customer:
    """Attach a verified phone, which then also signs in to this account."""
    # The code is checked first, so only a number's owner learns that it has an account.
    consume_code(phone, code)
    user = lock_user(customer.auth_user_id)
    if user.phone is not None:
        raise PhoneAlreadySetError
    if db.session.scalar(select(exists().where(AuthUser.phone == phone))):
        raise PhoneTakenError
    user.phone = customer.phone = phone
    db.session.commit()
    return customer
