"""JWTs. Each names a database row, which decides whether the token is still valid."""

from enum import StrEnum
from uuid import UUID

from flask import Flask
from flask_jwt_extended import JWTManager, create_access_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError

from humula.core.errors import ForbiddenError, InvalidTokenError
from humula.core.settings import Settings


class Role(StrEnum):
    CUSTOMER = "customer"
    DRIVER = "driver"


def configure_signing(app: Flask, settings: Settings) -> None:
    app.config["JWT_SECRET_KEY"] = settings.jwt_secret_key.get_secret_value()
    JWTManager(app)


def sign_token(token_id: UUID, role: Role) -> str:
    claims = {"role": role}
    return str(create_access_token(str(token_id), expires_delta=False, additional_claims=claims))


def read_token_id(token: str, expected_role: Role) -> UUID:
    try:
        claims = decode_token(token)
        token_id, role = UUID(claims["sub"]), Role(claims["role"])
    except (PyJWTError, JWTExtendedException, KeyError, ValueError):
        raise InvalidTokenError from None
    if role is not expected_role:
        raise ForbiddenError
    return token_id
