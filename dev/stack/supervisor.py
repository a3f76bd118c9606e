"""Starts, restarts and stops child processes."""

import os
import signal
import socket
import subprocess
import sys
import time
from collections.abc import Callable
from threading import RLock
from typing import TextIO

import httpx

from dev.stack.environment import LOOPBACK_HOST, REPOSITORY_DIRECTORY
from dev.stack.processes import ProcessSpec

START_TIMEOUT_SECONDS = 180
STOP_TIMEOUT_SECONDS = 20
POLL_INTERVAL_SECONDS = 0.1


def is_port_open(port: int) -> bool:
    with socket.socket() as connection:
        return connection.connect_ex((LOOPBACK_HOST, port)) == 0


def _is_url_answering(url: str) -> bool:
    try:
        return httpx.get(url, trust_env=False).is_success
    except httpx.TransportError:
        return False


class Supervisor:
    def __init__(self, specs: list[ProcessSpec], output: TextIO = sys.stderr) -> None:
        self._output = output
        self._specs = {spec.name: spec for spec in specs}
        self._processes: dict[str, subprocess.Popen[bytes]] = {}
        # The console stops and starts processes from its own threads.
        self._lock = RLock()

    def start_process(self, name: str) -> None:
        spec = self._specs[name]
        with self._lock:
            if name in self._processes:
                return
            self._processes[name] = subprocess.Popen(
                spec.command,
                cwd=REPOSITORY_DIRECTORY,
                stdin=None if spec.interactive else subprocess.DEVNULL,
                stdout=None if spec.interactive else self._output,
                stderr=None if spec.interactive else self._output,
                # Ctrl-C then reaches only the supervisor, which stops the processes itself.
                start_new_session=not spec.interactive,
            )

    def send_signal(self, name: str, signal_number: signal.Signals) -> None:
        """Signal a process that is not interactive, together with its children."""
        with self._lock:
            os.killpg(self._processes[name].pid, signal_number)

    def kill_process(self, name: str) -> None:
        with self._lock:
            self.send_signal(name, signal.SIGKILL)
            self._processes.pop(name).wait()

    def stop_processes(self, *names: str) -> None:
        with self._lock:
            processes = [self._processes.pop(name) for name in names if name in self._processes]
            for process in processes:
                process.terminate()
            for process in processes:
                try:
                    process.wait(STOP_TIMEOUT_SECONDS)
                except subprocess.TimeoutExpired:
                    process.kill()

    def stop_all_processes(self) -> None:
        self.stop_processes(*self._specs)

    def check_processes(self) -> None:
        """Exit if a process has ended by itself."""
        with self._lock:
            for name, process in self._processes.items():
                # Expo reads Ctrl-C as a key, and exits normally.
                if process.poll() == 0 and self._specs[name].interactive:
                    raise KeyboardInterrupt
                if process.returncode is not None:
                    raise SystemExit(f"Process {name} exited with status {process.returncode}.")

    def wait_until(self, condition: Callable[[], bool], description: str) -> None:
        deadline = time.monotonic() + START_TIMEOUT_SECONDS
        while not condition():
            self.check_processes()
            if time.monotonic() > deadline:
                raise SystemExit(f"Timeout after {START_TIMEOUT_SECONDS} s: {description}.")
            time.sleep(POLL_INTERVAL_SECONDS)

    def wait_until_ready(self, api_port: int) -> None:
        ports = [spec.port for spec in self._specs.values() if spec.port is not None]
        self.wait_until(lambda: all(map(is_port_open, ports)), f"listening on ports {ports}")
        # gunicorn listens before its worker has loaded the application.
        url = f"http://{LOOPBACK_HOST}:{api_port}/health/ready"
        self.wait_until(lambda: _is_url_answering(url), f"an answer from {url}")
