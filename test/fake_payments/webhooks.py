"""Signed webhooks, which can be repeated, delayed or held back."""

import hmac
import json
from contextlib import suppress
from dataclasses import dataclass, field
from threading import Timer

import httpx


def build_webhook(payment_id: str, secret: str) -> tuple[bytes, dict[str, str]]:
    """Return the body and headers of a webhook."""
    body = json.dumps({"paymentId": payment_id}).encode()
    signature = hmac.new(secret.encode(), body, "sha256").hexdigest()
    return body, {"Content-Type": "application/json", "X-Signature": signature}


@dataclass
class WebhookSender:
    url: str
    secret: str
    # A held webhook waits in `held_payment_ids` until a test delivers it.
    hold: bool = False
    delay_seconds: float = 0
    copy_count: int = 1
    held_payment_ids: list[str] = field(default_factory=list)
    client: httpx.Client = field(default_factory=httpx.Client)

    def announce_change(self, payment_id: str) -> None:
        for _ in range(self.copy_count):
            if self.hold:
                self.held_payment_ids.append(payment_id)
            else:
                timer = Timer(self.delay_seconds, self.send_webhook, [payment_id])
                timer.daemon = True
                timer.start()

    def take_held_payment_ids(self) -> list[str]:
        payment_ids, self.held_payment_ids = self.held_payment_ids, []
        return payment_ids

    def send_webhook(self, payment_id: str) -> None:
        """Send once. An undelivered webhook is lost, which the server has to tolerate."""
        body, headers = build_webhook(payment_id, self.secret)
        with suppress(httpx.RequestError):
            self.client.post(self.url, content=body, headers=headers)
