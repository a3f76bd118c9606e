from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from humula.core.language import Language
from humula.core.schemas import Schema, Text


def _normalize_name(name: str) -> str:
    if not any(character.isalnum() for character in name):
        raise ValueError("fullName must contain a letter or digit")
    return " ".join(name.split())


class ProfileRequest(Schema):
    full_name: Annotated[Text, Field(min_length=1, max_length=100), AfterValidator(_normalize_name)]
    language: Language
    push_enabled: bool | None = None


class Profile(Schema):
    id: UUID
    full_name: str
    phone: str | None
    language: Language
    push_enabled: bool
