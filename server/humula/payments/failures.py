"""What the customer reads when a payment fails."""

from humula.core.language import Language, LocalizedText, get_request_language

NOT_RECEIVED_CODE = "not_received"

_NOT_RECEIVED = LocalizedText(
    ar="لم تكتمل عملية الدفع ولم يُخصم أي مبلغ.",
    en="The payment did not go through and you were not charged.",
)

_ARABIC_MESSAGES = {
    "declined": "رفض البنك العملية. جرّب بطاقة أخرى.",
    "insufficient_funds": "رصيد البطاقة لا يكفي.",
    "expired_card": "البطاقة منتهية الصلاحية.",
    "limit_exceeded": "المبلغ يتجاوز حد البطاقة.",
    "authentication_failed": "لم ينجح التحقق لدى البنك.",
    "authentication_expired": "انتهت مهلة التحقق لدى البنك.",
    "invalid_source": "تعذّر استخدام هذه البطاقة. أدخلها من جديد أو جرّب غيرها.",
}


def translate_failure(code: str | None, provider_message: str | None) -> str | None:
    """Return the provider's message, in Arabic if the request asks and the code is known."""
    if code == NOT_RECEIVED_CODE:
        return _NOT_RECEIVED.translate()
    if code in _ARABIC_MESSAGES and get_request_language() is Language.AR:
        return _ARABIC_MESSAGES[code]
    return provider_message
