"""Serves the streets and district names that the browser preview's map draws."""

from functools import cache
from pathlib import Path
from typing import Annotated, NamedTuple

import osmium
from apiflask import APIBlueprint
from osmium.osm import Node, Way
from pydantic import BeforeValidator, FiniteFloat

from dev.stack.console.context import get_context
from dev.stack.map_extract import get_extract_path
from humula.core.schemas import Schema
from humula.places.importing.merging import Bounds, calculate_bounds, calculate_gap

# A box has as many of these levels as fit in `MAX_STREET_COUNT`, and always the first.
DETAIL_LEVELS = (
    {"motorway": "highway", "trunk": "highway"},
    {"primary": "main", "secondary": "main", "motorway_link": "main", "trunk_link": "main"},
    {"tertiary": "minor", "primary_link": "minor"},
    {"residential": "minor", "living_street": "minor", "unclassified": "minor"},
)
MAX_STREET_COUNT = 9_000
# Wider boxes are labelled with cities in place of districts.
MAX_DISTRICT_BOX_DEGREES = 0.5

blueprint = APIBlueprint("streets", __name__)


class StreetsQuery(Schema):
    # West, south, east, north.
    bbox: Annotated[
        tuple[FiniteFloat, FiniteFloat, FiniteFloat, FiniteFloat],
        BeforeValidator(lambda text: text.split(",")),
    ]


class Drawing(NamedTuple):
    bounds: Bounds
    payload: dict[str, object]


class PreviewMap(NamedTuple):
    street_levels: list[list[Drawing]]
    districts: list[Drawing]
    cities: list[Drawing]


@blueprint.get("/map/streets")
@blueprint.input(StreetsQuery, location="query", arg_name="query")
def get_streets(query: StreetsQuery) -> dict[str, list[dict[str, object]]]:
    preview_map = read_preview_map(get_extract_path(get_context().stack))
    box = Bounds(*query.bbox)
    streets: list[dict[str, object]] = []
    for level in preview_map.street_levels:
        level_streets = _select_visible(level, box)
        if streets and len(streets) + len(level_streets) > MAX_STREET_COUNT:
            break
        streets += level_streets
    is_wide = box.east - box.west > MAX_DISTRICT_BOX_DEGREES
    labels = _select_visible(preview_map.cities if is_wide else preview_map.districts, box)
    return {"streets": streets, "labels": labels}


def _select_visible(drawings: list[Drawing], box: Bounds) -> list[dict[str, object]]:
    return [drawing.payload for drawing in drawings if calculate_gap(drawing.bounds, box) <= 0]


@cache
def read_preview_map(path: Path) -> PreviewMap:
    preview_map = PreviewMap([[] for _ in DETAIL_LEVELS], [], [])
    is_drawn = osmium.filter.KeyFilter("highway", "place")
    for entity in osmium.FileProcessor(path).with_locations().with_filter(is_drawn):
        if isinstance(entity, Way):
            _add_street(preview_map, entity)
        elif isinstance(entity, Node):
            _add_label(preview_map, entity)
    return preview_map


def _add_street(preview_map: PreviewMap, way: Way) -> None:
    vertices = [(node.lon, node.lat) for node in way.nodes if node.location.valid()]
    for kinds, level in zip(DETAIL_LEVELS, preview_map.street_levels, strict=True):
        if vertices and (kind := kinds.get(way.tags.get("highway") or "")):
            points = [(round(lat, 5), round(lng, 5)) for lng, lat in vertices]
            level.append(Drawing(calculate_bounds(vertices), {"kind": kind, "points": points}))


def _add_label(preview_map: PreviewMap, node: Node) -> None:
    name = node.tags.get("name") or ""
    payload: dict[str, object] = {
        "ar": (node.tags.get("name:ar") or name).removeprefix("حي "),
        "en": node.tags.get("name:en") or name,
        "lat": node.lat,
        "lng": node.lon,
    }
    label = Drawing(calculate_bounds([(node.lon, node.lat)]), payload)
    if node.tags.get("place") in ("neighbourhood", "suburb", "quarter"):
        preview_map.districts.append(label)
    elif node.tags.get("place") == "city":
        preview_map.cities.append(label)
