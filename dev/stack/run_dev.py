"""`npm run dev`: the server, its stand-ins and Expo, until Ctrl-C."""

import argparse
import signal
import time
from contextlib import suppress

from dev.stack.environment import LOOPBACK_HOST, Stack
from dev.stack.isolation import create_database
from dev.stack.prerequisites import check_ports, check_storage
from dev.stack.processes import define_expo
from dev.stack.runner import run_stack
from dev.stack.seed import TEST_LOGINS
from dev.stack.supervisor import POLL_INTERVAL_SECONDS


def main() -> None:
    stack = Stack(public_host=_parse_arguments().host)
    check_storage()
    check_ports(stack.ports)
    print("Preparing the database and the map…", flush=True)
    create_database(stack.database_url)

    expo = define_expo(stack)
    with run_stack(stack, expo) as supervisor:
        _print_summary(stack)
        supervisor.start_process(expo.name)
        while True:
            supervisor.check_processes()
            time.sleep(POLL_INTERVAL_SECONDS)


def _parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="npm run dev --", description=__doc__)
    parser.add_argument(
        "--host",
        default=LOOPBACK_HOST,
        help="this computer's address on the local network; opens the stack to that network",
    )
    return parser.parse_args()


def _print_summary(stack: Stack) -> None:
    lines = [
        "Humula is running. Ctrl-C stops it.",
        "",
        f"  App      http://localhost:{stack.ports.expo}",
        f"  API      http://{stack.public_host}:{stack.ports.api}",
        f"  Console  http://{stack.public_host}:{stack.ports.console}",
        "",
        "Sign in with any Saudi mobile number, or with a test login. The console shows the code.",
        "",
        *(f"  {login.phone}  {login.language}" for login in TEST_LOGINS),
    ]
    print("", *lines, "", sep="\n", flush=True)


if __name__ == "__main__":
    for signal_number in (signal.SIGTERM, signal.SIGHUP):
        signal.signal(signal_number, signal.default_int_handler)
    with suppress(KeyboardInterrupt):
        main()
