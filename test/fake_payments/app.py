"""The fake's HTTP interface: the contract, the 3-D Secure page and the control API."""

from collections.abc import Callable
from datetime import datetime
from typing import Any, cast

from flask import Blueprint, Flask, Response, current_app, redirect, render_template, request
from flask.typing import ResponseReturnValue
from flask_cors import CORS

from test.fake_payments.ledger import Payment, RefusedError
from test.fake_payments.provider import DroppedReplyError, FakeProvider, Operation

PUBLISHABLE_KEY = "test-publishable-key"
PAGE_SIZE = 20

customer_routes = Blueprint("customer", __name__)
merchant_routes = Blueprint("merchant", __name__)
control_routes = Blueprint("control", __name__, url_prefix="/control")


def create_fake_app(provider: FakeProvider) -> Flask:
    app = Flask(__name__)
    app.extensions["provider"] = provider
    for blueprint in (customer_routes, merchant_routes, control_routes):
        app.register_blueprint(blueprint)
    app.register_error_handler(RefusedError, _send_refusal)
    app.register_error_handler(DroppedReplyError, _send_truncated_reply)
    # The browser preview tokenizes cards from another origin.
    CORS(app, resources="/tokens")
    return app


def get_provider() -> FakeProvider:
    return cast(FakeProvider, current_app.extensions["provider"])


@customer_routes.post("/tokens")
def create_token() -> ResponseReturnValue:
    _require_key(PUBLISHABLE_KEY)
    provider, number = get_provider(), request.get_json()["number"]
    return {
        "token": provider.run_operation("tokenize", lambda: provider.ledger.create_token(number))
    }


@customer_routes.get("/verify/<payment_id>")
def show_verification_page(payment_id: str) -> ResponseReturnValue:
    return render_template("verify.html", payment=get_provider().ledger.get_payment(payment_id))


@customer_routes.post("/verify/<payment_id>")
def finish_verification(payment_id: str) -> ResponseReturnValue:
    provider = get_provider()
    provider.finish_verification(payment_id, approve=request.form["decision"] == "approve")
    return redirect(f"{provider.ledger.get_payment(payment_id).return_url}?id={payment_id}", 303)


@merchant_routes.before_request
def require_secret_key() -> None:
    _require_key(get_provider().secret_key)


@merchant_routes.post("/payments")
def create_payment() -> ResponseReturnValue:
    provider, body = get_provider(), request.get_json()
    return provider.run_operation(
        "create", lambda: provider.ledger.create_payment(body).serialize(provider.public_url)
    )


@merchant_routes.get("/payments")
def list_payments() -> ResponseReturnValue:
    provider, start = get_provider(), request.args.get("cursor", 0, type=int)
    created_since = request.args.get("createdSince", type=datetime.fromisoformat)
    payments = provider.run_operation("list", lambda: provider.ledger.list_payments(created_since))
    end = start + PAGE_SIZE
    return {
        "items": [payment.serialize(provider.public_url) for payment in payments[start:end]],
        "nextCursor": str(end) if end < len(payments) else None,
    }


@merchant_routes.get("/payments/<payment_id>")
def fetch_payment(payment_id: str) -> ResponseReturnValue:
    return _run_on_payment("fetch", payment_id, lambda _: None)


@merchant_routes.post("/payments/<payment_id>/capture")
def capture_payment(payment_id: str) -> ResponseReturnValue:
    ledger, amount = get_provider().ledger, request.get_json()["amountHalalas"]
    return _run_on_payment("capture", payment_id, lambda row: ledger.capture_payment(row, amount))


@merchant_routes.post("/payments/<payment_id>/void")
def void_payment(payment_id: str) -> ResponseReturnValue:
    return _run_on_payment("void", payment_id, get_provider().ledger.void_payment)


@merchant_routes.post("/payments/<payment_id>/refund")
def refund_payment(payment_id: str) -> ResponseReturnValue:
    ledger, amount = get_provider().ledger, request.get_json()["amountHalalas"]
    return _run_on_payment("refund", payment_id, lambda row: ledger.refund_payment(row, amount))


@merchant_routes.post("/cards/delete")
def delete_card() -> ResponseReturnValue:
    provider, saved_token = get_provider(), request.get_json()["savedToken"]
    provider.run_operation(
        "delete_card", lambda: provider.ledger.saved_cards.pop(saved_token, None)
    )
    return "", 204


@control_routes.post("/faults")
def add_fault() -> ResponseReturnValue:
    body = request.get_json()
    get_provider().add_fault(
        body["operation"], body["kind"], body.get("count", 1), body.get("delaySeconds", 0)
    )
    return "", 204


@control_routes.delete("/faults")
def clear_faults() -> ResponseReturnValue:
    get_provider().faults.clear()
    return "", 204


@control_routes.post("/expire-holds")
def expire_holds() -> ResponseReturnValue:
    get_provider().expire_holds()
    return "", 204


@control_routes.post("/expire-verifications")
def expire_verifications() -> ResponseReturnValue:
    get_provider().expire_verifications()
    return "", 204


@control_routes.put("/webhooks")
def configure_webhooks() -> ResponseReturnValue:
    webhooks, body = get_provider().webhooks, request.get_json()
    webhooks.hold = body.get("hold", False)
    webhooks.delay_seconds = body.get("delaySeconds", 0)
    webhooks.copy_count = body.get("copyCount", 1)
    return "", 204


@control_routes.post("/webhooks/deliver")
def deliver_held_webhooks() -> ResponseReturnValue:
    webhooks = get_provider().webhooks
    for payment_id in webhooks.take_held_payment_ids():
        webhooks.send_webhook(payment_id)
    return "", 204


@control_routes.get("/payments")
def list_all_payments() -> ResponseReturnValue:
    provider = get_provider()
    with provider.lock:
        payments = provider.ledger.payments.values()
        return {"items": [payment.serialize(provider.public_url) for payment in payments]}


def _run_on_payment(
    operation: Operation, payment_id: str, action: Callable[[Payment], None]
) -> dict[str, Any]:
    provider = get_provider()

    def apply_action() -> dict[str, Any]:
        payment = provider.ledger.get_payment(payment_id)
        action(payment)
        return payment.serialize(provider.public_url)

    return provider.run_operation(operation, apply_action)


def _require_key(expected_key: str) -> None:
    if request.headers.get("Authorization") != f"Bearer {expected_key}":
        raise RefusedError("invalid_key", "The Authorization header has no valid key", 401)


def _send_refusal(error: RefusedError) -> ResponseReturnValue:
    return {"code": error.code, "message": error.message}, error.status_code


def _send_truncated_reply(_error: DroppedReplyError) -> Response:
    """Announce a body and close the connection without sending it."""
    return Response(iter([b""]), headers={"Content-Length": "100"})
