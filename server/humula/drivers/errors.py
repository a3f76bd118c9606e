from humula.core.errors import ApiError
from humula.core.language import LocalizedText


class DriverNotVerifiedError(ApiError):
    status_code = 403
    code = "driver_not_verified"
    message = LocalizedText(
        ar="حسابك غير موثّق. تواصل مع فريق التشغيل.",
        en="Your account is not verified. Contact operations.",
    )
