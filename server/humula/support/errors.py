from humula.core.errors import ApiError
from humula.core.language import LocalizedText


class TooManyReportsError(ApiError):
    status_code = 409
    code = "too_many_reports"
    message = LocalizedText(
        ar="وصلت للحد الأقصى من البلاغات لهذا الطلب. تواصل مع الدعم.",
        en="This order has reached its limit of reports. Please contact support.",
    )


class ReportResolvedError(ApiError):
    status_code = 409
    code = "report_resolved"
    message = LocalizedText(ar="تم حل هذا البلاغ.", en="This report is already resolved.")
