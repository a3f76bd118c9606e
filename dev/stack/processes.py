"""The processes of a stack. Each runs in the repository root with `build_environment`."""

import sys
from dataclasses import dataclass
from pathlib import Path

from dev.stack.environment import LOOPBACK_HOST, REPOSITORY_DIRECTORY, Stack
from dev.stack.map_extract import get_extract_path

API_PROCESS_NAME = "api"


@dataclass(frozen=True)
class ProcessSpec:
    name: str
    command: list[str]
    # The process is ready once this port accepts connections.
    port: int | None = None
    # Whether it reads the terminal's keyboard.
    interactive: bool = False


def list_server_processes(stack: Stack) -> list[ProcessSpec]:
    return [
        _define_stand_in("smtp", "dev.stack.smtp_inbox", LOOPBACK_HOST, stack.ports.smtp),
        _define_stand_in("openid", "dev.stack.openid", stack.bind_host, stack.ports.openid),
        _define_stand_in("payments", "test.fake_payments", stack.bind_host, stack.ports.payments),
        define_valhalla(stack),
        _define_api(stack),
        _define_celery("worker", "--pool=threads", "--concurrency=4", "--without-mingle"),
        _define_celery("beat", f"--schedule={stack.data_directory / 'celerybeat-schedule'}"),
        _define_driver_simulator(stack),
    ]


def define_expo(stack: Stack) -> ProcessSpec:
    network = "localhost" if stack.bind_host == LOOPBACK_HOST else "lan"
    command = ["node_modules/.bin/expo", "start", "dev", "--dev-client", f"--host={network}"]
    return ProcessSpec("expo", [*command, f"--port={stack.ports.expo}"], interactive=True)


def define_valhalla(stack: Stack) -> ProcessSpec:
    command = [
        "node",
        "dev/stack/valhalla/server.mjs",
        f"--host={LOOPBACK_HOST}",
        f"--port={stack.ports.valhalla}",
        f"--extract={get_extract_path(stack)}",
        # Temporary stacks share the cache, which is keyed by the extract's hash.
        f"--cache={REPOSITORY_DIRECTORY / '.data' / 'routing_tiles'}",
    ]
    return ProcessSpec("valhalla", command, stack.ports.valhalla)


def define_redis(port: int, directory: Path) -> ProcessSpec:
    """A Redis that tests may kill. It saves nothing, so it restarts empty."""
    options = ["--bind", LOOPBACK_HOST, "--port", str(port), "--dir", str(directory), "--save", ""]
    return ProcessSpec("redis", ["redis-server", *options], port)


def _define_stand_in(name: str, module: str, host: str, port: int, *options: str) -> ProcessSpec:
    """Pass `stack.bind_host` as `host` if a phone calls the stand-in, else `LOOPBACK_HOST`."""
    command = _build_python_command(module, "--host", host, "--port", str(port), *options)
    return ProcessSpec(name, command, port)


def _define_api(stack: Stack) -> ProcessSpec:
    command = _build_python_command(
        "gunicorn",
        "--config=server/gunicorn.conf.py",
        f"--bind={stack.bind_host}:{stack.ports.api}",
        "--log-level=warning",
        "dev.stack.entry:app",
    )
    return ProcessSpec(API_PROCESS_NAME, command, stack.ports.api)


def _define_driver_simulator(stack: Stack) -> ProcessSpec:
    return _define_stand_in(
        "drivers",
        "dev.stack.driver_simulator",
        LOOPBACK_HOST,
        stack.ports.drivers,
        f"--api-url=http://{LOOPBACK_HOST}:{stack.ports.api}",
        f"--accounts={stack.driver_accounts_path}",
        f"--mode={'automatic' if stack.automatic_drivers else 'manual'}",
    )


def _define_celery(role: str, *options: str) -> ProcessSpec:
    command = _build_python_command("celery", "--quiet", "--app=dev.stack.entry:celery", role)
    return ProcessSpec(role, [*command, *options])


def _build_python_command(module: str, *arguments: str) -> list[str]:
    return [sys.executable, "-m", module, *arguments]
