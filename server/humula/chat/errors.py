from humula.core.errors import ApiError
from humula.core.language import LocalizedText


class ChatClosedError(ApiError):
    status_code = 409
    code = "chat_closed"
    message = LocalizedText(
        ar="أُغلقت المحادثة بعد 24 ساعة من انتهاء الطلب.",
        en="This chat closed 24 hours after the order ended.",
    )


class ChatWithoutDriverError(ApiError):
    status_code = 409
    code = "chat_without_driver"
    message = LocalizedText(
        ar="لم يكن للطلب سائق وقت الإرسال.", en="The order had no driver at the time."
    )


class ClientMessageIdConflictError(ApiError):
    status_code = 409
    code = "client_message_id_conflict"
    message = LocalizedText(
        ar="تعذّر إرسال الرسالة. اكتبها من جديد.",
        en="This message could not be sent. Write it again.",
    )
