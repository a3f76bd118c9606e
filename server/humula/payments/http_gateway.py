"""The client of the HTTP contract in docs/payments.md."""

import hmac
from collections.abc import Iterator
from datetime import datetime
from http import HTTPStatus
from typing import TypeVar
from urllib.parse import urlencode
from uuid import UUID

import httpx
from flask import Flask
from pydantic import ValidationError
from werkzeug.datastructures import Headers

from humula.core.schemas import Schema
from humula.core.settings import Settings
from humula.payments.gateway import (
    GatewayPayment,
    GatewayRefusedError,
    GatewaySource,
    GatewayUnavailableError,
    InvalidWebhookError,
)

VERIFICATION_RETURN_PATH = "/webhooks/payments/return"

SchemaT = TypeVar("SchemaT", bound=Schema)


class GatewayRefusal(Schema):
    code: str
    message: str


class GatewayPaymentPage(Schema):
    items: list[GatewayPayment]
    next_cursor: str | None


class GatewayWebhook(Schema):
    payment_id: UUID


class HttpPaymentGateway:
    def __init__(self, settings: Settings) -> None:
        self._return_url = settings.public_url + VERIFICATION_RETURN_PATH
        self._webhook_secret = settings.payment_webhook_secret.get_secret_value().encode()
        secret_key = settings.payment_gateway_secret_key.get_secret_value()
        self._client = httpx.Client(
            base_url=settings.payment_gateway_url,
            headers={"Authorization": f"Bearer {secret_key}", "User-Agent": "Humula"},
            timeout=settings.payment_gateway_timeout_seconds,
        )

    def create_payment(
        self, payment_id: UUID, amount_halalas: int, source: GatewaySource, *, capture: bool
    ) -> GatewayPayment:
        body = {
            "id": str(payment_id),
            "amountHalalas": amount_halalas,
            "currency": "SAR",
            "capture": capture,
            "returnUrl": self._return_url,
            "source": {
                "type": source.type,
                "credential": source.credential,
                "saveCard": source.save_card,
            },
        }
        return _parse_reply(GatewayPayment, self._send_request("POST", "/payments", body))

    def fetch_payment(self, payment_id: UUID) -> GatewayPayment | None:
        try:
            response = self._send_request("GET", f"/payments/{payment_id}")
        except GatewayRefusedError as refusal:
            if refusal.code == "payment_not_found":
                return None
            raise GatewayUnavailableError(f"Fetch was refused with {refusal.code}") from refusal
        return _parse_reply(GatewayPayment, response)

    def list_payments(self, created_since: datetime | None) -> Iterator[GatewayPayment]:
        query = {"createdSince": created_since.isoformat()} if created_since else {}
        while True:
            response = self._send_request("GET", f"/payments?{urlencode(query)}")
            page = _parse_reply(GatewayPaymentPage, response)
            yield from page.items
            if page.next_cursor is None:
                return
            query["cursor"] = page.next_cursor

    def capture_payment(self, payment_id: UUID, amount_halalas: int) -> GatewayPayment:
        return self._change_payment(payment_id, "capture", {"amountHalalas": amount_halalas})

    def void_payment(self, payment_id: UUID) -> GatewayPayment:
        return self._change_payment(payment_id, "void", {})

    def refund_payment(self, payment_id: UUID, amount_halalas: int) -> GatewayPayment:
        return self._change_payment(payment_id, "refund", {"amountHalalas": amount_halalas})

    def delete_card(self, saved_token: str) -> None:
        # The token travels in the body because access logs record paths.
        self._send_request("POST", "/cards/delete", {"savedToken": saved_token})

    def read_webhook(self, body: bytes, headers: Headers) -> UUID:
        expected_signature = hmac.new(self._webhook_secret, body, "sha256").hexdigest()
        signature = headers.get("X-Signature", "")
        if not hmac.compare_digest(signature.encode(), expected_signature.encode()):
            raise InvalidWebhookError("X-Signature does not match the body")
        try:
            return GatewayWebhook.model_validate_json(body).payment_id
        except ValidationError:
            raise InvalidWebhookError("The body has no valid paymentId") from None

    def _change_payment(self, payment_id: UUID, action: str, body: object) -> GatewayPayment:
        response = self._send_request("POST", f"/payments/{payment_id}/{action}", body)
        return _parse_reply(GatewayPayment, response)

    def _send_request(self, method: str, path: str, body: object = None) -> httpx.Response:
        try:
            response = self._client.request(method, path, json=body)
        except httpx.RequestError as error:
            raise GatewayUnavailableError(f"{method} {path}: {type(error).__name__}") from None
        if response.status_code in (HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND):
            refusal = _parse_reply(GatewayRefusal, response)
            raise GatewayRefusedError(refusal.code, refusal.message)
        if not response.is_success:
            raise GatewayUnavailableError(f"{method} {path}: status {response.status_code}")
        return response


def configure_payment_gateway(app: Flask, settings: Settings) -> None:
    app.extensions["payment_gateway"] = HttpPaymentGateway(settings)


def _parse_reply(schema: type[SchemaT], response: httpx.Response) -> SchemaT:
    try:
        return schema.model_validate_json(response.content)
    except ValidationError:
        # The validation error quotes the reply, which can contain a saved card's token.
        raise GatewayUnavailableError(f"The reply is not a valid {schema.__name__}") from None
