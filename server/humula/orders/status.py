"""The statuses of an order and the transitions between them."""

from enum import StrEnum


class OrderStatus(StrEnum):
    PENDING_PAYMENT = "pending_payment"
    ABANDONED = "abandoned"
    SEARCHING = "searching"
    ASSIGNED = "assigned"
    ARRIVED_PICKUP = "arrived_pickup"
    LOADING = "loading"
    IN_TRANSIT = "in_transit"
    DELIVERED = "delivered"
    COMPLETED = "completed"
    CANCELLED = "cancelled"
    EXPIRED = "expired"


NEXT_STATUSES: dict[OrderStatus, set[OrderStatus]] = {
    OrderStatus.PENDING_PAYMENT: {OrderStatus.SEARCHING, OrderStatus.ABANDONED},
    OrderStatus.SEARCHING: {OrderStatus.ASSIGNED, OrderStatus.CANCELLED, OrderStatus.EXPIRED},
    OrderStatus.ASSIGNED: {
        OrderStatus.ARRIVED_PICKUP,
        OrderStatus.SEARCHING,
        OrderStatus.CANCELLED,
    },
    OrderStatus.ARRIVED_PICKUP: {OrderStatus.LOADING, OrderStatus.CANCELLED},
    OrderStatus.LOADING: {OrderStatus.IN_TRANSIT, OrderStatus.CANCELLED},
    OrderStatus.IN_TRANSIT: {OrderStatus.DELIVERED, OrderStatus.CANCELLED},
    OrderStatus.DELIVERED: {OrderStatus.COMPLETED},
}

# No driver sees an order in these statuses, and the customer's history does not list it.
INTERNAL_STATUSES = (OrderStatus.PENDING_PAYMENT, OrderStatus.ABANDONED)
DRIVER_ACTIVE_STATUSES = (
    OrderStatus.ASSIGNED,
    OrderStatus.ARRIVED_PICKUP,
    OrderStatus.LOADING,
    OrderStatus.IN_TRANSIT,
)
CUSTOMER_ACTIVE_STATUSES = (OrderStatus.SEARCHING, *DRIVER_ACTIVE_STATUSES, OrderStatus.DELIVERED)
ENDED_STATUSES = (OrderStatus.COMPLETED, OrderStatus.CANCELLED, OrderStatus.EXPIRED)
UNDELIVERED_STATUSES = (OrderStatus.CANCELLED, OrderStatus.EXPIRED)
