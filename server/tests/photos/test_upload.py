from io import BytesIO

import pytest
from PIL import ExifTags, Image
from PIL.TiffImagePlugin import IFDRational

from humula.photos.routes import MAX_UPLOAD_BYTES
from humula.photos.service import MAX_UPLOADS_PER_WINDOW
from tests.support.photos import create_photo, encode_image

HEIC_HEADER = b"\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic"


def upload_photo(client, content):
    return client.post("/photos", data={"file": (BytesIO(content), "../item.jpg", "image/jpeg")})


def upload_and_download(client, content):
    photo_id = upload_photo(client, content).json["id"]
    return Image.open(BytesIO(client.get(f"/photos/{photo_id}").data))


def build_rotated_exif():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (IFDRational(0, 0),) * 3}
    return exif


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_format_is_detected_by_content_and_stored_as_jpeg(client, image_format):
    assert upload_and_download(client, encode_image(image_format=image_format)).format == "JPEG"


def test_rotated_photo_with_malformed_gps_is_stored_upright(client):
    left_half_black = Image.new("RGB", (40, 20), "white")
    left_half_black.paste("black", (0, 0, 20, 20))

    stored = upload_and_download(client, encode_image(left_half_black, exif=build_rotated_exif()))

    assert stored.size == (20, 40)
    assert max(stored.getpixel((10, 5))) < 20


def test_metadata_is_removed(client):
    content = encode_image(exif=build_rotated_exif(), comment="Villa 12", xmp=b"<owner/>")

    stored = upload_and_download(client, content)

    assert not {"exif", "comment", "xmp"} & stored.info.keys()


def test_transparent_pixels_become_white(client):
    content = encode_image(Image.new("RGBA", (8, 8), (0, 0, 0, 0)), "PNG")

    assert upload_and_download(client, content).getpixel((4, 4)) == (255, 255, 255)


def test_large_photo_is_shrunk(client):
    content = encode_image(Image.new("RGB", (4_000, 3_000)))

    assert upload_and_download(client, content).size == (1_600, 1_200)


@pytest.mark.parametrize(
    "content",
    [b"<svg/>", HEIC_HEADER, encode_image()[:-12], encode_image(image_format="GIF")],
    ids=["svg", "heic", "truncated", "gif"],
)
def test_unreadable_content_is_refused(client, content):
    assert upload_photo(client, content).json["code"] == "invalid_photo"


@pytest.mark.filterwarnings("ignore:.*tag 274")
def test_corrupt_orientation_tag_is_refused(client):
    tag_with_count_1, tag_with_count_37121 = "0112 0003 00000001", "0112 0003 00009101"
    content = encode_image(exif=build_rotated_exif()).replace(
        bytes.fromhex(tag_with_count_1), bytes.fromhex(tag_with_count_37121)
    )

    assert upload_photo(client, content).json["code"] == "invalid_photo"


@pytest.mark.parametrize("side_pixels", [4_001, 14_000])
def test_pixel_count_is_refused_from_the_header_alone(client, side_pixels):
    header = encode_image(Image.new("1", (side_pixels, side_pixels)), "PNG")[:100]

    assert upload_photo(client, header).json["code"] == "too_many_pixels"


def test_oversized_file_is_refused(client):
    assert upload_photo(client, bytes(MAX_UPLOAD_BYTES + 1)).status_code == 413


@pytest.mark.parametrize("form", [{}, {"file": "text"}])
def test_request_without_a_file_is_refused(client, form):
    assert client.post("/photos", data=form).status_code == 422


def test_upload_over_the_hourly_limit_is_refused(client, customer, clock):
    for _ in range(MAX_UPLOADS_PER_WINDOW):
        create_photo(customer)
    clock.advance(minutes=50)

    response = upload_photo(client, encode_image())

    assert (response.status_code, response.headers["Retry-After"]) == (429, "600")


def test_unreadable_uploads_count_toward_the_hourly_limit(client):
    for _ in range(MAX_UPLOADS_PER_WINDOW):
        upload_photo(client, HEIC_HEADER)

    assert upload_photo(client, encode_image()).status_code == 429
