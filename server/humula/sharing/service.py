import secrets
from uuid import UUID

from sqlalchemy import delete, select

from humula.core.database import db
from humula.core.settings import get_settings
from humula.orders.locking import lock_order
from humula.orders.models import Order
from humula.orders.status import DRIVER_ACTIVE_STATUSES, OrderStatus
from humula.sharing.errors import OrderNotShareableError
from humula.sharing.models import ShareLink

TOKEN_BYTE_COUNT = 16
SHAREABLE_STATUSES = (OrderStatus.SEARCHING, *DRIVER_ACTIVE_STATUSES)


def share_order(order_id: UUID) -> str:
    """Return the order's link, creating it if there is none."""
    if lock_order(order_id).status not in SHAREABLE_STATUSES:
        raise OrderNotShareableError
    link = db.session.get(ShareLink, order_id)
    if link is None:
        link = ShareLink(order_id=order_id, token=secrets.token_hex(TOKEN_BYTE_COUNT))
        db.session.add(link)
    db.session.commit()
    return _build_url(link)


def find_share_url(order: Order) -> str | None:
    link = db.session.get(ShareLink, order.id)
    return _build_url(link) if link and order.status in SHAREABLE_STATUSES else None


def revoke_link(order_id: UUID) -> None:
    db.session.execute(delete(ShareLink).where(ShareLink.order_id == order_id))
    db.session.commit()


def find_shared_order(token: str) -> Order | None:
    if not token.isalnum():
        return None
    return db.session.scalar(select(Order).join(ShareLink).where(ShareLink.token == token))


def _build_url(link: ShareLink) -> str:
    return f"{get_settings().public_url}/share/{link.token}"
