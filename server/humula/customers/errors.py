from humula.core.errors import ApiError
from humula.core.language import LocalizedText


class ProfileRequiredError(ApiError):
    status_code = 403
    code = "profile_required"
    message = LocalizedText(ar="أكمل ملفك الشخصي أولًا.", en="Finish your profile first.")
