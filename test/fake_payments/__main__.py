"""Serves the fake. It reads the same settings as the server, whose webhook it calls."""

import logging
import os
from argparse import ArgumentParser
from urllib.parse import urlsplit

from werkzeug.serving import make_server

from test.fake_payments.app import create_fake_app
from test.fake_payments.provider import FakeProvider
from test.fake_payments.webhooks import WebhookSender

parser = ArgumentParser(prog="python -m test.fake_payments", description=__doc__)
parser.add_argument("--host", default="127.0.0.1")
parser.add_argument("--port", type=int, required=True)
arguments = parser.parse_args()

api_url = os.environ["PUBLIC_URL"]
provider = FakeProvider(
    public_url=f"http://{urlsplit(api_url).hostname}:{arguments.port}",
    secret_key=os.environ["PAYMENT_GATEWAY_SECRET_KEY"],
    webhooks=WebhookSender(f"{api_url}/webhooks/payments", os.environ["PAYMENT_WEBHOOK_SECRET"]),
)
logging.getLogger("werkzeug").setLevel(logging.WARNING)
make_server(
    arguments.host, arguments.port, create_fake_app(provider), threaded=True
).serve_forever()
