import struct
import zlib
from contextlib import suppress
from io import BytesIO

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from marshmallow import ValidationError
from PIL import ExifTags, Image, ImageCms

from hayloft.media.images import TooManyPixelsError, create_thumbnail, decode_image, encode_jpeg
from tests.support.images import encode_image

RED = pytest.approx((255, 0, 0), abs=3)
GRADIENT = Image.radial_gradient("L").convert("RGB")


def convert_upload(content):
    return Image.open(BytesIO(encode_jpeg(decode_image(BytesIO(content)))))


def build_exif(orientation=1):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif[ExifTags.Base.Make] = "Camera"
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (52.0, 31.0, 12.0)}
    return exif


def build_png_declaring_size(width, height):
    png = encode_image(image_format="PNG")
    header = b"IHDR" + struct.pack(">II", width, height) + png[24:29]
    return png[:12] + header + struct.pack(">I", zlib.crc32(header)) + png[33:]


def test_rotated_photo_is_stored_upright_at_2000_pixels():
    photo = Image.new("RGB", (4000, 3000))
    photo.paste("red", (0, 0, 400, 400))

    image = convert_upload(encode_image(photo, exif=build_exif(orientation=6)))

    assert image.size == (1500, 2000)
    assert image.getpixel((1499, 0)) == RED


def test_small_image_is_not_enlarged():
    assert convert_upload(encode_image()).size == (64, 48)


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(encode_image(progressive=True), id="progressive JPEG"),
        pytest.param(encode_image(Image.new("CMYK", (8, 8), (0, 255, 255, 0))), id="CMYK JPEG"),
        pytest.param(
            encode_image(image_format="MPO", save_all=True, append_images=[GRADIENT]),
            id="multi-picture JPEG",
        ),
        pytest.param(encode_image(image_format="PNG"), id="PNG"),
        pytest.param(encode_image(Image.new("P", (8, 8), "red"), "PNG"), id="palette PNG"),
        pytest.param(encode_image(image_format="WEBP"), id="WebP"),
    ],
)
def test_accepted_format_becomes_jpeg_of_the_same_color(content):
    image = convert_upload(content)

    assert image.format == "JPEG"
    assert image.getpixel((0, 0)) == RED


def test_transparent_pixels_become_white():
    content = encode_image(Image.new("RGBA", (8, 8)), "PNG")

    assert convert_upload(content).getpixel((0, 0)) == (255, 255, 255)


def test_16_bit_grayscale_keeps_its_brightness():
    content = encode_image(Image.new("I;16", (8, 8), 0x8000), "PNG")

    assert convert_upload(content).getpixel((0, 0)) == (128, 128, 128)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_location_metadata_is_removed(image_format):
    content = encode_image(None, image_format, exif=build_exif(), xmp=b"52N", comment=b"52N")

    assert {"exif", "xmp", "comment"}.isdisjoint(convert_upload(content).info)


def test_color_profile_is_retained():
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()

    assert convert_upload(encode_image(icc_profile=profile)).info["icc_profile"] == profile


@pytest.mark.parametrize("image_format", ["GIF", "BMP", "TIFF", "PDF"])
def test_other_format_is_refused(image_format):
    with pytest.raises(ValidationError):
        convert_upload(encode_image(image_format=image_format))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_truncated_file_is_refused(image_format):
    content = encode_image(GRADIENT, image_format)

    with pytest.raises(ValidationError):
        convert_upload(content[: len(content) // 2])


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
@pytest.mark.parametrize("edge_length", [7300, 13_000, 100_000])
def test_pixel_limit_is_checked_from_the_header(edge_length):
    with pytest.raises(TooManyPixelsError):
        convert_upload(build_png_declaring_size(edge_length, edge_length))


@pytest.mark.filterwarnings("ignore::UserWarning")
@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
@settings(derandomize=True, deadline=None, max_examples=200)
@given(offset=st.integers(0, 250), value=st.integers(0, 255))
def test_corrupt_byte_gives_an_image_or_a_client_error(image_format, offset, value):
    content = bytearray(encode_image(None, image_format, exif=build_exif(orientation=6)))
    content[offset % len(content)] = value

    with suppress(ValidationError, TooManyPixelsError):
        assert convert_upload(content).mode == "RGB"


@pytest.mark.parametrize(
    ("size", "expected_size"), [((2000, 1500), (400, 400)), ((64, 48), (48, 48))]
)
def test_thumbnail_is_a_square_of_at_most_400_pixels(size, expected_size):
    assert create_thumbnail(Image.new("RGB", size)).size == expected_size
