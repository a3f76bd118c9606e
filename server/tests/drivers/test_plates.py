import pytest

from humula.drivers.plates import parse_plate


@pytest.mark.parametrize("plate", ["4821 DSR", "dsr-4821", "4821 D S R", "ر س د ٤٨٢١", "رسد4821"])
def test_plate_is_read_in_either_script(plate):
    assert parse_plate(plate).model_dump() == {
        "latinDigits": "4821",
        "latinLetters": "D S R",
        "arabicDigits": "٤٨٢١",
        "arabicLetters": "ر س د",
    }


def test_letter_variants_are_accepted():
    assert parse_plate("أ هـ ي 7").arabic_letters == "ا هـ ى"


@pytest.mark.parametrize("plate", ["", "DSR", "48215 DSR", "4821 DS", "4821 QWY"])
def test_other_plate_has_no_parts(plate):
    assert parse_plate(plate) is None
