"""Orders the candidates of a search."""

import math
from collections.abc import Iterator
from functools import lru_cache
from operator import add, itemgetter

from humula.core.geo import calculate_distance_meters
from humula.places.models import STREET_KINDS, PlaceKind
from humula.places.search.candidates import Candidate
from humula.places.search.keys import EXACT_WEIGHT
from humula.places.search.query import NameQuery
from humula.places.search.spelling import (
    DISTRICT_WORDS,
    STREET_WORDS,
    has_arabic_letters,
    romanize_word,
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
DISTANCE_PENALTY = 0.02
PREFIX_BONUS = 0.15
# Keeps the namesakes of one inexact match from filling the list.
REPEAT_PENALTY = 0.3


def rank_candidates(candidates: list[Candidate], query: NameQuery) -> list[Candidate]:
    """Return the best first. A street whose label repeats a better one's is left out."""
    seen_names = set()
    street_labels = set()
    ranking = []
    for score, candidate in sorted(
        _score_candidates(candidates, query), key=itemgetter(0), reverse=True
    ):
        if candidate.kind in STREET_KINDS:
            label = (candidate.name_ar, candidate.district_ar, candidate.city_ar)
            if label in street_labels:
                continue
            street_labels.add(label)
        is_repeat = candidate.name_en in seen_names and candidate.weight < EXACT_WEIGHT
        seen_names.add(candidate.name_en)
        ranking.append((score - REPEAT_PENALTY * is_repeat, candidate))
    return [candidate for _, candidate in sorted(ranking, key=itemgetter(0), reverse=True)]


def _score_candidates(
    candidates: list[Candidate], query: NameQuery
) -> Iterator[tuple[float, Candidate]]:
    requested_kinds = _list_requested_kinds(query)
    name, literal_name = query.name, query.literal_name
    is_arabic = has_arabic_letters(name)
    for candidate in candidates:
        spellings = _list_comparable_spellings(candidate.spellings, is_arabic)
        distance_km = calculate_distance_meters(query.proximity, candidate) / 1000
        score = (
            candidate.weight
            + max(_calculate_similarity(name, spelling) for spelling in spellings) / 2
            + max(_calculate_similarity(literal_name, text) for text in candidate.literal_names) / 2
            + KIND_BONUSES[candidate.kind]
            + REQUESTED_KIND_BONUS * (candidate.kind in requested_kinds)
            - DISTANCE_PENALTY * math.log2(1 + distance_km)
        )
        yield score, candidate


def _list_requested_kinds(query: NameQuery) -> tuple[PlaceKind, ...]:
    if not STREET_WORDS.isdisjoint(query.raw_words):
        return STREET_KINDS
    return () if DISTRICT_WORDS.isdisjoint(query.raw_words) else (PlaceKind.DISTRICT,)


def _list_comparable_spellings(spellings: list[str], is_arabic: bool) -> list[str]:
    """Return the spellings in the query's script, or else all of them in Latin letters."""
    same_script = [
        text.replace(" ", "") for text in spellings if has_arabic_letters(text) == is_arabic
    ]
    return same_script or ["".join(map(romanize_word, text.split())) for text in spellings]


@lru_cache(maxsize=1024)
def _split_ngrams(name: str) -> frozenset[str]:
    return frozenset((*name, *map(add, f"^{name}", f"{name}$")))


def _calculate_similarity(typed_name: str, name: str) -> float:
    """Return the Dice coefficient of the letters and letter pairs, plus a bonus for a prefix."""
    typed_ngrams, ngrams = _split_ngrams(typed_name), _split_ngrams(name)
    coefficient = 2 * len(typed_ngrams & ngrams) / (len(typed_ngrams) + len(ngrams))
    return coefficient + PREFIX_BONUS * name.startswith(typed_name)
