"""Phone numbers and codes as people type or paste them."""

import re

from humula.auth.errors import InvalidPhoneError
from humula.core.digits import normalize_digits

# Spaces, dashes, dots, brackets, and the direction marks of pasted contacts.
_SEPARATORS = re.compile(r"[\s().\-\u2010-\u2015\u200e\u200f\u061c\u202a-\u202e\u2066-\u2069]")
# Any number that starts with 5 is accepted, because the assigned ranges change.
_SAUDI_MOBILE_NUMBER = re.compile(r"(?:\+966|00966|966)?0?(5[0-9]{8})")


def remove_formatting(text: str) -> str:
    return _SEPARATORS.sub("", normalize_digits(text))


def parse_phone_number(text: str) -> str:
    """Return the E.164 form of a Saudi mobile number."""
    match = _SAUDI_MOBILE_NUMBER.fullmatch(remove_formatting(text))
    if match is None:
        raise InvalidPhoneError
    return f"+966{match[1]}"
