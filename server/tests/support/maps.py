"""Small OpenStreetMap files, imported by the real command."""

import osmium
from osmium.osm.mutable import Node, Way

from tests.support.commands import run_command


def build_name_tags(name_en, name_ar, **tags):
    return {"name": name_ar, "name:en": name_en, **tags}


def write_extract(path, features):
    """Each feature is its tags followed by `(lat, lng)` pairs: one for a node, more for a way."""
    node_ids = {}
    with osmium.SimpleWriter(path, overwrite=True) as writer:
        node_tags = {points[0]: tags for tags, *points in features if len(points) == 1}
        for lat, lng in dict.fromkeys(point for _, *points in features for point in points):
            node_ids[lat, lng] = len(node_ids) + 1
            tags = node_tags.get((lat, lng), {})
            writer.add_node(Node(id=len(node_ids), location=(lng, lat), tags=tags))
        for way_id, (tags, *points) in enumerate(features, start=1):
            if len(points) > 1:
                nodes = [node_ids[point] for point in points]
                writer.add_way(Way(id=way_id, nodes=nodes, tags=tags))
    return path


def run_import(path):
    return run_command("places", "import", path)
