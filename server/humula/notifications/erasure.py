from uuid import UUID

from sqlalchemy import delete

from humula.core.database import db
from humula.notifications.models import NotificationPermission


def erase_customer_data(customer_id: UUID) -> None:
    """Delete the reported permission, which also stops any pending alert. The caller commits."""
    db.session.execute(delete(NotificationPermission).filter_by(customer_id=customer_id))
