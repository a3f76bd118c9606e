import pytest

from humula.core.settings import load_settings


def test_missing_secret_stops_start_up_and_is_named(monkeypatch):
    monkeypatch.delenv("JWT_SECRET_KEY")

    with pytest.raises(SystemExit, match="JWT_SECRET_KEY: Field required"):
        load_settings()
