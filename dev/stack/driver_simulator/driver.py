"""What a driver can do in their app."""

import math
import time
from datetime import UTC, datetime
from threading import Lock
from uuid import uuid4

import httpx

from dev.stack.driver_simulator.account import DriverAccount
from dev.stack.driver_simulator.connection import DriverConnection, JsonObject
from dev.stack.driver_simulator.vehicle import Vehicle

STEPS = ("assigned", "arrived_pickup", "loading", "in_transit", "delivered")


class SimulatedDriver:
    """Callers hold `lock`."""

    def __init__(self, account: DriverAccount, http: httpx.Client) -> None:
        self.account = account
        self.lock = Lock()
        self.vehicle = Vehicle(account)
        self.online = False
        self.paused = False
        # The latest order, which stays here after it ends so that its chat can go on.
        self.order: JsonObject = {}
        self.received_messages: list[JsonObject] = []
        self.position_sent_at = 0.0
        self.status_changed_at = 0.0
        self._connection = DriverConnection(http, account.token, self._record_message)

    @property
    def is_busy(self) -> bool:
        return self.order.get("status") in STEPS[:-1]

    def go_online(self) -> None:
        self._connection.send_request("PUT", "/availability", {"available": True})
        self.online = True
        self.send_position()
        self.refresh_order()

    def go_offline(self) -> None:
        self.online = False
        self._connection.close_socket()
        self._connection.send_request("PUT", "/availability", {"available": False})

    def refresh_order(self) -> None:
        """Learn of a cancellation, or of an order left from before the simulator started."""
        order = self._connection.send_request("GET", "/orders/active")["order"]
        if order is None and self.is_busy:
            self.order["status"] = "ended"
        elif order is not None and not self.is_busy:
            self._start_order(order)

    def list_offers(self) -> list[JsonObject]:
        return list(self._connection.send_request("GET", "/offers")["items"])

    def accept_order(self, order_id: str) -> None:
        self._start_order(self._connection.send_request("POST", f"/orders/{order_id}/accept"))

    def withdraw_from_order(self) -> None:
        self.order |= self._send_order_request("POST", "withdraw")

    def advance_order(self, delivery_code: str | None = None) -> None:
        """Finish the current leg of the drive, and take the next step."""
        self.drive_forward(math.inf)
        status = STEPS[STEPS.index(self.order["status"]) + 1]
        body = {"status": status, "deliveryCode": delivery_code}
        self.order |= self._send_order_request("POST", "status", body)
        self.status_changed_at = time.monotonic()
        if status == "in_transit":
            self._start_route()

    def drive_forward(self, meters: float) -> None:
        self.vehicle.move_forward(meters)
        self.send_position()

    def pause_positions(self) -> None:
        self.paused = True

    def resume_positions(self) -> None:
        self.paused = False
        self.send_position()

    def send_position(self) -> None:
        report = {
            **self.vehicle.position.model_dump(),
            "orderId": self.order["id"] if self.is_busy else None,
            "heading": self.vehicle.heading,
            "recordedAt": datetime.now(UTC).isoformat(),
            "ageSeconds": 0,
        }
        outcome = self._send_event("driver:location", report)["outcome"]
        self.position_sent_at = time.monotonic()
        if outcome == "wrong_order":
            self.refresh_order()

    def send_message(self, body: str) -> JsonObject:
        message = {"orderId": self.order["id"], "clientMessageId": str(uuid4()), "body": body}
        return self._send_event("chat:send", message)

    def mark_messages_read(self) -> None:
        self._send_event("chat:read", {"orderId": self.order["id"]})

    def reconnect_if_needed(self) -> None:
        """Reopen the socket, and catch up on the messages that it missed."""
        if self._connection.is_socket_open:
            return
        self._connection.open_socket()
        if self.is_busy:
            self.refresh_order()
        if self.is_busy:
            for message in reversed(self._send_order_request("GET", "messages")["items"]):
                if all(message["id"] != known["id"] for known in self.received_messages):
                    self._record_message(message)

    def _start_order(self, order: JsonObject) -> None:
        self.order, self.paused = order, False
        self.status_changed_at = time.monotonic()
        self._start_route()

    def _start_route(self) -> None:
        self.send_position()
        if estimate := self._send_order_request("GET", "tracking")["estimate"]:
            self.vehicle.start_route(estimate["polyline"])
            self.send_position()

    def _record_message(self, message: JsonObject) -> None:
        if message["senderRole"] == "customer":
            self.received_messages.append(message)

    def _send_event(self, name: str, payload: JsonObject) -> JsonObject:
        self.reconnect_if_needed()
        return self._connection.send_event(name, payload)

    def _send_order_request(
        self, method: str, action: str, body: JsonObject | None = None
    ) -> JsonObject:
        return self._connection.send_request(method, f"/orders/{self.order['id']}/{action}", body)
