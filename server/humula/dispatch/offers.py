"""Which searching orders a driver is offered."""

import math

from sqlalchemy import Select, exists, select

from humula.core.clock import get_current_time
from humula.core.database import db
from humula.core.geo import EARTH_RADIUS_METERS, Point
from humula.core.settings import get_settings
from humula.dispatch.schemas import Offer
from humula.dispatch.serializers import build_offer
from humula.drivers.models import Driver
from humula.drivers.positions import read_positions
from humula.orders.models import Order, OrderStatusChange
from humula.orders.status import DRIVER_ACTIVE_STATUSES, OrderStatus

MAX_OFFER_COUNT = 10


def list_offers(driver: Driver) -> list[Offer]:
    """List the nearest orders within the offer radius of an idle driver's fresh position."""
    position = read_positions([driver.id]).get(driver.id)
    if not (driver.available and position and position.is_fresh()) or find_active_order(driver):
        return []
    statement = _keep_nearest(select_acceptable_orders(driver), position)
    return [build_offer(order, position) for order in db.session.scalars(statement)]


def select_acceptable_orders(driver: Driver) -> Select[Order]:
    """Select the searching orders of the driver's vehicle type, except any that they gave up."""
    was_assigned = exists().where(
        OrderStatusChange.order_id == Order.id, OrderStatusChange.driver_id == driver.id
    )
    return select(Order).where(
        Order.status == OrderStatus.SEARCHING,
        Order.search_expires_at > get_current_time(),
        Order.vehicle_code == driver.vehicle_code,
        ~was_assigned,
    )


def find_active_order(driver: Driver) -> Order | None:
    return db.session.scalar(
        select(Order).where(Order.driver_id == driver.id, Order.status.in_(DRIVER_ACTIVE_STATUSES))
    )


def _keep_nearest(statement: Select[Order], point: Point) -> Select[Order]:
    # Within one city the Earth is flat enough to measure in degrees of latitude.
    lat_offset = Order.pickup_lat - point.lat
    lng_offset = (Order.pickup_lng - point.lng) * math.cos(math.radians(point.lat))
    squared_distance = lat_offset * lat_offset + lng_offset * lng_offset
    radius = math.degrees(get_settings().offer_radius_meters / EARTH_RADIUS_METERS)
    return (
        statement.where(squared_distance <= radius**2)
        .order_by(squared_distance)
        .limit(MAX_OFFER_COUNT)
    )
