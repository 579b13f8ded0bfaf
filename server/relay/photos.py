import io
import struct
from typing import IO

from PIL import ExifTags, Image, ImageOps
from rest_framework.exceptions import ValidationError

ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP"]
MAX_PIXEL_COUNT = 50_000_000
MAX_EDGE_PIXELS = 1600
JPEG_QUALITY = 85


def reencode_photo(upload: IO[bytes]) -> bytes:
    """Return an upright JPEG that holds the pixels of `upload` and none of its metadata."""
    too_large_error = ValidationError(f"The image exceeds {MAX_PIXEL_COUNT} pixels.", "too_large")
    try:
        with Image.open(upload, formats=ACCEPTED_FORMATS) as image:
            # Only the header has been read so far.
            if image.width * image.height > MAX_PIXEL_COUNT:
                raise too_large_error
            image.thumbnail((MAX_EDGE_PIXELS, MAX_EDGE_PIXELS))
            # thumbnail() rounds the short edge of a very narrow image down to 0.
            if 0 in image.size:
                message = f"The image is too narrow to scale to {MAX_EDGE_PIXELS} pixels."
                raise ValidationError(message, "invalid_image")
            return _encode_upright_jpeg(image)
    except Image.DecompressionBombError as error:
        raise too_large_error from error
    except (OSError, LookupError, SyntaxError, TypeError, ValueError, struct.error) as error:
        message = "The file is not a complete JPEG, PNG or WebP image."
        raise ValidationError(message, "invalid_image") from error


def _encode_upright_jpeg(image: Image.Image) -> bytes:
    orientation = image.getexif().get(ExifTags.Base.Orientation)
    if image.mode == "I;16":
        # convert() clips 16-bit values at 255, which would turn the image white.
        image = image.point(lambda value: value / 256)
    pixels = image.convert("RGBA")
    canvas = Image.new("RGB", pixels.size, "white")
    canvas.paste(pixels, mask=pixels)
    # On the upload itself, exif_transpose would rewrite every tag and fail on a malformed one.
    canvas.getexif()[ExifTags.Base.Orientation] = orientation
    ImageOps.exif_transpose(canvas, in_place=True)
    output = io.BytesIO()
    canvas.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
