"""Protects the routes of a customer who has a profile."""

from typing import cast

from apiflask import HTTPTokenAuth
from sqlalchemy import bindparam, select

from humula.auth.models import AuthToken
from humula.auth.signing import Role, read_token_id
from humula.auth.tokens import verify_and_renew_token
from humula.core.database import db
from humula.customers.errors import ProfileRequiredError
from humula.customers.models import Customer

customer_auth = HTTPTokenAuth(
    security_scheme_name="CustomerToken", description="A sign-in token whose user has a profile."
)

_TOKEN_WITH_CUSTOMER = (
    select(AuthToken, Customer)
    .outerjoin(Customer, Customer.auth_user_id == AuthToken.auth_user_id)
    .where(AuthToken.id == bindparam("token_id"))
)


def authenticate_customer(token: str) -> Customer:
    parameters = {"token_id": read_token_id(token, Role.CUSTOMER)}
    row = db.session.execute(_TOKEN_WITH_CUSTOMER, parameters).first()
    token_row, customer = row or (None, None)
    verify_and_renew_token(token_row)
    if customer is None:
        raise ProfileRequiredError
    return customer


def get_current_customer() -> Customer:
    return cast(Customer, customer_auth.current_user)


customer_auth.verify_token(authenticate_customer)
