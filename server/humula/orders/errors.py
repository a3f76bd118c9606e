from humula.core.errors import ApiError
from humula.core.language import LocalizedText


class InvalidTransitionError(ApiError):
    status_code = 409
    code = "invalid_transition"
    message = LocalizedText(
        ar="حالة الطلب لا تسمح بهذا الإجراء.", en="The order's status does not allow this."
    )


class ActiveOrderExistsError(ApiError):
    status_code = 409
    code = "active_order_exists"
    message = LocalizedText(
        ar="لديك طلب جارٍ. اطلب مرة أخرى بعد انتهائه.",
        en="You already have an active order. You can book another when it ends.",
    )


class PriceChangedError(ApiError):
    status_code = 409
    code = "price_changed"
    message = LocalizedText(
        ar="تغيّر السعر. راجع الإجمالي الجديد ثم أكّد من جديد.",
        en="The price has changed. Check the new total and confirm again.",
    )


class CancellationFeeChangedError(ApiError):
    status_code = 409
    code = "cancellation_fee_changed"
    message = LocalizedText(
        ar="تغيّرت رسوم الإلغاء. راجعها ثم أكّد من جديد.",
        en="The cancellation fee has changed. Check it and confirm again.",
    )


class SupportRequiredError(ApiError):
    status_code = 409
    code = "support_required"
    message = LocalizedText(
        ar="بعد وصول السائق، يكون الإلغاء عن طريق الدعم فقط.",
        en="Once the driver has arrived, only support can cancel the order.",
    )


class PaymentNotDueError(ApiError):
    status_code = 409
    code = "payment_not_due"
    message = LocalizedText(
        ar="لا يوجد مبلغ مستحق على هذا الطلب.", en="There is nothing to pay for this order."
    )
