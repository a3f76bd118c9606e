"""Orders the candidates of a search."""

import math
from operator import add

from humula.core.geo import Point, calculate_distance_meters
from humula.places.models import STREET_KINDS, PlaceKind
from humula.places.search.candidates import Candidate
from humula.places.search.spelling import (
    DISTRICT_WORDS,
    STREET_WORDS,
    has_arabic_letters,
    romanize_word,
    split_raw_words,
)

KIND_BONUSES = {
    PlaceKind.CITY: 0.4,
    PlaceKind.DISTRICT: 0.2,
    PlaceKind.LANDMARK: 0.12,
    PlaceKind.MAIN_ROAD: 0.1,
    PlaceKind.VILLAGE: 0.05,
    PlaceKind.POINT_OF_INTEREST: 0.02,
    PlaceKind.STREET: 0.0,
    PlaceKind.ADDRESS: -0.05,
}
# For a street when the query says "street", and for a district when it says "district".
REQUESTED_KIND_BONUS = 0.15
# Subtracted each time the distance doubles.
DISTANCE_PENALTY = 0.025


def rank_candidates(
    candidates: list[Candidate], query: str, words: list[str], proximity: Point
) -> list[Candidate]:
    requested_kinds = _list_requested_kinds(query)
    name = "".join(words)
    query_pairs = _split_letter_pairs(name)
    is_arabic = has_arabic_letters(name)

    def calculate_score(candidate: Candidate) -> float:
        similarity = max(
            _calculate_similarity(query_pairs, spelling)
            for spelling in _list_comparable_spellings(candidate.spellings, is_arabic)
        )
        distance_km = calculate_distance_meters(proximity, candidate) / 1000
        return (
            candidate.weight
            + similarity
            + KIND_BONUSES[candidate.kind]
            + (REQUESTED_KIND_BONUS if candidate.kind in requested_kinds else 0)
            - DISTANCE_PENALTY * math.log2(1 + distance_km)
        )

    return sorted(candidates, key=calculate_score, reverse=True)


def _list_requested_kinds(query: str) -> tuple[PlaceKind, ...]:
    words = split_raw_words(query)
    if not STREET_WORDS.isdisjoint(words):
        return STREET_KINDS
    return () if DISTRICT_WORDS.isdisjoint(words) else (PlaceKind.DISTRICT,)


def _list_comparable_spellings(spellings: list[str], is_arabic: bool) -> list[str]:
    """Return the spellings in the query's script, or else all of them in Latin letters."""
    same_script = [text for text in spellings if has_arabic_letters(text) == is_arabic]
    return same_script or ["".join(map(romanize_word, text.split())) for text in spellings]


def _split_letter_pairs(name: str) -> set[str]:
    return set(map(add, f"^{name}", f"{name}$"))


def _calculate_similarity(query_pairs: set[str], spelling: str) -> float:
    """Return the Dice coefficient of the letter pairs, from 0 to 1."""
    pairs = _split_letter_pairs(spelling.replace(" ", ""))
    return 2 * len(query_pairs & pairs) / (len(query_pairs) + len(pairs))
