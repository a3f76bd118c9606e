"""The page behind a share link. Its template never receives the order, only what it may show."""

from http import HTTPStatus

from apiflask import APIBlueprint
from flask import Response, render_template, request

from humula.core.database import db
from humula.core.language import Language, get_request_language
from humula.core.rate_limits import limiter
from humula.drivers.positions import FRESH_POSITION_AGE
from humula.orders.models import Order
from humula.orders.schemas import OrderDriver
from humula.orders.status import OrderStatus
from humula.sharing.service import SHAREABLE_STATUSES, find_shared_order
from humula.sharing.texts import STEP_TITLES, TEXTS, translate_minutes_unit
from humula.tracking.service import build_tracking
from humula.vehicles.models import VehicleType

PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": "default-src 'self'; base-uri 'none'; frame-ancestors 'none'",
    # The address is the secret.
    "Referrer-Policy": "no-referrer",
    "X-Robots-Tag": "noindex",
}

blueprint = APIBlueprint(
    "shared_page",
    __name__,
    url_prefix="/share",
    static_folder="static",
    template_folder="templates",
    enable_openapi=False,
)


@blueprint.get("/<token>")
@limiter.limit("300/minute")
def show_shared_move(token: str) -> Response:
    language = request.args.get("lang", get_request_language(), type=Language)
    order = find_shared_order(token)
    if order is None:
        return _render_page("ended", HTTPStatus.NOT_FOUND, language, reason="unknown")
    if order.status not in SHAREABLE_STATUSES:
        is_delivered = order.status in (OrderStatus.DELIVERED, OrderStatus.COMPLETED)
        reason = "delivered" if is_delivered else "ended"
        return _render_page(
            "ended", HTTPStatus.GONE, language, reason=reason, vehicle_code=order.vehicle_code
        )
    return _render_page("live", HTTPStatus.OK, language, **_describe_move(order, language))


def _describe_move(order: Order, language: Language) -> dict[str, object]:
    vehicle = db.session.get_one(VehicleType, order.vehicle_code)
    driver = OrderDriver.model_validate(order.driver) if order.driver else None
    tracking = build_tracking(order)
    move: dict[str, object] = {
        "steps": [title.translate(language) for title in STEP_TITLES.values()],
        "step_index": list(STEP_TITLES).index(order.status),
        "driver": driver,
        "vehicle_code": vehicle.code,
        "vehicle_name": vehicle.name.translate(language),
        "is_delayed": (tracking.position_age_seconds or 0) > FRESH_POSITION_AGE.total_seconds(),
    }
    if tracking.estimate:
        minute_count = max(1, (tracking.estimate.duration_seconds + 30) // 60)
        move["estimate"] = {
            "minute_count": minute_count,
            "unit": translate_minutes_unit(minute_count, language),
            "destination": tracking.estimate.destination,
        }
    return move


def _render_page(name: str, status: HTTPStatus, language: Language, **values: object) -> Response:
    texts = {key: text.translate(language) for key, text in TEXTS.items()}
    html = render_template(f"sharing/{name}.html", language=language, texts=texts, **values)
    return Response(html, status, PAGE_HEADERS)
