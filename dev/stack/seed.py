"""Sample data. Seeding an already seeded database changes nothing."""

from dataclasses import dataclass

from sqlalchemy import select

from humula.auth.models import AuthUser
from humula.core.database import db
from humula.core.language import Language
from humula.customers.schemas import ProfileRequest
from humula.customers.service import save_profile


@dataclass(frozen=True)
class TestLogin:
    phone: str
    full_name: str
    language: Language


TEST_LOGINS = (
    TestLogin("+966500000001", "نورة القحطاني", Language.AR),
    TestLogin("+966500000002", "Omar Al-Dosari", Language.EN),
)


def seed_customers() -> None:
    for login in TEST_LOGINS:
        if db.session.scalar(select(AuthUser).where(AuthUser.phone == login.phone)) is None:
            user = AuthUser(phone=login.phone)
            db.session.add(user)
            db.session.flush()
            profile = ProfileRequest(full_name=login.full_name, language=login.language)
            save_profile(user.id, profile)
