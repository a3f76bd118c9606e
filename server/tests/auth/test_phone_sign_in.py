import logging
import socket

import pytest
from sqlalchemy import select

from humula.auth.models import PhoneCode
from humula.core.database import db
from humula.core.settings import get_settings
from tests.support.client import get_refusal
from tests.support.concurrency import run_concurrently
from tests.support.production import run_production_server

PHONE = "+966501234567"


@pytest.fixture
def request_code(anonymous_client, sms_inbox):
    return lambda phone=PHONE, **options: anonymous_client.post(
        "/auth/phone/start", json={"phone": phone}, **options
    )


@pytest.fixture
def verify_code(anonymous_client):
    return lambda code, phone=PHONE: anonymous_client.post(
        "/auth/phone/verify", json={"phone": phone, "code": code}
    )


@pytest.fixture
def code(request_code, sms_inbox):
    request_code()
    return sms_inbox.find_latest_code(PHONE)


@pytest.fixture
def wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


@pytest.fixture
def unresponsive_gateway(monkeypatch):
    """Accepts the connection and never answers."""
    with socket.create_server(("127.0.0.1", 0)) as listener, monkeypatch.context() as patch:
        patch.setattr(get_settings(), "mail_port", listener.getsockname()[1])
        patch.setattr(get_settings(), "mail_timeout_seconds", 0.05)
        yield listener


def test_code_gives_a_token_that_can_create_the_profile(anonymous_client, verify_code, code):
    anonymous_client.use_token(verify_code(code).json["accessToken"])

    profile = anonymous_client.put("/me", json={"fullName": "Noura", "language": "en"}).json

    assert profile["phone"] == PHONE


def test_new_user_has_no_profile(verify_code, code):
    assert verify_code(code).json["hasProfile"] is False


def test_returning_user_has_a_profile(customer, request_code, verify_code, sms_inbox):
    request_code(customer.phone)

    result = verify_code(sms_inbox.find_latest_code(customer.phone), customer.phone).json

    assert (result["userId"], result["hasProfile"]) == (str(customer.auth_user_id), True)


@pytest.mark.parametrize(
    "phone",
    [
        "0501234567",
        "501234567",
        "966501234567",
        "00966501234567",
        "+966 050 123 4567",
        "(050) 123-4567",
        "٠٥٠١٢٣٤٥٦٧",
        "۰۵۰۱۲۳۴۵۶۷",
        "\u202a+966\u00a050\u2011123\u20114567\u202c",
    ],
    ids=ascii,
)
def test_every_form_of_a_number_is_the_same_number(request_code, phone):
    assert request_code(phone).json["phone"] == PHONE


@pytest.mark.parametrize(
    "phone",
    ["", "50123456", "5012345678", "0112345678", "+971501234567", "५01234567", "501234567@x.test"],
    ids=ascii,
)
def test_other_numbers_are_refused(request_code, phone):
    assert get_refusal(request_code(phone)) == (422, "invalid_phone")


def test_code_in_arabic_digits_is_accepted(verify_code, code):
    arabic_code = code.translate(str.maketrans("0123456789", "٠١٢٣٤٥٦٧٨٩"))

    assert verify_code(f"{arabic_code[:3]} {arabic_code[3:]}").status_code == 200


def test_arabic_message_fits_one_sms(request_code, sms_inbox):
    request_code(headers={"Accept-Language": "ar"})

    [text] = sms_inbox.list_messages(PHONE)
    assert text.startswith("رمز التحقق")
    assert len(text) <= 70


def test_wrong_code_is_refused(verify_code, wrong_code):
    assert get_refusal(verify_code(wrong_code)) == (422, "wrong_code")


def test_code_of_another_phone_is_refused(verify_code, code):
    assert verify_code(code, "+966509999999").status_code == 422


def test_code_works_once_under_concurrent_use(verify_code, code):
    responses = run_concurrently(lambda: verify_code(code), lambda: verify_code(code))

    assert sorted(response.status_code for response in responses) == [200, 422]


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(299, 200), (300, 422)])
def test_code_expires_after_5_minutes(verify_code, code, clock, age_seconds, expected_status):
    clock.advance(seconds=age_seconds)

    assert verify_code(code).status_code == expected_status


@pytest.mark.parametrize(("attempt_count", "expected_status"), [(4, 200), (5, 422)])
def test_code_is_invalid_after_5_wrong_attempts(
    verify_code, code, wrong_code, attempt_count, expected_status
):
    run_concurrently(*[lambda: verify_code(wrong_code)] * attempt_count)

    assert verify_code(code).status_code == expected_status


def test_resend_replaces_the_code(request_code, verify_code, code, clock, monkeypatch, wrong_code):
    monkeypatch.setattr("secrets.randbelow", lambda _bound: int(wrong_code))
    clock.advance(seconds=60)
    request_code()

    assert get_refusal(verify_code(code)) == (422, "wrong_code")


def test_resend_within_60_seconds_reports_the_wait(request_code, code, clock):
    clock.advance(seconds=45)

    response = request_code("050 123 4567")

    assert (response.status_code, response.headers["Retry-After"]) == (429, "15")


def test_concurrent_requests_send_one_message(request_code, sms_inbox):
    run_concurrently(request_code, request_code, request_code)

    assert len(sms_inbox.list_messages(PHONE)) == 1


def test_sixth_code_in_an_hour_reports_the_wait(request_code, clock):
    for _ in range(5):
        request_code()
        clock.advance(minutes=2)

    assert request_code().json["message"].endswith("Try again in 50 min.")


def test_eleventh_code_in_a_minute_from_one_address_reports_the_wait(sms_inbox):
    with run_production_server(ADDRESS_RATE_LIMITS_ENABLED="true") as server:
        responses = [
            server.http.post("/auth/phone/start", json={"phone": f"5000001{index:02}"})
            for index in range(11)
        ]

    assert [response.status_code for response in responses] == [200] * 10 + [429]
    assert int(responses[-1].headers["Retry-After"]) > 0


def test_code_is_not_stored_in_plain_text(code):
    assert db.session.scalars(select(PhoneCode.code_hash)).one() != code


def test_code_is_not_logged(request_code, verify_code, sms_inbox, caplog, capfd):
    caplog.set_level(logging.DEBUG, "humula")
    request_code()
    code = sms_inbox.find_latest_code(PHONE)

    verify_code(code)

    assert code not in caplog.text + "".join(capfd.readouterr())


def test_hanging_gateway_is_reported(request_code, unresponsive_gateway):
    assert get_refusal(request_code()) == (503, "sms_unavailable")


def test_stopped_gateway_is_reported(request_code, unresponsive_gateway):
    unresponsive_gateway.close()

    assert get_refusal(request_code()) == (503, "sms_unavailable")


def test_failed_send_does_not_start_the_resend_timer(request_code, unresponsive_gateway):
    request_code()

    assert get_refusal(request_code()) == (503, "sms_unavailable")
