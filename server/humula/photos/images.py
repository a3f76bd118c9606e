"""Converts an uploaded image to the one form that is stored."""

from io import BytesIO
from typing import IO

from PIL import ExifTags, Image

from humula.photos.errors import InvalidPhotoError, TooManyPixelsError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_MEGAPIXELS = 16
MAX_SIDE_PIXELS = 1_600
JPEG_QUALITY = 82

# `ImageOps.exif_transpose` also rewrites the EXIF block, which raises on malformed GPS values.
_TRANSPOSITIONS_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}


def convert_to_jpeg(stream: IO[bytes]) -> bytes:
    """Return an upright JPEG without metadata. The format is detected from the content."""
    try:
        return _encode_jpeg(_decode_image(stream))
    except Image.DecompressionBombError as error:
        raise TooManyPixelsError(max_megapixels=MAX_MEGAPIXELS) from error
    except Exception as error:
        # For a corrupt file Pillow raises OSError, SyntaxError, ValueError, IndexError and others.
        raise InvalidPhotoError from error


def _decode_image(stream: IO[bytes]) -> Image.Image:
    """Return the pixels as RGBA, upright and within `MAX_SIDE_PIXELS`."""
    with Image.open(stream, formats=ACCEPTED_FORMATS) as source:
        # Only the header has been read so far.
        if source.width * source.height > MAX_MEGAPIXELS * 1_000_000:
            raise Image.DecompressionBombError(f"size={source.size} exceeds MAX_MEGAPIXELS")
        source.thumbnail((MAX_SIDE_PIXELS, MAX_SIDE_PIXELS))
        orientation = source.getexif().get(ExifTags.Base.Orientation, 1)
        image = source.convert("RGBA")
    transposition = _TRANSPOSITIONS_BY_ORIENTATION.get(orientation)
    return image if transposition is None else image.transpose(transposition)


def _encode_jpeg(image: Image.Image) -> bytes:
    # A new image inherits no metadata, and gives transparent pixels a white background.
    canvas = Image.new("RGB", image.size, "white")
    canvas.paste(image, mask=image)
    output = BytesIO()
    canvas.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
