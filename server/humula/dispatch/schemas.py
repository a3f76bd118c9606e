from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from humula.core.geo import Place
from humula.core.realtime import ServerEvent
from humula.core.schemas import Schema, Text
from humula.orders.schemas import OrderDriver
from humula.orders.status import OrderStatus
from humula.pricing.schemas import CountedItem
from humula.vehicles.models import VehicleCode


class DriverProfile(OrderDriver):
    vehicle_code: VehicleCode
    available: bool


class AvailabilityRequest(Schema):
    available: bool


class Job(Schema):
    """What a driver may know of an order before accepting it."""

    id: UUID
    distance_meters: int
    duration_seconds: int
    total_halalas: int
    loader_count: int
    items: list[CountedItem]
    requires_delivery_code: bool


class Offer(Job):
    pickup_district: str
    dropoff_district: str
    pickup_distance_km: int = Field(description="From the driver, in a straight line, rounded up.")
    expires_at: datetime | None


class OfferList(Schema):
    items: list[Offer]


class OfferEvent(ServerEvent):
    """An order started searching near the driver, who now reads `GET /driver/offers`."""

    event_name = "driver:offer"

    order_id: UUID


class DriverOrder(Job):
    status: OrderStatus
    version: int
    customer_name: str
    pickup: Place
    dropoff: Place
    polyline: str
    item_description: str | None
    photo_ids: list[UUID]


class ActiveDriverOrder(Schema):
    order: DriverOrder | None


class DriverOrderState(Schema):
    id: UUID
    status: OrderStatus
    version: int


class StatusRequest(Schema):
    status: Literal["arrived_pickup", "loading", "in_transit", "delivered"]
    delivery_code: Annotated[Text, Field(max_length=20)] | None = None
