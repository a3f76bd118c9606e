"""The stand-in's endpoints. Google's follow Apple's paths, because settings name them."""

import os
from typing import NoReturn, cast

import jwt
from flask import Blueprint, Flask, abort, current_app, make_response, render_template, request
from flask.typing import ResponseReturnValue

from dev.stack.openid.credentials import APPLE_CLIENT_ID, APPLE_PRIVATE_KEY, APPLE_TEAM_ID
from dev.stack.openid.issuer import CLIENT_IDS, ISSUERS, TokenIssuer

RESPONSE_TYPES = {"apple": "code id_token", "google": "id_token"}
CANCEL_ERRORS = {"apple": "user_cancelled_authorize", "google": "access_denied"}

blueprint = Blueprint("openid", __name__)


def create_openid_app(issuer: TokenIssuer) -> Flask:
    app = Flask(__name__)
    app.extensions["issuer"] = issuer
    app.register_blueprint(blueprint)
    return app


@blueprint.get("/<any(apple, google):provider>/auth/authorize")
def show_consent_page(provider: str) -> str:
    _validate_authorization_request(provider)
    return render_template("consent.html", provider=provider.title())


@blueprint.post("/<any(apple, google):provider>/auth/authorize")
def post_authorization_response(provider: str) -> str:
    _validate_authorization_request(provider)
    if "cancel" in request.form:
        fields = {"error": CANCEL_ERRORS[provider]}
    else:
        fields = _get_issuer().authorize(provider, request.form["account"], request.args["nonce"])
    fields["state"] = request.args["state"]
    return render_template("form_post.html", fields=fields, action=request.args["redirect_uri"])


@blueprint.get("/<any(apple, google):_provider>/auth/keys")
def list_keys(_provider: str) -> ResponseReturnValue:
    return {"keys": [_get_issuer().key.as_dict(private=False)]}, {"Cache-Control": "max-age=300"}


@blueprint.post("/apple/auth/token")
def exchange_code() -> ResponseReturnValue:
    _authenticate_apple_client()
    refresh_token = _get_issuer().exchange_code(request.form["code"])
    if refresh_token is None or request.form["redirect_uri"] != _get_registered_redirect_uri():
        _refuse_request("invalid_grant")
    return {"refresh_token": refresh_token, "token_type": "Bearer"}


@blueprint.post("/apple/auth/revoke")
def revoke_token() -> str:
    _authenticate_apple_client()
    _get_issuer().active_refresh_tokens.discard(request.form["token"])
    return ""


@blueprint.get("/return")
def return_to_app() -> str:
    """Stand in for the app's URL scheme, so that one server serves phones and the preview."""
    return render_template("return.html")


def _validate_authorization_request(provider: str) -> None:
    expected_parameters = {
        "client_id": CLIENT_IDS[provider],
        "redirect_uri": _get_registered_redirect_uri(),
        "response_type": RESPONSE_TYPES[provider],
        "response_mode": "form_post",
    }
    for name, expected in expected_parameters.items():
        if request.args.get(name) != expected:
            abort(400, f"{name} must be {expected!r}, got {request.args.get(name)!r}")


def _authenticate_apple_client() -> None:
    try:
        jwt.decode(
            request.form["client_secret"],
            APPLE_PRIVATE_KEY.public_key(),
            algorithms=["ES256"],
            audience=ISSUERS["apple"],
            issuer=APPLE_TEAM_ID,
            subject=APPLE_CLIENT_ID,
            # The dev clock may be ahead of the system clock, which PyJWT reads.
            options={"require": ["iat", "exp", "sub"], "verify_iat": False},
        )
    except jwt.PyJWTError:
        _refuse_request("invalid_client")


def _refuse_request(error_code: str) -> NoReturn:
    abort(make_response({"error": error_code}, 400))


def _get_registered_redirect_uri() -> str:
    return f"{os.environ['PUBLIC_URL']}/auth/callback"


def _get_issuer() -> TokenIssuer:
    return cast(TokenIssuer, current_app.extensions["issuer"])
