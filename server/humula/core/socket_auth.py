"""Authentication of a socket's handshake."""

from collections.abc import Iterator
from contextlib import contextmanager

from socketio.exceptions import ConnectionRefusedError as SocketRefusedError

from humula.core.errors import InvalidTokenError
from humula.core.realtime import convert_to_api_error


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
