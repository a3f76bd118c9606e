"""The open sockets of each token, kept in Redis so that any process can close them."""

from datetime import timedelta
from typing import cast
from uuid import UUID

from flask_socketio import disconnect

from humula.core.realtime import CUSTOMER_NAMESPACE
from humula.core.redis_client import build_redis_key, get_redis

# Removes the entries that a crashed process left behind.
ENTRY_LIFETIME = timedelta(days=90)


def register_socket(token_id: UUID, socket_id: str) -> None:
    key = _build_key(token_id)
    pipeline = get_redis().pipeline()
    pipeline.sadd(key, socket_id)
    pipeline.expire(key, ENTRY_LIFETIME)
    pipeline.execute()


def unregister_socket(token_id: UUID, socket_id: str) -> None:
    get_redis().srem(_build_key(token_id), socket_id)


def close_sockets(token_id: UUID) -> None:
    """The request to disconnect reaches other processes through the message queue."""
    for socket_id in cast(set[str], get_redis().smembers(_build_key(token_id))):
        disconnect(socket_id, CUSTOMER_NAMESPACE)


def _build_key(token_id: UUID) -> str:
    return build_redis_key("token-sockets", token_id)
