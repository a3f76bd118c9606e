"""Protects the routes that need a sign-in but no profile yet."""

from typing import cast

from apiflask import HTTPTokenAuth

from humula.auth.models import AuthToken
from humula.auth.signing import Role, read_token_id
from humula.auth.tokens import verify_and_renew_token
from humula.core.database import db

user_auth = HTTPTokenAuth(
    security_scheme_name="UserToken", description="A sign-in token, with or without a profile."
)


def authenticate_user(token: str) -> AuthToken:
    return verify_and_renew_token(db.session.get(AuthToken, read_token_id(token, Role.CUSTOMER)))


def get_current_token() -> AuthToken:
    return cast(AuthToken, user_auth.current_user)


user_auth.verify_token(authenticate_user)
