from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, func, select, update

from humula.chat.errors import ChatClosedError, ChatWithoutDriverError, ClientMessageIdConflictError
from humula.chat.models import ChatMessage, ChatRole
from humula.chat.participants import Participant, build_readable_filter
from humula.chat.schemas import (
    ChatState,
    Message,
    MessagePage,
    MessagesReadEvent,
    ReadMessagesRequest,
    SendMessageRequest,
)
from humula.core.clock import get_current_time
from humula.core.database import db
from humula.core.errors import RateLimitedError
from humula.core.pagination import PageQuery, Paginator
from humula.core.realtime import ServerEvent, emit_to_customer, emit_to_driver
from humula.customers.models import Customer
from humula.orders.locking import lock_order
from humula.orders.models import Order

OPEN_DURATION_AFTER_ORDER = timedelta(hours=24)
RATE_LIMIT_WINDOW = timedelta(seconds=60)
MAX_MESSAGES_PER_WINDOW = 60
# JavaScript dates have millisecond precision.
MIN_MESSAGE_INTERVAL = timedelta(milliseconds=1)

_MESSAGES_BY_ROLE = {
    role: Paginator(
        select(ChatMessage.__table__).where(
            build_readable_filter(role, bindparam("reader_id"), bindparam("order_id"))
        ),
        ChatMessage.sent_at,
        ChatMessage.id,
    )
    for role in ChatRole
}


def list_messages(reader: Participant, order_id: UUID, query: PageQuery) -> MessagePage:
    order = reader.get_order(order_id)
    paginator = _MESSAGES_BY_ROLE[reader.role]
    rows, next_cursor = paginator.fetch_page(query, reader_id=reader.id, order_id=order.id)
    return MessagePage.model_validate(
        {"items": rows, "next_cursor": next_cursor, "state": _get_chat_state(order)}
    )


def send_message(sender: Participant, request: SendMessageRequest) -> Message:
    """Store the message and deliver it to both sides, once per `client_message_id`."""
    order = _lock_participant_order(sender, request.order_id)
    row = _find_repeated_message(sender, order, request) or _add_message(sender, order, request)
    db.session.commit()
    return Message.model_validate(row)


def mark_messages_read(reader: Participant, request: ReadMessagesRequest) -> None:
    """Mark the other side's messages as read, and tell both sides which ones changed."""
    order = _lock_participant_order(reader, request.order_id)
    is_readable = reader.build_message_filter(order)
    statement = update(ChatMessage).where(
        is_readable, ChatMessage.sender_role != reader.role, ChatMessage.read_at.is_(None)
    )
    if request.last_message_id:
        last_sent_at = select(ChatMessage.sent_at).where(
            is_readable, ChatMessage.id == request.last_message_id
        )
        statement = statement.where(
            ChatMessage.sent_at <= last_sent_at.correlate(None).scalar_subquery()
        )
    now = get_current_time()
    rows = db.session.scalars(statement.values(read_at=now).returning(ChatMessage)).all()

    for driver_id in {row.driver_id for row in rows}:
        message_ids = [row.id for row in rows if row.driver_id == driver_id]
        event = MessagesReadEvent(order_id=order.id, message_ids=message_ids, read_at=now)
        _emit_to_participants(order, driver_id, event)
    db.session.commit()


def _get_chat_state(order: Order) -> ChatState:
    if order.ended_at and (
        get_current_time() >= order.ended_at + OPEN_DURATION_AFTER_ORDER
        or _is_customer_deleted(order)
    ):
        return ChatState.CLOSED
    return ChatState.OPEN if order.driver_id else ChatState.WITHOUT_DRIVER


def _is_customer_deleted(order: Order) -> bool:
    return db.session.scalar(select(Customer.auth_user_id).filter_by(id=order.customer_id)) is None


def _lock_participant_order(participant: Participant, order_id: UUID) -> Order:
    participant.get_order(order_id)
    lock_order(order_id)
    # The driver may have been replaced while this transaction waited for the lock.
    return participant.get_order(order_id)


def _find_repeated_message(
    sender: Participant, order: Order, request: SendMessageRequest
) -> ChatMessage | None:
    row = db.session.scalar(
        select(ChatMessage).filter_by(
            order_id=order.id, client_message_id=request.client_message_id
        )
    )
    if row is None:
        return None
    is_own_message = row.sender_role is sender.role and sender.id in (
        order.customer_id,
        row.driver_id,
    )
    if not is_own_message or row.body != request.body:
        raise ClientMessageIdConflictError
    return row


def _add_message(sender: Participant, order: Order, request: SendMessageRequest) -> ChatMessage:
    if _is_customer_deleted(order) or _get_chat_state(order) is ChatState.CLOSED:
        raise ChatClosedError
    if order.driver_id is None:
        raise ChatWithoutDriverError
    _enforce_rate_limit(sender, order)
    row = ChatMessage(
        order_id=order.id,
        driver_id=order.driver_id,
        sender_role=sender.role,
        client_message_id=request.client_message_id,
        body=request.body,
        sent_at=_get_next_sent_at(order),
    )
    db.session.add(row)
    db.session.flush()
    _emit_to_participants(order, row.driver_id, Message.model_validate(row))
    return row


def _enforce_rate_limit(sender: Participant, order: Order) -> None:
    recent_count = db.session.execute(
        select(func.count()).where(
            sender.build_message_filter(order),
            ChatMessage.sender_role == sender.role,
            ChatMessage.sent_at > get_current_time() - RATE_LIMIT_WINDOW,
        )
    ).scalar_one()
    if recent_count >= MAX_MESSAGES_PER_WINDOW:
        raise RateLimitedError(retry_after_seconds=RATE_LIMIT_WINDOW.seconds)


def _get_next_sent_at(order: Order) -> datetime:
    """Keep the messages in order of arrival, even when the clocks of two hosts disagree."""
    now = get_current_time()
    last_sent_at = db.session.scalar(
        select(func.max(ChatMessage.sent_at)).where(ChatMessage.order_id == order.id)
    )
    return max(now, last_sent_at + MIN_MESSAGE_INTERVAL) if last_sent_at else now


def _emit_to_participants(order: Order, driver_id: UUID, event: ServerEvent) -> None:
    emit_to_customer(order.customer_id, event)
    if driver_id == order.driver_id:
        emit_to_driver(driver_id, event)
