"""Forces the worst timing of two transactions, so that a missing lock fails every run."""

from concurrent.futures import ThreadPoolExecutor, wait

from flask import current_app
from sqlalchemy import event, text
from sqlalchemy.orm import Session

from humula.core.database import db

POLL_INTERVAL_SECONDS = 0.005

HAS_WRITTEN = text("SELECT pg_current_xact_id_if_assigned() IS NOT NULL")
IS_BLOCKING = text(
    "SELECT EXISTS (SELECT FROM pg_locks WHERE NOT granted"
    " AND pg_backend_pid() = ANY (pg_blocking_pids(pid)))"
)


def overlap_transactions(first_function, second_function):
    """Run `second_function` while the first write of `first_function` is about to commit.

    That commit waits until `second_function` has returned or is blocked by it. Each function has
    its own connection. Returns both results.
    """
    app = current_app._get_current_object()
    has_started, second_future = False, None

    def run_in_context(function):
        with app.app_context():
            return function()

    def start_second_function(session):
        nonlocal has_started, second_future
        session.flush()
        if has_started or not session.scalar(HAS_WRITTEN):
            return
        has_started = True
        second_future = executor.submit(run_in_context, second_function)
        while not (second_future.done() or session.scalar(IS_BLOCKING)):
            wait([second_future], timeout=POLL_INTERVAL_SECONDS)

    with ThreadPoolExecutor(1) as executor:
        event.listen(Session, "before_commit", start_second_function)
        try:
            results = run_in_context(first_function), second_future.result()
        finally:
            event.remove(Session, "before_commit", start_second_function)
    db.session.expire_all()
    return results
