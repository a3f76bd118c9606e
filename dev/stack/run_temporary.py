"""Runs a temporary stack for end-to-end tests.

Prints its addresses and settings as one line of JSON once it answers. Stops when standard input
closes.
"""

import json
import signal
import sys
from contextlib import suppress
from dataclasses import asdict

from dev.stack.environment import LOOPBACK_HOST, build_environment
from dev.stack.isolation import create_temporary_stack
from dev.stack.prerequisites import check_storage
from dev.stack.runner import run_stack


def main() -> None:
    check_storage()
    with create_temporary_stack() as stack, run_stack(stack):
        urls = {
            name: f"http://{LOOPBACK_HOST}:{port}" for name, port in asdict(stack.ports).items()
        }
        print(json.dumps({"urls": urls, "environment": build_environment(stack)}), flush=True)
        sys.stdin.read()


if __name__ == "__main__":
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    with suppress(KeyboardInterrupt):
        main()
