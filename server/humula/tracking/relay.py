"""Relays driver positions to customers.

A batch costs one select, two Redis round trips, one publish and one insert, whatever its size.
So each position is authorised against PostgreSQL, and there is no cache to invalidate. Nothing
here calls routing: estimates are computed when a client asks for them.
"""

from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, select

from humula.core.clock import get_current_time
from humula.core.database import db
from humula.core.realtime import emit_batch_to_customers
from humula.drivers.models import Driver, DriverToken
from humula.drivers.positions import Position, read_positions, save_positions
from humula.orders.models import Order
from humula.orders.status import DRIVER_ACTIVE_STATUSES
from humula.tracking.history import insert_locations
from humula.tracking.schemas import DriverLocationEvent, PositionOutcome, PositionReport
from humula.vehicles.models import VehicleCode

MAX_POSITION_AGE = timedelta(seconds=30)


class Submission(NamedTuple):
    token_id: UUID
    report: PositionReport


class _Sender(NamedTuple):
    driver_id: UUID
    available: bool
    vehicle_code: VehicleCode
    order_id: UUID | None
    customer_id: UUID | None


_SENDERS = (
    select(
        DriverToken.id,
        Driver.id,
        Driver.available,
        Driver.vehicle_code,
        Order.id,
        Order.customer_id,
    )
    .join(Driver, Driver.id == DriverToken.driver_id)
    .outerjoin(Order, (Order.driver_id == Driver.id) & Order.status.in_(DRIVER_ACTIVE_STATUSES))
    .where(DriverToken.id == any_(bindparam("token_ids", type_=ARRAY(Uuid))), Driver.verified)
)


def relay_positions(submissions: list[Submission]) -> list[PositionOutcome]:
    now = get_current_time()
    senders = _select_senders([submission.token_id for submission in submissions])
    latest_positions = read_positions([sender.driver_id for sender in senders.values()])
    accepted_positions: dict[_Sender, Position] = {}
    outcomes = []
    for token_id, report in submissions:
        sender = senders.get(token_id)
        if sender is None:
            outcomes.append(PositionOutcome.UNAUTHORIZED)
            continue
        outcome = _classify_report(report, sender, latest_positions.get(sender.driver_id), now)
        if outcome is PositionOutcome.ACCEPTED:
            position = _build_position(report, now)
            accepted_positions[sender] = latest_positions[sender.driver_id] = position
        outcomes.append(outcome)
    if accepted_positions:
        _publish_positions(accepted_positions)
    db.session.commit()
    return outcomes


def build_location_event(
    driver_id: UUID, order_id: UUID, position: Position
) -> DriverLocationEvent:
    return DriverLocationEvent(
        driver_id=driver_id,
        order_id=order_id,
        lat=position.lat,
        lng=position.lng,
        heading=position.heading,
        recorded_at=position.recorded_at,
    )


def _select_senders(token_ids: list[UUID]) -> dict[UUID, _Sender]:
    rows = db.session.connection().execute(_SENDERS, {"token_ids": token_ids})
    return {row[0]: _Sender._make(row[1:]) for row in rows}


def _classify_report(
    report: PositionReport, sender: _Sender, latest: Position | None, now: datetime
) -> PositionOutcome:
    if report.order_id not in (None, sender.order_id):
        return PositionOutcome.WRONG_ORDER
    if sender.order_id is None and not sender.available:
        return PositionOutcome.UNAVAILABLE
    if report.age_seconds > MAX_POSITION_AGE.total_seconds():
        return PositionOutcome.STALE
    if latest is None or report.recorded_at > latest.device_time:
        return PositionOutcome.ACCEPTED
    if report.recorded_at == latest.device_time:
        return PositionOutcome.REPEATED
    # A fix that is not stale is newer than one that is, so the driver's clock was set back.
    is_clock_reset = now - latest.recorded_at > MAX_POSITION_AGE
    return PositionOutcome.ACCEPTED if is_clock_reset else PositionOutcome.OUT_OF_ORDER


def _build_position(report: PositionReport, now: datetime) -> Position:
    return Position(
        lat=report.lat,
        lng=report.lng,
        heading=report.heading,
        recorded_at=now - timedelta(seconds=report.age_seconds),
        device_time=report.recorded_at,
    )


def _publish_positions(positions: dict[_Sender, Position]) -> None:
    save_positions(
        {sender.driver_id: position for sender, position in positions.items()},
        {sender.driver_id: sender.vehicle_code for sender in positions if sender.order_id is None},
    )
    events = {
        sender.customer_id: build_location_event(sender.driver_id, sender.order_id, position)
        for sender, position in positions.items()
        if sender.order_id and sender.customer_id
    }
    if events:
        emit_batch_to_customers(events)
        insert_locations(list(events.values()))
