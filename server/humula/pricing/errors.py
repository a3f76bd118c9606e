from humula.core.errors import ApiError
from humula.core.language import LocalizedText


class VehicleUnavailableError(ApiError):
    status_code = 422
    code = "vehicle_unavailable"
    message = LocalizedText(
        ar="هذه المركبة غير متاحة حاليًا. اختر مركبة أخرى.",
        en="This vehicle is not available right now. Choose another one.",
    )
