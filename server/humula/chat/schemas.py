from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from humula.chat.models import ChatRole
from humula.core.realtime import ServerEvent, SocketSchema
from humula.core.schemas import Schema, Text

MAX_BODY_LENGTH = 1_000


class ChatState(StrEnum):
    OPEN = "open"
    WITHOUT_DRIVER = "without_driver"
    CLOSED = "closed"


class Message(ServerEvent):
    """A stored message. Within an order, `sent_at` increases by at least 1 ms per message."""

    event_name = "chat:message"

    id: UUID
    order_id: UUID
    driver_id: UUID
    sender_role: ChatRole
    client_message_id: UUID
    body: str
    sent_at: datetime
    read_at: datetime | None


class MessagePage(Schema):
    items: list[Message]
    next_cursor: str | None
    state: ChatState


class SendMessageRequest(SocketSchema):
    """The payload of `chat:send`. Repeating a `client_message_id` returns the stored message."""

    order_id: UUID
    client_message_id: UUID
    body: Annotated[Text, Field(min_length=1, max_length=MAX_BODY_LENGTH)]


class SendMessageAcknowledgement(SocketSchema):
    message: Message


class ReadMessagesRequest(SocketSchema):
    """The payload of `chat:read`. Without `last_message_id` it covers every message so far."""

    order_id: UUID
    last_message_id: UUID | None = None


class MessagesReadEvent(ServerEvent):
    event_name = "chat:read"

    order_id: UUID
    message_ids: list[UUID]
    read_at: datetime
