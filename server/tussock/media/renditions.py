"""Makes the reduced copies of an image that reports and lists use."""

from pathlib import Path

from fastapi import HTTPException, status
from PIL import Image, ImageOps

from tussock.media.storage import Rendition

MAX_MEGAPIXELS = 120
JPEG_QUALITY = 75
# Largest first, because each rendition is reduced from the one before.
MAX_SIDES: dict[Rendition, int] = {"print": 1000, "compact": 720, "thumbnail": 400}

Image.MAX_IMAGE_PIXELS = MAX_MEGAPIXELS * 1_000_000


def decode_image(path: Path, max_side: int = MAX_SIDES["print"]) -> Image.Image:
    with Image.open(path, formats=["JPEG", "PNG"]) as image:
        # Pillow itself only warns until twice its limit.
        if image.width * image.height > MAX_MEGAPIXELS * 1_000_000:
            raise Image.DecompressionBombError
        # A box of the image's own aspect ratio lets the JPEG decoder skip the most pixels.
        scale = max_side / max(image.size)
        image.draft("RGB", (int(image.width * scale) or 1, int(image.height * scale) or 1))
        upright = ImageOps.exif_transpose(image)
    if upright.mode == "I;16":
        # convert would clip 16-bit gray to white instead of scaling it.
        upright = upright.point(lambda level: level / 256)
    upright = upright.convert("RGBA" if upright.has_transparency_data else "RGB")
    upright.info.clear()
    return upright


def load_upright_image(path: Path) -> Image.Image:
    """Return the image as RGB or RGBA without metadata, or raise the reason to refuse it."""
    try:
        return decode_image(path)
    except Image.DecompressionBombError as error:
        detail = f"This image is over the {MAX_MEGAPIXELS} megapixel limit."
        raise HTTPException(status.HTTP_413_CONTENT_TOO_LARGE, detail) from error
    except (OSError, SyntaxError, ValueError) as error:
        detail = "This image is damaged and cannot be read."
        raise HTTPException(status.HTTP_422_UNPROCESSABLE_CONTENT, detail) from error


def flatten_on_white(image: Image.Image) -> Image.Image:
    if image.mode == "RGB":
        return image
    return Image.alpha_composite(Image.new("RGBA", image.size, "white"), image).convert("RGB")


def write_renditions(source_path: Path, output_paths: dict[Rendition, Path]) -> None:
    image = load_upright_image(source_path)
    for rendition, max_side in MAX_SIDES.items():
        image.thumbnail((max_side, max_side))
        path = output_paths[rendition]
        if path.suffix == ".png":
            image.save(path)
        else:
            flatten_on_white(image).save(path, quality=JPEG_QUALITY, optimize=True)
