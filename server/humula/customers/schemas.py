from typing import Annotated
from uuid import UUID

from pydantic import Field

from humula.core.language import Language
from humula.core.schemas import Schema, Text


class ProfileRequest(Schema):
    full_name: Annotated[Text, Field(min_length=1, max_length=100)]
    language: Language
    push_enabled: bool | None = None


class Profile(Schema):
    id: UUID
    full_name: str
    phone: str | None
    language: Language
    push_enabled: bool
