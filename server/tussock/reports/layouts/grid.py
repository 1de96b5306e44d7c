"""Arranges labeled values in lines of one to four boxes."""

from typing import Any, NamedTuple

from reportlab.platypus import Flowable

from tussock.reports.pdf import style
from tussock.reports.pdf.tables import FIRST_CELL, LAST_CELL, build_table
from tussock.reports.pdf.text import build_text, measure_text

BOX_LABEL = style.create_style(style.BOLD_FONT, 7, style.MUTED_COLOR, spaceAfter=1.5)
BOX_RULES = ("GRID", FIRST_CELL, LAST_CELL, 0.5, style.MUTED_COLOR)
# A box spans whole columns of a grid, so that the boxes of adjacent lines align.
GRID_COLUMN_COUNT = 4
COLUMN_WIDTH = style.CONTENT_WIDTH / GRID_COLUMN_COUNT
# Separates the boxes of a table's last row from the fields after the table.
GRID_GAP = 6


class FieldBox(NamedTuple):
    contents: list[Flowable]
    span: int


def create_box(label: str, value: Flowable, value_width: float) -> FieldBox:
    width = max(measure_text(label, BOX_LABEL), value_width) + 2 * style.CELL_PADDING
    span = min(int(width // COLUMN_WIDTH) + 1, GRID_COLUMN_COUNT)
    return FieldBox([build_text(label, BOX_LABEL), value], span)


def build_box_line(boxes: list[FieldBox], rules: tuple[Any, ...], space_after: float) -> Flowable:
    widths = [box.span * COLUMN_WIDTH for box in boxes]
    widths[-1] += style.CONTENT_WIDTH - sum(widths)
    return build_table([[box.contents for box in boxes]], widths, [rules], space_after=space_after)


def build_box_grid(boxes: list[FieldBox], rules: tuple[Any, ...]) -> list[Flowable]:
    lines: list[list[FieldBox]] = []
    for box in boxes:
        if not lines or sum(other.span for other in lines[-1]) + box.span > GRID_COLUMN_COUNT:
            lines.append([])
        lines[-1].append(box)
    return [build_box_line(line, rules, GRID_GAP if line is lines[-1] else 0) for line in lines]
