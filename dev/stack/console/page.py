"""The console's page, and the stand-ins' control APIs under its origin."""

from dataclasses import asdict

import httpx
from apiflask import APIBlueprint
from flask import Response, current_app, request

from dev.stack.console.context import get_context
from dev.stack.environment import LOOPBACK_HOST
from dev.stack.seed import TEST_LOGINS
from dev.stack.smtp_inbox import SmsInbox
from test.fake_payments.cards import describe_cards

FORWARDED_METHODS = ["GET", "POST", "PUT", "DELETE"]
FORWARD_TIMEOUT_SECONDS = 60

blueprint = APIBlueprint("page", __name__)


@blueprint.get("/")
def show_page() -> Response:
    return current_app.send_static_file("index.html")


@blueprint.get("/samples")
def list_samples() -> dict[str, object]:
    return {"logins": list(map(asdict, TEST_LOGINS)), "cards": describe_cards()}


@blueprint.get("/sms")
def list_latest_messages() -> dict[str, object]:
    inbox = SmsInbox(get_context().stack.redis_namespace)
    items = [
        {
            "phone": phone,
            "code": inbox.find_latest_code(phone),
            "text": inbox.list_messages(phone)[0],
        }
        for phone in inbox.list_phones()
    ]
    return {"items": items}


@blueprint.route("/drivers/<path:path>", methods=FORWARDED_METHODS)
def control_drivers(path: str) -> Response:
    return _forward_request(get_context().stack.ports.drivers, path)


@blueprint.route("/payments/<path:path>", methods=FORWARDED_METHODS)
def control_payments(path: str) -> Response:
    return _forward_request(get_context().stack.ports.payments, f"control/{path}")


def _forward_request(port: int, path: str) -> Response:
    reply = httpx.request(
        request.method,
        f"http://{LOOPBACK_HOST}:{port}/{path}",
        json=request.get_json(silent=True) or {},
        timeout=FORWARD_TIMEOUT_SECONDS,
        trust_env=False,
    )
    return Response(reply.content, reply.status_code, mimetype="application/json")
