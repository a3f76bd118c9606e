"""The Redis connection. Redis holds nothing that must last."""

from typing import cast

from flask import Flask, current_app
from redis import Redis

from humula.core.settings import Settings, get_settings

REDIS_TIMEOUT_SECONDS = 2


def configure_redis(app: Flask, settings: Settings) -> None:
    app.extensions["redis"] = Redis.from_url(
        settings.redis_url.get_secret_value(),
        decode_responses=True,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
    )


def get_redis() -> Redis:
    return cast(Redis, current_app.extensions["redis"])


def build_redis_key(*parts: object) -> str:
    return ":".join(map(str, (get_settings().redis_namespace, *parts)))
