"""The OpenStreetMap extract of a stack: `OSM_EXTRACT_PATH`, or else the sample city."""

import os
from pathlib import Path

from dev.stack.environment import Stack
from dev.stack.sample_city import write_sample_city


def get_extract_path(stack: Stack) -> Path:
    configured_path = os.environ.get("OSM_EXTRACT_PATH")
    return Path(configured_path).absolute() if configured_path else _get_sample_path(stack)


def prepare_extract(stack: Stack) -> None:
    path = get_extract_path(stack)
    if path == _get_sample_path(stack):
        write_sample_city(path)
    elif not path.is_file():
        raise SystemExit(f"OSM_EXTRACT_PATH is not a file: {path}")


def _get_sample_path(stack: Stack) -> Path:
    return stack.data_directory / "sample_city.osm.pbf"
