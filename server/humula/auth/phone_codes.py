"""One-time codes that prove possession of a phone number."""

import hmac
import math
import secrets
from datetime import timedelta

from sqlalchemy import delete, func, select, update

from humula.auth.errors import (
    ExpiredCodeError,
    ResendTooSoonError,
    SmsUnavailableError,
    TooManyCodesError,
    TooManyWrongCodesError,
    WrongCodeError,
)
from humula.auth.models import PhoneCode
from humula.auth.sms import send_sms
from humula.core.clock import get_current_time
from humula.core.database import db
from humula.core.language import LocalizedText
from humula.core.settings import get_settings

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=5)
MAX_WRONG_ATTEMPT_COUNT = 5
RESEND_INTERVAL = timedelta(seconds=60)
SEND_LIMIT_WINDOW = timedelta(hours=1)
MAX_SENDS_PER_WINDOW = 5

# The Arabic text fits the 70 characters of one SMS.
CODE_TEXT = LocalizedText(
    ar="رمز التحقق: {code}\nللدخول إلى حمولة. لا تشاركه مع أحد.",
    en="Your Humula verification code is {code}. Do not share it with anyone.",
)


def send_code(phone: str) -> None:
    """Send a new code, which replaces the earlier ones. A failed send counts toward no limit."""
    _enforce_send_limits(_lock_recent_codes(phone))
    row = PhoneCode(phone=phone)
    db.session.add(row)
    db.session.commit()

    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}}"
    this_row = PhoneCode.id == row.id
    try:
        send_sms(phone, CODE_TEXT.translate().format(code=code))
    except SmsUnavailableError:
        db.session.execute(delete(PhoneCode).where(this_row))
        db.session.commit()
        raise
    db.session.execute(update(PhoneCode).where(this_row).values(code_hash=_hash_code(phone, code)))
    db.session.commit()


def consume_code(phone: str, code: str) -> None:
    """Use up the latest code of `phone` in the caller's transaction, or raise."""
    row = next((row for row in _lock_recent_codes(phone) if row.code_hash), None)
    if row is None or get_current_time() >= row.created_at + CODE_LIFETIME:
        raise ExpiredCodeError
    if row.wrong_attempt_count >= MAX_WRONG_ATTEMPT_COUNT:
        raise TooManyWrongCodesError
    if not hmac.compare_digest(row.code_hash, _hash_code(phone, code)):
        row.wrong_attempt_count += 1
        db.session.commit()
        is_last_attempt = row.wrong_attempt_count == MAX_WRONG_ATTEMPT_COUNT
        raise TooManyWrongCodesError if is_last_attempt else WrongCodeError
    db.session.execute(delete(PhoneCode).where(PhoneCode.phone == phone))


def _lock_recent_codes(phone: str) -> list[PhoneCode]:
    """Return the codes of the limit window, newest first. The lock covers a phone with no row."""
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(phone, 0))))
    window_start = get_current_time() - SEND_LIMIT_WINDOW
    statement = select(PhoneCode).where(
        PhoneCode.phone == phone, PhoneCode.created_at > window_start
    )
    return list(db.session.scalars(statement.order_by(PhoneCode.created_at.desc())))


def _enforce_send_limits(recent_codes: list[PhoneCode]) -> None:
    now = get_current_time()
    if len(recent_codes) >= MAX_SENDS_PER_WINDOW:
        wait_seconds = (recent_codes[-1].created_at + SEND_LIMIT_WINDOW - now).total_seconds()
        raise TooManyCodesError(
            retry_after_seconds=math.ceil(wait_seconds),
            retry_after_minutes=math.ceil(wait_seconds / 60),
        )
    if recent_codes and now < (resend_time := recent_codes[0].created_at + RESEND_INTERVAL):
        raise ResendTooSoonError(retry_after_seconds=math.ceil((resend_time - now).total_seconds()))


def _hash_code(phone: str, code: str) -> str:
    """Use a keyed hash, since a plain hash of six digits is reversed in an instant."""
    key = get_settings().jwt_secret_key.get_secret_value().encode()
    return hmac.new(key, f"phone-code:{phone}:{code}".encode(), "sha256").hexdigest()
