"""Saudi plates: up to four digits and three letters, each in both scripts."""

import re

from humula.core.digits import normalize_digits
from humula.core.schemas import Schema

LATIN_LETTERS = "ABJDRSXTEGKLZNHUV"
ARABIC_LETTERS = "ابحدرسصطعقكلمنهوى"

_ARABIC_TO_LATIN = str.maketrans(f"{ARABIC_LETTERS}أإي", f"{LATIN_LETTERS}AAV")
_LATIN_TO_ARABIC = str.maketrans(LATIN_LETTERS, ARABIC_LETTERS)
_ARABIC_DIGITS = str.maketrans("0123456789", "٠١٢٣٤٥٦٧٨٩")


class PlateParts(Schema):
    """Each part is in its script's reading order, so the letters line up when stacked."""

    latin_digits: str
    latin_letters: str
    arabic_digits: str
    arabic_letters: str


def parse_plate(plate: str) -> PlateParts | None:
    """Accept either script, in any case and spacing. Return None for any other kind of plate."""
    characters = re.sub(r"[\W_ـ]", "", normalize_digits(plate)).upper()
    digits, letters = re.sub("[^0-9]", "", characters), re.sub("[0-9]", "", characters)
    if not letters.isascii():
        letters = letters.translate(_ARABIC_TO_LATIN)[::-1]
    if not re.fullmatch(f"[0-9]{{1,4}}[{LATIN_LETTERS}]{{3}}", digits + letters):
        return None
    return PlateParts(
        latin_digits=digits,
        latin_letters=" ".join(letters),
        arabic_digits=digits.translate(_ARABIC_DIGITS),
        # Spaces keep the letters from joining. A lone ه would look like the digit ٥.
        arabic_letters=" ".join(letters[::-1].translate(_LATIN_TO_ARABIC)).replace("ه", "هـ"),
    )
