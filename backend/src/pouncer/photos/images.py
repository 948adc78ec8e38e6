"""Validates uploaded images and renders their thumbnails."""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from io import BytesIO
from typing import BinaryIO

from PIL import Image, ImageOps, UnidentifiedImageError

from pouncer.errors import ApiError, ErrorCode

MAX_PHOTO_BYTES = 25 * 1024**2
# 64-megapixel sensors produce slightly more than 64,000,000 pixels, such as 9248 x 6944.
MAX_PIXEL_COUNT = 64 * 1024**2
THUMBNAIL_SIZE = (512, 512)
THUMBNAIL_CONTENT_TYPE = "image/jpeg"

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
CONTENT_TYPE_BY_FORMAT = {
    "JPEG": "image/jpeg",
    # Pillow reports a JPEG with an embedded gain map or depth map as MPO.
    "MPO": "image/jpeg",
    "PNG": "image/png",
    "WEBP": "image/webp",
}

# Bounds memory: a PNG or WebP is decoded at full size, at 4 bytes per pixel.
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
    upright_image = ImageOps.exif_transpose(image).convert("RGBA")
    thumbnail = Image.new("RGB", upright_image.size, "white")
    thumbnail.paste(upright_image, mask=upright_image)
    # A profile for grayscale or CMYK pixels does not apply to the RGB thumbnail.
    icc_profile = image.info.get("icc_profile") if image.mode in ("RGB", "RGBA") else None
    output = BytesIO()
    thumbnail.save(output, "JPEG", quality=80, icc_profile=icc_profile)
    return output.getvalue()
