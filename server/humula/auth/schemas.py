from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from humula.auth.phone_numbers import parse_phone_number, remove_formatting
from humula.core.schemas import Schema, Text


class PhoneRequest(Schema):
    phone: Annotated[Text, Field(max_length=40), AfterValidator(parse_phone_number)]


class PhoneCodeRequest(PhoneRequest):
    code: Annotated[Text, Field(min_length=1, max_length=20), AfterValidator(remove_formatting)]


class SentCode(Schema):
    phone: str
    resend_after_seconds: int


class SignInResult(Schema):
    access_token: str
    user_id: UUID
    has_profile: bool
