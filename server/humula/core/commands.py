"""Support for the operations commands."""

from collections.abc import Iterator
from contextlib import contextmanager

import click

from humula.core.errors import ApiError


@contextmanager
def report_refusals() -> Iterator[None]:
    """Print a refusal as one line, and exit with status 1. Also works as a decorator."""
    try:
        yield
    except ApiError as error:
        raise click.ClickException(error.build_response().message) from error
