"""What the zipped exports share."""

import re
from zipfile import ZipFile

from tussock.reports.content.selection import Selection

MAX_FILE_NAME_LENGTH = 60


def to_file_name(text: str) -> str:
    """Return text as one path segment that every file system accepts."""
    return re.sub(r"[^\w-]+", "_", text)[:MAX_FILE_NAME_LENGTH].strip("_") or "Untitled"


def write_readme(archive: ZipFile, selection: Selection, lines: list[str]) -> None:
    archive.writestr("README.txt", "\n".join([selection.project.name, *lines, ""]))
