"""JWTs. Each names a database row, which decides whether the token is still valid."""

from enum import StrEnum
from functools import lru_cache
from uuid import UUID

from flask import Flask
from flask_jwt_extended import JWTManager, create_access_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError

from humula.core.errors import ForbiddenError, InvalidTokenError
from humula.core.settings import Settings

# About 12 MB per process.
CLAIM_CACHE_SIZE = 20_000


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
    token_id, role = _verify_claims(token)
    if role is not expected_role:
        raise ForbiddenError
    return token_id


# A JWT has no expiry of its own, so its signature needs one check. Failures are not cached.
@lru_cache(CLAIM_CACHE_SIZE)
def _verify_claims(token: str) -> tuple[UUID, Role]:
    try:
        claims = decode_token(token)
        return UUID(claims["sub"]), Role(claims["role"])
    except (PyJWTError, JWTExtendedException, KeyError, ValueError):
        raise InvalidTokenError from None
