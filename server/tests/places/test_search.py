import pytest

from tests.support.maps import build_name_tags

pytestmark = pytest.mark.usefixtures("small_map")

JEDDAH = "21.54,39.17"


@pytest.mark.parametrize(
    "query",
    ["Olaya", "Ulayya", "al-olaya", "ALOLAYA", "العليا", "عليا", "حي العُلـيا", "\u200fالعليا "],
)
def test_spelling_variants_find_the_district(search_places, query):
    assert search_places(query)[0] == "Al Olaya, Riyadh"


@pytest.mark.parametrize("query", ["kingd", "Kingdom Cen", "centre", "المملك"])
def test_partial_words_find_the_place(search_places, query):
    assert search_places(query)[0] == "Kingdom Centre, Al Olaya, Riyadh"


@pytest.mark.parametrize("query", ["Kingdon Centre", "Knigdom Centre", "مركز الممكلة"])
def test_typing_error_finds_the_place(search_places, query):
    assert search_places(query)[0] == "Kingdom Centre, Al Olaya, Riyadh"


@pytest.mark.parametrize("query", ["king abdul aziz", "الملك عبد العزيز"])
def test_compound_name_may_be_typed_apart(search_places, query):
    assert search_places(query)[0].startswith("King Abdulaziz Road")


def test_latin_query_finds_a_street_named_only_in_arabic(search_places):
    assert search_places("Al Khuzama") == ["شارع الخزامى, Al Aqiq, Riyadh"]


def test_labels_follow_the_request_language(search_places):
    assert search_places("Aqeeq", language="ar")[0] == "حي العقيق، الرياض"


def test_nearer_place_ranks_first(search_places):
    assert search_places("Rawda", proximity=JEDDAH)[:2] == [
        "Ar Rawdah, Jeddah",
        "Ar Rawdah, Riyadh",
    ]


def test_city_after_the_name_outranks_distance(search_places):
    assert search_places("Rawdah, Jeddah")[0] == "Ar Rawdah, Jeddah"


def test_word_street_ranks_the_street_above_the_district(search_places):
    assert search_places("Olaya Street")[0] == "Olaya Street, Al Olaya, Riyadh"


def test_street_of_several_segments_appears_once(search_places):
    assert sum(label.startswith("Olaya St") for label in search_places("Olaya")) == 1


@pytest.mark.parametrize("query", ["7120 Olaya St", "olaya ٧١٢٠"])
def test_address_is_found_by_number_and_street(search_places, query):
    assert search_places(query)[0] == "7120 Olaya Street, Al Olaya, Riyadh"


def test_nearest_of_hundreds_of_branches_ranks_first(import_features, client):
    tags = build_name_tags("Nahdi Pharmacy", "صيدلية النهدي", amenity="pharmacy")
    import_features([(tags, (round(22 + index / 100, 2), 46.0)) for index in range(400)])

    response = client.get("/places/search?q=nahdi&proximity=25.9,46")

    assert response.json["items"][0]["lat"] == 25.9


@pytest.mark.parametrize(
    "query", ["", "%_\\", "'; DROP TABLE map_places; --", "xq " * 300], ids=len
)
def test_query_that_names_nothing_finds_nothing(search_places, query):
    assert search_places(query) == []


@pytest.mark.parametrize(
    "parameters",
    [{"q": "a" * 1001}, {"q": "a\x00"}, {"q": "a", "proximity": "91,0"}],
    ids=["long", "nul", "latitude"],
)
def test_invalid_parameters_are_refused(client, parameters):
    assert client.get("/places/search", query_string=parameters).status_code == 422
