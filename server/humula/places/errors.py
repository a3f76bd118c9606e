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
