"""The layout of the media directory. Every path is built from ids, never from a client's text."""

import os
from pathlib import Path
from typing import Literal
from uuid import UUID

Rendition = Literal["print", "compact", "thumbnail"]

LOGO_DIRECTORY_NAME = "logos"
# Inside the media directory, so that publishing a file is a rename within one file system.
STAGING_DIRECTORY_NAME = "staging"


def build_remote_path(org_id: UUID, project_id: UUID | None, media_id: UUID, extension: str) -> str:
    return f"{org_id}/{project_id or LOGO_DIRECTORY_NAME}/{media_id}.{extension}"


def get_media_path(
    media_directory: Path, remote_path: str, rendition: Rendition | None = None
) -> Path:
    """Return the path of a stored original, or of a rendition if it is an image.

    A rendition is upright and has no EXIF. It is a JPEG, or for a logo a PNG with transparency.
    """
    path = media_directory / remote_path
    if rendition is None:
        return path
    extension = "png" if path.parent.name == LOGO_DIRECTORY_NAME else "jpg"
    return path.with_suffix(f".{rendition}.{extension}")


def flush_to_disk(path: Path) -> None:
    """Make a file's content, or a directory's entries, survive a power failure."""
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


def publish_files(staged_paths: list[Path], directory: Path) -> None:
    """Move each staged file into directory atomically, in order."""
    directory.mkdir(parents=True, exist_ok=True)
    for path in staged_paths:
        path.replace(directory / path.name)
    flush_to_disk(directory)
