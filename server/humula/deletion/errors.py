from humula.core.errors import ApiError
from humula.core.language import LocalizedText


class ActiveOrderBlocksDeletionError(ApiError):
    status_code = 409
    code = "deletion_blocked_by_order"
    message = LocalizedText(
        ar="لديك طلب جارٍ. يمكنك حذف حسابك بعد اكتماله أو إلغائه.",
        en="You have a move in progress. You can delete your account once it ends or is cancelled.",
    )


class PendingPaymentBlocksDeletionError(ApiError):
    status_code = 409
    code = "deletion_blocked_by_pending_payment"
    message = LocalizedText(
        ar="لديك عملية شحن أو استرداد قيد التأكيد. حاول بعد اكتمالها.",
        en="A top-up or refund is still being confirmed. Try again once it finishes.",
    )


class BalanceBlocksDeletionError(ApiError):
    status_code = 409
    code = "deletion_blocked_by_balance"
    message = LocalizedText(
        ar="في محفظتك {balance}. استرد الرصيد قبل حذف حسابك.",
        en="Your wallet holds {balance}. Refund it before you delete your account.",
    )
