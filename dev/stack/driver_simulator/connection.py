"""One driver's HTTP and socket connection to the server."""

from collections.abc import Callable
from typing import Any

import httpx
import socketio

from humula.core.realtime import DRIVER_NAMESPACE

JsonObject = dict[str, Any]

TIMEOUT_SECONDS = 15
CONNECTION_ERRORS = (httpx.TransportError, socketio.exceptions.SocketIOError)


class RefusalError(Exception):
    """A refusal by the server or the simulator, in the server's error format."""

    def __init__(self, status_code: int, body: JsonObject) -> None:
        super().__init__(f"{status_code} {body['code']}")
        self.status_code = status_code
        self.body = body


class DriverConnection:
    def __init__(
        self, http: httpx.Client, token: str, on_message: Callable[[JsonObject], None]
    ) -> None:
        self._http = http
        self._token = token
        self._on_message = on_message
        self._socket: socketio.Client | None = None

    @property
    def is_socket_open(self) -> bool:
        return self._socket is not None and self._socket.connected

    def open_socket(self) -> None:
        socket = socketio.Client(reconnection=False, handle_sigint=False)
        socket.on("chat:message", self._on_message, DRIVER_NAMESPACE)
        socket.connect(
            str(self._http.base_url),
            auth={"token": self._token},
            headers={"Accept-Language": "en"},
            namespaces=[DRIVER_NAMESPACE],
            transports=["websocket"],
            wait_timeout=TIMEOUT_SECONDS,
        )
        self._socket = socket

    def close_socket(self) -> None:
        if self._socket is not None and self._socket.connected:
            # `disconnect()` waits 3 s for a close frame that the reader thread has consumed.
            self._socket.eio.ws.abort()
        self._socket = None

    def send_event(self, name: str, payload: JsonObject) -> JsonObject:
        if self._socket is None:
            raise socketio.exceptions.ConnectionError("The socket is closed")
        reply: JsonObject = self._socket.call(name, payload, DRIVER_NAMESPACE, TIMEOUT_SECONDS)
        if "error" in reply:
            raise RefusalError(409, reply["error"])
        return reply

    def send_request(self, method: str, path: str, body: JsonObject | None = None) -> JsonObject:
        headers = {"Authorization": f"Bearer {self._token}", "Accept-Language": "en"}
        response = self._http.request(method, f"/driver{path}", json=body, headers=headers)
        reply: JsonObject = response.json()
        if response.is_error:
            raise RefusalError(response.status_code, reply)
        return reply
