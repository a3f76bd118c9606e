"""Reads the named features of an OpenStreetMap file, one at a time."""

from collections.abc import Iterator
from pathlib import Path
from statistics import fmean
from tempfile import TemporaryDirectory
from typing import NamedTuple

import osmium
from osmium.osm import Area, Node, TagList, Way

from humula.places.models import STREET_KINDS, PlaceKind
from humula.places.search.spelling import extract_letters, has_arabic_letters

# Three names and their separators fit in the 300 characters of a stop's label.
MAX_NAME_LENGTH = 96

NAME_KEYS = ("name:ar", "name:en", "name")
ALTERNATIVE_NAME_KEYS = ("alt_name", "alt_name:ar", "alt_name:en", "short_name", "official_name")
POINT_OF_INTEREST_KEYS = (
    *("amenity", "shop", "tourism", "leisure", "office", "craft", "healthcare", "historic"),
    *("building", "landuse"),
)

# The first rule whose tag has one of the values decides.
KIND_RULES = (
    ("place", {"city", "town"}, PlaceKind.CITY),
    ("place", {"village", "hamlet", "island"}, PlaceKind.VILLAGE),
    ("place", {"suburb", "quarter", "neighbourhood"}, PlaceKind.DISTRICT),
    ("admin_level", {"9", "10"}, PlaceKind.DISTRICT),
    ("highway", {"motorway", "trunk", "primary", "secondary"}, PlaceKind.MAIN_ROAD),
    (
        "highway",
        {"tertiary", "unclassified", "residential", "living_street", "service", "pedestrian"}
        | {"motorway_link", "trunk_link", "primary_link", "secondary_link", "tertiary_link"},
        PlaceKind.STREET,
    ),
    ("shop", {"mall"}, PlaceKind.LANDMARK),
    ("amenity", {"university", "hospital"}, PlaceKind.LANDMARK),
    ("tourism", {"attraction", "museum"}, PlaceKind.LANDMARK),
    ("aeroway", {"aerodrome", "terminal"}, PlaceKind.LANDMARK),
    ("railway", {"station"}, PlaceKind.LANDMARK),
)

# Longitude, then latitude, as in PostgreSQL's geometric types.
Vertex = tuple[float, float]


class UnreadableExtractError(Exception):
    pass


class Feature(NamedTuple):
    kind: PlaceKind
    name_ar: str | None
    name_en: str | None
    all_names: list[str]
    # A node's position, a street's line, or an area's outline.
    vertices: list[Vertex]


def read_features(path: Path) -> Iterator[Feature]:
    """Node positions are kept in a temporary file, so memory does not grow with the extract."""
    with TemporaryDirectory() as directory:
        has_name = osmium.filter.KeyFilter(*NAME_KEYS, "addr:housenumber")
        processor = (
            osmium.FileProcessor(path)
            .with_locations(f"sparse_file_array,{Path(directory) / 'nodes'}")
            .with_areas(has_name)
            .with_filter(has_name)
        )
        try:
            for entity in processor:
                if isinstance(entity, Node | Way | Area) and (feature := _build_feature(entity)):
                    yield feature
        except RuntimeError as error:
            raise UnreadableExtractError(str(error)) from error


def calculate_center(vertices: list[Vertex]) -> Vertex:
    distinct_vertices = set(vertices)
    return fmean(lng for lng, _ in distinct_vertices), fmean(lat for _, lat in distinct_vertices)


def _build_feature(entity: Node | Way | Area) -> Feature | None:
    kind = _classify_tags(entity.tags)
    # A closed way arrives twice: as a line, which only a street is, and as an area.
    if kind is None or isinstance(entity, Way) != (kind in STREET_KINDS):
        return None
    if kind is PlaceKind.ADDRESS:
        names, alternative_names = _read_address(entity.tags)
    else:
        names = _read_values(entity.tags, NAME_KEYS)
        alternative_names = _read_values(entity.tags, ALTERNATIVE_NAME_KEYS)
    vertices = _read_vertices(entity)
    if not (names and vertices):
        return None
    return Feature(
        kind=kind,
        name_ar=next((name for name in names if has_arabic_letters(name)), None),
        name_en=next((name for name in names if not has_arabic_letters(name)), None),
        all_names=list(dict.fromkeys(names + alternative_names)),
        vertices=vertices,
    )


def _classify_tags(tags: TagList) -> PlaceKind | None:
    if any(key in tags for key in NAME_KEYS):
        for key, values, kind in KIND_RULES:
            if tags.get(key) in values:
                return kind
        if any(key in tags for key in POINT_OF_INTEREST_KEYS):
            return PlaceKind.POINT_OF_INTEREST
    return PlaceKind.ADDRESS if "addr:housenumber" in tags else None


def _read_values(tags: TagList, keys: tuple[str, ...]) -> list[str]:
    """Return the values of `keys`. OpenStreetMap separates several values with semicolons."""
    values = (value for key in keys for value in (tags.get(key) or "").split(";"))
    return [" ".join(value.split())[:MAX_NAME_LENGTH] for value in values if extract_letters(value)]


def _read_address(tags: TagList) -> tuple[list[str], list[str]]:
    """Return the names with the number first, and the alternatives with the number last."""
    number = tags["addr:housenumber"]
    streets = _read_values(tags, ("addr:street:ar", "addr:street:en", "addr:street"))
    return (
        [f"{number} {street}"[:MAX_NAME_LENGTH] for street in streets],
        [f"{street} {number}"[:MAX_NAME_LENGTH] for street in streets],
    )


def _read_vertices(entity: Node | Way | Area) -> list[Vertex]:
    if isinstance(entity, Node):
        locations = [entity.location]
    elif isinstance(entity, Way):
        locations = [node.location for node in entity.nodes]
    else:
        rings = ([node.location for node in ring] for ring in entity.outer_rings())
        locations = max(rings, key=len, default=[])
    # A way that crosses the edge of the extract refers to nodes that the file lacks.
    return [(location.lon, location.lat) for location in locations if location.valid()]
