import pytest

from humula.core.geo import Coordinates
from humula.places.errors import (
    DropoffOutsideServiceAreaError,
    PickupOutsideServiceAreaError,
    StopsTooCloseError,
)
from humula.places.service_area import is_inside_saudi_arabia, validate_stops

RIYADH = Coordinates(lat=24.7136, lng=46.6753)
DUBAI = Coordinates(lat=25.2048, lng=55.2708)

INSIDE = {
    "Khobar corniche": (26.2890, 50.2200),
    "Jeddah corniche": (21.6050, 39.1070),
    "Jubail": (27.0174, 49.6620),
    "Tarout island": (26.5710, 50.0620),
    "Farasan island": (16.7020, 42.1180),
    "Khafji": (28.4390, 48.4910),
    "Haql": (29.2930, 34.9430),
    "At Tuwal": (16.5290, 42.9680),
    "Al Batha crossing": (24.1300, 51.5600),
}
OUTSIDE = {
    "Kuwait City": (29.3759, 47.9774),
    "Sanaa": (15.3694, 44.1910),
    "Harad": (16.4100, 43.0600),
    "Manama": (26.2235, 50.5876),
    "Doha": (25.2854, 51.5310),
    "Aqaba": (29.5320, 35.0060),
    "Red Sea": (20.0, 38.5),
    "North Pole": (90, 180),
    "South Pole": (-90, -180),
}


@pytest.mark.parametrize(("lat", "lng"), INSIDE.values(), ids=INSIDE)
def test_coasts_islands_and_border_towns_are_inside(lat, lng):
    assert is_inside_saudi_arabia(Coordinates(lat=lat, lng=lng))


@pytest.mark.parametrize(("lat", "lng"), OUTSIDE.values(), ids=OUTSIDE)
def test_other_countries_and_open_sea_are_outside(lat, lng):
    assert not is_inside_saudi_arabia(Coordinates(lat=lat, lng=lng))


def test_pickup_abroad_is_refused():
    with pytest.raises(PickupOutsideServiceAreaError):
        validate_stops(DUBAI, RIYADH)


def test_dropoff_abroad_is_refused():
    with pytest.raises(DropoffOutsideServiceAreaError):
        validate_stops(RIYADH, DUBAI)


def test_stops_199_meters_apart_are_refused():
    with pytest.raises(StopsTooCloseError):
        validate_stops(RIYADH, Coordinates(lat=RIYADH.lat + 0.00179, lng=RIYADH.lng))


def test_stops_201_meters_apart_are_accepted():
    assert validate_stops(RIYADH, Coordinates(lat=RIYADH.lat + 0.00181, lng=RIYADH.lng)) is None
