"""Controls the clock, the periodic tasks and the API process."""

from datetime import datetime
from typing import Annotated

from apiflask import APIBlueprint
from pydantic import Field

from dev.stack.console.context import get_context
from dev.stack.processes import API_PROCESS_NAME
from humula.app import PERIODIC_TASK_INTERVALS
from humula.core.schemas import Schema

MAX_ADVANCE_SECONDS = 366 * 24 * 3600

blueprint = APIBlueprint("controls", __name__)


class ClockState(Schema):
    now: datetime
    offset_seconds: int


class ClockAdvance(Schema):
    seconds: Annotated[int, Field(ge=0, le=MAX_ADVANCE_SECONDS)]


@blueprint.get("/clock")
@blueprint.output(ClockState)
def get_clock() -> ClockState:
    return _read_clock()


@blueprint.post("/clock/advance")
@blueprint.input(ClockAdvance, arg_name="body")
@blueprint.output(ClockState)
def advance_clock(body: ClockAdvance) -> ClockState:
    get_context().clock.advance(body.seconds)
    return _read_clock()


@blueprint.post("/clock/reset")
@blueprint.output(ClockState)
def reset_clock() -> ClockState:
    get_context().clock.reset()
    return _read_clock()


@blueprint.post("/tasks/run")
def run_periodic_tasks() -> dict[str, list[str]]:
    """Run each periodic task once, and answer when all have finished."""
    tasks = get_context().server_app.extensions["celery"].tasks
    for name in PERIODIC_TASK_INTERVALS:
        tasks[name]()
    return {"tasks": list(PERIODIC_TASK_INTERVALS)}


@blueprint.post("/api/stop")
def stop_api() -> dict[str, bool]:
    get_context().supervisor.stop_processes(API_PROCESS_NAME)
    return {"running": False}


@blueprint.post("/api/start")
def start_api() -> dict[str, bool]:
    context = get_context()
    context.supervisor.start_process(API_PROCESS_NAME)
    context.supervisor.wait_until_ready(context.stack.ports.api)
    return {"running": True}


def _read_clock() -> ClockState:
    clock = get_context().clock
    return ClockState(now=clock(), offset_seconds=int(clock.get_offset().total_seconds()))
