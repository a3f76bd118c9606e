import pytest

from humula.core.settings import load_settings


def test_missing_secret_stops_start_up_and_is_named(monkeypatch):
    monkeypatch.delenv("JWT_SECRET_KEY")

    with pytest.raises(SystemExit, match="JWT_SECRET_KEY: Field required"):
        load_settings()


@pytest.mark.parametrize(
    ("name", "value"),
    [("SMS_ADDRESS_TEMPLATE", "{number}@sms.test"), ("APPLE_PRIVATE_KEY", "AuthKey.p8")],
)
def test_unusable_sign_in_setting_stops_start_up_and_is_named(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=name):
        load_settings()


def test_public_url_loses_its_trailing_slash(monkeypatch):
    monkeypatch.setenv("PUBLIC_URL", "https://api.humula.test/")

    assert load_settings().public_url == "https://api.humula.test"


@pytest.mark.parametrize(
    "name", ["POSITION_RETENTION_DAYS", "OFFER_RADIUS_METERS", "PAYMENT_GATEWAY_TIMEOUT_SECONDS"]
)
def test_zero_limit_stops_start_up_and_is_named(monkeypatch, name):
    monkeypatch.setenv(name, "0")

    with pytest.raises(SystemExit, match=name):
        load_settings()
