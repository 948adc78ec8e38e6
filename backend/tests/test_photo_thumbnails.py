import struct
from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.support.api import upload_photo

WHITE = (255, 255, 255)


@pytest.fixture
def create_thumbnail(client, headers):
    """Upload an image, and return the thumbnail that the server rendered."""

    async def create(image, image_format, **options):
        output = BytesIO()
        image.save(output, image_format, **options)
        upload = (await upload_photo(client, headers, output.getvalue())).raise_for_status()
        response = await client.get(f"{upload.json()['remoteUrl']}/thumbnail", headers=headers)
        return Image.open(BytesIO(response.content))

    return create


async def test_thumbnail_fits_in_512_pixels(create_thumbnail):
    thumbnail = await create_thumbnail(Image.new("RGB", (1600, 1200)), "JPEG")

    assert thumbnail.size == (512, 384)


async def test_thumbnail_of_an_exif_rotated_photo_is_upright(create_thumbnail):
    image = Image.new("RGB", (1600, 1200), "black")
    image.paste("white", (0, 0, 800, 1200))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6  # The stored left edge is the displayed top.

    thumbnail = await create_thumbnail(image, "JPEG", exif=exif)

    assert thumbnail.size == (384, 512)
    assert thumbnail.getpixel((380, 10)) == WHITE
    assert ExifTags.Base.Orientation not in thumbnail.getexif()


async def test_photo_with_a_damaged_exif_entry_gets_an_upright_thumbnail(create_thumbnail):
    orientation_entry = struct.pack(">HHIHH", ExifTags.Base.Orientation, 3, 1, 6, 0)
    text_resolution_entry = struct.pack(">HHI4s", ExifTags.Base.YResolution, 2, 4, b"bad")
    exif = b"Exif\0\0MM\0*\0\0\0\x08\0\x02" + orientation_entry + text_resolution_entry + bytes(4)

    thumbnail = await create_thumbnail(Image.new("RGB", (64, 48)), "JPEG", exif=exif)

    assert thumbnail.size == (48, 64)


async def test_thumbnail_shows_transparent_pixels_as_white(create_thumbnail):
    thumbnail = await create_thumbnail(Image.new("RGBA", (16, 16), (0, 0, 0, 0)), "PNG")

    assert thumbnail.getpixel((8, 8)) == WHITE


async def test_thumbnail_keeps_the_brightness_of_a_16_bit_image(create_thumbnail):
    thumbnail = await create_thumbnail(Image.new("I;16", (16, 16), 2**15), "PNG")

    assert thumbnail.getpixel((8, 8)) == (128, 128, 128)
