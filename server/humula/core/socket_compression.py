"""Declines WebSocket compression, for which the socket library has no option."""

from collections.abc import Iterable
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment


def decline_socket_compression(application: WSGIApplication) -> WSGIApplication:
    """zlib's buffers would double the memory of a socket, to shorten events of 300 bytes."""

    def handle_request(environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        environ.pop("HTTP_SEC_WEBSOCKET_EXTENSIONS", None)
        return application(environ, start_response)

    return handle_request
