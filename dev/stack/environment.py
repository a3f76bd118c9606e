"""The server's settings for development and tests."""

import os
from dataclasses import dataclass
from pathlib import Path

from sqlalchemy import make_url

from dev.stack.openid.credentials import build_provider_environment

REPOSITORY_DIRECTORY = Path(__file__).parents[2]
LOOPBACK_HOST = "127.0.0.1"

DATABASE_URL = os.environ.get("DATABASE_URL", "postgresql://postgres@127.0.0.1:5432/humula_dev")
REDIS_URL = os.environ.get("REDIS_URL", "redis://127.0.0.1:6379/0")


@dataclass(frozen=True, kw_only=True)
class Ports:
    api: int = 8000
    expo: int = 8081
    console: int = 8090
    payments: int = 8091
    openid: int = 8092
    valhalla: int = 8093
    drivers: int = 8094
    smtp: int = 8025


@dataclass(frozen=True, kw_only=True)
class Stack:
    """One isolated copy of the server: its database, Redis keys, files and ports."""

    database_url: str = DATABASE_URL
    redis_namespace: str = "humula_dev"
    data_directory: Path = REPOSITORY_DIRECTORY / ".data"
    # The address at which a browser or phone reaches the stack.
    public_host: str = LOOPBACK_HOST
    ports: Ports = Ports()
    # Whether the simulated drivers work by themselves, or only when a test tells them to.
    automatic_drivers: bool = True

    @property
    def driver_accounts_path(self) -> Path:
        return self.data_directory / "driver-accounts.json"

    @property
    def bind_host(self) -> str:
        """The listening address of the servers that a phone calls."""
        return LOOPBACK_HOST if self.public_host == LOOPBACK_HOST else "0.0.0.0"


def build_database_url(database_name: str) -> str:
    """Return `DATABASE_URL` with another database on the same server."""
    return make_url(DATABASE_URL).set(database=database_name).render_as_string(hide_password=False)


def build_environment(stack: Stack) -> dict[str, str]:
    return {
        # Storage
        "DATABASE_URL": stack.database_url,
        "REDIS_URL": REDIS_URL,
        "REDIS_NAMESPACE": stack.redis_namespace,
        # HTTP
        "PUBLIC_URL": f"http://{stack.public_host}:{stack.ports.api}",
        "JWT_SECRET_KEY": "development-signing-key-that-protects-nothing",
        "ADDRESS_RATE_LIMITS_ENABLED": "false",
        # Mail-to-SMS gateway
        "MAIL_SERVER": "127.0.0.1",
        "MAIL_PORT": str(stack.ports.smtp),
        "MAIL_SECURITY": "none",
        "MAIL_SENDER": "codes@humula.test",
        "SMS_ADDRESS_TEMPLATE": "{digits}@sms.test",
        # Sign-in providers
        **build_provider_environment(f"http://{stack.public_host}:{stack.ports.openid}"),
        # Payment provider
        "PAYMENT_GATEWAY_URL": f"http://127.0.0.1:{stack.ports.payments}",
        "PAYMENT_GATEWAY_SECRET_KEY": "test-secret-key",
        "PAYMENT_TOKENIZER_URL": f"http://{stack.public_host}:{stack.ports.payments}/tokens",
        "PAYMENT_PUBLISHABLE_KEY": "test-publishable-key",
        "APPLE_PAY_MERCHANT_ID": "merchant.sa.humula.app",
        "PAYMENT_WEBHOOK_SECRET": "development-webhook-secret-that-protects-nothing",
        # Routing
        "VALHALLA_URL": f"http://127.0.0.1:{stack.ports.valhalla}",
        # Photos
        "PHOTO_DIRECTORY": str(stack.data_directory / "photos"),
        # Invoices and support
        "SELLER_NAME_AR": "شركة حمولة للنقل",
        "SELLER_NAME_EN": "Humula Transport Company",
        "SELLER_ADDRESS_AR": "طريق الملك فهد، حي العليا، الرياض",
        "SELLER_ADDRESS_EN": "King Fahd Road, Al Olaya, Riyadh",
        "SELLER_VAT_NUMBER": "300000000000003",
        "SUPPORT_PHONE": "+966 11 000 0000",
        "SUPPORT_EMAIL": "support@humula.test",
    }
