from typing import Any

from flask_socketio import disconnect

from humula.core.realtime import DRIVER_NAMESPACE, socketio
from humula.drivers.sockets import get_socket_token_id
from humula.tracking.batching import Batcher
from humula.tracking.relay import Submission, relay_positions
from humula.tracking.schemas import PositionAcknowledgement, PositionOutcome, PositionReport

# Also the rate limit: a socket's next event waits for the batch of its previous one.
BATCH_INTERVAL_SECONDS = 0.1

_batcher = Batcher(relay_positions, BATCH_INTERVAL_SECONDS)


@socketio.on("driver:location", namespace=DRIVER_NAMESPACE)
def receive_position(payload: object = None) -> dict[str, Any]:
    submission = Submission(get_socket_token_id(), PositionReport.model_validate(payload))
    outcome = _batcher.submit_item(submission)
    if outcome is PositionOutcome.UNAUTHORIZED:
        disconnect()
    return PositionAcknowledgement(outcome=outcome).model_dump(mode="json")
