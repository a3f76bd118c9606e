from flask import has_app_context
from flask.testing import FlaskClient

from humula.core.database import db
from tests.support.factories import create_token


class ApiClient(FlaskClient):
    """Gives each request its own application context and session, as production does."""

    def __init__(self, *args, **kwargs):
        super().__init__(*args, **kwargs)
        self.environ_base["HTTP_ACCEPT_LANGUAGE"] = "en"

    def use_token(self, token):
        self.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"
        return self

    def sign_in(self, customer):
        return self.use_token(create_token(customer))

    def open(self, *args, **kwargs):
        with self.application.app_context():
            response = super().open(*args, **kwargs)
        if has_app_context():
            # The test's own rows must show what the request changed.
            db.session.expire_all()
        return response


def get_refusal(response):
    return response.status_code, response.json.get("code")
