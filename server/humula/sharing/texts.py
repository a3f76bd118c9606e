"""The words of the shared page."""

from humula.core.language import Language, LocalizedText
from humula.orders.status import OrderStatus

TEXTS = {
    "brand": LocalizedText(ar="حمولة", en="Humula"),
    "title": LocalizedText(ar="تابع النقلة", en="Follow the move"),
    "other_language": LocalizedText(ar="English", en="العربية"),
    "live": LocalizedText(ar="تتحدّث تلقائيًا", en="Updates by itself"),
    "offline": LocalizedText(ar="لا يوجد اتصال. نحاول من جديد…", en="No connection. Trying again…"),
    "delayed": LocalizedText(
        ar="الموقع متأخر، وقد يتغيّر وقت الوصول.",
        en="Location delayed. The arrival time may change.",
    ),
    "pickup": LocalizedText(ar="للوصول إلى موقع الاستلام", en="to reach the pickup"),
    "dropoff": LocalizedText(ar="للوصول إلى موقع التسليم", en="to reach the drop-off"),
    "verified": LocalizedText(ar="موثّق", en="Verified"),
    "plate": LocalizedText(ar="رقم اللوحة", en="Plate"),
    "footer": LocalizedText(
        ar="ينتهي هذا الرابط بانتهاء النقلة.", en="This link ends when the move does."
    ),
    "delivered": LocalizedText(ar="تم التسليم", en="Delivered"),
    "ended": LocalizedText(ar="انتهت هذه النقلة", en="This move has ended"),
    "ended_detail": LocalizedText(
        ar="انتهت المتابعة عبر هذا الرابط.", en="There is nothing more to follow at this link."
    ),
    "unknown": LocalizedText(ar="هذا الرابط غير فعّال", en="This link is not active"),
    "unknown_detail": LocalizedText(
        ar="اطلب رابطًا جديدًا ممن أرسله لك.", en="Ask the person who sent it for a new one."
    ),
}

STEP_TITLES = {
    OrderStatus.SEARCHING: LocalizedText(ar="نبحث عن سائق", en="Finding a driver"),
    OrderStatus.ASSIGNED: LocalizedText(ar="في الطريق للاستلام", en="Heading to pickup"),
    OrderStatus.ARRIVED_PICKUP: LocalizedText(ar="وصل لموقع الاستلام", en="At the pickup"),
    OrderStatus.LOADING: LocalizedText(ar="جارٍ التحميل", en="Loading"),
    OrderStatus.IN_TRANSIT: LocalizedText(ar="في الطريق للتسليم", en="Heading to drop-off"),
    OrderStatus.DELIVERED: TEXTS["delivered"],
}


def translate_minutes_unit(minute_count: int, language: Language) -> str:
    """Arabic counts from 3 to 10 with the plural, and the rest with the singular."""
    arabic_unit = "دقائق" if 3 <= minute_count % 100 <= 10 else "دقيقة"
    return LocalizedText(ar=arabic_unit, en="min").translate(language)
