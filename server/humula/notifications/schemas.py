from uuid import UUID

from pydantic import Field, StrictBool

from humula.core.realtime import SocketSchema
from humula.core.schemas import Schema

MAX_ORDER_VERSION = 2**31 - 1


class NotificationPermissionReport(Schema):
    granted: StrictBool


class OrderReceivedRequest(SocketSchema):
    """The payload of `order:received`, with which the app acknowledges `order:status`."""

    order_id: UUID
    version: int = Field(ge=0, le=MAX_ORDER_VERSION)
