from typing import Literal

from apiflask import APIBlueprint
from sqlalchemy import select

from humula.core.database import db
from humula.core.rate_limits import limiter
from humula.core.redis_client import get_redis
from humula.core.schemas import Schema

blueprint = APIBlueprint("health", __name__, url_prefix="/health", tag="Health")
limiter.exempt(blueprint)


class Health(Schema):
    status: Literal["ok"]


@blueprint.get("/live")
@blueprint.output(Health)
def check_liveness() -> Health:
    """Answer while the process runs, whatever the state of its storage."""
    return Health(status="ok")


@blueprint.get("/ready")
@blueprint.output(Health)
def check_readiness() -> Health:
    """Answer 503 unless PostgreSQL and Redis both answer."""
    db.session.execute(select(1))
    get_redis().ping()
    return Health(status="ok")
