"""Photos are decoded and encoded again, so that nothing but their pixels is stored."""

from io import BytesIO

from PIL import ExifTags, Image

from dawuro.errors import ApiError, ErrorCode
from dawuro.media.limits import MAX_PIXEL_COUNT, check_pixel_count

PHOTO_FORMATS = ("JPEG", "PNG", "WEBP")
PHOTO_MAX_SIDE_PX = 2048
DRAFT_MIN_SIDE_PX = 1280
PHOTO_QUALITY = 75
THUMBNAIL_MAX_SIDE_PX = 360
THUMBNAIL_QUALITY = 55
THUMBNAIL_SCALE_STEP = 0.85
MAX_THUMBNAIL_BYTES = 12_000
TRANSPOSE_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}


def decode_photo(content: bytes) -> Image.Image:
    """Return an upright RGB image of at most `PHOTO_MAX_SIDE_PX` a side."""
    try:
        source = Image.open(BytesIO(content), formats=PHOTO_FORMATS)
        check_pixel_count(source.width, source.height)
        # libjpeg decodes at 1/2, 1/4 or 1/8 scale for a fraction of the cost of a resize.
        source.draft(None, fit_size(source.size, DRAFT_MIN_SIDE_PX))
        photo = shrink_image(convert_to_rgb(subsample_large_image(source)), PHOTO_MAX_SIDE_PX)
        orientation = source.getexif().get(ExifTags.Base.Orientation)
    except Image.DecompressionBombError as error:
        message = f"image size exceeds limit of {MAX_PIXEL_COUNT} pixels"
        raise ApiError(ErrorCode.IMAGE_TOO_MANY_PIXELS, message) from error
    except (OSError, IndexError, SyntaxError, ValueError) as error:
        message = "file is not a complete JPEG, PNG or WebP image"
        raise ApiError(ErrorCode.UNSUPPORTED_MEDIA, message) from error
    # ImageOps.exif_transpose also rewrites the EXIF block, and raises on a malformed tag.
    if orientation in TRANSPOSE_BY_ORIENTATION:
        return photo.transpose(TRANSPOSE_BY_ORIENTATION[orientation])
    return photo


def subsample_large_image(image: Image.Image) -> Image.Image:
    """Avoid full-size copies, which take 200 MB each at the pixel limit."""
    if max(image.size) <= 2 * PHOTO_MAX_SIDE_PX:
        return image
    return image.resize(fit_size(image.size, PHOTO_MAX_SIDE_PX), Image.Resampling.NEAREST)


def convert_to_rgb(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # Pillow clips 16-bit grey values to 255 instead of scaling them.
        return image.point(lambda value: value / 256).convert("RGB")
    if not image.has_transparency_data:
        return image.convert("RGB")
    foreground = image.convert("RGBA")
    background = Image.new("RGB", image.size, "white")
    background.paste(foreground, mask=foreground)
    return background


def fit_size(size: tuple[int, int], max_side_px: int) -> tuple[int, int]:
    width, height = size
    scale = min(1, max_side_px / max(size))
    return max(1, round(width * scale)), max(1, round(height * scale))


def shrink_image(image: Image.Image, max_side_px: int) -> Image.Image:
    return image.resize(fit_size(image.size, max_side_px), Image.Resampling.HAMMING, reducing_gap=2)


def encode_jpeg(image: Image.Image, quality: int = PHOTO_QUALITY) -> bytes:
    output = BytesIO()
    # Pillow copies the source's comment unless it is overridden.
    image.save(output, "JPEG", quality=quality, optimize=True, comment=b"")
    return output.getvalue()


def encode_thumbnail(image: Image.Image) -> bytes:
    """Return a JPEG of at most `MAX_THUMBNAIL_BYTES`. A detailed image gets fewer pixels."""
    thumbnail = shrink_image(image, THUMBNAIL_MAX_SIDE_PX)
    side_px = max(thumbnail.size)
    while True:
        jpeg = encode_jpeg(shrink_image(thumbnail, side_px), THUMBNAIL_QUALITY)
        if len(jpeg) <= MAX_THUMBNAIL_BYTES:
            return jpeg
        side_px = int(side_px * THUMBNAIL_SCALE_STEP)
