from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from humula.core.clock import get_current_time
from humula.core.database import db
from humula.core.errors import NotFoundError
from humula.core.settings import get_settings
from humula.invoices.models import Invoice, InvoiceCounter
from humula.invoices.qr_code import encode_qr_code
from humula.invoices.schemas import InvoiceLine
from humula.orders.access import get_customer_order
from humula.orders.models import Order
from humula.orders.status import OrderStatus
from humula.orders.transitions import order_status_changed
from humula.vehicles.models import VehicleType


def get_invoice(customer_id: UUID, order_id: UUID) -> Invoice:
    invoice = db.session.get(Invoice, get_customer_order(customer_id, order_id).id)
    if invoice is None:
        raise NotFoundError
    return invoice


@order_status_changed.connect
def issue_invoice_on_completion(order: Order, **_: object) -> None:
    if order.status is not OrderStatus.COMPLETED:
        return
    settings, lines = get_settings(), _build_lines(order)
    # The time is read under the counter's lock, so that it rises with the number.
    number, issued_at = _take_next_number(), get_current_time()
    invoice = Invoice(
        order_id=order.id,
        number=number,
        issued_at=issued_at,
        seller_name_ar=settings.seller_name_ar,
        seller_name_en=settings.seller_name_en,
        seller_address_ar=settings.seller_address_ar,
        seller_address_en=settings.seller_address_en,
        seller_vat_number=settings.seller_vat_number,
        lines=[line.model_dump() for line in lines],
        taxable_halalas=order.quoted_halalas,
        vat_halalas=order.vat_halalas,
        total_halalas=order.total_halalas,
        qr_code=encode_qr_code(
            settings.seller_name_ar,
            settings.seller_vat_number,
            issued_at,
            order.total_halalas,
            order.vat_halalas,
        ),
    )
    db.session.add(invoice)


def _take_next_number() -> int:
    statement = (
        insert(InvoiceCounter)
        .values(id=1, last_number=1)
        .on_conflict_do_update(
            index_elements=[InvoiceCounter.id],
            set_={"last_number": InvoiceCounter.last_number + 1},
        )
        .returning(InvoiceCounter.last_number)
    )
    return db.session.scalars(statement).one()


def _build_lines(order: Order) -> list[InvoiceLine]:
    vehicle = db.session.get_one(VehicleType, order.vehicle_code)
    transport = InvoiceLine(
        description_ar=f"نقل أغراض: {vehicle.name_ar}، {order.billed_km} كم",
        description_en=f"Moving service: {vehicle.name_en}, {order.billed_km} km",
        amount_halalas=order.quoted_halalas - order.loader_fee_halalas,
    )
    loading = InvoiceLine(
        description_ar=f"عمال تحميل × {order.loader_count}",
        description_en=f"Loaders × {order.loader_count}",
        amount_halalas=order.loader_fee_halalas,
    )
    return [transport, loading] if order.loader_count else [transport]
