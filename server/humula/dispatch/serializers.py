"""An order as a driver sees it. The delivery code and the customer's phone are never included."""

import math

from humula.core.database import db
from humula.core.geo import Point, calculate_distance_meters
from humula.core.language import get_request_language
from humula.customers.models import Customer
from humula.dispatch.schemas import DriverOrder, Job, Offer
from humula.orders.models import Order
from humula.photos.service import list_photo_ids
from humula.places.geocoding import find_district_label
from humula.pricing.catalog import describe_items


def build_offer(order: Order, driver_position: Point) -> Offer:
    language = get_request_language()
    # Exact distances from three positions would give the address away.
    pickup_distance_km = math.ceil(calculate_distance_meters(driver_position, order.pickup) / 1000)
    return Offer(
        **dict(_build_job(order)),
        pickup_district=find_district_label(order.pickup, language),
        dropoff_district=find_district_label(order.dropoff, language),
        pickup_distance_km=pickup_distance_km,
        expires_at=order.search_expires_at,
    )


def build_driver_order(order: Order) -> DriverOrder:
    return DriverOrder(
        **dict(_build_job(order)),
        status=order.status,
        version=order.version,
        customer_name=db.session.get_one(Customer, order.customer_id).full_name,
        pickup=order.pickup,
        dropoff=order.dropoff,
        polyline=order.polyline,
        item_description=order.item_description,
        photo_ids=list_photo_ids(order.id),
    )


def _build_job(order: Order) -> Job:
    return Job(
        id=order.id,
        distance_meters=order.distance_meters,
        duration_seconds=order.duration_seconds,
        total_halalas=order.total_halalas,
        loader_count=order.loader_count,
        items=describe_items(order.item_counts),
        requires_delivery_code=order.delivery_code is not None,
    )
