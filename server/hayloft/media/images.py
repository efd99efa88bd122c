"""Decoding and re-encoding of untrusted images."""

from http import HTTPStatus
from io import BytesIO
from typing import IO

from marshmallow import ValidationError
from PIL import Image, ImageOps

from hayloft.api.errors import ApiError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
# Admits the full output of a 50-megapixel phone camera, which is 8160x6144.
MAX_PIXEL_COUNT = 52_000_000
MAX_EDGE_LENGTH = 2000
THUMBNAIL_EDGE_LENGTH = 400
JPEG_QUALITY = 85


class TooManyPixelsError(ApiError):
    def __init__(self) -> None:
        message = f"file must have at most {MAX_PIXEL_COUNT} pixels."
        super().__init__(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, "too_large", message)


def decode_image(stream: IO[bytes]) -> Image.Image:
    """Return an upright RGB image whose long edge is at most MAX_EDGE_LENGTH.

    The only metadata that it retains is the color profile.
    """
    try:
        image = Image.open(stream, formats=ACCEPTED_FORMATS)
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise Image.DecompressionBombError(f"Image size is {image.size}")
        # Only a full decode detects truncation. verify() accepts half of a JPEG.
        image.load()
        ImageOps.exif_transpose(image, in_place=True)
    except Image.DecompressionBombError as error:
        raise TooManyPixelsError from error
    # Pillow's parsers raise many types for malformed input, including IndexError and TypeError.
    except Exception as error:
        raise ValidationError("Must be a complete JPEG, PNG or WebP image.", "file") from error

    rgb_image = _convert_to_rgb(image)
    rgb_image.thumbnail((MAX_EDGE_LENGTH, MAX_EDGE_LENGTH), Image.Resampling.LANCZOS)
    # A CMYK or grayscale profile does not describe the converted pixels.
    has_rgb_profile = image.mode in {"RGB", "RGBA"}
    rgb_image.info = {"icc_profile": image.info.get("icc_profile") if has_rgb_profile else None}
    return rgb_image


def create_thumbnail(image: Image.Image) -> Image.Image:
    """Return the centered square of `image`, reduced to at most THUMBNAIL_EDGE_LENGTH."""
    edge_length = min(THUMBNAIL_EDGE_LENGTH, *image.size)
    return ImageOps.fit(image, (edge_length, edge_length))


def encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY, icc_profile=image.info.get("icc_profile"))
    return output.getvalue()


def _convert_to_rgb(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # convert() clips 16-bit samples instead of scaling them.
        return image.point(lambda sample: sample / 256).convert("RGB")
    if image.has_transparency_data:
        foreground = image.convert("RGBA")
        background = Image.new("RGB", image.size, "white")
        background.paste(foreground, mask=foreground)
        return background
    return image.convert("RGB")
