from humula.core.errors import ApiError
from humula.core.language import LocalizedText


class ProfileRequiredError(ApiError):
    status_code = 403
    code = "profile_required"
    message = LocalizedText(ar="أكمل ملفك الشخصي أولًا.", en="Finish your profile first.")


class PhoneAlreadySetError(ApiError):
    status_code = 409
    code = "phone_already_set"
    message = LocalizedText(
        ar="حسابك مرتبط برقم جوال بالفعل.", en="Your account already has a phone number."
    )


class PhoneTakenError(ApiError):
    status_code = 409
    code = "phone_taken"
    message = LocalizedText(
        ar="هذا الرقم مرتبط بحساب آخر في حمولة. سجّل الدخول به أو استخدم رقمًا آخر.",
        en="This number belongs to another Humula account. Sign in with it, or use another number.",
    )
