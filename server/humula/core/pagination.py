"""Cursor pagination, newest first."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from datetime import datetime
from typing import TypeVar
from uuid import UUID

from pydantic import AwareDatetime, Field, TypeAdapter
from sqlalchemy import Select, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from humula.core.database import db
from humula.core.errors import InvalidInputError
from humula.core.schemas import Schema

RowT = TypeVar("RowT")

_cursor_adapter = TypeAdapter(tuple[AwareDatetime, UUID])


class PageQuery(Schema):
    cursor: str | None = Field(default=None, max_length=200)
    limit: int = Field(default=20, ge=1, le=100)


def fetch_page(
    statement: Select[RowT],
    time_column: InstrumentedAttribute[datetime],
    id_column: InstrumentedAttribute[UUID],
    query: PageQuery,
) -> tuple[list[RowT], str | None]:
    """Return one page of `statement` and the cursor of the next page, if there is one."""
    if query.cursor:
        statement = statement.where(tuple_(time_column, id_column) < _decode_cursor(query.cursor))
    statement = statement.order_by(time_column.desc(), id_column.desc()).limit(query.limit + 1)
    rows = list(db.session.scalars(statement))
    if len(rows) <= query.limit:
        return rows, None
    last_row = rows[query.limit - 1]
    position = (getattr(last_row, time_column.key), getattr(last_row, id_column.key))
    return rows[: query.limit], urlsafe_b64encode(_cursor_adapter.dump_json(position)).decode()


def _decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    try:
        return _cursor_adapter.validate_json(urlsafe_b64decode(cursor))
    except ValueError:
        raise InvalidInputError(fields={"query": {"cursor": ["Unknown cursor"]}}) from None
