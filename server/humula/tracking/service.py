from datetime import datetime
from uuid import UUID

from humula.core.clock import get_current_time
from humula.core.database import db
from humula.drivers.positions import FRESH_POSITION_AGE, read_positions
from humula.orders.models import Order
from humula.orders.status import DRIVER_ACTIVE_STATUSES
from humula.tracking.estimates import estimate_arrival
from humula.tracking.history import find_latest_location
from humula.tracking.relay import build_location_event
from humula.tracking.schemas import DriverLocationEvent, Tracking


def build_tracking(order: Order) -> Tracking:
    """Report where the order's driver is, only for as long as they work on it."""
    if order.status not in DRIVER_ACTIVE_STATUSES or not (order.driver_id and order.assigned_at):
        return Tracking(position=None, position_age_seconds=None, estimate=None)
    position = _find_position(order.id, order.driver_id, order.assigned_at)
    # Returns the connection to the pool for the duration of the routing call.
    db.session.commit()
    estimate = estimate_arrival(order, position) if position else None
    age = get_current_time() - (position.recorded_at if position else order.assigned_at)
    return Tracking(
        position=position, position_age_seconds=max(0, age.total_seconds()), estimate=estimate
    )


def _find_position(
    order_id: UUID, driver_id: UUID, assigned_at: datetime
) -> DriverLocationEvent | None:
    latest = read_positions([driver_id]).get(driver_id)
    # Where the driver was long before this order is none of the customer's concern.
    if latest and latest.recorded_at >= assigned_at - FRESH_POSITION_AGE:
        return build_location_event(driver_id, order_id, latest)
    location = find_latest_location(order_id, driver_id)
    return DriverLocationEvent.model_validate(location) if location else None
