from uuid import UUID

from humula.core.database import db
from humula.customers.locking import lock_undeleted_customer
from humula.customers.models import Customer
from humula.notifications.models import NotificationPermission


def save_permission(customer_id: UUID, granted: bool) -> None:
    lock_undeleted_customer(customer_id)
    db.session.merge(NotificationPermission(customer_id=customer_id, granted=granted))
    db.session.commit()


def find_alert_phone(customer: Customer) -> str | None:
    """Return the customer's phone, if notifications are both switched on and permitted."""
    permission = db.session.get(NotificationPermission, customer.id)
    return customer.phone if customer.push_enabled and permission and permission.granted else None
