"""The numbered photo log."""

from reportlab.platypus import Flowable, PageBreak, Spacer

from tussock.reports.content.features import PhotoEntry, list_photos
from tussock.reports.content.formatting import format_status
from tussock.reports.content.notes import describe_missing_photos
from tussock.reports.content.selection import Selection
from tussock.reports.content.value_formats import (
    format_coordinates,
    format_date_time,
    format_direction,
    join_details,
)
from tussock.reports.pdf import style
from tussock.reports.pdf.figures import build_photo, keep_whole
from tussock.reports.pdf.headings import start_section
from tussock.reports.pdf.style import Brand
from tussock.reports.pdf.tables import FIRST_CELL, LAST_CELL, build_table
from tussock.reports.pdf.text import build_text

# The column and row counts for each number of photos a page.
GRID_SIZES = {2: (1, 2), 4: (2, 2), 6: (2, 3)}
# The first page also holds the title and a line about missing photos.
GRID_HEIGHT = style.CONTENT_HEIGHT - 42
GAP = 12
CAPTION_GAP = 3
MIN_PHOTO_HEIGHT = 130
GRID_COMMANDS = [
    ("TOPPADDING", FIRST_CELL, LAST_CELL, GAP / 2),
    ("RIGHTPADDING", FIRST_CELL, LAST_CELL, 0),
    ("LEFTPADDING", FIRST_CELL, FIRST_CELL, 0),
    ("LEFTPADDING", (1, 0), LAST_CELL, GAP),
]


def build_caption(entry: PhotoEntry) -> list[Flowable]:
    photo, survey = entry.photo, entry.survey
    field_label = entry.answer.field.label
    title = join_details(
        f"Photo {photo.number}",
        survey.name,
        entry.row.identifier,
        "" if field_label in ("Photo", "Photos") else field_label,
    )
    details = join_details(
        format_direction(entry.bearing_deg),
        format_coordinates(photo.position) if photo.position else "",
        "Location withheld" if photo.is_position_withheld else "",
        format_date_time(photo.taken_at),
    )
    lines = [
        (title, style.CELL_BOLD),
        (entry.caption, style.CELL),
        (details, style.CAPTION),
        ("" if survey.is_approved else format_status(survey), style.CELL_ALERT),
    ]
    return [build_text(text, text_style) for text, text_style in lines if text]


def build_photo_row(entries: list[PhotoEntry], column_count: int, row_height: float) -> Flowable:
    """Return a row of row_height, or a taller one if a caption leaves the photo too little."""
    width = (style.CONTENT_WIDTH - GAP * (column_count - 1)) / column_count
    captions = [build_caption(entry) for entry in entries]
    caption_height = max(
        sum(line.wrap(width, row_height)[1] for line in caption) for caption in captions
    )
    photo_height = max(row_height - GAP - CAPTION_GAP - caption_height, MIN_PHOTO_HEIGHT)
    cells = [
        [build_photo(entry.photo, width, photo_height), Spacer(0, CAPTION_GAP), *caption]
        for entry, caption in zip(entries, captions, strict=True)
    ]
    spare_height = photo_height - max(cell[0].height for cell in cells)
    commands = [*GRID_COMMANDS, ("BOTTOMPADDING", FIRST_CELL, LAST_CELL, spare_height)]
    return keep_whole(build_table([cells], [width, width + GAP][: len(cells)], commands))


def build_photo_log(selection: Selection, photos_per_page: int, brand: Brand) -> list[Flowable]:
    entries = list_photos(selection.surveys)
    if not entries:
        return []
    column_count, row_count = GRID_SIZES[photos_per_page]
    return [
        PageBreak(),
        *start_section("Photo log", brand),
        build_text(describe_missing_photos(selection), style.NOTE),
        *(
            build_photo_row(
                entries[start : start + column_count], column_count, GRID_HEIGHT / row_count
            )
            for start in range(0, len(entries), column_count)
        ),
    ]
