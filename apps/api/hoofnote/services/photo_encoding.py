"""Turns an uploaded image into a JPEG that holds its pixels and nothing else."""

from io import BytesIO

from PIL import Image, ImageOps

from hoofnote.errors import ApiError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_PIXEL_COUNT = 25_000_000
MAX_STORED_SIZE = (1600, 1600)
JPEG_QUALITY = 85


def decode_image(content: bytes) -> Image.Image:
    with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as image:
        # Only the header has been read so far.
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise Image.DecompressionBombError
        image.thumbnail(MAX_STORED_SIZE)
        return ImageOps.exif_transpose(image).convert("RGBA")


def reencode_photo(content: bytes) -> bytes:
    try:
        image = decode_image(content)
    except (Image.DecompressionBombError, Image.DecompressionBombWarning):
        raise ApiError("payload_too_large", f"The image has more than {MAX_PIXEL_COUNT} pixels.") from None
    # Pillow's decoders report damaged input with many unrelated exception types.
    except Exception as error:
        raise ApiError("unsupported_file", "The body is not a complete JPEG, PNG or WebP image.") from error
    # A new image inherits no EXIF, XMP or comment.
    canvas = Image.new("RGB", image.size, "white")
    canvas.paste(image, mask=image)
    output = BytesIO()
    canvas.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
