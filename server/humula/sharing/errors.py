from humula.core.errors import ApiError
from humula.core.language import LocalizedText


class OrderNotShareableError(ApiError):
    status_code = 409
    code = "order_not_shareable"
    message = LocalizedText(
        ar="يمكن مشاركة النقلة وهي جارية فقط.", en="Only a move in progress can be shared."
    )
