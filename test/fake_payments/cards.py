"""The test cards. Any future expiry and any security code work; other numbers are declined."""

from dataclasses import dataclass
from hashlib import sha256

APPROVED_MADA = "4464040000000007"
APPROVED_VISA = "4111111111111111"
APPROVED_MASTERCARD = "5555555555554444"
THREE_D_SECURE = "4000000000003220"
THREE_D_SECURE_DECLINED = "4000008400001629"
DECLINED = "4000000000000002"
INSUFFICIENT_FUNDS = "4000000000009995"
EXPIRED = "4000000000000069"
STOLEN = "4000000000009979"
CAPTURE_REFUSED = "4000000000000341"

FAILURE_MESSAGES = {
    "declined": "Your bank declined the payment. Try another card.",
    "insufficient_funds": "The card has insufficient funds.",
    "expired_card": "The card has expired.",
    "stolen_card": "The card was reported stolen.",
    "authentication_failed": "Your bank could not verify the payment.",
    "authentication_expired": "The time to verify the payment ran out.",
}


@dataclass(frozen=True)
class Card:
    number: str
    brand: str = "visa"
    requires_verification: bool = False
    failure_code: str | None = None
    refuses_capture: bool = False

    def serialize(self) -> dict[str, str]:
        fingerprint = sha256(self.number.encode()).hexdigest()[:16]
        return {"brand": self.brand, "last4": self.number[-4:], "fingerprint": fingerprint}


_CARDS = (
    Card(APPROVED_MADA, brand="mada"),
    Card(APPROVED_VISA),
    Card(APPROVED_MASTERCARD, brand="mastercard"),
    Card(THREE_D_SECURE, requires_verification=True),
    Card(THREE_D_SECURE_DECLINED, requires_verification=True, failure_code="insufficient_funds"),
    Card(DECLINED, failure_code="declined"),
    Card(INSUFFICIENT_FUNDS, failure_code="insufficient_funds"),
    Card(EXPIRED, failure_code="expired_card"),
    Card(STOLEN, failure_code="stolen_card"),
    Card(CAPTURE_REFUSED, refuses_capture=True),
)


def get_card(number: str) -> Card:
    unknown_card = Card(number, failure_code="declined")
    return next((card for card in _CARDS if card.number == number), unknown_card)


def describe_cards() -> list[dict[str, str]]:
    return [{"number": card.number, "outcome": _describe_outcome(card)} for card in _CARDS]


def _describe_outcome(card: Card) -> str:
    steps = [
        card.brand,
        "3-D Secure" if card.requires_verification else "",
        card.failure_code or "approved",
        "capture refused" if card.refuses_capture else "",
    ]
    return " · ".join(filter(None, steps))
