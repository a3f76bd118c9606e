from typing import Any
from urllib.parse import urlencode

from apiflask import APIBlueprint
from flask import redirect, request
from werkzeug import Response

from humula.auth import phone_codes, service
from humula.auth.guards import get_current_token, user_auth
from humula.auth.providers import build_redirect_uri, get_provider_config
from humula.auth.schemas import (
    AppleIdTokenRequest,
    IdTokenRequest,
    PhoneCodeRequest,
    PhoneRequest,
    ProviderClient,
    ProviderQuery,
    SentCode,
    SignInResult,
)
from humula.core.rate_limits import limiter
from humula.core.settings import get_settings

# Mobile carriers put many customers behind one address, so these are far above one person's use.
CODE_SENDS_PER_ADDRESS = "10/minute;60/hour"
SIGN_IN_ATTEMPTS_PER_ADDRESS = "60/minute"
RELAYED_FIELDS = ("state", "id_token", "code", "error")
CALLBACK_RESPONSES: dict[int | str, Any] = {
    303: {
        "description": "Redirects to `SIGN_IN_RETURN_URL` with the provider's fields",
        "content": {"text/html": {}},
    }
}

blueprint = APIBlueprint("auth", __name__, tag="Sign-in", url_prefix="/auth")


@blueprint.post("/phone/start")
@limiter.limit(CODE_SENDS_PER_ADDRESS)
@blueprint.input(PhoneRequest, arg_name="body")
@blueprint.output(SentCode)
def send_phone_code(body: PhoneRequest) -> SentCode:
    """Send a 6-digit code by SMS."""
    phone_codes.send_code(body.phone)
    return SentCode(phone=body.phone, resend_after_seconds=phone_codes.RESEND_INTERVAL.seconds)


@blueprint.post("/phone/verify")
@limiter.limit(SIGN_IN_ATTEMPTS_PER_ADDRESS)
@blueprint.input(PhoneCodeRequest, arg_name="body")
@blueprint.output(SignInResult)
def sign_in_with_phone(body: PhoneCodeRequest) -> SignInResult:
    """Exchange the code for a token."""
    return service.sign_in_with_phone(body.phone, body.code)


@blueprint.get("/client")
@blueprint.input(ProviderQuery, location="query", arg_name="query")
@blueprint.output(ProviderClient)
def get_provider_client(query: ProviderQuery) -> ProviderClient:
    """Get the client id and addresses with which the app opens Apple's or Google's page."""
    config = get_provider_config(query.provider)
    return ProviderClient(
        client_id=config.client_id,
        authorization_url=config.authorization_url,
        redirect_uri=build_redirect_uri(),
    )


@blueprint.post("/callback")
@blueprint.doc(responses=CALLBACK_RESPONSES)
def relay_provider_response() -> Response:
    """Pass the form that Apple or Google posts on to the app. Issues no credential."""
    fields = {name: request.form[name] for name in RELAYED_FIELDS if name in request.form}
    response = redirect(f"{get_settings().sign_in_return_url}?{urlencode(fields)}", 303)
    response.cache_control.no_store = True
    return response


@blueprint.post("/apple")
@limiter.limit(SIGN_IN_ATTEMPTS_PER_ADDRESS)
@blueprint.input(AppleIdTokenRequest, arg_name="body")
@blueprint.output(SignInResult)
def sign_in_with_apple(body: AppleIdTokenRequest) -> SignInResult:
    """Exchange Apple's ID token and authorization code for a token."""
    return service.sign_in_with_apple(body.id_token, body.nonce, body.code)


@blueprint.post("/google")
@limiter.limit(SIGN_IN_ATTEMPTS_PER_ADDRESS)
@blueprint.input(IdTokenRequest, arg_name="body")
@blueprint.output(SignInResult)
def sign_in_with_google(body: IdTokenRequest) -> SignInResult:
    """Exchange Google's ID token for a token."""
    return service.sign_in_with_google(body.id_token, body.nonce)


@blueprint.post("/sign-out")
@blueprint.auth_required(user_auth)
@blueprint.output({}, status_code=204)
def sign_out() -> str:
    """Revoke the token and close its sockets."""
    service.sign_out(get_current_token().id)
    return ""
