"""Runs a temporary stack for end-to-end tests.

Prints its ports as one line of JSON once it answers, and stops when standard input closes.
"""

import json
import signal
import sys
from contextlib import suppress
from dataclasses import asdict

from dev.stack.isolation import create_temporary_stack
from dev.stack.prerequisites import check_storage
from dev.stack.runner import run_stack


def main() -> None:
    check_storage()
    with create_temporary_stack() as stack, run_stack(stack):
        print(json.dumps(asdict(stack.ports)), flush=True)
        sys.stdin.read()


if __name__ == "__main__":
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    with suppress(KeyboardInterrupt):
        main()
