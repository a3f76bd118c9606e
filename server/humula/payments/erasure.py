from uuid import UUID

from sqlalchemy import update

from humula.core.database import db
from humula.payments.cards import discard_card, list_cards
from humula.payments.models import Payment


def erase_customer_data(customer_id: UUID) -> None:
    """Delete the saved cards, also at the provider. Payments keep their amounts for the audit."""
    for card in list_cards(customer_id):
        discard_card(card)
    db.session.execute(
        update(Payment)
        .where(Payment.customer_id == customer_id)
        .values(card_brand=None, card_last4=None)
    )
