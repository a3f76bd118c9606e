from uuid import UUID

from apiflask import APIBlueprint

from humula.core.database import db
from humula.customers.guards import customer_auth, get_current_customer
from humula.customers.locking import lock_undeleted_customer
from humula.orders.locking import lock_customer_order
from humula.orders.models import Order
from humula.orders.queries import get_order_detail
from humula.orders.schemas import OrderDetail
from humula.orders.status import OrderStatus
from humula.ratings.errors import RatingNotAllowedError
from humula.ratings.schemas import RatingRequest
from humula.ratings.service import save_rating

blueprint = APIBlueprint("ratings", __name__, tag="Ratings")


@blueprint.put("/orders/<uuid:order_id>/rating")
@blueprint.auth_required(customer_auth)
@blueprint.input(RatingRequest, arg_name="body")
@blueprint.output(OrderDetail)
def rate_order(order_id: UUID, body: RatingRequest) -> OrderDetail:
    """Rate a completed order, or change its rating within 7 days of the first."""
    order, driver_id = _lock_completed_order(order_id)
    save_rating(order.id, order.customer_id, driver_id, body)
    order.rating_prompted = True
    db.session.commit()
    return get_order_detail(order.customer_id, order.id)


@blueprint.put("/orders/<uuid:order_id>/rating-prompt")
@blueprint.auth_required(customer_auth)
@blueprint.output({}, status_code=204)
def record_rating_prompt(order_id: UUID) -> str:
    """Record that the app has asked for a rating, so that no phone asks again."""
    order, _ = _lock_completed_order(order_id)
    order.rating_prompted = True
    db.session.commit()
    return ""


def _lock_completed_order(order_id: UUID) -> tuple[Order, UUID]:
    """Return the customer's completed order and the id of its driver."""
    customer = lock_undeleted_customer(get_current_customer().id)
    order = lock_customer_order(customer.id, order_id)
    if order.status is not OrderStatus.COMPLETED or order.driver_id is None:
        raise RatingNotAllowedError
    return order, order.driver_id
