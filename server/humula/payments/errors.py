from humula.core.errors import ApiError
from humula.core.language import LocalizedText


class IdempotencyKeyReusedError(ApiError):
    status_code = 409
    code = "idempotency_key_reused"
    message = LocalizedText(
        ar="تغيّرت تفاصيل الدفع منذ المحاولة السابقة. حاول مرة أخرى.",
        en="The payment details changed since the last attempt. Try again.",
    )


class OrderAlreadyPaidError(ApiError):
    status_code = 409
    code = "order_already_paid"
    message = LocalizedText(ar="هذا الطلب مدفوع من قبل.", en="This order is already paid for.")


class CardUnavailableError(ApiError):
    status_code = 422
    code = "card_unavailable"
    message = LocalizedText(
        ar="هذه البطاقة لم تعد محفوظة. اختر طريقة دفع أخرى.",
        en="This card is no longer saved. Choose another way to pay.",
    )


class TooManyFailedPaymentsError(ApiError):
    status_code = 429
    code = "too_many_failed_payments"
    message = LocalizedText(
        ar="محاولات دفع كثيرة لم تنجح. حاول بعد ساعة.",
        en="Too many payments have failed. Try again in an hour.",
    )


class PaymentUnconfirmedError(ApiError):
    status_code = 503
    code = "payment_unconfirmed"
    message = LocalizedText(
        ar="لم نتمكن من تأكيد الدفع بعد. حاول مرة أخرى، ولن يُخصم المبلغ مرتين.",
        en="We could not confirm the payment yet. Try again; you will not be charged twice.",
    )
