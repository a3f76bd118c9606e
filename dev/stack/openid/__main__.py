import os

from dev.stack.clock import SharedClock
from dev.stack.openid.issuer import TokenIssuer
from dev.stack.openid.server import create_openid_app
from dev.stack.serving import build_argument_parser, create_server

arguments = build_argument_parser("Serve the OpenID stand-in.").parse_args()

app = create_openid_app(TokenIssuer(SharedClock(os.environ["REDIS_NAMESPACE"])))
create_server(app, arguments.host, arguments.port).serve_forever()
