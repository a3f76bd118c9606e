"""Encodes JSON responses."""

from typing import Any

from flask import Response
from flask.json.provider import DefaultJSONProvider
from pydantic_core import to_json


class PydanticJsonProvider(DefaultJSONProvider):
    """Several times faster than the `json` module, and writes Arabic as UTF-8, not as escapes."""

    def response(self, body: Any) -> Response:
        return Response(to_json(body), mimetype=self.mimetype)
