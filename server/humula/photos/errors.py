from humula.core.errors import ApiError
from humula.core.language import LocalizedText


class InvalidPhotoError(ApiError):
    status_code = 422
    code = "invalid_photo"
    message = LocalizedText(
        ar="تعذّرت قراءة الصورة. استخدم صورة JPEG أو PNG أو WebP.",
        en="We could not read this photo. Use a JPEG, PNG or WebP image.",
    )


class TooManyPixelsError(ApiError):
    status_code = 422
    code = "too_many_pixels"
    message = LocalizedText(
        ar="الصورة كبيرة جدًا. الحد الأقصى {max_megapixels} ميجابكسل.",
        en="This photo is too large. The limit is {max_megapixels} megapixels.",
    )


class PhotoUnavailableError(ApiError):
    status_code = 422
    code = "photo_unavailable"
    message = LocalizedText(
        ar="إحدى الصور لم تعد متاحة. احذفها وأضفها من جديد.",
        en="One of the photos is no longer available. Remove it and add it again.",
    )
