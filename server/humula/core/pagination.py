"""Cursor pagination, newest first."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic import AwareDatetime, Field, TypeAdapter
from sqlalchemy import Integer, Select, bindparam, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from humula.core.database import db
from humula.core.errors import InvalidInputError
from humula.core.schemas import Schema

_cursor_adapter = TypeAdapter(tuple[AwareDatetime, UUID])


class PageQuery(Schema):
    cursor: str | None = Field(default=None, max_length=200)
    limit: int = Field(default=20, ge=1, le=100)


class Paginator:
    """Pages through a select of columns, among them `time_column` and `id_column`.

    Create one per statement, at import: building a statement costs as much as running it. Rows
    are dictionaries, because ORM objects would dominate the time of a request.
    """

    def __init__(
        self,
        statement: Select[*tuple[Any, ...]],
        time_column: InstrumentedAttribute[datetime],
        id_column: InstrumentedAttribute[UUID],
    ) -> None:
        self._time_key, self._id_key = time_column.key, id_column.key
        self._first_page = statement.order_by(time_column.desc(), id_column.desc()).limit(
            bindparam("row_count", type_=Integer)
        )
        cursor = tuple_(
            bindparam("cursor_time", type_=time_column.type),
            bindparam("cursor_id", type_=id_column.type),
        )
        self._later_page = self._first_page.where(tuple_(time_column, id_column) < cursor)

    def fetch_page(
        self, query: PageQuery, **parameters: object
    ) -> tuple[list[dict[str, Any]], str | None]:
        """Return one page, and the cursor of the next page if there is one."""
        if query.cursor:
            parameters["cursor_time"], parameters["cursor_id"] = _decode_cursor(query.cursor)
        statement = self._later_page if query.cursor else self._first_page
        result = db.session.execute(statement, parameters | {"row_count": query.limit + 1})
        keys = list(result.keys())
        rows = [dict(zip(keys, row, strict=True)) for row in result.all()]
        if len(rows) <= query.limit:
            return rows, None
        last_row = rows[query.limit - 1]
        return rows[: query.limit], _encode_cursor(last_row[self._time_key], last_row[self._id_key])


def _encode_cursor(time: datetime, row_id: UUID) -> str:
    return urlsafe_b64encode(_cursor_adapter.dump_json((time, row_id))).decode()


def _decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    try:
        return _cursor_adapter.validate_json(urlsafe_b64decode(cursor))
    except ValueError:
        raise InvalidInputError(fields={"query": {"cursor": ["Unknown cursor"]}}) from None
