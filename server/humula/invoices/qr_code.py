"""The ZATCA phase 1 QR code: five tag-length-value fields, in Base64."""

from base64 import b64encode
from datetime import UTC, datetime
from decimal import Decimal


def encode_qr_code(
    seller_name: str, vat_number: str, issued_at: datetime, total_halalas: int, vat_halalas: int
) -> str:
    values = (
        seller_name,
        vat_number,
        issued_at.astimezone(UTC).strftime("%Y-%m-%dT%H:%M:%SZ"),
        f"{Decimal(total_halalas) / 100:.2f}",
        f"{Decimal(vat_halalas) / 100:.2f}",
    )
    fields = (_encode_field(tag, value.encode()) for tag, value in enumerate(values, start=1))
    return b64encode(b"".join(fields)).decode()


def _encode_field(tag: int, value: bytes) -> bytes:
    return bytes([tag, len(value)]) + value
