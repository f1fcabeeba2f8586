import pytest
from PIL import Image, ImageOps

from tests.helpers import get_error
from tests.media.files import (
    create_exif,
    create_noise_image,
    create_photo,
    decode_image,
    encode_image,
)
from tests.media.helpers import post_media, publish_media

MAX_PHOTO_BYTES = 2_097_152


def download_photo(client, content, url_field="remoteUrl"):
    return decode_image(client.get(publish_media(client, content)[url_field]).content)


@pytest.mark.parametrize("url_field", ["remoteUrl", "thumbUrl"])
def test_photo_with_orientation_6_is_served_upright(client, url_field):
    content = create_photo((40, 20), exif=create_exif(orientation=6))

    assert download_photo(client, content, url_field).size == (20, 40)


@pytest.mark.parametrize("orientation", range(1, 9))
def test_every_orientation_is_applied_to_the_pixels(client, orientation):
    image = Image.new("L", (32, 16))
    image.paste(255, (0, 0, 8, 8))
    content = encode_image(image, exif=create_exif(orientation))

    photo = download_photo(client, content)

    expected = ImageOps.exif_transpose(decode_image(content))
    assert (photo.size, photo.getbbox()) == (expected.size, expected.getbbox())


@pytest.mark.parametrize("url_field", ["remoteUrl", "thumbUrl"])
def test_photo_is_served_without_metadata(client, url_field):
    content = create_photo(exif=create_exif(), xmp=b"<gps/>", comment="Home", icc_profile=b"icc")

    photo = download_photo(client, content, url_field)

    assert [marker for marker, _ in photo.applist] == ["APP0"]


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_accepted_format_is_served_as_jpeg(client, image_format):
    assert download_photo(client, create_photo(image_format=image_format)).format == "JPEG"


@pytest.mark.parametrize(
    ("mode", "color", "image_format", "expected_pixel"),
    [
        ("RGBA", (0, 0, 0, 0), "PNG", (255, 255, 255)),
        ("I;16", 0x8000, "PNG", (128, 128, 128)),
        ("CMYK", (0, 0, 0, 255), "JPEG", (0, 0, 0)),
    ],
)
def test_color_mode_is_converted_to_rgb(client, mode, color, image_format, expected_pixel):
    content = encode_image(Image.new(mode, (8, 8), color), image_format)

    assert download_photo(client, content).getpixel((0, 0)) == expected_pixel


@pytest.mark.parametrize(
    ("size", "expected_size"),
    [((2048, 1536), (2048, 1536)), ((4128, 3096), (2048, 1536)), ((9000, 1), (2048, 1))],
)
def test_photo_is_at_most_2048_pixels_a_side(client, size, expected_size):
    assert download_photo(client, create_photo(size)).size == expected_size


def test_thumbnail_of_detailed_photo_is_at_most_12_kb(client):
    media = publish_media(client, encode_image(create_noise_image((360, 360)), "PNG"))

    assert len(client.get(media["thumbUrl"]).raise_for_status().content) <= 12_000


def test_photo_of_exactly_2_mb_is_accepted(client):
    content = create_photo().ljust(MAX_PHOTO_BYTES, b"\0")

    assert post_media(client, content=content).status_code == 201


def test_photo_over_2_mb_is_refused(client):
    content = create_photo().ljust(MAX_PHOTO_BYTES + 1, b"\0")

    assert get_error(post_media(client, content=content)) == (413, "media_too_large")


@pytest.mark.parametrize("size", [(10_000, 5_001), (14_000, 14_000)])
def test_image_over_50_megapixels_is_refused(client, size):
    content = encode_image(Image.new("1", size), "PNG")

    assert get_error(post_media(client, content=content)) == (422, "image_too_many_pixels")


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"<svg xmlns='http://www.w3.org/2000/svg'/>", id="svg"),
        pytest.param(create_photo(image_format="GIF"), id="gif"),
        pytest.param(encode_image(create_noise_image((64, 64)))[:1500], id="truncated"),
    ],
)
def test_unsupported_content_is_refused(client, content):
    assert get_error(post_media(client, content=content)) == (415, "unsupported_media")
