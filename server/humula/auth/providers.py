"""The two OpenID providers."""

from dataclasses import dataclass
from enum import StrEnum

from humula.core.settings import get_settings

PROVIDER_TIMEOUT_SECONDS = 5
APPLE_ISSUER = "https://appleid.apple.com"
GOOGLE_ISSUERS = ("https://accounts.google.com", "accounts.google.com")


class Provider(StrEnum):
    APPLE = "apple"
    GOOGLE = "google"


@dataclass(frozen=True, kw_only=True)
class ProviderConfig:
    client_id: str
    issuers: tuple[str, ...]
    authorization_url: str
    keys_url: str


def get_provider_config(provider: Provider) -> ProviderConfig:
    settings = get_settings()
    if provider is Provider.APPLE:
        return ProviderConfig(
            client_id=settings.apple_client_id,
            issuers=(APPLE_ISSUER,),
            authorization_url=f"{settings.apple_url}/auth/authorize",
            keys_url=f"{settings.apple_url}/auth/keys",
        )
    return ProviderConfig(
        client_id=settings.google_client_id,
        issuers=GOOGLE_ISSUERS,
        authorization_url=settings.google_authorization_url,
        keys_url=settings.google_keys_url,
    )


def build_redirect_uri() -> str:
    """Return the address of the relay, which is registered with both providers."""
    return f"{get_settings().public_url}/auth/callback"
