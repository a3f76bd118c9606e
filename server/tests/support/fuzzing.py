import os

from hypothesis import HealthCheck, settings

# Per operation and per socket event. Raise it for a longer search.
EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "20"))

# The examples of one test share its fixtures, and a loaded machine must not fail it.
FUZZ_SETTINGS = settings(
    max_examples=EXAMPLE_COUNT,
    derandomize=True,
    deadline=None,
    suppress_health_check=list(HealthCheck),
)

# Values that JSON can carry and that a database column, an encoder or a date type may not.
BOUNDARY_TEXTS = [
    "",
    " ",
    "\x00",
    "\ud800",
    "\u202e\r\n%s{0}'\"",
    "²①",
    "a" * 5000,
    "0001-01-01T00:00:00+14:00",
    "9999-12-31T23:59:59-14:00",
]
BOUNDARY_NUMBERS = [0, -1, 2**31, 2**64, 1e308, float("nan")]


def iterate_mutations(value):
    """Yield copies of a JSON value, each with one text or number replaced by a boundary value."""
    if isinstance(value, dict):
        for key, child in value.items():
            yield from ({**value, key: mutation} for mutation in iterate_mutations(child))
    else:
        yield from BOUNDARY_TEXTS if isinstance(value, str) else BOUNDARY_NUMBERS
