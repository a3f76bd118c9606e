from uuid import UUID

from sqlalchemy import delete

from humula.core.database import db
from humula.places.models import SavedPlace


def erase_customer_data(customer_id: UUID) -> None:
    db.session.execute(delete(SavedPlace).where(SavedPlace.customer_id == customer_id))
