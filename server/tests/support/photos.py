from io import BytesIO

from PIL import Image

from humula.photos.service import save_photo


def encode_image(image=None, image_format="JPEG", **options):
    output = BytesIO()
    (image or Image.new("RGB", (40, 20), "red")).save(output, image_format, **options)
    return output.getvalue()


def create_photo(customer):
    """Upload a photo that is not attached to anything yet."""
    return save_photo(customer.id, BytesIO(encode_image()))
