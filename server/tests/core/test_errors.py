def test_message_follows_accept_language(anonymous_client):
    response = anonymous_client.get("/me", environ_overrides={"HTTP_ACCEPT_LANGUAGE": "ar-SA"})

    assert response.json == {"code": "invalid_token", "message": "سجّل الدخول من جديد."}


def test_unknown_path_has_the_error_format(anonymous_client):
    assert anonymous_client.get("/unknown").json["code"] == "not_found"


def test_oversized_body_is_refused(client):
    response = client.put("/me", json={"fullName": "a" * 70_000, "language": "en"})

    assert (response.status_code, response.json["code"]) == (413, "request_too_large")
