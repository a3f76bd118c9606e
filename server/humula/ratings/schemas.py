from datetime import datetime
from typing import Annotated

from pydantic import Field

from humula.core.schemas import Schema, Text


class RatingRequest(Schema):
    stars: int = Field(ge=1, le=5, strict=True)
    review: Annotated[Text, Field(max_length=500)] | None = None


class OrderRating(Schema):
    stars: int
    review: str | None
    editable: bool
    editable_until: datetime
