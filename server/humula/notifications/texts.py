"""The text of each alert. An SMS with Arabic letters holds 70 characters."""

from humula.core.language import LocalizedText
from humula.orders.status import OrderStatus

ALERT_TEXTS = {
    OrderStatus.ASSIGNED: LocalizedText(
        ar="حمولة: قبل سائق طلبك وهو في الطريق إليك. تابعه من التطبيق.",
        en="Humula: a driver accepted your order and is on the way. Follow them in the app.",
    ),
    OrderStatus.ARRIVED_PICKUP: LocalizedText(
        ar="حمولة: وصل السائق إلى موقع الاستلام وهو بانتظارك.",
        en="Humula: your driver has arrived at the pickup and is waiting for you.",
    ),
    OrderStatus.EXPIRED: LocalizedText(
        ar="حمولة: لم نجد سائقًا لطلبك وسنعيد لك المبلغ. جرّب مجددًا من التطبيق.",
        en="Humula: we found no driver, and your payment will be returned. Try again in the app.",
    ),
}
