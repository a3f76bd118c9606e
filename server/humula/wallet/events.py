from uuid import UUID

from humula.core.realtime import ServerEvent


class WalletUpdatedEvent(ServerEvent):
    """A transaction was added or changed its status."""

    event_name = "wallet:updated"

    transaction_id: UUID
