"""Redis fan-out between server processes, with two messages that python-socketio lacks."""

import json
import logging
from collections.abc import Iterator
from typing import Any

from redis import Redis, RedisError
from socketio import PubSubManager

RESUBSCRIBE_INTERVAL_SECONDS = 1

logger = logging.getLogger(__name__)


class SocketManager(PubSubManager):  # type: ignore[misc]  # python-socketio ships no types.
    """Implements the `_publish` and `_listen` hooks of the library's queue managers.

    The library's `RedisManager` hides a failed publish, and a gap in its subscription.
    """

    def __init__(self, redis: Redis, channel: str) -> None:
        super().__init__(channel=channel)
        self._redis = redis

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

    def close_local_sockets(self) -> None:
        for connection in list(self.server.eio.sockets.values()):
            # Without `abort` a client is told that the server ended its session, and stays away.
            connection.close(wait=False, abort=True)

    def _publish(self, message: dict[str, Any]) -> None:
        self._redis.publish(self.channel, json.dumps(message))

    def _listen(self) -> Iterator[dict[str, Any]]:
        for encoded_message in self._receive_messages():
            message = json.loads(encoded_message)
            if message["method"] == "batch":
                self._emit_local_batch(message["event"], message["namespace"], message["payloads"])
            elif message["method"] == "disconnect_room":
                self._disconnect_local_room(message["namespace"], message["room"])
            else:
                yield message

    def _receive_messages(self) -> Iterator[str]:
        """Redis replays nothing, so after a gap the clients must reconnect and read again."""
        has_gap = False
        while True:
            try:
                with self._redis.pubsub() as subscription:
                    subscription.subscribe(self.channel)
                    # redis-py does not annotate `listen`.
                    for message in subscription.listen():  # type: ignore[no-untyped-call]
                        if message["type"] == "message":
                            yield message["data"]
                        elif message["type"] == "subscribe" and has_gap:
                            self.close_local_sockets()
            except RedisError as error:
                logger.error("The Redis subscription is lost: %s", type(error).__name__)
                has_gap = True
                self.server.sleep(RESUBSCRIBE_INTERVAL_SECONDS)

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
