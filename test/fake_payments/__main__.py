"""Serves the fake. It reads the same settings as the server, whose webhook it calls."""

import os
from urllib.parse import urlsplit

from dev.stack.serving import build_argument_parser, create_server
from test.fake_payments.app import create_fake_app
from test.fake_payments.provider import FakeProvider
from test.fake_payments.webhooks import WebhookSender

arguments = build_argument_parser(__doc__).parse_args()

api_url = os.environ["PUBLIC_URL"]
provider = FakeProvider(
    public_url=f"http://{urlsplit(api_url).hostname}:{arguments.port}",
    secret_key=os.environ["PAYMENT_GATEWAY_SECRET_KEY"],
    webhooks=WebhookSender(f"{api_url}/webhooks/payments", os.environ["PAYMENT_WEBHOOK_SECRET"]),
)
create_server(create_fake_app(provider), arguments.host, arguments.port).serve_forever()
