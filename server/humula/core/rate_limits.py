"""Rate limits per client address."""

import math
import time
from ipaddress import IPv6Address, IPv6Network, ip_address

from flask import Flask, Response
from flask_limiter import Limiter, RateLimitExceeded
from flask_limiter.util import get_remote_address

from humula.core.error_handlers import handle_api_error
from humula.core.errors import RateLimitedError
from humula.core.redis_client import REDIS_TIMEOUT_SECONDS
from humula.core.settings import Settings


def _identify_client() -> str:
    """Return the client's address, or for IPv6 its /64 network, which one subscriber holds."""
    try:
        address = ip_address(get_remote_address())
    except ValueError:
        return "unknown"
    if isinstance(address, IPv6Address):
        return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))
    return str(address)


limiter = Limiter(_identify_client)


def configure_rate_limits(app: Flask, settings: Settings) -> None:
    app.config.update(
        RATELIMIT_ENABLED=settings.address_rate_limits_enabled,
        # Generous, because a mobile carrier puts many customers behind one address.
        RATELIMIT_APPLICATION=f"{settings.address_requests_per_minute}/minute",
        # While Redis is down, each process counts on its own.
        RATELIMIT_IN_MEMORY_FALLBACK_ENABLED=True,
        RATELIMIT_STORAGE_URI=settings.redis_url.get_secret_value(),
        RATELIMIT_STORAGE_OPTIONS={
            "key_prefix": f"{settings.redis_namespace}:limits",
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
        },
    )
    limiter.init_app(app)
    app.register_error_handler(RateLimitExceeded, _refuse_request)


def _refuse_request(_error: RateLimitExceeded) -> Response:
    reset_time = max(limit.reset_at for limit in limiter.current_limits if limit.breached)
    retry_after_seconds = max(1, math.ceil(reset_time - time.time()))
    return handle_api_error(RateLimitedError(retry_after_seconds=retry_after_seconds))
