"""The keys under which a place is indexed, and the key ranges in which a query looks.

A key is `family:text`. The text has no spaces, so words typed apart or joined give the same key.
"""

import math
from collections.abc import Iterator
from enum import StrEnum
from typing import NamedTuple

from humula.core.geo import Point
from humula.places.models import MapPlace, PlaceKind
from humula.places.search.query import NameQuery
from humula.places.search.spelling import extract_consonants, has_arabic_letters, split_words

PROMINENT_KINDS = (PlaceKind.CITY, PlaceKind.DISTRICT, PlaceKind.MAIN_ROAD, PlaceKind.LANDMARK)
CELL_SIZE_DEGREES = 0.1
MIN_TYPO_LENGTH = 3
MAX_TYPO_LENGTH = 32
MIN_CONSONANT_COUNT = 2
MIN_CONSONANT_PREFIX_COUNT = 3
MIN_FRAGMENT_LENGTH = 3

# How well a place found by each type of lookup is likely to match.
EXACT_WEIGHT = 1.0
PREFIX_WEIGHT = 0.9
CONSONANTS_WEIGHT = 0.8
TYPO_WEIGHT = 0.8
CONSONANT_PREFIX_WEIGHT = 0.5
FRAGMENT_WEIGHT = 0.4

_FIRST_CHARACTER = "\x01"
_LAST_CHARACTER = "\U0010ffff"


class KeyFamily(StrEnum):
    # The name from each of its words onward. Each map cell is a family with the same keys.
    SPELLING = "s"
    # The same, for prominent places only, which numerous streets would otherwise crowd out.
    PROMINENT = "p"
    LITERAL = "l"
    CONSONANTS = "c"
    # The name, whole and with each one letter deleted. Names one typing error apart share a key.
    TYPO = "t"
    # The name followed by its district or city.
    QUALIFIED = "q"


class KeyRange(NamedTuple):
    start: str
    end: str
    weight: float


def build_place_keys(place: MapPlace) -> set[str]:
    families = [KeyFamily.SPELLING, _name_cell(place.lat, place.lng)]
    if place.kind in PROMINENT_KINDS:
        families.append(KeyFamily.PROMINENT)
    keys = {f"{KeyFamily.LITERAL}:{name}" for name in place.literal_names}
    for name in (*place.literal_names, *place.spellings):
        keys |= {f"{KeyFamily.TYPO}:{text}" for text in _list_typo_variants(name.replace(" ", ""))}
    for spelling in place.spellings:
        words = spelling.split()
        name = "".join(words)
        for index in range(len(words)):
            keys |= {f"{family}:{''.join(words[index:])}" for family in families}
            keys.add(f"{KeyFamily.CONSONANTS}:{extract_consonants(words[index:])}")
        keys |= {f"{KeyFamily.QUALIFIED}:{name}{area}" for area in _list_areas(place, name)}
    return keys


def build_key_ranges(query: NameQuery) -> Iterator[KeyRange]:
    name, words = query.name, query.words
    yield _match_prefix(KeyFamily.LITERAL, query.literal_name, PREFIX_WEIGHT)
    for family in (KeyFamily.SPELLING, KeyFamily.PROMINENT, *_list_nearby_cells(query.proximity)):
        yield _match_exactly(family, name, EXACT_WEIGHT)
        yield _match_prefix(family, name, PREFIX_WEIGHT)
    if len(words) > 1:
        yield _match_prefix(KeyFamily.QUALIFIED, name, EXACT_WEIGHT)

    consonants = extract_consonants(words)
    if len(consonants) >= MIN_CONSONANT_COUNT:
        yield _match_exactly(KeyFamily.CONSONANTS, consonants, CONSONANTS_WEIGHT)
    if len(consonants) >= MIN_CONSONANT_PREFIX_COUNT:
        yield _match_prefix(KeyFamily.CONSONANTS, consonants, CONSONANT_PREFIX_WEIGHT)

    for variant in _list_typo_variants(name) | _list_typo_variants(query.literal_name):
        yield _match_exactly(KeyFamily.TYPO, variant, TYPO_WEIGHT)
    for fragment in _list_fragments(words):
        yield _match_prefix(KeyFamily.SPELLING, fragment, FRAGMENT_WEIGHT)


def _match_exactly(family: str, text: str, weight: float) -> KeyRange:
    return KeyRange(f"{family}:{text}", f"{family}:{text}{_FIRST_CHARACTER}", weight)


def _match_prefix(family: str, text: str, weight: float) -> KeyRange:
    return KeyRange(f"{family}:{text}", f"{family}:{text}{_LAST_CHARACTER}", weight)


def _list_typo_variants(name: str) -> set[str]:
    if name.isdigit() or not MIN_TYPO_LENGTH <= len(name) <= MAX_TYPO_LENGTH:
        return set()
    deletions = {name[:index] + name[index + 1 :] for index in range(len(name))}
    return {variant for variant in (name, *deletions) if len(variant) >= MIN_TYPO_LENGTH}


def _list_fragments(words: list[str]) -> set[str]:
    """Return the query without its first or last words, which may be wrong or surplus."""
    splits = range(1, len(words))
    fragments = {"".join(part) for index in splits for part in (words[:index], words[index:])}
    return {fragment for fragment in fragments if len(fragment) >= MIN_FRAGMENT_LENGTH}


def _list_areas(place: MapPlace, name: str) -> set[str]:
    """Return what may follow `name` in its script: the city, or the district and the city."""
    if has_arabic_letters(name):
        area_names = (place.district_ar, place.city_ar)
    else:
        area_names = (place.district_en, place.city_en)
    district, city = ("".join(split_words(area_name or "")) for area_name in area_names)
    return {city, district + city} - {""}


def _name_cell(lat: float, lng: float) -> str:
    return f"{math.floor(lat / CELL_SIZE_DEGREES)},{math.floor(lng / CELL_SIZE_DEGREES)}"


def _list_nearby_cells(point: Point) -> list[str]:
    """Return the four cells that cover at least half a cell in every direction from `point`."""
    offsets = (-CELL_SIZE_DEGREES / 2, CELL_SIZE_DEGREES / 2)
    return [
        _name_cell(point.lat + north, point.lng + east) for north in offsets for east in offsets
    ]
