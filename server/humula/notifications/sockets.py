from typing import Any

from humula.core.realtime import CUSTOMER_NAMESPACE, socketio
from humula.customers.sockets import authenticate_customer_socket
from humula.notifications.alerts import acknowledge_order
from humula.notifications.schemas import OrderReceivedRequest


@socketio.on("order:received", namespace=CUSTOMER_NAMESPACE)
def acknowledge_order_status(payload: object = None) -> dict[str, Any]:
    customer = authenticate_customer_socket()
    acknowledge_order(customer.id, OrderReceivedRequest.model_validate(payload))
    return {}
