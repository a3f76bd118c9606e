"""What the console's routes act on."""

from dataclasses import dataclass
from typing import cast

from flask import Flask, current_app

from dev.stack.clock import SharedClock
from dev.stack.environment import Stack
from dev.stack.supervisor import Supervisor


@dataclass(frozen=True)
class ConsoleContext:
    # The Humula application, for routes that need its database or tasks.
    server_app: Flask
    stack: Stack
    supervisor: Supervisor
    clock: SharedClock


def get_context() -> ConsoleContext:
    return cast(ConsoleContext, current_app.extensions["console"])
