from humula.core.errors import ApiError
from humula.core.language import LocalizedText


class InvalidPhoneError(ApiError):
    status_code = 422
    code = "invalid_phone"
    message = LocalizedText(
        ar="أدخل رقم جوال سعودي من 9 أرقام يبدأ بـ 5.",
        en="Enter a Saudi mobile number: 9 digits, starting with 5.",
    )


class ResendTooSoonError(ApiError):
    status_code = 429
    code = "resend_too_soon"
    message = LocalizedText(
        ar="أرسلنا لك رمزًا قبل قليل. يمكنك طلب رمز جديد بعد {retry_after_seconds} ث.",
        en="We just sent you a code. You can ask for another in {retry_after_seconds} s.",
    )


class TooManyCodesError(ApiError):
    status_code = 429
    code = "too_many_codes"
    message = LocalizedText(
        ar="طلبت رموزًا كثيرة لهذا الرقم. حاول بعد {retry_after_minutes} د.",
        en="Too many codes were sent to this number. Try again in {retry_after_minutes} min.",
    )


class SmsUnavailableError(ApiError):
    status_code = 503
    code = "sms_unavailable"
    message = LocalizedText(
        ar="تعذّر إرسال الرسالة النصية. حاول بعد قليل.",
        en="We could not send the text message. Try again shortly.",
    )


class WrongCodeError(ApiError):
    status_code = 422
    code = "wrong_code"
    message = LocalizedText(
        ar="الرمز غير صحيح. تأكد منه وحاول مرة أخرى.",
        en="That code is not right. Check it and try again.",
    )


class ExpiredCodeError(ApiError):
    status_code = 422
    code = "expired_code"
    message = LocalizedText(
        ar="انتهت صلاحية الرمز. اطلب رمزًا جديدًا.", en="This code has expired. Ask for a new one."
    )


class TooManyWrongCodesError(ApiError):
    status_code = 422
    code = "too_many_wrong_codes"
    message = LocalizedText(
        ar="أدخلت رمزًا خاطئًا عدة مرات. اطلب رمزًا جديدًا.",
        en="Too many wrong attempts. Ask for a new code.",
    )


class ProviderTokenRejectedError(ApiError):
    status_code = 401
    code = "provider_token_rejected"
    message = LocalizedText(
        ar="تعذّر التحقق من تسجيل دخولك. حاول مرة أخرى.",
        en="We could not confirm your sign-in. Try again.",
    )


class ProviderUnavailableError(ApiError):
    status_code = 503
    code = "provider_unavailable"
    message = LocalizedText(
        ar="طريقة الدخول هذه غير متاحة الآن. حاول بعد قليل.",
        en="This way of signing in is unavailable right now. Try again shortly.",
    )
