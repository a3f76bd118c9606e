"""Saved cards. Their provider tokens never leave the server."""

from uuid import UUID

from celery import shared_task
from sqlalchemy import delete, func, select

from humula.core.batches import process_batch
from humula.core.clock import get_current_time
from humula.core.database import db, lock_row, run_after_commit
from humula.core.errors import NotFoundError
from humula.customers.models import Customer
from humula.payments.gateway import (
    GatewayCard,
    get_gateway,
)
from humula.payments.models import SavedCard

PURGE_BATCH_SIZE = 100


def list_cards(customer_id: UUID) -> list[SavedCard]:
    statement = (
        select(SavedCard)
        .where(SavedCard.customer_id == customer_id, SavedCard.deleted_at.is_(None))
        .order_by(SavedCard.created_at.desc(), SavedCard.id)
    )
    return list(db.session.scalars(statement))


def find_card(customer_id: UUID, card_id: UUID) -> SavedCard | None:
    return next((card for card in list_cards(customer_id) if card.id == card_id), None)


def save_card(customer: Customer, gateway_card: GatewayCard) -> None:
    """Store the card if the provider saved it, in place of an earlier copy. No commit."""
    if gateway_card.saved_token is None:
        return
    for earlier_card in list_cards(customer.id):
        if earlier_card.provider_token == gateway_card.saved_token:
            return
        if earlier_card.fingerprint == gateway_card.fingerprint:
            discard_card(earlier_card)
    card = SavedCard(
        customer_id=customer.id,
        brand=gateway_card.brand,
        last4=gateway_card.last4,
        fingerprint=gateway_card.fingerprint,
        provider_token=gateway_card.saved_token,
    )
    db.session.add(card)
    # A payment can succeed after its account was deleted.
    if customer.auth_user_id is None:
        discard_card(card)


def delete_card(customer_id: UUID, card_id: UUID) -> None:
    lock_row(Customer, customer_id)
    card = find_card(customer_id, card_id)
    if card is None:
        raise NotFoundError
    discard_card(card)
    db.session.commit()


def discard_card(card: SavedCard) -> None:
    """Hide the card now, and delete it at the provider after the commit."""
    card.deleted_at = get_current_time()
    run_after_commit(purge_deleted_cards.delay)


@shared_task
def purge_deleted_cards() -> None:
    statement = (
        select(SavedCard.id)
        .where(SavedCard.deleted_at.is_not(None))
        .order_by(func.random())
        .limit(PURGE_BATCH_SIZE)
    )
    process_batch(db.session.scalars(statement).all(), _purge_card)


def _purge_card(card_id: UUID) -> None:
    provider_token = db.session.scalar(select(SavedCard.provider_token).filter_by(id=card_id))
    db.session.commit()
    # None if another worker was first.
    if provider_token is not None:
        get_gateway().delete_card(provider_token)
        db.session.execute(delete(SavedCard).filter_by(id=card_id))
