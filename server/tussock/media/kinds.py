"""The size limit and accepted file types of each media kind."""

from dataclasses import dataclass
from pathlib import Path
from typing import Literal

from fastapi import HTTPException, status

from tussock.media.file_types import JPEG, JSON, MBTILES, PDF, PNG, FileType, detect_file_type
from tussock.units import BYTES_PER_MEGABYTE

MediaKind = Literal["photo", "drawing", "document", "layer", "imagery", "logo"]


@dataclass(frozen=True)
class KindRules:
    max_megabytes: int
    file_types: list[FileType]


KIND_RULES: dict[str, KindRules] = {
    "photo": KindRules(30, [JPEG, PNG]),
    "drawing": KindRules(30, [JPEG, PNG]),
    "document": KindRules(50, [PDF, JPEG, PNG]),
    "layer": KindRules(50, [JSON]),
    "imagery": KindRules(50, [MBTILES]),
    "logo": KindRules(5, [JPEG, PNG]),
}
LARGEST_KIND_RULES = max(KIND_RULES.values(), key=lambda rules: rules.max_megabytes)


def check_file_size(kind: str, size_bytes: int) -> None:
    """Raise 413 above the limit of kind, or above the largest limit if kind is not known yet."""
    max_megabytes = KIND_RULES.get(kind, LARGEST_KIND_RULES).max_megabytes
    if size_bytes > max_megabytes * BYTES_PER_MEGABYTE:
        raise HTTPException(
            status.HTTP_413_CONTENT_TOO_LARGE, f"This file is over the {max_megabytes} MB limit."
        )


def require_file_type(kind: MediaKind, path: Path) -> FileType:
    """Return the type of the file at path, or raise 415 if kind does not accept it."""
    accepted_types = KIND_RULES[kind].file_types
    file_type = detect_file_type(path)
    if file_type is not None and file_type in accepted_types:
        return file_type
    expected = " or ".join(accepted_type.label for accepted_type in accepted_types)
    detail = (
        f"This is a {file_type.label} file, not a {expected} file."
        if file_type
        else f"This is not a {expected} file."
    )
    raise HTTPException(status.HTTP_415_UNSUPPORTED_MEDIA_TYPE, detail)
