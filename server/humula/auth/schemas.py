from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from humula.auth.phone_numbers import parse_phone_number, remove_formatting
from humula.auth.providers import Provider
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


class ProviderQuery(Schema):
    provider: Provider


class ProviderClient(Schema):
    """What the app needs to build the provider's authorization request."""

    client_id: str
    authorization_url: str
    redirect_uri: str


class IdTokenRequest(Schema):
    id_token: Annotated[Text, Field(min_length=1, max_length=8192)]
    nonce: Annotated[
        Text,
        Field(
            min_length=16,
            max_length=256,
            description="The random text whose SHA-256, in hexadecimal, went to the provider.",
        ),
    ]


class AppleIdTokenRequest(IdTokenRequest):
    code: Annotated[Text, Field(min_length=1, max_length=1024)]
