from uuid import UUID

from apiflask import APIBlueprint, FileSchema
from flask import Response, request

from humula.customers.guards import customer_auth, get_current_customer
from humula.photos import service
from humula.photos.schemas import PhotoUploadRequest, UploadedPhoto

MAX_UPLOAD_BYTES = 5 * 1024 * 1024

blueprint = APIBlueprint("photos", __name__, tag="Photos")


@blueprint.before_request
def raise_body_limit() -> None:
    request.max_content_length = MAX_UPLOAD_BYTES


@blueprint.post("/photos")
@blueprint.auth_required(customer_auth)
@blueprint.input(PhotoUploadRequest, location="files", arg_name="body")
@blueprint.output(UploadedPhoto, status_code=201)
def upload_photo(body: PhotoUploadRequest) -> UploadedPhoto:
    """Upload a JPEG, PNG or WebP image of up to 5 MB and 16 megapixels."""
    photo = service.save_photo(get_current_customer().id, body.file.stream)
    return UploadedPhoto.model_validate(photo)


@blueprint.get("/photos/<uuid:photo_id>")
@blueprint.auth_required(customer_auth)
@blueprint.output(FileSchema(), content_type="image/jpeg")
def get_photo(photo_id: UUID) -> Response:
    """Get one of the customer's own photos."""
    return service.send_photo(service.get_customer_photo(get_current_customer().id, photo_id))
