"""Shares one round of storage calls among the callers of a short interval."""

import time
from collections.abc import Callable
from concurrent.futures import Future
from dataclasses import dataclass, field
from threading import Lock
from typing import Generic, TypeVar

ItemT = TypeVar("ItemT")
ResultT = TypeVar("ResultT")


@dataclass
class _Batch(Generic[ItemT, ResultT]):
    items: list[ItemT] = field(default_factory=list)
    results: Future[list[ResultT]] = field(default_factory=Future)


class Batcher(Generic[ItemT, ResultT]):
    """The first caller waits `interval_seconds`, then processes the items of all who joined."""

    def __init__(
        self, process_items: Callable[[list[ItemT]], list[ResultT]], interval_seconds: float
    ) -> None:
        self._process_items = process_items
        self._interval_seconds = interval_seconds
        self._lock = Lock()
        self._open_batch: _Batch[ItemT, ResultT] = _Batch()

    def submit_item(self, item: ItemT) -> ResultT:
        """Block until the item's batch is processed; return its result or raise the failure."""
        with self._lock:
            batch = self._open_batch
            index = len(batch.items)
            batch.items.append(item)
        if index == 0:
            self._process_batch(batch)
        return batch.results.result()[index]

    def _process_batch(self, batch: _Batch[ItemT, ResultT]) -> None:
        time.sleep(self._interval_seconds)
        with self._lock:
            self._open_batch = _Batch()
        try:
            batch.results.set_result(self._process_items(batch.items))
        except Exception as error:
            batch.results.set_exception(error)
