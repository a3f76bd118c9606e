from humula.core.errors import ApiError
from humula.core.language import LocalizedText


class OfferUnavailableError(ApiError):
    status_code = 409
    code = "offer_unavailable"
    message = LocalizedText(ar="لم يعد هذا الطلب متاحًا.", en="This order is no longer available.")


class DriverUnavailableError(ApiError):
    status_code = 409
    code = "driver_unavailable"
    message = LocalizedText(
        ar="فعّل استقبال الطلبات أولًا.", en="Go online before accepting an order."
    )


class DriverBusyError(ApiError):
    status_code = 409
    code = "driver_busy"
    message = LocalizedText(ar="أكمل طلبك الحالي أولًا.", en="Finish your current order first.")


class DeliveryCodeRequiredError(ApiError):
    status_code = 422
    code = "delivery_code_required"
    message = LocalizedText(
        ar="اطلب من العميل رمز التسليم المكوّن من 4 أرقام.",
        en="Ask the customer for the 4-digit delivery code.",
    )


class WrongDeliveryCodeError(ApiError):
    status_code = 422
    code = "wrong_delivery_code"
    message = LocalizedText(
        ar="رمز التسليم غير صحيح. المحاولات المتبقية: {remaining_attempt_count}.",
        en="The delivery code is wrong. Attempts left: {remaining_attempt_count}.",
    )


class DeliveryCodeLockedError(ApiError):
    status_code = 409
    code = "delivery_code_locked"
    message = LocalizedText(
        ar="انتهت محاولات إدخال الرمز. تواصل مع فريق التشغيل لإتمام التسليم.",
        en="No attempts are left. Contact operations to finish this delivery.",
    )
