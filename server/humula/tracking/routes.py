from uuid import UUID

from apiflask import APIBlueprint

from humula.customers.guards import customer_auth, get_current_customer
from humula.drivers.guards import driver_auth, get_current_driver
from humula.orders.access import get_customer_order, get_driver_order
from humula.tracking.schemas import Tracking
from humula.tracking.service import build_tracking

blueprint = APIBlueprint("tracking", __name__, tag="Tracking")


@blueprint.get("/orders/<uuid:order_id>/tracking")
@blueprint.auth_required(customer_auth)
@blueprint.output(Tracking)
def get_tracking(order_id: UUID) -> Tracking:
    """Get the driver's latest position, and the route and time to their next stop."""
    return build_tracking(get_customer_order(get_current_customer().id, order_id))


@blueprint.get("/driver/orders/<uuid:order_id>/tracking")
@blueprint.auth_required(driver_auth)
@blueprint.output(Tracking)
def get_driver_tracking(order_id: UUID) -> Tracking:
    """Get the position, route and arrival estimate that the customer sees."""
    return build_tracking(get_driver_order(get_current_driver().id, order_id))
