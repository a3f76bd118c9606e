"""A driver who works unattended: accepts, drives, loads, answers the chat and delivers."""

import re
import time

from dev.stack.driver_simulator.connection import RefusalError
from dev.stack.driver_simulator.driver import SimulatedDriver
from humula.core.digits import normalize_digits
from humula.core.language import Language, LocalizedText

# Several times a real speed, so that a move across the city takes a few minutes.
METERS_PER_TICK = 130
STOP_SECONDS = 8
# Leaves time to see the Searching screen.
ACCEPT_DELAY_SECONDS = 4

ACKNOWLEDGEMENT = LocalizedText(ar="أبشر، وصلتني رسالتك.", en="Got it, thank you.")
CODE_REQUEST = LocalizedText(
    ar="وصلت. أرسل لي رمز التسليم هنا لو سمحت.",
    en="I have arrived. Please send me the delivery code here.",
)


class Autopilot:
    def __init__(self, driver: SimulatedDriver) -> None:
        self._driver = driver
        self._offer_seen_at: dict[str, float] = {}
        self._answered_count = 0
        self._code_requested_order_id: str | None = None

    def run_tick(self) -> None:
        self._answer_messages()
        if self._driver.paused:
            return
        self._driver.drive_forward(METERS_PER_TICK if self._driver.is_busy else 0)
        if not self._driver.is_busy:
            self._accept_offer()
        elif self._driver.vehicle.has_arrived:
            self._finish_step()

    def _accept_offer(self) -> None:
        for offer in self._driver.list_offers():
            seen_at = self._offer_seen_at.setdefault(offer["id"], time.monotonic())
            # One second more per kilometre lets the nearest driver win.
            if time.monotonic() - seen_at >= ACCEPT_DELAY_SECONDS + offer["pickupDistanceKm"]:
                self._driver.accept_order(offer["id"])
                return

    def _finish_step(self) -> None:
        if self._is_waiting_for_code():
            if self._code_requested_order_id != self._driver.order["id"]:
                self._send_text(CODE_REQUEST, self._driver.order["customerName"])
                self._code_requested_order_id = self._driver.order["id"]
        elif time.monotonic() - self._driver.status_changed_at >= STOP_SECONDS:
            self._driver.advance_order()

    def _answer_messages(self) -> None:
        for message in self._driver.received_messages[self._answered_count :]:
            self._answered_count += 1
            self._driver.mark_messages_read()
            code = re.search("[0-9]{4}", normalize_digits(message["body"]))
            if code and self._is_waiting_for_code():
                self._enter_code(code.group())
            else:
                self._send_text(ACKNOWLEDGEMENT, message["body"])

    def _enter_code(self, code: str) -> None:
        try:
            self._driver.advance_order(code)
        except RefusalError as error:
            self._driver.send_message(error.body["message"])

    def _is_waiting_for_code(self) -> bool:
        order = self._driver.order
        is_at_dropoff = order["status"] == "in_transit" and self._driver.vehicle.has_arrived
        return is_at_dropoff and bool(order["requiresDeliveryCode"])

    def _send_text(self, text: LocalizedText, customer_text: str) -> None:
        """Write in the script of `customer_text`."""
        language = Language.AR if re.search("[ء-ي]", customer_text) else Language.EN
        self._driver.send_message(text.translate(language))
