"""Writes the sample city as an OpenStreetMap file."""

from pathlib import Path

import osmium
from osmium.osm.mutable import Node, Way

from dev.stack.sample_city.gazetteer import TAGS_BY_KIND, build_name_tags, list_sample_places
from dev.stack.sample_city.projection import project_point
from dev.stack.sample_city.street_grid import StreetGrid


def write_sample_city(path: Path) -> None:
    """Write the same city every time to `path`, which ends in `.osm.pbf`."""
    grid = StreetGrid()
    points = sorted({point for street in grid.streets for point in street.list_points()})
    node_ids = {point: node_id for node_id, point in enumerate(points, start=1)}
    with osmium.SimpleWriter(path, overwrite=True) as writer:
        for point, node_id in node_ids.items():
            writer.add_node(Node(id=node_id, location=project_point(grid, point)))
        for node_id, place in enumerate(list_sample_places(), start=len(points) + 1):
            tags = TAGS_BY_KIND[place.kind] | build_name_tags(place.name_en, place.name_ar)
            writer.add_node(Node(id=node_id, location=(place.lng, place.lat), tags=tags))
        for way_id, street in enumerate(grid.streets, start=1):
            nodes = [node_ids[point] for point in street.list_points()]
            writer.add_way(Way(id=way_id, nodes=nodes, tags=street.tags))
