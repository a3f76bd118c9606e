"""Settings, read from the environment variables of the same names in upper case."""

import re
from pathlib import Path
from typing import Annotated, Literal, cast

from flask import current_app
from joserfc.jwk import ECKey
from pydantic import (
    AfterValidator,
    Field,
    NonNegativeInt,
    PositiveFloat,
    PositiveInt,
    SecretStr,
    ValidationError,
)
from pydantic_settings import BaseSettings

SigningKey = Annotated[SecretStr, Field(min_length=32)]
BaseUrl = Annotated[str, AfterValidator(lambda url: url.rstrip("/"))]

# Readers of the invoice's QR code disagree on how a longer field states its length.
MAX_SELLER_NAME_BYTES = 127


def _limit_seller_name(name: str) -> str:
    if not 0 < len(name.encode()) <= MAX_SELLER_NAME_BYTES:
        raise ValueError(f"must be 1 to {MAX_SELLER_NAME_BYTES} bytes in UTF-8")
    return name


def _validate_address_template(template: SecretStr) -> SecretStr:
    if not re.fullmatch(r"[^{}]*\{(digits|phone)\}[^{}]*", template.get_secret_value()):
        raise ValueError("must contain {digits} or {phone} once, and no other braces")
    return template


def _validate_private_key(key: SecretStr) -> SecretStr:
    ECKey.import_key(key.get_secret_value())
    return key


class Settings(BaseSettings):
    # Storage
    database_url: SecretStr
    database_pool_size: PositiveInt = 10
    redis_url: SecretStr
    redis_namespace: str = "humula"

    # HTTP
    public_url: BaseUrl
    jwt_secret_key: SigningKey
    trusted_proxy_count: NonNegativeInt = 0
    address_rate_limits_enabled: bool = True
    address_requests_per_minute: PositiveInt = 3000
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"

    # Mail-to-SMS gateway
    mail_server: str
    mail_port: int = 587
    mail_security: Literal["starttls", "tls", "none"] = "starttls"
    mail_username: str = ""
    mail_password: SecretStr = SecretStr("")
    mail_sender: str
    mail_timeout_seconds: PositiveFloat = 5
    sms_address_template: Annotated[SecretStr, AfterValidator(_validate_address_template)]
    sms_subject: str = ""

    # Sign-in providers
    sign_in_return_url: str = "humula://sign-in"
    apple_client_id: str
    apple_team_id: str
    apple_key_id: str
    apple_private_key: Annotated[SecretStr, AfterValidator(_validate_private_key)]
    apple_url: BaseUrl = "https://appleid.apple.com"
    google_client_id: str
    google_authorization_url: str = "https://accounts.google.com/o/oauth2/v2/auth"
    google_keys_url: str = "https://www.googleapis.com/oauth2/v3/certs"

    # Payment provider
    payment_gateway_url: str
    payment_gateway_secret_key: SecretStr
    payment_gateway_timeout_seconds: PositiveFloat = 8
    payment_webhook_secret: SigningKey
    payment_tokenizer_url: str
    payment_publishable_key: str
    apple_pay_merchant_id: str | None = None

    # Routing
    valhalla_url: str
    routing_timeout_seconds: PositiveFloat = 2
    routing_traffic_factor: PositiveFloat = 1.7

    # Drivers
    offer_radius_meters: PositiveInt = 25_000
    position_retention_days: PositiveInt = 30

    # Photos
    photo_directory: Path

    # Invoices and support
    seller_name_ar: Annotated[str, AfterValidator(_limit_seller_name)]
    seller_name_en: str
    seller_address_ar: str
    seller_address_en: str
    seller_vat_number: str = Field(pattern=r"^3[0-9]{13}3$")
    support_phone: str
    support_email: str


def load_settings() -> Settings:
    """Read the environment, or exit with a message that names each bad variable."""
    try:
        return Settings()
    except ValidationError as error:
        problems = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit("Invalid settings:\n  " + "\n  ".join(problems)) from None


def get_settings() -> Settings:
    return cast(Settings, current_app.extensions["settings"])
