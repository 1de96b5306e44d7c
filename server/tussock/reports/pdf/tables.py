"""Tables that can break across pages, also inside a row that is taller than a page."""

from collections.abc import Sequence
from typing import Any, NamedTuple

from reportlab.lib.styles import ParagraphStyle
from reportlab.platypus import Table

from tussock.reports.pdf import style
from tussock.reports.pdf.text import build_text, measure_text

FIRST_CELL = (0, 0)
LAST_CELL = (-1, -1)
# The least of a table on either side of a page break. Less would be a lone row or label.
MIN_SPLIT_HEIGHT = 60
MAX_UNBROKEN_WIDTH = 110
# Text this short, such as a date, counts as one word.
MAX_UNBROKEN_LENGTH = 12
BASE_COMMANDS = [
    ("FONT", FIRST_CELL, LAST_CELL, style.REGULAR_FONT, style.CELL.fontSize),
    ("VALIGN", FIRST_CELL, LAST_CELL, "TOP"),
    ("LEFTPADDING", FIRST_CELL, LAST_CELL, style.CELL_PADDING),
    ("RIGHTPADDING", FIRST_CELL, LAST_CELL, style.CELL_PADDING),
]
ROW_RULES = ("LINEBELOW", FIRST_CELL, LAST_CELL, 0.5, style.RULE_COLOR)


class FlowingTable(Table):  # type: ignore[misc]
    def split(self, available_width: float, available_height: float) -> Any:
        # ReportLab measures a long table only as far as the height that it is given.
        _, height = self.wrap(available_width, available_height + MIN_SPLIT_HEIGHT)
        first_part_height = min(available_height, height - MIN_SPLIT_HEIGHT)
        if first_part_height < MIN_SPLIT_HEIGHT:
            return []
        return super().split(available_width, first_part_height)


class Cell(NamedTuple):
    text: str
    text_style: ParagraphStyle = style.CELL


def build_table(
    rows: Sequence[Sequence[Any]],
    column_widths: Sequence[float],
    commands: Sequence[tuple[Any, ...]] = (),
    header_row_count: int = 0,
    space_after: float = 0,
) -> Table:
    return FlowingTable(
        rows,
        colWidths=column_widths,
        style=[*BASE_COMMANDS, *commands],
        repeatRows=header_row_count,
        splitInRow=1,
        hAlign="LEFT",
        spaceAfter=space_after,
    )


def measure_column(cells: Sequence[Cell]) -> tuple[float, float]:
    """Return the widths at which a column breaks no word, and no line."""
    padding = 2 * style.CELL_PADDING + 1
    word_width = line_width = 0.0
    for text, text_style in set(cells):
        words = [text] if len(text) <= MAX_UNBROKEN_LENGTH else text.split()
        word_width = max([word_width, *(measure_text(word, text_style) for word in words)])
        line_width = max(line_width, measure_text(text, text_style))
    return (
        min(word_width, MAX_UNBROKEN_WIDTH) + padding,
        min(line_width, style.CONTENT_WIDTH) + padding,
    )


def calculate_column_widths(rows: Sequence[Sequence[Cell]]) -> list[float]:
    """Give each column its longest word, and share the remaining width among those that wrap."""
    limits = [measure_column(column) for column in zip(*rows, strict=True)]
    min_total, max_total = (sum(widths) for widths in zip(*limits, strict=True))
    share = (style.CONTENT_WIDTH - min_total) / max(max_total - min_total, 1)
    widths = [low + (high - low) * min(max(share, 0), 1) for low, high in limits]
    return [width * style.CONTENT_WIDTH / sum(widths) for width in widths]


def build_data_table(headers: Sequence[str], rows: Sequence[Sequence[Cell]]) -> Table:
    """Return a full-width table whose header repeats on each page. rows must not be empty."""
    header_cells = [
        Cell(header, style.CELL_BOLD.clone("header", alignment=cell.text_style.alignment))
        for header, cell in zip(headers, rows[0], strict=True)
    ]
    all_rows = [header_cells, *rows]
    return build_table(
        [[build_text(*cell) for cell in row] for row in all_rows],
        calculate_column_widths(all_rows),
        [ROW_RULES, ("BACKGROUND", FIRST_CELL, (-1, 0), style.SHADE_COLOR)],
        header_row_count=1,
        space_after=6,
    )
