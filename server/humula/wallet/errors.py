from humula.core.errors import ApiError
from humula.core.language import LocalizedText


class InsufficientBalanceError(ApiError):
    status_code = 422
    code = "insufficient_balance"
    message = LocalizedText(
        ar="رصيد محفظتك لا يكفي. اشحنها أو اختر طريقة دفع أخرى.",
        en="Your wallet balance is too low. Top up or choose another way to pay.",
    )


class TopUpAmountError(ApiError):
    status_code = 422
    code = "top_up_amount_out_of_range"
    message = LocalizedText(
        ar="أدخل مبلغًا من {minimum} إلى {maximum}.",
        en="Enter an amount from {minimum} to {maximum}.",
    )


class WalletCapError(ApiError):
    status_code = 422
    code = "wallet_cap_exceeded"
    message = LocalizedText(
        ar="الحد الأعلى للمحفظة {cap}. يمكنك إضافة {available} كحد أقصى.",
        en="Your wallet can hold {cap}. You can add up to {available}.",
    )
