from functools import partial
from types import SimpleNamespace

import pytest

from humula.tracking import batching
from humula.tracking.batching import Batcher
from tests.support.concurrency import run_concurrently


def test_concurrent_items_share_one_call_and_get_their_own_results(monkeypatch):
    batcher = Batcher(lambda items: [(item, len(items)) for item in items], interval_seconds=0)

    def wait_for_all_items(_seconds):
        while len(batcher._open_batch.items) < 3:
            pass

    monkeypatch.setattr(batching, "time", SimpleNamespace(sleep=wait_for_all_items))

    results = run_concurrently(*(partial(batcher.submit_item, item) for item in "abc"))

    assert results == [("a", 3), ("b", 3), ("c", 3)]


def test_failure_affects_only_its_own_batch():
    batcher = Batcher(lambda items: [1 / item for item in items], interval_seconds=0)

    with pytest.raises(ZeroDivisionError):
        batcher.submit_item(0)

    assert batcher.submit_item(2) == 0.5
