"""Re-encoding of uploaded photos, which removes their metadata."""

from io import BytesIO

from PIL import Image, ImageOps

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_PIXEL_COUNT = 25_000_000
MAX_STORED_SIZE = (2048, 2048)
JPEG_QUALITY = 85


class ImageDecodeError(Exception):
    pass


def reencode_image(content: bytes) -> bytes:
    """Return `content` as an upright JPEG of pixels only. CPU-bound: call it in a thread."""
    try:
        # Opening reads only the header, so the pixel count is known before memory is allocated.
        with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as image:
            if image.width * image.height > MAX_PIXEL_COUNT:
                raise Image.DecompressionBombError
            image.thumbnail(MAX_STORED_SIZE)
            pixels = ImageOps.exif_transpose(image).convert("RGB")
    except Image.DecompressionBombError as error:
        raise ImageDecodeError(f"file must have at most {MAX_PIXEL_COUNT} pixels") from error
    # Pillow's PNG decoder reports a damaged chunk as SyntaxError.
    except (OSError, SyntaxError, ValueError) as error:
        raise ImageDecodeError("file must be a complete JPEG, PNG or WebP image") from error

    # The JPEG encoder would copy a comment from `info`.
    pixels.info.clear()
    output = BytesIO()
    pixels.save(output, format="JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
