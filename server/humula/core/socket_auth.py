"""Authentication of a socket's handshake, and the rate limit of its events."""

import math
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta

from flask import session
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError

from humula.core.clock import get_current_time
from humula.core.errors import InvalidTokenError, RateLimitedError
from humula.core.realtime import convert_to_api_error

MAX_EVENTS_PER_WINDOW = 300
EVENT_WINDOW = timedelta(minutes=1)


@contextmanager
def read_handshake_token(auth: object) -> Iterator[str]:
    """Yield `auth.token`, and refuse the connection if the block raises.

    Flask-SocketIO passes any other exception to the error handler and then accepts the
    connection, so every `connect` handler must run entirely inside this block.
    """
    try:
        token = auth.get("token") if isinstance(auth, dict) else None
        if not isinstance(token, str):
            raise InvalidTokenError
        yield token
    except Exception as error:
        response = convert_to_api_error(error).build_response()
        raise SocketRefusedError(response.message, {"code": response.code}) from error


def count_socket_event() -> None:
    """Refuse the current event if its socket has sent too many."""
    now = get_current_time()
    window_end, event_count = session.get("event_window", (now, 0))
    if window_end <= now:
        window_end, event_count = now + EVENT_WINDOW, 0
    if event_count >= MAX_EVENTS_PER_WINDOW:
        raise RateLimitedError(retry_after_seconds=math.ceil((window_end - now).total_seconds()))
    session["event_window"] = (window_end, event_count + 1)
