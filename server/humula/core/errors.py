"""Refusals that the API reports as `{code, message, details}`."""

from typing import Any, ClassVar

from pydantic.alias_generators import to_camel

from humula.core.language import LocalizedText
from humula.core.schemas import Schema


class ErrorResponse(Schema):
    code: str
    message: str
    details: dict[str, Any] | None = None


class ApiError(Exception):
    """A refusal. Keyword arguments become `details` and fill the placeholders of `message`."""

    status_code: ClassVar[int]
    code: ClassVar[str]
    message: ClassVar[LocalizedText]

    def __init__(self, **details: object) -> None:
        super().__init__(f"{self.code}: {details}")
        self.details = details

    def build_response(self) -> ErrorResponse:
        return ErrorResponse(
            code=self.code,
            message=self.message.translate().format(**self.details),
            details={to_camel(name): value for name, value in self.details.items()} or None,
        )


class BadRequestError(ApiError):
    status_code = 400
    code = "bad_request"
    message = LocalizedText(ar="تعذّر فهم الطلب.", en="We could not understand this request.")


class InvalidTokenError(ApiError):
    status_code = 401
    code = "invalid_token"
    message = LocalizedText(ar="سجّل الدخول من جديد.", en="Please sign in again.")


class ForbiddenError(ApiError):
    status_code = 403
    code = "forbidden"
    message = LocalizedText(
        ar="هذا الإجراء غير متاح لحسابك.", en="Your account is not allowed to do this."
    )


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"
    message = LocalizedText(ar="لم نجد ما تبحث عنه.", en="We could not find that.")


class RequestTooLargeError(ApiError):
    status_code = 413
    code = "request_too_large"
    message = LocalizedText(ar="حجم الطلب أكبر من المسموح.", en="This request is too large.")


class InvalidInputError(ApiError):
    status_code = 422
    code = "invalid_input"
    message = LocalizedText(
        ar="بعض البيانات غير صحيحة. راجعها وحاول مرة أخرى.",
        en="Some details are not valid. Check them and try again.",
    )


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"
    message = LocalizedText(
        ar="محاولات كثيرة. حاول بعد {retry_after_seconds} ث.",
        en="Too many attempts. Try again in {retry_after_seconds} s.",
    )


class InternalError(ApiError):
    status_code = 500
    code = "internal_error"
    message = LocalizedText(
        ar="حدث خطأ لدينا. حاول مرة أخرى.", en="Something went wrong on our side. Try again."
    )


class ServiceUnavailableError(ApiError):
    status_code = 503
    code = "service_unavailable"
    message = LocalizedText(
        ar="الخدمة غير متاحة الآن. حاول بعد قليل.",
        en="The service is unavailable right now. Try again shortly.",
    )
