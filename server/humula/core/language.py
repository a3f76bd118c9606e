"""The two languages, and text that exists in both."""

from dataclasses import dataclass
from enum import StrEnum

from flask import has_request_context, request


class Language(StrEnum):
    AR = "ar"
    EN = "en"


@dataclass(frozen=True, kw_only=True)
class LocalizedText:
    ar: str
    en: str

    def translate(self, language: Language | None = None) -> str:
        """Return the text in `language`, which defaults to the request's."""
        return self.ar if (language or get_request_language()) is Language.AR else self.en


def get_request_language() -> Language:
    """Return the language of `Accept-Language`: Arabic by default, English in commands."""
    if not has_request_context():
        return Language.EN
    return Language(request.accept_languages.best_match(list(Language), default=Language.AR))
