from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field

from humula.core.geo import Longitude
from humula.core.realtime import ServerEvent, SocketSchema
from humula.core.schemas import Schema
from humula.drivers.positions import MAX_INDEXED_LATITUDE
from humula.routing.schemas import Route

MAX_REPORTED_AGE_SECONDS = 365 * 24 * 3600


class PositionReport(SocketSchema):
    """The payload of a driver's `driver:location`. An idle driver sends no `order_id`."""

    order_id: UUID | None = None
    lat: Annotated[float, Field(ge=-MAX_INDEXED_LATITUDE, le=MAX_INDEXED_LATITUDE)]
    lng: Longitude
    heading: Annotated[float, Field(ge=0, le=360)]
    recorded_at: AwareDatetime = Field(description="By the driver's clock, which may be wrong.")
    age_seconds: float = Field(
        ge=0, le=MAX_REPORTED_AGE_SECONDS, description="The time from the fix to sending it."
    )


class PositionOutcome(StrEnum):
    ACCEPTED = "accepted"
    STALE = "stale"
    REPEATED = "repeated"
    OUT_OF_ORDER = "out_of_order"
    WRONG_ORDER = "wrong_order"
    UNAVAILABLE = "unavailable"
    UNAUTHORIZED = "unauthorized"


class PositionAcknowledgement(SocketSchema):
    outcome: PositionOutcome


class DriverLocationEvent(ServerEvent):
    """A position of the order's driver. `recorded_at` is by the server's clock."""

    event_name = "driver:location"

    driver_id: UUID
    order_id: UUID
    lat: float
    lng: float
    heading: float
    recorded_at: datetime


class Stop(StrEnum):
    PICKUP = "pickup"
    DROPOFF = "dropoff"


class ArrivalEstimate(Route):
    """The route from the driver's latest position to their next stop."""

    destination: Stop


class Tracking(Schema):
    position: DriverLocationEvent | None
    position_age_seconds: float | None = Field(
        description="Before the first position, the time since assignment. Null without a driver."
    )
    estimate: ArrivalEstimate | None
