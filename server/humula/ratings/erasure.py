from uuid import UUID

from sqlalchemy import update

from humula.core.database import db
from humula.ratings.models import Rating


def erase_customer_data(customer_id: UUID) -> None:
    """Remove the customer's reviews. The stars stay in the drivers' averages."""
    db.session.execute(update(Rating).where(Rating.customer_id == customer_id).values(review=None))
