"""The answers that need more than a line of text: rows, flags, photos, sketches and signatures."""

from reportlab.platypus import Flowable, Spacer

from tussock.reports.content.answers import Answer, PhotoSet, Row
from tussock.reports.content.form import FormField
from tussock.reports.content.formatting import format_answer, format_in_full
from tussock.reports.content.value_formats import (
    SOURCE_LABELS,
    format_accuracy,
    format_degrees,
    join_details,
)
from tussock.reports.content.values import Geometry
from tussock.reports.pdf import style
from tussock.reports.pdf.figures import (
    MAX_FIGURE_HEIGHT,
    build_full_width_photo,
    build_photo,
    build_strokes,
    keep_whole,
)
from tussock.reports.pdf.headings import build_block_label
from tussock.reports.pdf.tables import FIRST_CELL, Cell, build_data_table, build_table
from tussock.reports.pdf.text import build_text

SIGNATURE_WIDTH, SIGNATURE_HEIGHT = 280, 50
SKETCH_HEIGHT = 180
PHOTO_HEIGHT = 190
# A ratio such as 1:24,000 no longer holds for a photographed map.
RESIZED_TEXT = "Resized to fit the page"


def list_answered_columns(answer: Answer) -> list[FormField]:
    keys = {key for row in answer.rows for key, cell in row.answers.items() if not cell.is_blank}
    return [field for field in answer.field.row_fields if field.key in keys]


def build_cell(row: Row, field: FormField) -> Cell:
    text = format_in_full(row.answers[field.key]) if field.key in row.answers else ""
    if field.key == "scientificName" or field.type == "species":
        return Cell(text, style.CELL_ITALIC)
    return Cell(text)


def build_row_table(answer: Answer) -> list[Flowable]:
    columns = list_answered_columns(answer)
    headers = [field.label for field in columns]
    rows = [[build_cell(row, field) for field in columns] for row in answer.rows]
    if answer.field.type == "table":
        # The photo log and the site map refer to a row by its number.
        headers = ["No.", *headers]
        rows = [[Cell(str(number)), *cells] for number, cells in enumerate(rows, start=1)]
    return [build_block_label(answer.field.label), build_data_table(headers, rows)]


def build_flag_table(answer: Answer) -> list[Flowable]:
    geometry: Geometry = answer.value
    rows = [
        [
            Cell(str(number)),
            Cell(format_degrees(flag.lat, flag.source)),
            Cell(format_degrees(flag.lon, flag.source)),
            Cell(flag.datum),
            Cell(format_accuracy(flag)),
            Cell(SOURCE_LABELS.get(flag.source, "")),
        ]
        for number, flag in enumerate(geometry.flags, start=1)
    ]
    return [
        build_block_label(f"{answer.field.label}: {format_answer(answer)}"),
        build_data_table(["Flag", "Latitude", "Longitude", "Datum", "Accuracy", "Source"], rows),
    ]


def has_inline_photos(answer: Answer) -> bool:
    return answer.field.is_printed_inline and isinstance(answer.value, PhotoSet)


def build_photo_pairs(answers: list[Answer]) -> list[Flowable]:
    """Return the inline photos of answers two abreast, each with its number in the photo log."""
    width = style.CONTENT_WIDTH / 2
    cells = [
        [
            build_photo(photo, width - 2 * style.CELL_PADDING, PHOTO_HEIGHT),
            build_text(join_details(f"Photo {photo.number}", answer.field.label), style.NOTE),
        ]
        for answer in answers
        if has_inline_photos(answer)
        for photo in answer.value.photos
    ]
    pairs = [cells[start : start + 2] for start in range(0, len(cells), 2)]
    return [keep_whole(build_table([pair], [width] * len(pair))) for pair in pairs]


def build_signature(answer: Answer) -> Flowable:
    """Return the signed line, under the field's help: the statement that the signer saw."""
    strokes = Spacer(0, SIGNATURE_HEIGHT)
    if answer.value:
        max_width = SIGNATURE_WIDTH - 2 * style.CELL_PADDING
        strokes = build_strokes(answer.value, max_width, SIGNATURE_HEIGHT)
    caption = format_answer(answer) or "Signature, printed name and date"
    table = build_table(
        [[build_text(answer.field.help), ""], [strokes, ""], [build_text(caption, style.CELL), ""]],
        [SIGNATURE_WIDTH, style.CONTENT_WIDTH - SIGNATURE_WIDTH],
        [("SPAN", FIRST_CELL, (1, 0)), ("LINEBELOW", (0, 1), (0, 1), 0.6, style.TEXT_COLOR)],
    )
    return keep_whole(table)


def build_figure(answer: Answer) -> list[Flowable]:
    """Return a sketch, a photographed map or a signature, under its label."""
    field = answer.field
    if isinstance(answer.value, PhotoSet):
        photos = answer.value.photos
        label = join_details(field.label, format_answer(answer), RESIZED_TEXT if photos else "")
        return [build_block_label(label), *map(build_full_width_photo, photos)]
    if field.is_signature:
        return [build_block_label(field.label), build_signature(answer)]
    max_height = MAX_FIGURE_HEIGHT if field.is_full_page else SKETCH_HEIGHT
    sketch = build_strokes(answer.value, style.CONTENT_WIDTH, max_height, has_border=True)
    return [build_block_label(field.label), keep_whole(sketch)]
