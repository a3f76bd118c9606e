import pytest

from humula.core.geo import Coordinates
from humula.core.language import Language
from humula.places.geocoding import find_district_label
from tests.support.maps import build_name_tags

pytestmark = pytest.mark.usefixtures("small_map")


@pytest.fixture
def reverse_geocode(client):
    return lambda point: client.get(f"/places/reverse-geocode?coordinates={point}").json


@pytest.mark.parametrize(
    ("point", "expected_label"),
    [
        ("24.7114,46.6745", "Kingdom Centre, Al Olaya, Riyadh"),
        ("24.7050,46.6757", "Olaya Street, Al Olaya, Riyadh"),
        ("24.7700,46.6100", "Al Aqiq, Riyadh"),
        ("24.5500,46.8000", "Riyadh"),
        ("20.0000,50.0000", "Pinned location"),
    ],
)
def test_point_gets_the_most_specific_label(reverse_geocode, point, expected_label):
    assert reverse_geocode(point)["label"] == expected_label


def test_point_keeps_its_own_coordinates(reverse_geocode):
    match = reverse_geocode("24.7114,46.6745")

    assert (match["lat"], match["lng"]) == (24.7114, 46.6745)


@pytest.mark.parametrize(("point", "expected"), [("24.71,46.67", True), ("25.2,55.27", False)])
def test_reply_tells_whether_the_point_is_served(reverse_geocode, point, expected):
    assert reverse_geocode(point)["insideServiceArea"] is expected


def test_district_outline_outranks_a_nearer_center(import_features, reverse_geocode):
    outline = [(24.70, 46.70), (24.70, 46.74), (24.74, 46.74), (24.74, 46.70), (24.70, 46.70)]
    import_features(
        [
            (build_name_tags("Al Malaz", "الملز", place="neighbourhood"), *outline),
            (build_name_tags("Al Olaya", "العليا", place="neighbourhood"), (24.699, 46.699)),
        ]
    )

    assert reverse_geocode("24.701,46.701")["label"] == "Al Malaz"


def test_district_label_omits_the_building():
    kingdom_centre = Coordinates(lat=24.7113, lng=46.6744)

    assert find_district_label(kingdom_centre, Language.AR) == "حي العليا، الرياض"
