"""A vehicle that moves along a route."""

import math
from collections import deque

import polyline

from humula.core.geo import Coordinates, calculate_distance_meters


class Vehicle:
    def __init__(self, start: Coordinates) -> None:
        self.position = Coordinates(lat=start.lat, lng=start.lng)
        self.heading = 0.0
        self._waypoints: deque[Coordinates] = deque()

    @property
    def has_arrived(self) -> bool:
        return not self._waypoints

    def start_route(self, encoded_polyline: str) -> None:
        """Jump to the start of the route, which is the nearest road."""
        points = [Coordinates(lat=lat, lng=lng) for lat, lng in polyline.decode(encoded_polyline)]
        self.position, self._waypoints = points[0], deque(points[1:])
        self.move_forward(0)

    def move_forward(self, meters: float) -> None:
        while self._waypoints:
            waypoint = self._waypoints[0]
            segment_meters = calculate_distance_meters(self.position, waypoint)
            if segment_meters > 0:
                self.heading = _calculate_heading(self.position, waypoint)
            if segment_meters > meters:
                self.position = _interpolate(self.position, waypoint, meters / segment_meters)
                return
            self.position = self._waypoints.popleft()
            meters -= segment_meters


def _calculate_heading(origin: Coordinates, destination: Coordinates) -> float:
    east = (destination.lng - origin.lng) * math.cos(math.radians(origin.lat))
    return math.degrees(math.atan2(east, destination.lat - origin.lat)) % 360


def _interpolate(origin: Coordinates, destination: Coordinates, fraction: float) -> Coordinates:
    return Coordinates(
        lat=origin.lat + (destination.lat - origin.lat) * fraction,
        lng=origin.lng + (destination.lng - origin.lng) * fraction,
    )
