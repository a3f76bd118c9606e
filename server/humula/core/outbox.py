"""Socket events are stored by the transaction that causes them, and deleted once published.

A crash, a lost reply to COMMIT or an unavailable Redis therefore delays an event instead of
losing it. In those cases it can also arrive twice, or after a later one.
"""

from collections.abc import Sequence
from datetime import timedelta
from functools import partial
from typing import Any

from celery import shared_task
from flask import current_app
from sqlalchemy import JSON, BigInteger, Delete, delete, select
from sqlalchemy.orm import Mapped, mapped_column

from humula.core.clock import get_current_time
from humula.core.database import Base, CreationTime, db, get_transaction_state, run_after_commit

# Until then, the process that committed an event may still be publishing it.
PUBLISH_TIMEOUT = timedelta(seconds=5)
BATCH_SIZE = 500


class OutboxEvent(Base):
    __tablename__ = "outbox_events"

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    name: Mapped[str]
    namespace: Mapped[str]
    room: Mapped[str]
    payload: Mapped[dict[str, Any]] = mapped_column(JSON)
    created_at: Mapped[CreationTime]


def enqueue_event(event: OutboxEvent) -> None:
    """Publish `event` when the transaction commits.

    A transaction's events share one callback, so an unavailable Redis costs one timeout in all.
    """
    db.session.add(event)
    events = get_transaction_state().setdefault("outbox_events", [])
    if not events:
        run_after_commit(partial(_publish_events, events))
    events.append(event)


@shared_task
def publish_overdue_events() -> None:
    statement = (
        select(OutboxEvent)
        .where(OutboxEvent.created_at <= get_current_time() - PUBLISH_TIMEOUT)
        .order_by(OutboxEvent.id)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    while events := db.session.scalars(statement).all():
        _emit_events(events)
        db.session.execute(_build_deletion(events))
        db.session.commit()


def _publish_events(events: Sequence[OutboxEvent]) -> None:
    _emit_events(events)
    with db.engine.begin() as connection:
        connection.execute(_build_deletion(events))


def _emit_events(events: Sequence[OutboxEvent]) -> None:
    socketio = current_app.extensions["socketio"]
    for event in events:
        socketio.emit(event.name, event.payload, namespace=event.namespace, to=event.room)


def _build_deletion(events: Sequence[OutboxEvent]) -> Delete:
    return delete(OutboxEvent).where(OutboxEvent.id.in_(event.id for event in events))
