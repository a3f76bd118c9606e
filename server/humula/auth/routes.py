from apiflask import APIBlueprint

from humula.auth import phone_codes, service
from humula.auth.guards import get_current_token, user_auth
from humula.auth.schemas import PhoneCodeRequest, PhoneRequest, SentCode, SignInResult
from humula.core.rate_limits import limiter

# Mobile carriers put many customers behind one address, so these are far above one person's use.
CODE_SENDS_PER_ADDRESS = "10/minute;60/hour"
SIGN_IN_ATTEMPTS_PER_ADDRESS = "60/minute"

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


@blueprint.post("/sign-out")
@blueprint.auth_required(user_auth)
@blueprint.output({}, status_code=204)
def sign_out() -> str:
    """Revoke the token and close its sockets."""
    service.sign_out(get_current_token().id)
    return ""
