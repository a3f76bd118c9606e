"""Points on the map."""

import math
from typing import Annotated, Protocol

from pydantic import BeforeValidator, Field, WithJsonSchema

from humula.core.digits import normalize_digits
from humula.core.schemas import Schema, Text

EARTH_RADIUS_METERS = 6_371_008.8

Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]


class Point(Protocol):
    @property
    def lat(self) -> float: ...

    @property
    def lng(self) -> float: ...


class Coordinates(Schema):
    lat: Latitude
    lng: Longitude


class Place(Coordinates):
    label: Annotated[Text, Field(max_length=300)]
    note: Annotated[Text, Field(max_length=200)] | None = None


def _split_coordinates(text: str) -> dict[str, str]:
    lat, _, lng = normalize_digits(text).replace("،", ",").partition(",")
    return {"lat": lat.strip(), "lng": lng.strip()}


# A query parameter of the form `lat,lng`.
CoordinatesText = Annotated[
    Coordinates,
    BeforeValidator(_split_coordinates),
    WithJsonSchema({"type": "string", "examples": ["24.7113,46.6744"]}),
]


def calculate_distance_meters(origin: Point, destination: Point) -> float:
    """Return the great-circle distance."""
    origin_lat, destination_lat = math.radians(origin.lat), math.radians(destination.lat)
    lng_difference = math.radians(destination.lng - origin.lng)
    haversine = (
        math.sin((destination_lat - origin_lat) / 2) ** 2
        + math.cos(origin_lat) * math.cos(destination_lat) * math.sin(lng_difference / 2) ** 2
    )
    return 2 * EARTH_RADIUS_METERS * math.asin(min(1, math.sqrt(haversine)))
