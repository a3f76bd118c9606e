from uuid import UUID

from apiflask import APIBlueprint
from flask import render_template, request

from humula.core.database import db
from humula.core.errors import BadRequestError, ServiceUnavailableError
from humula.core.settings import get_settings
from humula.customers.guards import customer_auth, get_current_customer
from humula.payments import cards, service
from humula.payments.gateway import InvalidWebhookError, get_gateway
from humula.payments.http_gateway import VERIFICATION_RETURN_PATH
from humula.payments.models import Payment
from humula.payments.schemas import PaymentConfig, PaymentResult, SavedCardList, SavedCardSummary
from humula.payments.settlement import settle_payment

blueprint = APIBlueprint("payments", __name__, tag="Payments", template_folder="templates")


@blueprint.get("/payments/config")
@blueprint.auth_required(customer_auth)
@blueprint.output(PaymentConfig)
def get_payment_config() -> PaymentConfig:
    """Get the address to which the app sends card details, and the Apple Pay merchant."""
    settings = get_settings()
    return PaymentConfig(
        tokenizer_url=settings.payment_tokenizer_url,
        publishable_key=settings.payment_publishable_key,
        apple_pay_merchant_id=settings.apple_pay_merchant_id or None,
    )


@blueprint.get("/payments/<uuid:payment_id>")
@blueprint.auth_required(customer_auth)
@blueprint.output(PaymentResult)
def get_payment(payment_id: UUID) -> PaymentResult:
    """Get a payment. While it is undecided, each call asks the provider."""
    payment = service.refresh_customer_payment(get_current_customer().id, payment_id)
    return PaymentResult.from_payment(payment)


@blueprint.get("/cards")
@blueprint.auth_required(customer_auth)
@blueprint.output(SavedCardList)
def list_cards() -> SavedCardList:
    """List the saved cards, newest first."""
    rows = cards.list_cards(get_current_customer().id)
    return SavedCardList(items=[SavedCardSummary.model_validate(row) for row in rows])


@blueprint.delete("/cards/<uuid:card_id>")
@blueprint.auth_required(customer_auth)
@blueprint.output({}, status_code=204)
def delete_card(card_id: UUID) -> str:
    """Delete a saved card, also at the provider."""
    cards.delete_card(get_current_customer().id, card_id)
    return ""


@blueprint.post("/webhooks/payments")
@blueprint.output({}, status_code=204)
def receive_payment_webhook() -> str:
    """Receive the provider's signed notice that a payment changed, and fetch that payment."""
    try:
        payment_id = get_gateway().read_webhook(request.get_data(), request.headers)
    except InvalidWebhookError:
        raise BadRequestError from None
    if db.session.get(Payment, payment_id) is not None and not settle_payment(payment_id):
        raise ServiceUnavailableError
    return ""


@blueprint.get(VERIFICATION_RETURN_PATH)
@blueprint.doc(hide=True)
def show_verification_return_page() -> str:
    """Send the browser back to the app. The query can be forged, so it is not read."""
    return render_template("verification_return.html")
