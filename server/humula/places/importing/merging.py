"""Merges the features that are one place: the segments of a street, or a node and its area."""

import math
from collections import Counter
from collections.abc import Iterable
from typing import NamedTuple

from humula.places.importing.features import Feature, Vertex, calculate_center
from humula.places.models import STREET_KINDS, MapPlace, PlaceKind
from humula.places.search.spelling import extract_letters, split_words

# Features of the same name that lie within this gap are one place.
MERGE_GAP_DEGREES = {
    PlaceKind.CITY: 0.1,
    PlaceKind.MAIN_ROAD: 0.05,
    PlaceKind.VILLAGE: 0.01,
    PlaceKind.DISTRICT: 0.01,
    PlaceKind.STREET: 0.008,
    PlaceKind.LANDMARK: 0.003,
    PlaceKind.POINT_OF_INTEREST: 0.0005,
    PlaceKind.ADDRESS: 0.0005,
}


class Bounds(NamedTuple):
    west: float
    south: float
    east: float
    north: float


def calculate_bounds(vertices: list[Vertex]) -> Bounds:
    longitudes, latitudes = zip(*vertices, strict=True)
    return Bounds(min(longitudes), min(latitudes), max(longitudes), max(latitudes))


def format_vertices(vertices: list[Vertex]) -> str:
    return ",".join(f"({lng},{lat})" for lng, lat in vertices)


def cluster_features(features: Iterable[Feature]) -> list[list[Feature]]:
    """Divide features of the same name into the separate places that bear it."""
    clusters: list[tuple[Bounds, list[Feature]]] = []
    for feature in features:
        bounds, members = calculate_bounds(feature.vertices), [feature]
        separate_clusters = []
        for other_bounds, other_members in clusters:
            if calculate_gap(bounds, other_bounds) <= MERGE_GAP_DEGREES[feature.kind]:
                bounds, members = _join_bounds(bounds, other_bounds), other_members + members
            else:
                separate_clusters.append((other_bounds, other_members))
        clusters = [*separate_clusters, (bounds, members)]
    return [members for _, members in clusters]


def build_place(place_id: int, features: list[Feature]) -> MapPlace:
    kind = max((feature.kind for feature in features), key=MERGE_GAP_DEGREES.__getitem__)
    lng, lat = _choose_position(kind, features)
    name_ar = _choose_name(feature.name_ar for feature in features)
    name_en = _choose_name(feature.name_en for feature in features)
    all_names = {name for feature in features for name in feature.all_names}
    outline = max((feature.vertices for feature in features), key=len)
    has_boundary = kind is PlaceKind.DISTRICT and len(outline) > 1
    return MapPlace(
        id=place_id,
        kind=kind,
        lat=lat,
        lng=lng,
        name_ar=name_ar or name_en,
        name_en=name_en or name_ar,
        spellings=sorted({" ".join(split_words(name)) for name in all_names}),
        literal_names=sorted({extract_letters(name) for name in all_names}),
        boundary=f"({format_vertices(outline)})" if has_boundary else None,
    )


def _choose_position(kind: PlaceKind, features: list[Feature]) -> Vertex:
    """Return a street's vertex nearest to its middle, or else a node in preference to an area."""
    if kind not in STREET_KINDS:
        return calculate_center(min((feature.vertices for feature in features), key=len))
    vertices = [vertex for feature in features for vertex in feature.vertices]
    center = calculate_center(vertices)
    return min(vertices, key=lambda vertex: math.dist(vertex, center))


def _choose_name(names: Iterable[str | None]) -> str | None:
    counts = Counter(filter(None, names))
    return max(counts, key=counts.__getitem__, default=None)


def calculate_gap(first: Bounds, second: Bounds) -> float:
    return max(
        first.west - second.east,
        second.west - first.east,
        first.south - second.north,
        second.south - first.north,
    )


def _join_bounds(first: Bounds, second: Bounds) -> Bounds:
    return Bounds(
        min(first.west, second.west),
        min(first.south, second.south),
        max(first.east, second.east),
        max(first.north, second.north),
    )
