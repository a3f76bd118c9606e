import pytest

from humula.core.geo import Coordinates
from humula.places.search.pasted_text import parse_pasted_text

KINGDOM_CENTRE = Coordinates(lat=24.7113, lng=46.6744)


@pytest.mark.parametrize(
    "text",
    [
        "24.7113, 46.6744",
        "(24.7113 46.6744)",
        "٢٤٫٧١١٣، ٤٦٫٦٧٤٤",
        "\u200e24.7113,\u200f 46.6744",
        "24°42'40.68\"N 46°40'27.84\"E",
        "24.7113° N, 46.6744° E",
        "geo:24.7113,46.6744;u=35",
        "geo:0,0?q=24.7113,46.6744(Gate)",
        "https://maps.google.com/?q=24.7113%2C46.6744",
        "maps.google.com/maps?daddr=24.7113,+46.6744&saddr=21.5,39.2",
        "https://www.google.com/maps/search/?api=1&query=24.7113,46.6744",
        "https://www.google.com.sa/maps/place/Kingdom/@24.7,46.6,17z/data=!4m2!3d24.7113!4d46.6744",
        "https://www.google.com/maps/place/24.7113,46.6744/@24.7,46.6,15z",
        "https://www.google.com/maps/dir/21.5,39.2/24.7113,46.6744/@23.1,42.9,7z",
        "https://www.google.com/maps/dir/A/B/data=!1d39.2!2d21.5!1m5!1d46.6744!2d24.7113",
        "https://www.google.com/maps/dir/21.5,39.2/B/@23.1,42.9,7z/data=!1d46.6744!2d24.7113",
        "https://www.google.com/maps/@24.7113,46.6744,15z",
        "https://maps.apple.com/?sll=21.5,39.2&ll=24.7113,46.6744&q=Kingdom",
        "https://maps.apple.com/place?coordinate=24.7113,46.6744&name=Kingdom",
        "هذا موقع البيت:\nhttps://maps.google.com/?q=24.7113,46.6744.\nالدور 3",
        "https://maps.app.goo.gl/AbC123 or 24.7113, 46.6744",
    ],
)
def test_coordinates_are_extracted(text):
    assert parse_pasted_text(text).coordinates == KINGDOM_CENTRE


@pytest.mark.parametrize("text", ["Street 24, 46", "95.1234, 46.6744", "Exit 5"])
def test_other_numbers_are_searched_as_text(text):
    assert parse_pasted_text(text).search_text == text


@pytest.mark.parametrize(
    "link",
    [
        "https://maps.google.com/?q=Kingdom+Centre",
        "https://www.google.com/maps/place/Kingdom%20Centre/@21.5,39.2,17z",
        "https://maps.apple.com/?address=Kingdom%20Centre&sll=21.5,39.2",
    ],
)
def test_link_with_a_name_and_no_pin_is_searched_by_name(link):
    pasted = parse_pasted_text(link)

    assert (pasted.coordinates, pasted.search_text) == (None, "Kingdom Centre")


@pytest.mark.parametrize(
    "link",
    [
        "https://maps.app.goo.gl/AbC123",
        "goo.gl/maps/AbC123",
        "Here: https://maps.apple/p/AbC123",
        "https://maps.google.com/?cid=123456",
    ],
)
def test_link_without_a_location_is_reported(client, link):
    response = client.get("/places/search", query_string={"q": link})

    assert response.json == {"items": [], "linkUnresolved": True}


@pytest.mark.usefixtures("small_map")
def test_search_names_the_pasted_point(search_places):
    assert search_places("geo:24.7113,46.6744") == ["Kingdom Centre, Al Olaya, Riyadh"]


@pytest.mark.parametrize(
    "text",
    ["https://maps.google.com/?q=%00%ff", "geo:999,999", "999°N 999°E", "ﷺ" * 1000, "/1,1" * 250],
    ids=["nul", "geo out of range", "angles out of range", "expanding ligature", "many pairs"],
)
def test_malformed_location_finds_nothing(search_places, text):
    assert search_places(text) == []
