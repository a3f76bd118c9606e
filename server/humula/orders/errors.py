from humula.core.errors import ApiError
from humula.core.language import LocalizedText


class InvalidTransitionError(ApiError):
    status_code = 409
    code = "invalid_transition"
    message = LocalizedText(
        ar="حالة الطلب لا تسمح بهذا الإجراء.", en="The order's status does not allow this."
    )
