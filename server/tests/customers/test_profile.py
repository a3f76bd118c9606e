import pytest

from humula.auth.tokens import issue_token
from humula.core.database import db
from tests.support.factories import create_user


@pytest.fixture
def new_user_client(anonymous_client):
    token = issue_token(create_user().id)
    db.session.commit()
    return anonymous_client.use_token(token)


def test_profile_is_required_before_setup(new_user_client):
    response = new_user_client.get("/me")

    assert (response.status_code, response.json["code"]) == (403, "profile_required")


def test_first_save_creates_the_profile(new_user_client):
    new_user_client.put("/me", json={"fullName": "  نورة   القحطاني ", "language": "ar"})

    assert new_user_client.get("/me").json["fullName"] == "نورة القحطاني"


@pytest.mark.parametrize("full_name", ["   ", "\u200f", "a" * 101, "a\x00b", "\ud800"], ids=ascii)
def test_invalid_name_is_refused(client, full_name):
    response = client.put("/me", json={"fullName": full_name, "language": "en"})

    assert list(response.json["details"]["fields"]["json"]) == ["fullName"]
