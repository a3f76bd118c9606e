"""Apple's grant: obtained at sign-in, because account deletion must revoke it."""

import logging
from datetime import timedelta

import httpx
import jwt

from humula.auth.errors import ProviderTokenRejectedError, ProviderUnavailableError
from humula.auth.providers import APPLE_ISSUER, PROVIDER_TIMEOUT_SECONDS, build_redirect_uri
from humula.core.clock import get_current_time
from humula.core.settings import get_settings

CLIENT_SECRET_LIFETIME = timedelta(minutes=5)

logger = logging.getLogger(__name__)


def exchange_code(code: str) -> str:
    """Return the refresh token for a single-use authorization `code`."""
    form = {"grant_type": "authorization_code", "code": code, "redirect_uri": build_redirect_uri()}
    return str(_post_form("/auth/token", form).json()["refresh_token"])


def revoke_grant(refresh_token: str) -> None:
    _post_form("/auth/revoke", {"token": refresh_token, "token_type_hint": "refresh_token"})


def _post_form(path: str, form: dict[str, str]) -> httpx.Response:
    settings = get_settings()
    credentials = {"client_id": settings.apple_client_id, "client_secret": _sign_client_secret()}
    try:
        response = httpx.post(
            settings.apple_url + path, data=form | credentials, timeout=PROVIDER_TIMEOUT_SECONDS
        )
    except httpx.HTTPError as error:
        logger.error("Apple's %s failed: %r", path, error)
        raise ProviderUnavailableError from None
    if response.is_success:
        return response
    logger.error("Apple's %s answered %s: %.200s", path, response.status_code, response.text)
    if "invalid_grant" in response.text:
        raise ProviderTokenRejectedError
    raise ProviderUnavailableError


def _sign_client_secret() -> str:
    settings = get_settings()
    now = get_current_time()
    claims = {
        "iss": settings.apple_team_id,
        "sub": settings.apple_client_id,
        "aud": APPLE_ISSUER,
        "iat": now,
        "exp": now + CLIENT_SECRET_LIFETIME,
    }
    private_key = settings.apple_private_key.get_secret_value()
    return jwt.encode(claims, private_key, "ES256", headers={"kid": settings.apple_key_id})
