"""Runs the production entry point under gunicorn, with its real configuration."""

import os
import socket
import subprocess
import sys
from contextlib import contextmanager
from dataclasses import dataclass

import httpx

from dev.stack.environment import REPOSITORY_DIRECTORY
from dev.stack.isolation import find_free_ports

START_TIMEOUT_SECONDS = 120


@dataclass
class ProductionServer:
    process: subprocess.Popen
    url: str
    http: httpx.Client


def find_closed_port():
    [port] = find_free_ports(1)
    return port


@contextmanager
def run_production_server(**settings):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        process = subprocess.Popen(
            [sys.executable, "-m", "gunicorn", f"--bind=fd://{listener.fileno()}"],
            cwd=REPOSITORY_DIRECTORY / "server",
            env=os.environ | settings,
            pass_fds=[listener.fileno()],
        )
    try:
        with httpx.Client(base_url=url, timeout=START_TIMEOUT_SECONDS, trust_env=False) as http:
            # The connection waits in the listener's backlog until the worker has started.
            http.get("/health/live").raise_for_status()
            yield ProductionServer(process, url, http)
    finally:
        process.terminate()
        process.wait()
