from uuid import UUID

from sqlalchemy import func, select

from humula.core.database import db, lock_row
from humula.drivers.models import Driver
from humula.ratings.errors import RatingLockedError
from humula.ratings.models import Rating
from humula.ratings.schemas import RatingRequest


def save_rating(order_id: UUID, customer_id: UUID, driver_id: UUID, request: RatingRequest) -> None:
    """Create or edit the order's one rating. The caller locks the order and commits."""
    rating = db.session.get(Rating, order_id)
    if rating is None:
        rating = Rating(order_id=order_id, customer_id=customer_id, driver_id=driver_id)
    elif not rating.editable:
        raise RatingLockedError
    rating.stars, rating.review = request.stars, request.review or None
    db.session.add(rating)

    driver = lock_row(Driver, driver_id)
    average = select(func.avg(Rating.stars)).where(Rating.driver_id == driver_id)
    driver.rating_avg = float(db.session.scalars(average).one())
