import io
import struct
from typing import IO

from PIL import Image, ImageOps
from rest_framework.exceptions import ValidationError

ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP"]
MAX_PIXEL_COUNT = 50_000_000
MAX_EDGE_PIXELS = 1600
JPEG_QUALITY = 85


def reencode_photo(upload: IO[bytes]) -> bytes:
    """Return an upright JPEG that holds the pixels of `upload` and none of its metadata."""
    too_large = ValidationError(f"The image exceeds {MAX_PIXEL_COUNT} pixels.", "too_large")
    try:
        with Image.open(upload, formats=ACCEPTED_FORMATS) as image:
            # Only the header has been read so far.
            if image.width * image.height > MAX_PIXEL_COUNT:
                raise too_large
            image.thumbnail((MAX_EDGE_PIXELS, MAX_EDGE_PIXELS))
            upright = ImageOps.exif_transpose(image).convert("RGBA")
    except Image.DecompressionBombError as error:
        raise too_large from error
    except (OSError, SyntaxError, TypeError, ValueError, struct.error) as error:
        message = "The file is not a complete JPEG, PNG or WebP image."
        raise ValidationError(message, "invalid_image") from error

    canvas = Image.new("RGB", upright.size, "white")
    canvas.paste(upright, mask=upright)
    output = io.BytesIO()
    canvas.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
