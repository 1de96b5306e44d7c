"""Removes a photo's metadata without changing its pixels."""

import re
from io import BytesIO
from pathlib import Path

from PIL import ExifTags, Image

from tussock.media.renditions import decode_image

START_OF_IMAGE = b"\xff\xd8"
END_OF_IMAGE = b"\xff\xd9"
EXIF_MARKER = b"\xff\xe1"
# Fill bytes may precede a marker, so a marker is the last 0xFF of a run.
MARKER = re.compile(rb"\xff[^\x00\xff]")
START_OF_SCAN = 0xDA
# The markers from APP0 up are application data and comments.
FIRST_METADATA_MARKER = 0xE0
COLOR_SEGMENT_PREFIXES = (b"ICC_PROFILE\0", b"Adobe")


def build_orientation_segment(jpeg: bytes) -> bytes:
    exif = Image.Exif()
    with Image.open(BytesIO(jpeg)) as image:
        exif[ExifTags.Base.Orientation] = image.getexif().get(ExifTags.Base.Orientation, 1)
    payload = exif.tobytes()
    return EXIF_MARKER + (len(payload) + 2).to_bytes(2) + payload


def remove_jpeg_metadata(jpeg: bytes) -> bytes:
    """Return jpeg with only its pixels, color profile and orientation.

    EXIF, XMP, IPTC and comments can each hold a position. So can the images and video that phones
    append after the main image.
    """
    parts = [START_OF_IMAGE, build_orientation_segment(jpeg)]
    offset = len(START_OF_IMAGE)
    while match := MARKER.search(jpeg, offset):
        start, marker = match.start(), match.group()[1]
        if marker == START_OF_SCAN:
            parts.append(jpeg[start:].partition(END_OF_IMAGE)[0])
            break
        offset = start + 2 + int.from_bytes(jpeg[start + 2 : start + 4])
        if marker < FIRST_METADATA_MARKER or jpeg.startswith(COLOR_SEGMENT_PREFIXES, start + 4):
            parts.append(jpeg[start:offset])
    return b"".join([*parts, END_OF_IMAGE])


def read_without_metadata(path: Path) -> bytes:
    if path.suffix != ".png":
        return remove_jpeg_metadata(path.read_bytes())
    png = BytesIO()
    decode_image(path).save(png, "PNG")
    return png.getvalue()
