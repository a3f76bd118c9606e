"""The application factory."""

from datetime import timedelta
from importlib import import_module
from pathlib import Path

from apiflask import APIFlask
from flask_migrate import Migrate
from werkzeug.middleware.proxy_fix import ProxyFix

from humula.auth.signing import configure_signing
from humula.auth.sms import configure_sms
from humula.core.clock import Clock, read_system_clock
from humula.core.database import configure_database, db
from humula.core.error_handlers import register_error_handlers
from humula.core.jobs import configure_jobs
from humula.core.json_provider import PydanticJsonProvider
from humula.core.logs import register_request_logging
from humula.core.openapi import configure_openapi
from humula.core.rate_limits import configure_rate_limits
from humula.core.realtime import configure_realtime
from humula.core.redis_client import configure_redis
from humula.core.settings import Settings
from humula.core.socket_compression import decline_socket_compression
from humula.payments.http_gateway import configure_payment_gateway
from humula.routing.valhalla import configure_valhalla

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"
MAX_BODY_BYTES = 64 * 1024

# Each defines `blueprint`, with routes or commands.
BLUEPRINT_MODULES = (
    "humula.health.routes",
    "humula.auth.routes",
    "humula.chat.routes",
    "humula.notifications.routes",
    "humula.customers.routes",
    "humula.deletion.routes",
    "humula.drivers.commands",
    "humula.dispatch.routes",
    "humula.dispatch.commands",
    "humula.tracking.routes",
    "humula.sharing.routes",
    "humula.sharing.page",
    "humula.routing.routes",
    "humula.payments.routes",
    "humula.wallet.routes",
    "humula.wallet.commands",
    "humula.audit.commands",
    "humula.photos.routes",
    "humula.places.routes",
    "humula.places.commands",
    "humula.pricing.routes",
    "humula.orders.routes",
    "humula.orders.commands",
    "humula.orders.rating_routes",
    "humula.invoices.routes",
    "humula.support.routes",
    "humula.support.commands",
)

# Importing each registers its socket handlers, signal receivers or tasks.
HANDLER_MODULES = (
    "humula.auth.tasks",
    "humula.chat.sockets",
    "humula.notifications.sockets",
    "humula.customers.sockets",
    "humula.drivers.sockets",
    "humula.dispatch.tasks",
    "humula.tracking.sockets",
    "humula.tracking.tasks",
    "humula.photos.tasks",
    "humula.invoices.service",
    "humula.orders.tasks",
    "humula.orders.payment_results",
)

PERIODIC_TASK_INTERVALS: dict[str, timedelta] = {
    "humula.orders.tasks.expire_overdue_searches": timedelta(seconds=2),
    "humula.core.outbox.publish_overdue_events": timedelta(seconds=5),
    "humula.orders.tasks.abandon_unpaid_orders": timedelta(minutes=1),
    "humula.payments.settlement.settle_open_payments": timedelta(seconds=15),
    "humula.payments.cards.purge_deleted_cards": timedelta(minutes=5),
    "humula.notifications.alerts.send_due_alerts": timedelta(seconds=5),
    "humula.auth.tasks.revoke_apple_grants": timedelta(minutes=5),
    "humula.auth.tasks.delete_expired_credentials": timedelta(minutes=30),
    "humula.dispatch.tasks.release_unreachable_drivers": timedelta(seconds=15),
    "humula.tracking.tasks.delete_expired_locations": timedelta(minutes=1),
    "humula.photos.tasks.delete_unused_photos": timedelta(minutes=10),
}


def create_app(settings: Settings, clock: Clock = read_system_clock) -> APIFlask:
    app = APIFlask("humula", title="Humula API", version="1.0.0", docs_path=None)
    app.extensions.update(settings=settings, clock=clock)
    app.json = PydanticJsonProvider(app)
    app.config["MAX_CONTENT_LENGTH"] = MAX_BODY_BYTES

    for module_name in HANDLER_MODULES:
        import_module(module_name)
    for module_name in BLUEPRINT_MODULES:
        app.register_blueprint(import_module(module_name).blueprint)

    register_request_logging(app)
    configure_database(app, settings)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    configure_redis(app, settings)
    configure_rate_limits(app, settings)
    configure_signing(app, settings)
    configure_payment_gateway(app, settings)
    configure_sms(app, settings)
    configure_jobs(app, settings, PERIODIC_TASK_INTERVALS)
    configure_realtime(app, settings)
    configure_valhalla(app, settings)
    configure_openapi(app)
    register_error_handlers(app)
    proxied_app = ProxyFix(app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=0)
    # Replacing `wsgi_app` is Flask's documented way to add middleware.
    app.wsgi_app = decline_socket_compression(proxied_app)  # type: ignore[assignment]
    return app
