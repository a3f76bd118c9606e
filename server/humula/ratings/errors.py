from humula.core.errors import ApiError
from humula.core.language import LocalizedText


class RatingNotAllowedError(ApiError):
    status_code = 409
    code = "rating_not_allowed"
    message = LocalizedText(
        ar="يمكنك التقييم بعد اكتمال الطلب.", en="You can rate a move once it is completed."
    )


class RatingLockedError(ApiError):
    status_code = 409
    code = "rating_locked"
    message = LocalizedText(
        ar="يمكن تعديل التقييم خلال 7 أيام فقط.", en="A rating can be changed for 7 days only."
    )
