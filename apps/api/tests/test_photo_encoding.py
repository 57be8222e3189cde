from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.accounts import get_error
from tests.files import create_photo, encode_image, upload_photo


def store_and_open(account, content):
    return Image.open(BytesIO(account.request("GET", create_photo(account, content=content)).data))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_stored_photo_has_no_location_metadata(account, image_format):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSAreaInformation: b"LOCATION"}
    content = encode_image(image_format, exif=exif, xmp=b"LOCATION", comment=b"LOCATION") + b"LOCATION"
    assert Image.open(BytesIO(content)).getexif().get_ifd(ExifTags.IFD.GPSInfo)
    stored_content = account.request("GET", create_photo(account, content=content)).data
    assert b"LOCATION" not in stored_content
    assert not Image.open(BytesIO(stored_content)).getexif()


def test_orientation_is_applied_before_it_is_dropped(account):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    assert store_and_open(account, encode_image(size=(40, 20), exif=exif)).size == (20, 40)


def test_large_photo_is_scaled_down(account):
    assert store_and_open(account, encode_image(size=(4000, 2000))).size == (1600, 800)


def test_transparency_becomes_white(account):
    assert store_and_open(account, encode_image("PNG", mode="RGBA")).getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg></svg>", encode_image("GIF"), encode_image(size=(400, 400))[:900]],
    ids=["empty", "svg", "gif", "truncated"],
)
def test_body_that_is_no_accepted_image_is_refused(account, content):
    assert get_error(upload_photo(account, content=content)) == (422, "unsupported_file")


@pytest.mark.parametrize("side", [5001, 10_000, 14_000])
def test_decompression_bomb_is_refused(account, side):
    content = encode_image("PNG", (side, side), "1")
    assert get_error(upload_photo(account, content=content)) == (413, "payload_too_large")
