"""Routes between points. Call these functions outside a database transaction."""

import logging
from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor

import polyline
from flask import current_app
from flask.ctx import AppContext

from humula.core.geo import Point, calculate_distance_meters
from humula.routing.schemas import Route
from humula.routing.valhalla import RoutingError, request_route

DETOUR_FACTOR = 1.3
FALLBACK_METERS_PER_SECOND = 10

logger = logging.getLogger(__name__)


def find_route(origin: Point, destination: Point) -> Route:
    """Return the road route, or a route marked `estimated` if routing fails or times out."""
    try:
        return request_route(origin, destination)
    except RoutingError as error:
        logger.warning("Routing fell back to the straight line: %s", error)
        return estimate_route(origin, destination)


def find_routes(endpoints: Sequence[tuple[Point, Point]]) -> list[Route]:
    """Find the route of each (origin, destination) concurrently, so they share one timeout.

    Unlike in a Valhalla matrix, an unroutable point affects only its own route.
    """
    contexts = [current_app.app_context() for _ in endpoints]
    with ThreadPoolExecutor(len(endpoints)) as executor:
        return list(executor.map(_find_route_in_context, contexts, endpoints))


def estimate_route(origin: Point, destination: Point) -> Route:
    distance_meters = round(calculate_distance_meters(origin, destination) * DETOUR_FACTOR)
    return Route(
        distance_meters=distance_meters,
        duration_seconds=round(distance_meters / FALLBACK_METERS_PER_SECOND),
        polyline=polyline.encode([(origin.lat, origin.lng), (destination.lat, destination.lng)]),
        estimated=True,
    )


def _find_route_in_context(context: AppContext, endpoints: tuple[Point, Point]) -> Route:
    with context:
        return find_route(*endpoints)
