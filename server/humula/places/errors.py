from humula.core.errors import ApiError
from humula.core.language import LocalizedText


class PickupOutsideServiceAreaError(ApiError):
    status_code = 422
    code = "pickup_outside_service_area"
    message = LocalizedText(
        ar="موقع الاستلام خارج السعودية.", en="The pickup point is outside Saudi Arabia."
    )


class DropoffOutsideServiceAreaError(ApiError):
    status_code = 422
    code = "dropoff_outside_service_area"
    message = LocalizedText(
        ar="موقع التسليم خارج السعودية.", en="The drop-off point is outside Saudi Arabia."
    )


class StopsTooCloseError(ApiError):
    status_code = 422
    code = "stops_too_close"
    message = LocalizedText(
        ar="يجب ألا تقل المسافة بين الاستلام والتسليم عن {min_distance_meters} م.",
        en="Pickup and drop-off must be at least {min_distance_meters} m apart.",
    )


class SavedPlaceOutsideServiceAreaError(ApiError):
    status_code = 422
    code = "saved_place_outside_service_area"
    message = LocalizedText(
        ar="هذا الموقع خارج السعودية.", en="This place is outside Saudi Arabia."
    )


class SavedPlaceNameRequiredError(ApiError):
    status_code = 422
    code = "saved_place_name_required"
    message = LocalizedText(ar="اكتب اسمًا لهذا المكان.", en="Give this place a name.")


class SavedPlaceLimitError(ApiError):
    status_code = 409
    code = "saved_place_limit"
    message = LocalizedText(
        ar="يمكنك حفظ {max_count} مكانًا كحد أقصى. احذف واحدًا أولًا.",
        en="You can save up to {max_count} places. Delete one first.",
    )
