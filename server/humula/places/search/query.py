from typing import NamedTuple

from humula.core.geo import Point


class NameQuery(NamedTuple):
    """A typed name in the forms that `spelling` gives, and the point to search around."""

    raw_words: list[str]
    words: list[str]
    proximity: Point

    @property
    def literal_name(self) -> str:
        return "".join(self.raw_words)

    @property
    def name(self) -> str:
        return "".join(self.words)
