"""Redis fan-out between server processes, with two messages that python-socketio lacks."""

import json
from collections.abc import Iterator
from typing import Any

from socketio import RedisManager


class SocketManager(RedisManager):  # type: ignore[misc]  # python-socketio ships no types.
    """Extends the `_publish` and `_listen` hooks of the library's queue managers."""

    def emit_batch(self, event_name: str, namespace: str, payloads: list[tuple[str, Any]]) -> None:
        """Emit each (room, payload) with one Redis message in all.

        Every process reads every message, so at the rate of driver positions one message per
        event would cost each process more than its own sockets do.
        """
        self._publish(
            {"method": "batch", "event": event_name, "namespace": namespace, "payloads": payloads}
        )

    def disconnect_room(self, namespace: str, room: str) -> None:
        self._publish({"method": "disconnect_room", "namespace": namespace, "room": room})

    def _listen(self) -> Iterator[dict[str, Any]]:
        for encoded_message in super()._listen():
            message = json.loads(encoded_message)
            if message["method"] == "batch":
                self._emit_local_batch(message["event"], message["namespace"], message["payloads"])
            elif message["method"] == "disconnect_room":
                self._disconnect_local_room(message["namespace"], message["room"])
            else:
                yield message

    def _emit_local_batch(
        self, event_name: str, namespace: str, payloads: list[tuple[str, Any]]
    ) -> None:
        local_rooms = self.rooms.get(namespace, {})
        for room, payload in payloads:
            if room in local_rooms:
                self.emit(event_name, payload, namespace=namespace, room=room, ignore_queue=True)

    def _disconnect_local_room(self, namespace: str, room: str) -> None:
        for socket_id, _ in self.get_participants(namespace, room):
            self.server.disconnect(socket_id, namespace=namespace, ignore_queue=True)
