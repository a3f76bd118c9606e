"""The fake's state, and the controls with which tests make it misbehave."""

import time
from collections import Counter
from collections.abc import Callable
from dataclasses import dataclass
from threading import Lock
from typing import Literal, TypeVar

from test.fake_payments.ledger import Ledger, RefusedError
from test.fake_payments.webhooks import WebhookSender

Operation = Literal[
    "tokenize", "create", "fetch", "list", "capture", "void", "refund", "delete_card"
]
# `fail` answers 503 without acting; `refuse` answers 400 without acting; `drop_reply` acts and
# then breaks the reply off; `delay` waits and then acts.
FaultKind = Literal["fail", "refuse", "drop_reply", "delay"]

ResultT = TypeVar("ResultT")


class DroppedReplyError(Exception):
    pass


@dataclass
class Fault:
    operation: Operation
    kind: FaultKind
    count: int = 1
    delay_seconds: float = 0


class FakeProvider:
    def __init__(self, public_url: str, secret_key: str, webhooks: WebhookSender) -> None:
        self.public_url = public_url
        self.secret_key = secret_key
        self.webhooks = webhooks
        self.lock = Lock()
        self.reset()

    def reset(self) -> None:
        self.ledger = Ledger(on_change=self.webhooks.announce_change)
        self.faults: list[Fault] = []
        self.request_counts: Counter[Operation] = Counter()
        self.webhooks.take_held_payment_ids()

    def add_fault(
        self, operation: Operation, kind: FaultKind, count: int = 1, delay_seconds: float = 0
    ) -> None:
        """Make the next `count` requests of `operation` misbehave."""
        self.faults.append(Fault(operation, kind, count, delay_seconds))

    def expire_holds(self) -> None:
        """As at real issuers, an expired hold still reads `authorized`."""
        with self.lock:
            for payment in self.ledger.payments.values():
                payment.hold_expired |= payment.status == "authorized"

    def expire_verifications(self) -> None:
        with self.lock:
            for payment in self.ledger.payments.values():
                self.ledger.finish_verification(payment, "authentication_expired")

    def finish_verification(self, payment_id: object, *, approve: bool = True) -> None:
        with self.lock:
            payment = self.ledger.get_payment(str(payment_id))
            self.ledger.finish_verification(payment, None if approve else "authentication_failed")

    def run_operation(self, operation: Operation, action: Callable[[], ResultT]) -> ResultT:
        fault = self._take_fault(operation)
        if fault and fault.kind == "fail":
            raise RefusedError("unavailable", "The provider is unavailable", 503)
        if fault and fault.kind == "refuse":
            raise RefusedError("declined", "The issuer refused the request.")
        if fault and fault.kind == "delay":
            time.sleep(fault.delay_seconds)
        with self.lock:
            result = action()
        if fault and fault.kind == "drop_reply":
            raise DroppedReplyError
        return result

    def _take_fault(self, operation: Operation) -> Fault | None:
        with self.lock:
            self.request_counts[operation] += 1
            for fault in self.faults:
                if fault.operation == operation and fault.count > 0:
                    fault.count -= 1
                    return fault
        return None
