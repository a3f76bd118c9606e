from collections import defaultdict
from queue import Queue
from threading import Event

import socketio

EVENT_TIMEOUT_SECONDS = 10


class SocketClient:
    """A Socket.IO client that records the events it receives."""

    def __init__(self, url, token, namespace):
        self.namespace = namespace
        self.events = defaultdict(Queue)
        self.client = socketio.Client(reconnection=False)
        self.client.on("*", lambda name, payload: self.events[name].put(payload), namespace)
        self.disconnected = Event()
        self.client.on("disconnect", lambda _reason: self.disconnected.set(), namespace)
        self.client.connect(
            url,
            auth={"token": token},
            headers={"Accept-Language": "en"},
            namespaces=[namespace],
            transports=["websocket"],
            wait_timeout=EVENT_TIMEOUT_SECONDS,
        )

    def send_event(self, name, payload):
        """Emit an event and return its acknowledgement."""
        return self.client.call(name, payload, self.namespace, timeout=EVENT_TIMEOUT_SECONDS)

    def receive_event(self, name):
        return self.events[name].get(timeout=EVENT_TIMEOUT_SECONDS)

    def wait_for_disconnect(self):
        return self.disconnected.wait(EVENT_TIMEOUT_SECONDS)

    def disconnect(self):
        # `client.disconnect()` waits 3 s for a close frame that its reader thread has consumed.
        self.client.eio.ws.abort()
