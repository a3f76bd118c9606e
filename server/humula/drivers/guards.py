"""Protects the routes of a verified driver."""

from typing import cast

from apiflask import HTTPTokenAuth
from sqlalchemy import bindparam, select

from humula.auth.signing import Role, read_token_id
from humula.core.database import db
from humula.core.errors import InvalidTokenError
from humula.drivers.errors import DriverNotVerifiedError
from humula.drivers.models import Driver, DriverToken

driver_auth = HTTPTokenAuth(
    security_scheme_name="DriverToken", description="A verified driver's token, from operations."
)

_DRIVER_BY_TOKEN = select(Driver).join(DriverToken).where(DriverToken.id == bindparam("token_id"))


def authenticate_driver(token: str) -> Driver:
    driver = db.session.scalar(_DRIVER_BY_TOKEN, {"token_id": read_token_id(token, Role.DRIVER)})
    if driver is None:
        raise InvalidTokenError
    if not driver.verified:
        raise DriverNotVerifiedError
    return driver


def get_current_driver() -> Driver:
    return cast(Driver, driver_auth.current_user)


driver_auth.verify_token(authenticate_driver)
