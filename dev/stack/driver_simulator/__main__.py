import argparse
import time
from pathlib import Path

import httpx
from apiflask import APIFlask
from pydantic import TypeAdapter

from dev.stack.driver_simulator import control
from dev.stack.driver_simulator.account import DriverAccount
from dev.stack.driver_simulator.connection import CONNECTION_ERRORS, TIMEOUT_SECONDS
from dev.stack.driver_simulator.fleet import Fleet
from dev.stack.serving import build_argument_parser, create_server

RETRY_SECONDS = 0.2


def main() -> None:
    arguments = _parse_arguments()
    accounts = TypeAdapter(list[DriverAccount]).validate_json(arguments.accounts.read_bytes())
    http = httpx.Client(base_url=arguments.api_url, timeout=TIMEOUT_SECONDS, trust_env=False)
    fleet = Fleet(accounts, http, automatic=arguments.mode == "automatic")
    _start_when_api_answers(fleet)

    app = APIFlask(__name__, enable_openapi=False)
    app.extensions["fleet"] = fleet
    app.register_blueprint(control.blueprint)
    create_server(app, arguments.host, arguments.port).serve_forever()


def _parse_arguments() -> argparse.Namespace:
    parser = build_argument_parser("Simulate drivers.")
    parser.add_argument("--api-url", required=True)
    parser.add_argument("--accounts", required=True, type=Path)
    parser.add_argument("--mode", required=True, choices=["automatic", "manual"])
    return parser.parse_args()


def _start_when_api_answers(fleet: Fleet) -> None:
    while True:
        try:
            fleet.start_driving()
        except CONNECTION_ERRORS:
            time.sleep(RETRY_SECONDS)
        else:
            return


if __name__ == "__main__":
    main()
