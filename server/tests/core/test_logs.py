import io
import json
import logging

import pytest

from humula.core.logs import build_formatter
from humula.customers import service

PHONE = "+966512345678"


@pytest.fixture
def read_log_lines(caplog):
    caplog.set_level(logging.INFO)
    handler = logging.StreamHandler(io.StringIO())
    handler.setFormatter(build_formatter())
    logging.getLogger().addHandler(handler)
    yield lambda: [json.loads(line) for line in handler.stream.getvalue().splitlines()]
    logging.getLogger().removeHandler(handler)


@pytest.fixture
def failing_profile_service(app, monkeypatch):
    def save_profile(*_):
        raise ValueError(f"Key (phone)=({PHONE}) already exists")

    monkeypatch.setattr(service, "save_profile", save_profile)
    monkeypatch.setattr(app, "testing", False)


def test_request_is_logged_with_the_id_of_its_response(client, read_log_lines):
    response = client.get("/me")

    [line] = read_log_lines()
    assert line["request_id"] == response.headers["X-Request-Id"]
    assert (line["method"], line["route"], line["status"]) == ("GET", "/me", 200)


def test_request_id_of_the_proxy_is_kept(client):
    response = client.get("/me", headers={"X-Request-Id": "proxy-12345678"})

    assert response.headers["X-Request-Id"] == "proxy-12345678"


def test_malformed_request_id_is_replaced(client):
    response = client.get("/me", headers={"X-Request-Id": 'a "quoted" value'})

    assert response.headers["X-Request-Id"].isalnum()


def test_log_omits_path_parameters_and_query(client, read_log_lines):
    order_id = "7b6f2c1e-aaaa-4bbb-8ccc-0123456789ab"

    client.get(f"/orders/{order_id}?coordinates=24.6951,46.6802")

    [line] = read_log_lines()
    assert order_id not in str(line)
    assert "24.6951" not in str(line)


@pytest.mark.usefixtures("failing_profile_service")
def test_exception_is_logged_with_its_stack_and_without_its_message(client, read_log_lines):
    client.put("/me", json={"fullName": "Sara", "language": "en"})

    lines = read_log_lines()
    [exception] = lines[0]["exceptions"]
    assert exception["type"] == "builtins.ValueError"
    assert exception["stack"][-1].endswith("save_profile")
    assert PHONE not in str(lines)
