"""The loop of the periodic tasks."""

import logging
from collections.abc import Callable, Iterable
from datetime import timedelta
from typing import TypeVar

from humula.core.clock import get_current_time
from humula.core.database import db

# Shorter than the timeout of any call to another service.
FAILURE_TIME_LIMIT = timedelta(seconds=3)

ItemT = TypeVar("ItemT")

logger = logging.getLogger(__name__)


def process_batch(items: Iterable[ItemT], process_item: Callable[[ItemT], None]) -> None:
    """Process and commit each item on its own. A failed item is logged, so pass no secrets.

    A failure does not stop the other items, unless `FAILURE_TIME_LIMIT` has passed: one timeout
    per item would occupy every worker during an outage. An item that always times out must
    therefore not always come first.
    """
    deadline = get_current_time() + FAILURE_TIME_LIMIT
    for item in items:
        try:
            process_item(item)
            db.session.commit()
        except Exception:
            db.session.rollback()
            logger.exception("%s failed for %s", process_item.__name__, item)
            if get_current_time() >= deadline:
                break
    db.session.commit()
