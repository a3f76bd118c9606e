from datetime import datetime

from pydantic import Field

from humula.core.schemas import Schema


class InvoiceLine(Schema):
    description_ar: str
    description_en: str
    amount_halalas: int


class TaxInvoice(Schema):
    number: int
    issued_at: datetime
    seller_name_ar: str
    seller_name_en: str
    seller_address_ar: str
    seller_address_en: str
    seller_vat_number: str
    lines: list[InvoiceLine]
    taxable_halalas: int
    vat_halalas: int
    total_halalas: int
    qr_code: str = Field(description="The text to draw as a QR code.")
