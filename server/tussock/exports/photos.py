"""The photo export: a zip of the originals, named by survey and photo log number."""

from pathlib import Path
from zipfile import ZipFile

from tussock.exports.archives import to_file_name, write_readme
from tussock.exports.image_metadata import read_without_metadata
from tussock.reports.content.features import list_photos
from tussock.reports.content.notes import list_selection_notes
from tussock.reports.content.selection import Selection, SelectionError


def write_photo_archive(path: Path, selection: Selection) -> None:
    entries = list_photos(selection.surveys)
    if not entries:
        raise SelectionError("These surveys have no photos on the server.")
    with ZipFile(path, "w") as archive:
        for entry in entries:
            photo, source = entry.photo, entry.photo.original_path
            archive.writestr(
                f"{to_file_name(entry.survey.name)}_{photo.number:03}{source.suffix}",
                read_without_metadata(source)
                if photo.is_position_withheld
                else source.read_bytes(),
            )
        if notes := list_selection_notes(selection):
            write_readme(archive, selection, notes)
