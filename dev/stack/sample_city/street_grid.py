"""Lays the streets out on a flat grid, in meters east and north of Al Olaya."""

from collections.abc import Iterator
from dataclasses import dataclass, field
from itertools import cycle, pairwise
from random import Random
from typing import NamedTuple

from dev.stack.sample_city.gazetteer import build_name_tags, read_table

GridPoint = tuple[int, int]

RANDOM_SEED = 1
COLLECTOR_MIN_BLOCK_METERS = 1_100
LOT_MAX_WIDTH_METERS = 170
LOT_MAX_LENGTH_METERS = 520
DEAD_END_PROBABILITY = 0.2


@dataclass
class Street:
    runs_north: bool
    # The east coordinate of a street that runs north, and the reverse.
    offset: int
    tags: dict[str, str]
    junctions: set[int] = field(default_factory=set)

    def list_points(self) -> list[GridPoint]:
        if self.runs_north:
            return [(self.offset, north) for north in sorted(self.junctions)]
        return [(east, self.offset) for east in sorted(self.junctions)]


class Block(NamedTuple):
    west: Street
    east: Street
    south: Street
    north: Street

    @property
    def width(self) -> int:
        return self.east.offset - self.west.offset

    @property
    def height(self) -> int:
        return self.north.offset - self.south.offset


class StreetGrid:
    """Main roads, with the blocks between them divided again and again by smaller streets."""

    def __init__(self) -> None:
        self._random = Random(RANDOM_SEED)
        self._street_names = cycle(read_table("street_names.csv"))
        self.streets = [_build_main_road(row) for row in read_table("roads.csv")]
        self.avenues = [street for street in self.streets if street.runs_north]
        self.cross_roads = [street for street in self.streets if not street.runs_north]
        for avenue in self.avenues:
            for cross_road in self.cross_roads:
                _connect_streets(avenue, cross_road)
        for block in self._iterate_superblocks():
            self._add_collectors(block)

    def _iterate_superblocks(self) -> Iterator[Block]:
        for west, east in pairwise(self.avenues):
            for south, north in pairwise(self.cross_roads):
                yield Block(west, east, south, north)

    def _add_collectors(self, block: Block) -> None:
        if max(block.width, block.height) < COLLECTOR_MIN_BLOCK_METERS:
            self._add_residential_streets(block, lots_run_north=self._random.random() < 0.5)
            return
        name = next(self._street_names)
        name_tags = build_name_tags(f"{name['name_en']} Street", f"شارع {name['name_ar']}")
        tags = {"highway": "tertiary", **name_tags}
        for half in self._split_block(block, block.width > block.height, tags):
            self._add_collectors(half)

    def _add_residential_streets(self, block: Block, lots_run_north: bool) -> None:
        lot_limits = (LOT_MAX_WIDTH_METERS, LOT_MAX_LENGTH_METERS)
        max_width, max_height = lot_limits if lots_run_north else lot_limits[::-1]
        width_ratio, height_ratio = block.width / max_width, block.height / max_height
        if max(width_ratio, height_ratio) <= 1:
            if self._random.random() < DEAD_END_PROBABILITY:
                self._add_dead_end(block)
            return
        for half in self._split_block(
            block, width_ratio > height_ratio, {"highway": "residential"}
        ):
            is_turned = self._random.random() < 0.3
            self._add_residential_streets(half, lots_run_north != is_turned)

    def _split_block(self, block: Block, runs_north: bool, tags: dict[str, str]) -> list[Block]:
        fraction = self._random.uniform(0.38, 0.62)
        if runs_north:
            street = Street(True, block.west.offset + round(block.width * fraction), tags)
            end_streets = (block.south, block.north)
            halves = [block._replace(east=street), block._replace(west=street)]
        else:
            street = Street(False, block.south.offset + round(block.height * fraction), tags)
            end_streets = (block.west, block.east)
            halves = [block._replace(north=street), block._replace(south=street)]
        for end_street in end_streets:
            _connect_streets(street, end_street)
        self.streets.append(street)
        return halves

    def _add_dead_end(self, block: Block) -> None:
        offset = block.south.offset + block.height // 2
        street = Street(False, offset, {"highway": "residential"})
        street.junctions.add(block.west.offset + block.width * 3 // 5)
        _connect_streets(street, block.west)
        self.streets.append(street)


def _build_main_road(row: dict[str, str]) -> Street:
    tags = {"highway": row["highway"], "oneway": "no"}
    name_tags = build_name_tags(row["name_en"], row["name_ar"])
    return Street(row["axis"] == "north", int(row["offset_meters"]), tags | name_tags)


def _connect_streets(first: Street, second: Street) -> None:
    first.junctions.add(second.offset)
    second.junctions.add(first.offset)
