"""Validates uploaded images and renders their thumbnails."""

import asyncio
import struct
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from dataclasses import dataclass
from io import BytesIO
from typing import BinaryIO

from PIL import Image, ImageOps, UnidentifiedImageError

from pouncer.errors import ApiError, ErrorCode

MAX_PHOTO_BYTES = 25 * 1024**2
# 64-megapixel sensors produce slightly more than 64,000,000 pixels, such as 9248 x 6944.
MAX_PIXEL_COUNT = 64 * 1024**2
THUMBNAIL_SIZE = (512, 512)
# Beyond this, the short side of the thumbnail would be less than one pixel.
MAX_ASPECT_RATIO = 512
THUMBNAIL_CONTENT_TYPE = "image/jpeg"

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
CONTENT_TYPE_BY_FORMAT = {
    "JPEG": "image/jpeg",
    # Pillow reports a JPEG with an embedded gain map or depth map as MPO.
    "MPO": "image/jpeg",
    "PNG": "image/png",
    "WEBP": "image/webp",
}

# What Pillow raises for damaged EXIF data, which is no reason to refuse a photo.
EXIF_ERRORS = (LookupError, SyntaxError, TypeError, ValueError, struct.error)

# Bounds memory: a PNG or WebP is decoded at full size.
DECODE_EXECUTOR = ThreadPoolExecutor(2, "image-decode")


@dataclass(frozen=True)
class ProcessedImage:
    content_type: str
    thumbnail: bytes


class PixelLimitError(ApiError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.PAYLOAD_TOO_LARGE, f"image exceeds {MAX_PIXEL_COUNT} pixels")


async def process_image(file: BinaryIO) -> ProcessedImage:
    return await asyncio.wrap_future(DECODE_EXECUTOR.submit(decode_image, file))


def decode_image(file: BinaryIO) -> ProcessedImage:
    """Decode the whole file, which detects truncation; `Image.verify` does not."""
    try:
        with Image.open(file, formats=ACCEPTED_FORMATS) as image:
            if image.width * image.height > MAX_PIXEL_COUNT:
                raise PixelLimitError
            if max(image.size) > MAX_ASPECT_RATIO * min(image.size):
                detail = f"aspect ratio must be at most {MAX_ASPECT_RATIO}:1, got {image.size}"
                raise ApiError(ErrorCode.UNSUPPORTED_IMAGE, detail)
            content_type = CONTENT_TYPE_BY_FORMAT[str(image.format)]
            return ProcessedImage(content_type, render_thumbnail(image))
    except UnidentifiedImageError:
        detail = "file is not a JPEG, PNG or WebP image"
        raise ApiError(ErrorCode.UNSUPPORTED_IMAGE, detail) from None
    except Image.DecompressionBombError:
        raise PixelLimitError from None
    except (OSError, SyntaxError, ValueError) as error:
        raise ApiError(ErrorCode.CORRUPT_IMAGE, f"image cannot be decoded: {error}") from None


def render_thumbnail(image: Image.Image) -> bytes:
    """Return an upright JPEG without EXIF data."""
    # Scaling comes first, so that a JPEG is decoded at a fraction of its size.
    image.thumbnail(THUMBNAIL_SIZE)
    image.load()
    with suppress(*EXIF_ERRORS):
        ImageOps.exif_transpose(image, in_place=True)
    if image.mode == "I;16":
        # convert() clips 16-bit samples instead of scaling them.
        image = image.point(lambda sample: sample / 256)
    rgba_image = image.convert("RGBA")
    thumbnail = Image.new("RGB", rgba_image.size, "white")
    thumbnail.paste(rgba_image, mask=rgba_image)
    # A profile for grayscale or CMYK pixels does not apply to the RGB thumbnail.
    icc_profile = image.info.get("icc_profile") if image.mode in ("RGB", "RGBA") else None
    output = BytesIO()
    thumbnail.save(output, "JPEG", quality=80, icc_profile=icc_profile)
    return output.getvalue()
