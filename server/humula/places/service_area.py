"""Where a move may start and end."""

from tzfpy import get_tzs

from humula.core.geo import Point, calculate_distance_meters
from humula.places.errors import (
    DropoffOutsideServiceAreaError,
    PickupOutsideServiceAreaError,
    StopsTooCloseError,
)

MIN_STOP_DISTANCE_METERS = 200

# This zone's polygon is OpenStreetMap's national boundary, with islands and territorial sea.
SAUDI_TIME_ZONE = "Asia/Riyadh"


def is_inside_saudi_arabia(point: Point) -> bool:
    return SAUDI_TIME_ZONE in get_tzs(point.lng, point.lat)


def validate_stops(pickup: Point, dropoff: Point) -> None:
    if not is_inside_saudi_arabia(pickup):
        raise PickupOutsideServiceAreaError
    if not is_inside_saudi_arabia(dropoff):
        raise DropoffOutsideServiceAreaError
    if calculate_distance_meters(pickup, dropoff) < MIN_STOP_DISTANCE_METERS:
        raise StopsTooCloseError(min_distance_meters=MIN_STOP_DISTANCE_METERS)
