"""Reads a file's type from its first bytes. Its name and Content-Type are ignored."""

import re
from dataclasses import dataclass
from pathlib import Path

# A PDF's signature may follow up to 1,024 other bytes.
SIGNATURE_BYTE_COUNT = 1029


@dataclass(frozen=True)
class FileType:
    label: str
    extension: str
    mime: str
    signature: bytes


JPEG = FileType("JPEG", "jpg", "image/jpeg", rb"\xff\xd8\xff")
PNG = FileType("PNG", "png", "image/png", rb"\x89PNG\r\n\x1a\n")
PDF = FileType("PDF", "pdf", "application/pdf", rb".*%PDF-")
JSON = FileType("JSON", "json", "application/json", rb"(\xef\xbb\xbf)?\s*[\[{]")
MBTILES = FileType("MBTiles", "mbtiles", "application/vnd.sqlite3", rb"SQLite format 3\x00")

FILE_TYPES = [
    JPEG,
    PNG,
    JSON,
    MBTILES,
    # No kind accepts the next five. They are here so that a refusal can name them.
    FileType("HEIC", "heic", "image/heic", rb".{4}ftyp(hei|hev|mif1|msf1)"),
    FileType("WebP", "webp", "image/webp", rb"RIFF.{4}WEBP"),
    FileType("GIF", "gif", "image/gif", rb"GIF8[79]a"),
    FileType("TIFF", "tif", "image/tiff", rb"II\*\x00|MM\x00\*"),
    FileType("ZIP or Office", "zip", "application/zip", rb"PK\x03\x04"),
    PDF,
]


def detect_file_type(path: Path) -> FileType | None:
    with path.open("rb") as file:
        header = file.read(SIGNATURE_BYTE_COUNT)
    for file_type in FILE_TYPES:
        if re.match(file_type.signature, header, re.DOTALL):
            return file_type
    return None
