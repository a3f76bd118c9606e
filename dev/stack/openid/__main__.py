import logging
import os
from argparse import ArgumentParser

from werkzeug.serving import make_server

from dev.stack.clock import SharedClock
from dev.stack.openid.issuer import TokenIssuer
from dev.stack.openid.server import create_openid_app

parser = ArgumentParser(description="Serve the OpenID stand-in.")
parser.add_argument("--host", required=True)
parser.add_argument("--port", type=int, required=True)
arguments = parser.parse_args()

logging.getLogger("werkzeug").setLevel(logging.WARNING)
app = create_openid_app(TokenIssuer(SharedClock(os.environ["REDIS_NAMESPACE"])))
make_server(arguments.host, arguments.port, app, threaded=True).serve_forever()
