"""The only source of the current time. Deadlines never use SQL `now()`."""

from collections.abc import Callable
from datetime import UTC, datetime
from typing import cast

from flask import current_app

Clock = Callable[[], datetime]


def read_system_clock() -> datetime:
    return datetime.now(UTC)


def get_current_time() -> datetime:
    return cast(Clock, current_app.extensions["clock"])()
