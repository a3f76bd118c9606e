"""Rate limits per client address."""

import math
import time
from typing import NoReturn

from flask import Flask
from flask_limiter import Limiter, RequestLimit
from flask_limiter.util import get_remote_address

from humula.core.errors import RateLimitedError
from humula.core.redis_client import REDIS_TIMEOUT_SECONDS
from humula.core.settings import Settings


def _refuse_request(limit: RequestLimit) -> NoReturn:
    raise RateLimitedError(retry_after_seconds=max(1, math.ceil(limit.reset_at - time.time())))


limiter = Limiter(get_remote_address, on_breach=_refuse_request)


def configure_rate_limits(app: Flask, settings: Settings) -> None:
    app.config.update(
        RATELIMIT_ENABLED=settings.address_rate_limits_enabled,
        RATELIMIT_STORAGE_URI=settings.redis_url.get_secret_value(),
        RATELIMIT_STORAGE_OPTIONS={
            "key_prefix": f"{settings.redis_namespace}:limits",
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
        },
    )
    limiter.init_app(app)
