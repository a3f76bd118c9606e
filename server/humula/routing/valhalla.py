"""The client of Valhalla's HTTP service."""

from typing import cast

import httpx
import polyline
from flask import Flask, current_app
from pydantic import BaseModel, Field, ValidationError

from humula.core.geo import Point
from humula.core.settings import Settings, get_settings
from humula.routing.schemas import Route

VALHALLA_POLYLINE_PRECISION = 6
# Valhalla's default of 35 km would move a desert pin to a road far from it.
SEARCH_CUTOFF_METERS = 1_000
# A box truck in meters and tonnes. Valhalla's default is a semi-trailer.
TRUCK_DIMENSIONS = {"height": 3.2, "width": 2.2, "length": 6.5, "weight": 7, "axle_load": 4}


class RoutingError(Exception):
    """Valhalla found no route, failed or timed out. The message contains no coordinates."""


class _Summary(BaseModel):
    length: float
    time: float


class _Leg(BaseModel):
    shape: str


class _Trip(BaseModel):
    summary: _Summary
    legs: list[_Leg] = Field(min_length=1)


class _RouteResponse(BaseModel):
    trip: _Trip


def configure_valhalla(app: Flask, settings: Settings) -> None:
    app.extensions["valhalla"] = httpx.Client(
        base_url=settings.valhalla_url, timeout=settings.routing_timeout_seconds, trust_env=False
    )


def request_route(origin: Point, destination: Point) -> Route:
    client = cast(httpx.Client, current_app.extensions["valhalla"])
    try:
        response = client.post("/route", json=build_route_request(origin, destination))
        trip = _RouteResponse.model_validate_json(response.raise_for_status().content).trip
    except httpx.HTTPStatusError as error:
        raise RoutingError(f"status_code={error.response.status_code}") from error
    except (httpx.HTTPError, ValidationError) as error:
        raise RoutingError(type(error).__name__) from error
    return Route(
        distance_meters=round(trip.summary.length * 1000),
        duration_seconds=round(trip.summary.time * get_settings().routing_traffic_factor),
        polyline=polyline.encode(polyline.decode(trip.legs[0].shape, VALHALLA_POLYLINE_PRECISION)),
        estimated=False,
    )


def build_route_request(origin: Point, destination: Point) -> dict[str, object]:
    return {
        "locations": [
            {"lat": point.lat, "lon": point.lng, "search_cutoff": SEARCH_CUTOFF_METERS}
            for point in (origin, destination)
        ],
        "costing": "truck",
        "costing_options": {"truck": TRUCK_DIMENSIONS},
        "directions_type": "none",
    }
