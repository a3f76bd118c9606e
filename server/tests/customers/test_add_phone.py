import pytest

PHONE = "+966551234567"


@pytest.fixture
def request_code(anonymous_client, sms_inbox):
    def send_and_read_code(phone):
        anonymous_client.post("/auth/phone/start", json={"phone": phone})
        return {"phone": phone, "code": sms_inbox.find_latest_code(phone)}

    return send_and_read_code


@pytest.fixture
def google_client(app, build_sign_in_body):
    client = app.test_client()
    client.use_token(
        client.post("/auth/google", json=build_sign_in_body("google")).json["accessToken"]
    )
    client.put("/me", json={"fullName": "Noura", "language": "en"})
    return client


def test_verified_phone_joins_the_profile(google_client, request_code):
    google_client.put("/me/phone", json=request_code(PHONE))

    assert google_client.get("/me").json["phone"] == PHONE


def test_added_phone_signs_in_to_the_same_account(google_client, anonymous_client, request_code):
    profile = google_client.put("/me/phone", json=request_code(PHONE)).json

    result = anonymous_client.post("/auth/phone/verify", json=request_code(PHONE)).json

    assert anonymous_client.use_token(result["accessToken"]).get("/me").json == profile


def test_phone_of_another_account_is_refused(google_client, customer, request_code):
    response = google_client.put("/me/phone", json=request_code(customer.phone))

    assert (response.status_code, response.json["code"]) == (409, "phone_taken")


def test_wrong_code_does_not_reveal_another_account(google_client, customer, request_code):
    response = google_client.put("/me/phone", json=request_code(customer.phone) | {"code": "0"})

    assert (response.status_code, response.json["code"]) == (422, "wrong_code")


def test_existing_phone_cannot_be_replaced(client, request_code):
    response = client.put("/me/phone", json=request_code(PHONE))

    assert (response.status_code, response.json["code"]) == (409, "phone_already_set")
