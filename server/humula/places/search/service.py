from humula.core.geo import Point
from humula.core.language import Language
from humula.places.geocoding import reverse_geocode
from humula.places.labels import describe_point
from humula.places.schemas import PlaceMatch, PlaceSearchResults
from humula.places.search.candidates import Candidate, find_candidates
from humula.places.search.pasted_text import parse_pasted_text
from humula.places.search.query import NameQuery
from humula.places.search.ranking import rank_candidates
from humula.places.search.spelling import split_raw_words, split_words

RESULT_LIMIT = 8
MAX_QUERY_LENGTH = 150
MAX_QUERY_WORD_COUNT = 10


def search_places(query: str, proximity: Point, language: Language) -> PlaceSearchResults:
    pasted = parse_pasted_text(query)
    if pasted.coordinates:
        items = [reverse_geocode(pasted.coordinates, language)]
    else:
        items = _search_by_name(pasted.search_text[:MAX_QUERY_LENGTH], proximity, language)
    return PlaceSearchResults(items=items, link_unresolved=pasted.link_unresolved)


def _search_by_name(text: str, proximity: Point, language: Language) -> list[PlaceMatch]:
    query = NameQuery(split_raw_words(text), split_words(text)[:MAX_QUERY_WORD_COUNT], proximity)
    if not query.words:
        return []
    candidates = rank_candidates(find_candidates(query), query)
    return [_describe_candidate(candidate, language) for candidate in candidates[:RESULT_LIMIT]]


def _describe_candidate(candidate: Candidate, language: Language) -> PlaceMatch:
    if language is Language.AR:
        names = (candidate.name_ar, candidate.district_ar, candidate.city_ar)
    else:
        names = (candidate.name_en, candidate.district_en, candidate.city_en)
    return describe_point(candidate, candidate.kind, names, language)
