"""Prepares a stack's data and runs its processes."""

import os
from collections.abc import Iterator
from contextlib import contextmanager

from flask import Flask
from flask_migrate import upgrade

from dev.stack.application import create_dev_app
from dev.stack.console.server import serve_console
from dev.stack.environment import Stack, build_environment
from dev.stack.map_extract import get_extract_path, prepare_extract
from dev.stack.map_import import import_extract_if_changed
from dev.stack.processes import ProcessSpec, list_server_processes
from dev.stack.sample_drivers import seed_drivers
from dev.stack.seed import seed_customers
from dev.stack.supervisor import Supervisor


@contextmanager
def run_stack(stack: Stack, *extra_processes: ProcessSpec) -> Iterator[Supervisor]:
    """Yield once the server answers. The caller starts `extra_processes`."""
    os.environ.update(build_environment(stack))
    stack.data_directory.mkdir(parents=True, exist_ok=True)
    app = create_dev_app()
    _prepare_data(app, stack)

    server_processes = list_server_processes(stack)
    supervisor = Supervisor([*server_processes, *extra_processes])
    try:
        for spec in server_processes:
            supervisor.start_process(spec.name)
        with serve_console(app, stack, supervisor):
            supervisor.wait_until_ready(stack.ports.api)
            yield supervisor
    finally:
        supervisor.stop_all_processes()


def _prepare_data(app: Flask, stack: Stack) -> None:
    prepare_extract(stack)
    with app.app_context():
        upgrade()
        import_extract_if_changed(get_extract_path(stack))
        seed_customers()
        seed_drivers(stack)
