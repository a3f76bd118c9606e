"""Bends and tilts the flat grid onto the map."""

import math
from bisect import bisect_right

from dev.stack.sample_city.gazetteer import AL_OLAYA
from dev.stack.sample_city.street_grid import GridPoint, Street, StreetGrid
from humula.core.geo import EARTH_RADIUS_METERS

# Riyadh's avenues run 25 degrees west of north.
GRID_TILT_RADIANS = math.radians(25)
MAIN_ROAD_BEND_METERS = 140
MAIN_ROAD_BEND_SCALE_METERS = 2_700
MINOR_STREET_BEND_METERS = 55
MINOR_STREET_BEND_SCALE_METERS = 310


def project_point(grid: StreetGrid, point: GridPoint) -> tuple[float, float]:
    """Return the longitude and latitude of `point`."""
    east, north = _bend_point(grid, point)
    true_east = east * math.cos(GRID_TILT_RADIANS) - north * math.sin(GRID_TILT_RADIANS)
    true_north = east * math.sin(GRID_TILT_RADIANS) + north * math.cos(GRID_TILT_RADIANS)
    parallel_radius = EARTH_RADIUS_METERS * math.cos(math.radians(AL_OLAYA.lat))
    return (
        AL_OLAYA.lng + math.degrees(true_east / parallel_radius),
        AL_OLAYA.lat + math.degrees(true_north / EARTH_RADIUS_METERS),
    )


def _bend_point(grid: StreetGrid, point: GridPoint) -> tuple[float, float]:
    east, north = point
    depth = _calculate_depth(grid.avenues, east) * _calculate_depth(grid.cross_roads, north)
    return east + _calculate_bend(north, depth), north + _calculate_bend(east, depth)


def _calculate_bend(position: int, depth: float) -> float:
    main_bend = MAIN_ROAD_BEND_METERS * math.sin(position / MAIN_ROAD_BEND_SCALE_METERS)
    minor_bend = MINOR_STREET_BEND_METERS * math.sin(position / MINOR_STREET_BEND_SCALE_METERS)
    return main_bend + depth * minor_bend


def _calculate_depth(main_roads: list[Street], offset: int) -> float:
    """Return 0 on a main road, rising to 1 midway between two of them."""
    index = min(bisect_right(main_roads, offset, key=lambda road: road.offset), len(main_roads) - 1)
    start, end = main_roads[index - 1].offset, main_roads[index].offset
    return math.sin(math.pi * (offset - start) / (end - start))
