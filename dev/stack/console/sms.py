"""Shows what the mail-to-SMS stand-in received."""

from apiflask import APIBlueprint, abort

from dev.stack.console.context import get_context
from dev.stack.smtp_inbox import SmsInbox
from humula.auth.errors import InvalidPhoneError
from humula.auth.phone_numbers import parse_phone_number
from humula.core.schemas import Schema

blueprint = APIBlueprint("sms", __name__)


class SmsQuery(Schema):
    phone: str


@blueprint.get("/sms/latest")
@blueprint.input(SmsQuery, location="query", arg_name="query")
def get_latest_sms(query: SmsQuery) -> dict[str, str | None]:
    """Answer with the phone's latest code and the text of its latest message."""
    try:
        phone = parse_phone_number(query.phone)
    except InvalidPhoneError:
        abort(422, f"phone must be a Saudi mobile number, got {query.phone!r}")
    inbox = SmsInbox(get_context().stack.redis_namespace)
    messages = inbox.list_messages(phone)
    if not messages:
        abort(404, f"No message was sent to {phone}")
    return {"code": inbox.find_latest_code(phone), "text": messages[0]}
